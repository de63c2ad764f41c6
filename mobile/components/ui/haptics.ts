import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Confirms a toggle or an order move. A phone without haptics goes without. */
export function lightTap(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
