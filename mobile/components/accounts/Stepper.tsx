import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const steps = [1, 2, 3];

export function Stepper({ current }: { current: number }): ReactNode {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('accounts.step', { step: current, steps: steps.length })}
      className="flex-1 flex-row items-center gap-1.5"
    >
      {steps.map((step) => (
        <Fragment key={step}>
          {step > 1 && (
            <View
              className={`h-[3px] flex-1 rounded-full ${step <= current ? 'bg-action' : 'bg-outline/30'}`}
            />
          )}
          <View
            className={`h-8 w-8 items-center justify-center rounded-full ${step <= current ? 'bg-action' : 'border border-line bg-card'}`}
          >
            {step < current ? (
              <Icon name="checkmark" size={17} color="on-action" />
            ) : (
              <Text
                variant="label"
                weight="bold"
                color={step === current ? 'on-action' : 'quiet'}
                maxFontSizeMultiplier={1.3}
              >
                {step}
              </Text>
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
