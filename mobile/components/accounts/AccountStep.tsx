import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { useLocale } from '../../i18n/useLocale';
import { Card } from '../ui/Card';
import { DiscardDialog } from '../ui/DiscardDialog';
import { PhoneField } from '../ui/PhoneField';
import { AuthScreen } from './AuthScreen';
import { NewPasscodeFields } from './NewPasscodeFields';
import { PromptLink } from './PromptLink';
import type { AccountForm } from './step-forms';

interface AccountStepProps {
  form: AccountForm;
  onContinue: () => void;
}

export function AccountStep({ form, onContinue }: AccountStepProps): ReactNode {
  const { t } = useLocale();
  const guard = useDiscardGuard(form.isDirty);

  function signInInstead(): void {
    router.push({ pathname: '/sign-in', params: { phone: form.getValues('phone') } });
  }

  return (
    <AuthScreen
      step={1}
      title={t('accounts.account.title')}
      subtitle={t('accounts.account.subtitle')}
      form={form}
      action={t('common.continue')}
      onContinue={onContinue}
    >
      <Card className="gap-4">
        <PhoneField
          control={form.control}
          name="phone"
          label={t('common.phone')}
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('passcode')}
        />
        <NewPasscodeFields
          form={form}
          name="passcode"
          againName="passcodeAgain"
          label={t('accounts.passcode')}
          onDone={onContinue}
        />
      </Card>
      <PromptLink
        question={t('accounts.account.haveAccount')}
        label={t('accounts.signIn.action')}
        onPress={signInInstead}
      />
      <DiscardDialog {...guard.dialog} />
    </AuthScreen>
  );
}
