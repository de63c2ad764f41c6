import { accountDeletionSchema } from '@warraq/domain/accounts';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '../../contexts/toast';
import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PasscodeField } from '../ui/PasscodeField';
import { Screen } from '../ui/Screen';
import { DeletionObstacle } from './DeletionObstacle';
import { LastWarning } from './LastWarning';
import { obstacleIn } from './obstacle';
import { useDeleteAccountOnline } from './useDeleteAccountOnline';

export function ConfirmByPasscode(): ReactNode {
  const { t } = useLocale();
  const toast = useToast();
  const form = useCheckedForm(accountDeletionSchema, { passcode: '' });
  const deletion = useDeleteAccountOnline(() => toast(t('profile.deletion.done'), 'success'));
  const obstacle = obstacleIn(deletion.error);

  function submit(): void {
    form.submit(async ({ passcode }) => {
      Keyboard.dismiss();
      await deletion.mutateAsync(passcode);
    });
  }

  return (
    <Screen
      title={t('profile.deletion.title')}
      subtitle={t('accounts.step', { step: 2, steps: 2 })}
      failure={obstacle ? null : form.failure}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('profile.deletion.action')}
          busy={form.isSubmitting}
          onPress={submit}
        />
      }
    >
      {obstacle ? <DeletionObstacle obstacle={obstacle} /> : <LastWarning />}
      <Card>
        <PasscodeField
          control={form.control}
          name="passcode"
          label={t('accounts.passcode')}
          hint={t('profile.deletion.passcodeHint')}
        />
      </Card>
    </Screen>
  );
}
