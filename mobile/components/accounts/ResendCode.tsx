import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';

import { useToast } from '../../contexts/toast';
import { useNow } from '../../hooks/ui/useNow';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import { FailureBanner } from '../ui/FailureBanner';
import { Text } from '../ui/Text';
import type { SmsCode } from './useSmsCode';

interface ResendCodeProps {
  phone: string;
  sms: SmsCode;
  onSent: () => void;
}

export function ResendCode({ phone, sms, onSent }: ResendCodeProps): ReactNode {
  const { t, format, explain } = useLocale();
  const toast = useToast();
  const now = useNow(1);
  const secondsLeft = differenceInSeconds(sms.resendAt ?? now, now, { roundingMethod: 'ceil' });
  const resend = useMutation({
    mutationFn: sms.send,
    onSuccess: () => {
      onSent();
      toast(t('accounts.code.resent'));
    },
  });

  if (secondsLeft > 0) {
    return (
      <Text color="soft" className="py-3 text-center">
        {t('accounts.code.resendIn', { time: format.countdown(secondsLeft) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        small
        variant="plain"
        icon="refresh"
        label={t('accounts.code.resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(phone)}
      />
      <FailureBanner message={resend.error && explain(resend.error)} />
    </>
  );
}
