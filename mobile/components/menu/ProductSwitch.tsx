import { useRef } from 'react';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { useEdits } from '../../hooks/useEdits';
import type { MessageKey } from '../../i18n/translate';
import { useLocale } from '../../i18n/useLocale';
import type { OptimisticProduct } from '../../services/edits/optimistic';
import { tintClasses } from '../../theme/tints';
import type { Tone } from '../../theme/tokens';
import { lightTap } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const DOUBLE_TAP_MS = 350;

type Flag = 'soldOut' | 'hidden';

interface Look {
  icon: IconName;
  word: MessageKey;
  tone?: Tone;
}

const looks: Record<Flag, { on: Look; off: Look }> = {
  soldOut: {
    on: { icon: 'remove-circle', word: 'menu.soldOut', tone: 'red' },
    off: { icon: 'checkmark-circle-outline', word: 'menu.inStock' },
  },
  hidden: {
    on: { icon: 'eye-off', word: 'menu.hidden', tone: 'grey' },
    off: { icon: 'eye-outline', word: 'menu.shown' },
  },
};

export function ProductSwitch({
  product,
  flag,
}: {
  product: OptimisticProduct;
  flag: Flag;
}): ReactNode {
  const { t } = useLocale();
  const { queueProductChanges } = useEdits();
  const isOn = product[flag];
  const { icon, word, tone } = isOn ? looks[flag].on : looks[flag].off;

  const lastTouch = useRef({ at: -Infinity, isRepeat: false });

  function noteTouch({ timeStamp: at }: GestureResponderEvent): void {
    lastTouch.current = { at, isRepeat: at - lastTouch.current.at < DOUBLE_TAP_MS };
  }

  function flip(): void {
    // The second half of a double tap would undo the first.
    const { isRepeat } = lastTouch.current;
    lastTouch.current.isRepeat = false;
    if (isRepeat) return;
    lightTap();
    queueProductChanges(product.id, { [flag]: !isOn });
  }

  return (
    <Pressable
      role="switch"
      aria-label={t(`menu.${flag}Switch`, { name: product.name })}
      aria-checked={isOn}
      onPressIn={noteTouch}
      onPress={flip}
      className={`min-h-11 flex-1 items-center justify-center rounded-tile active:opacity-60 ${tone ? tintClasses[tone] : 'bg-transparent'}`}
    >
      <Icon name={icon} size={19} color={tone ?? 'quiet'} />
      <Text variant="tiny" color={tone ?? 'quiet'} numberOfLines={1} maxFontSizeMultiplier={1}>
        {t(word)}
      </Text>
    </Pressable>
  );
}
