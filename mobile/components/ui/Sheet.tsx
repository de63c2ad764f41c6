import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme/tokens';
import type { Tone } from '../../theme/tokens';
import { Appear } from './Appear';
import { FailureBanner } from './FailureBanner';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { SheetBody } from './SheetBody';
import { Text } from './Text';

const DRAG_THAT_CLOSES = 80;

interface SheetProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of the icon, title and subtitle. Screen readers still say the title. */
  heading?: ReactNode;
  /** Sits opposite the title. */
  trailing?: ReactNode;
  /** Buttons that stay in view while the children scroll. */
  footer?: ReactNode;
  /** Why the footer's action failed. */
  failure?: string | null;
  /** False when the children scroll by themselves, as a FlatList does. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({ visible = true, ...sheet }: SheetProps & { visible?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay title={sheet.title} onClose={sheet.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        // The new-order strip can push the sheet's frame down the screen.
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
      >
        <Scrim onPress={sheet.onClose} />
        <Appear rise={120} style={{ flexShrink: 1 }}>
          <Panel {...sheet} />
        </Appear>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function Panel({
  onClose,
  title,
  subtitle,
  icon,
  tone,
  heading,
  trailing,
  footer,
  failure,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dragged = useSharedValue(0);
  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_THAT_CLOSES) scheduleOnRN(onClose);
      dragged.set(withTiming(0, motion.glide));
    });

  return (
    <Animated.View style={[{ flexShrink: 1 }, followFinger]}>
      <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} className="gap-3 px-5 pb-3 pt-2.5">
            <View className="h-1 w-9 self-center rounded-full bg-outline/40" />
            {heading ?? (
              <View className="flex-row items-center gap-3">
                {icon && <IconTile icon={icon} tone={tone} size={48} />}
                <View className="flex-1">
                  <Text
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.5}
                  >
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="detail" color="quiet" maxFontSizeMultiplier={1.5}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {trailing}
              </View>
            )}
          </View>
        </GestureDetector>
        {scroll ? <SheetBody>{children}</SheetBody> : children}
        {footer || failure ? (
          <View className="gap-3 px-5 pb-4 pt-1">
            <FailureBanner message={failure} />
            {footer}
          </View>
        ) : null}
      </View>
    </Animated.View>
  );
}
