import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Text } from '../ui/Text';

interface NumberedStepProps {
  number: number;
  step: 'export' | 'template' | 'edit' | 'import';
  /** No line leads on from it. */
  last?: boolean;
  children?: ReactNode;
}

export function NumberedStep({
  number,
  step,
  last = false,
  children,
}: NumberedStepProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row gap-3">
      <View aria-hidden className="items-center">
        <View className="size-7 items-center justify-center rounded-full bg-action">
          <Text variant="label" color="on-action" maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        {!last && <View className="my-1 w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={`flex-1 gap-2.5 pt-0.5 ${last ? '' : 'pb-5'}`}>
        <View className="gap-0.5">
          <Text role="heading" variant="subheading">
            {t(`spreadsheet.${step}.title`)}
          </Text>
          <Text variant="detail" color="quiet">
            {t(`spreadsheet.${step}.message`)}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
