import type { ReactNode } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { BalanceWarning } from '../cash/BalanceWarning';
import { TopicRow } from '../profile/TopicRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { confirmationSchema } from './confirmation-schema';

const effects = [
  { name: 'shop', icon: 'storefront-outline', tone: 'red' },
  { name: 'orders', icon: 'receipt-outline', tone: 'amber' },
  { name: 'data', icon: 'file-tray-full-outline', tone: 'grey' },
] as const;

export function ConfirmByWord({ onConfirmed }: { onConfirmed: () => void }): ReactNode {
  const { t } = useLocale();
  const word = t('profile.deletion.word');
  const form = useCheckedForm(confirmationSchema(word), { word: '' });
  const submit = (): void => form.submit(onConfirmed);

  return (
    <Screen
      title={t('profile.deletion.title')}
      subtitle={t('accounts.step', { step: 1, steps: 2 })}
      footer={<Button variant="danger" label={t('common.continue')} onPress={submit} />}
    >
      <RowGroup>
        {effects.map(({ name, icon, tone }) => (
          <TopicRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`profile.deletion.effects.${name}.title`)}
            text={t(`profile.deletion.effects.${name}.text`)}
          />
        ))}
      </RowGroup>
      <BalanceWarning />
      <Card>
        <FormTextField
          control={form.control}
          name="word"
          label={t('profile.deletion.typeWord', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
