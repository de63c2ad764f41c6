import { signInSchema } from '@warraq/domain/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AuthScreen } from '../../components/accounts/AuthScreen';
import { PromptLink } from '../../components/accounts/PromptLink';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { PasscodeField } from '../../components/ui/PasscodeField';
import { PhoneField } from '../../components/ui/PhoneField';
import { useServices } from '../../contexts/services';
import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useSession } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { signIn } from '../../services/api/auth';

export default function SignInScreen(): ReactNode {
  const { t } = useLocale();
  const { http } = useServices();
  const { begin } = useSession();
  const { phone } = useLocalSearchParams<{ phone?: string }>();
  const form = useCheckedForm(signInSchema, { phone: phone ?? '', passcode: '' });

  function submit(): void {
    form.submit(async (account) => begin(await signIn(http, account)));
  }

  function resetPasscode(): void {
    router.navigate({ pathname: '/forgot-passcode', params: { phone: form.getValues('phone') } });
  }

  return (
    <AuthScreen
      title={t('accounts.signIn.title')}
      subtitle={t('accounts.signIn.subtitle')}
      form={form}
      action={t('accounts.signIn.action')}
      onContinue={submit}
    >
      <Card className="gap-4">
        <PhoneField
          control={form.control}
          name="phone"
          label={t('common.phone')}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('passcode')}
        />
        <PasscodeField
          control={form.control}
          name="passcode"
          label={t('accounts.passcode')}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <Button
          small
          variant="plain"
          label={t('accounts.signIn.forgot')}
          onPress={resetPasscode}
          className="-mx-4 -my-2.5 self-end"
        />
      </Card>
      <PromptLink
        question={t('accounts.signIn.noAccount')}
        label={t('accounts.createAccount')}
        onPress={() => router.dismissTo('/sign-up')}
      />
    </AuthScreen>
  );
}
