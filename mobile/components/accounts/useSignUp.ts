import type { SignIn } from '@warraq/domain/accounts';
import { BAGHDAD_CENTRE } from '@warraq/domain/pin';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useCheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLanguage } from '../../hooks/usePreferences';
import { signUp } from '../../services/api/auth';
import { isRequestError } from '../../services/api/request-error';
import { accountStepSchema, codeStepSchema, shopStepSchema } from './step-forms';
import type { AccountForm, CodeForm, NewShop, ShopForm } from './step-forms';
import { useRedeemCode } from './useRedeemCode';
import { useSmsCode } from './useSmsCode';
import type { SmsCode } from './useSmsCode';
import { useStartingPin } from './useStartingPin';
import type { StartingPin } from './useStartingPin';

/** A step, with what the steps before it settled. */
type Progress =
  | { step: 'account' }
  | { step: 'shop'; account: SignIn }
  | { step: 'code'; account: SignIn; shop: NewShop };

type SignUpStep = { onContinue: () => void } & (
  | { name: 'account'; form: AccountForm }
  | { name: 'shop'; form: ShopForm; startingPin: StartingPin }
  | { name: 'code'; form: CodeForm; phone: string; sms: SmsCode }
);

/** The step to show. All three forms live here, so that going back loses nothing typed. */
export function useSignUp(): SignUpStep {
  const language = useLanguage();
  const sms = useSmsCode('sign_up');
  const redeemCode = useRedeemCode(signUp);
  const [progress, setProgress] = useState<Progress>({ step: 'account' });

  const accountForm: AccountForm = useCheckedForm(accountStepSchema, {
    phone: '',
    passcode: '',
    passcodeAgain: '',
  });
  const shopForm: ShopForm = useCheckedForm(shopStepSchema, {
    name: '',
    addressText: '',
    ...BAGHDAD_CENTRE,
  });
  const codeForm: CodeForm = useCheckedForm(codeStepSchema, { code: '' });
  const startingPin = useStartingPin(({ lat, lng }) => {
    shopForm.setValue('lat', lat);
    shopForm.setValue('lng', lng);
  });

  // Any way back (button, swipe, Android's back) goes back one step.
  usePreventRemove(progress.step !== 'account', () =>
    setProgress(progress.step === 'code' ? { ...progress, step: 'shop' } : { step: 'account' }),
  );

  function openShopStep({ phone, passcode }: SignIn): void {
    setProgress({ step: 'shop', account: { phone, passcode } });
    void startingPin.find();
  }

  async function openCodeStep(account: SignIn, shop: NewShop): Promise<void> {
    await sms.send(account.phone);
    codeForm.reset();
    setProgress({ step: 'code', account, shop });
  }

  function returnToRefusedPhone(error: unknown): void {
    if (!isRequestError(error) || !error.fields.phone) throw error;
    accountForm.setError('phone', { message: error.fields.phone });
    codeForm.reset();
    setProgress({ step: 'account' });
  }

  function createAccount(account: SignIn, shop: NewShop, code: string): Promise<void> {
    return redeemCode({ ...account, code, shop: { ...shop, language } }).catch(
      returnToRefusedPhone,
    );
  }

  switch (progress.step) {
    case 'account':
      return {
        name: 'account',
        form: accountForm,
        onContinue: () => accountForm.submit(openShopStep),
      };
    case 'shop':
      return {
        name: 'shop',
        form: shopForm,
        startingPin,
        onContinue: () => shopForm.submit((shop) => openCodeStep(progress.account, shop)),
      };
    case 'code':
      return {
        name: 'code',
        form: codeForm,
        phone: progress.account.phone,
        sms,
        onContinue: () =>
          codeForm.submit(({ code }) => createAccount(progress.account, progress.shop, code)),
      };
  }
}
