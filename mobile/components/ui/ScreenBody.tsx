import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HostInstance } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomClearanceContext } from '../../contexts/bottom-clearance';
import { RevealContext, scrollToView } from '../../contexts/reveal';
import { FailureBanner } from './FailureBanner';

/** Under the caret: the rest of its field, and the field's error. */
const ROOM_UNDER_CARET = 56;

export interface ScreenBodyProps {
  children: ReactNode;
  /** The main action. It rides on top of the keyboard. */
  footer?: ReactNode;
  /** Why the footer's action failed. */
  failure?: string | null;
  /** False when the children scroll by themselves, as a List does. */
  scroll?: boolean;
}

export function ScreenBody({
  children,
  footer,
  failure,
  scroll = true,
}: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = footer ? 0 : insets.bottom;
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  function reveal(view: HostInstance | null): void {
    scrollToView(scrollView.current, content.current, view);
  }

  return (
    <>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollView}
          // The default mode only adds an inset, and Android does not scroll content that fits.
          mode="layout"
          bottomOffset={footerHeight + ROOM_UNDER_CARET}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{
            flexGrow: 1,
            padding: 16,
            paddingBottom: clearance + 16,
          }}
        >
          <View ref={content} className="grow gap-3">
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <BottomClearanceContext value={clearance}>
          <View className="flex-1">{children}</View>
        </BottomClearanceContext>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-line bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View
              className="gap-2 px-4 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              <FailureBanner message={failure} />
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
