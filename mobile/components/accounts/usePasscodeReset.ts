import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { checkCode, resetPasscode } from '../../services/api/auth';
import { isRequestError } from '../../services/api/request-error';
import { codeStepSchema, passcodeStepSchema, phoneStepSchema } from './step-forms';
import type { CodeForm, PasscodeForm, PhoneForm } from './step-forms';
import { useRedeemCode } from './useRedeemCode';
import { useSmsCode } from './useSmsCode';
import type { SmsCode } from './useSmsCode';

/** A step, with what the steps before it settled. */
type Progress =
  | { step: 'phone' }
  | { step: 'code'; phone: string }
  | { step: 'passcode'; phone: string; code: string };

type ResetStep = { onContinue: () => void } & (
  | { name: 'phone'; form: PhoneForm }
  | { name: 'code'; form: CodeForm; phone: string; sms: SmsCode }
  | { name: 'passcode'; form: PasscodeForm }
);

/** The step to show. All three forms live here, so that going back loses nothing typed. */
export function usePasscodeReset(typedPhone: string): ResetStep {
  const { http } = useServices();
  const sms = useSmsCode('reset');
  const redeemCode = useRedeemCode(resetPasscode);
  const [progress, setProgress] = useState<Progress>({ step: 'phone' });

  const phoneForm: PhoneForm = useCheckedForm(phoneStepSchema, { phone: typedPhone });
  const codeForm: CodeForm = useCheckedForm(codeStepSchema, { code: '' });
  const passcodeForm: PasscodeForm = useCheckedForm(passcodeStepSchema, {
    passcode: '',
    passcodeAgain: '',
  });

  // Any way back (button, swipe, Android's back) goes back one step.
  usePreventRemove(progress.step !== 'phone', () =>
    setProgress(progress.step === 'passcode' ? { ...progress, step: 'code' } : { step: 'phone' }),
  );

  async function openCodeStep({ phone }: { phone: string }): Promise<void> {
    await sms.send(phone);
    codeForm.reset();
    setProgress({ step: 'code', phone });
  }

  async function openPasscodeStep(phone: string, code: string): Promise<void> {
    await checkCode(http, { phone, purpose: 'reset', code });
    setProgress({ step: 'passcode', phone, code });
  }

  /** The code may have expired since it was checked, and the phone may have no account. */
  function returnToRefusedStep(error: unknown, phone: string): void {
    const refused = isRequestError(error) ? error.fields : {};
    if (refused.code) {
      codeForm.setError('code', { message: refused.code });
      setProgress({ step: 'code', phone });
    } else if (refused.phone) {
      phoneForm.setError('phone', { message: refused.phone });
      codeForm.reset();
      setProgress({ step: 'phone' });
    } else {
      throw error;
    }
  }

  function savePasscode(phone: string, code: string, passcode: string): Promise<void> {
    return redeemCode({ phone, code, passcode }).catch((error: unknown) =>
      returnToRefusedStep(error, phone),
    );
  }

  switch (progress.step) {
    case 'phone':
      return { name: 'phone', form: phoneForm, onContinue: () => phoneForm.submit(openCodeStep) };
    case 'code':
      return {
        name: 'code',
        form: codeForm,
        phone: progress.phone,
        sms,
        onContinue: () => codeForm.submit(({ code }) => openPasscodeStep(progress.phone, code)),
      };
    case 'passcode':
      return {
        name: 'passcode',
        form: passcodeForm,
        onContinue: () =>
          passcodeForm.submit(({ passcode }) =>
            savePasscode(progress.phone, progress.code, passcode),
          ),
      };
  }
}
