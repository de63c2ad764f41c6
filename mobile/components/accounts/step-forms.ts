// Signing up and resetting a passcode ask for one request's fields over several steps.
import {
  newPasscodeField,
  newShopSchema,
  passcodeField,
  passcodeResetSchema,
} from '@warraq/domain/accounts';
import type { SignUp } from '@warraq/domain/accounts';
import { phoneField, recordOf } from '@warraq/domain/fields';
import type { Pin } from '@warraq/domain/pin';
import { ref } from 'yup';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';

const newPasscodeFields = {
  passcode: newPasscodeField,
  passcodeAgain: passcodeField.oneOf([ref<string>('passcode')], 'passcode_mismatch'),
};

/** A form whose fields are all text, before and after the check. */
type TextForm<Name extends string> = CheckedForm<Record<Name, string>, Record<Name, string>>;

export const phoneStepSchema = recordOf({ phone: phoneField });
export type PhoneForm = TextForm<'phone'>;

export const passcodeStepSchema = recordOf(newPasscodeFields);
export type PasscodeForm = TextForm<'passcode' | 'passcodeAgain'>;

export const accountStepSchema = recordOf({ phone: phoneField, ...newPasscodeFields });
export type AccountForm = TextForm<'phone' | 'passcode' | 'passcodeAgain'>;

export const codeStepSchema = passcodeResetSchema.pick(['code']);
export type CodeForm = TextForm<'code'>;

export const shopStepSchema = newShopSchema.omit(['language']);
export type NewShop = Omit<SignUp['shop'], 'language'>;
export type ShopForm = CheckedForm<Pin & { name: string; addressText: string }, NewShop>;
