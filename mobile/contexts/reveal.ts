import { createContext } from 'react';
import type { HostInstance, ScrollView } from 'react-native';

/** Enough to show the label above an input. */
const ROOM_ABOVE = 40;

/** Scrolls the screen to one of its views. It does nothing where nothing scrolls. */
export const RevealContext = createContext<(view: HostInstance | null) => void>(() => undefined);

/** `content` is the scroll view's only child, and `view` lies somewhere inside it. */
export function scrollToView(
  scrollView: ScrollView | null,
  content: HostInstance | null,
  view: HostInstance | null,
): void {
  if (!content) return;
  view?.measureLayout(content, (_left, top) =>
    scrollView?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) }),
  );
}
