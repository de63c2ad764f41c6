import type { CodePurpose } from '@warraq/domain/accounts';
import { addSeconds } from 'date-fns/addSeconds';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useLanguage } from '../../hooks/usePreferences';
import { requestSmsCode } from '../../services/api/auth';
import { isRequestError } from '../../services/api/request-error';

export interface SmsCode {
  /** When another code may be asked for. */
  resendAt: Date | undefined;
  send: (phone: string) => Promise<void>;
}

/** A code sent moments ago, as when the reply was lost, is still the one to enter. */
function waitAfterRecentCode(error: unknown): number {
  if (isRequestError(error) && error.code === 'resend_too_soon')
    return error.retryAfterSeconds ?? 0;
  throw error;
}

export function useSmsCode(purpose: CodePurpose): SmsCode {
  const { http } = useServices();
  const language = useLanguage();
  const [resendAt, setResendAt] = useState<Date>();

  async function send(phone: string): Promise<void> {
    const wait = await requestSmsCode(http, { phone, purpose, language }).then(
      ({ resendAfterSeconds }) => resendAfterSeconds,
      waitAfterRecentCode,
    );
    setResendAt(addSeconds(new Date(), wait));
  }

  return { resendAt, send };
}
