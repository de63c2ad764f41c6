import type { InferType } from 'yup';

import {
  choiceField,
  field,
  patternField,
  phoneField,
  pinFields,
  recordOf,
  textField,
} from './fields';
import { languages } from './language';
import { limits } from './limits';
import { shopAddressField } from './shop-changes';
import { cleanText, countCharacters, toLatinDigits } from './text';

const codePurposes = ['sign_up', 'reset'] as const;
export type CodePurpose = (typeof codePurposes)[number];

/** A passcode that is being tried: one of the wrong length is simply wrong. */
export const passcodeField = field(
  (value) => typeof value === 'string',
  'invalid',
  (typed) => toLatinDigits(cleanText(typed)),
);

export const newPasscodeField = passcodeField.test({
  name: 'length',
  message: 'passcode_length',
  skipAbsent: true,
  test: (passcode) => {
    const length = countCharacters(passcode);
    return length >= limits.passcodeLength.min && length <= limits.passcodeLength.max;
  },
});

const smsCodeField = patternField(
  new RegExp(`^\\d{${limits.smsCodeLength}}$`),
  'code_invalid',
  (typed) => toLatinDigits(cleanText(typed)).replace(/[\s-]/g, ''),
);

/** The body of `POST /auth/sms-code`. */
export const codeRequestSchema = recordOf({
  phone: phoneField,
  purpose: choiceField(codePurposes),
  language: choiceField(languages),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

export interface CodeSent {
  resendAfterSeconds: number;
}

/** The body of `POST /auth/check-code`. */
export const typedCodeSchema = recordOf({
  phone: phoneField,
  purpose: choiceField(codePurposes),
  code: smsCodeField,
});
export type TypedCode = InferType<typeof typedCodeSchema>;

export const newShopSchema = recordOf({
  name: textField('name'),
  ...pinFields,
  addressText: shopAddressField.optional(),
  language: choiceField(languages),
});

/** The body of `POST /auth/verify`. */
export const signUpSchema = recordOf({
  phone: phoneField,
  code: smsCodeField,
  passcode: newPasscodeField,
  shop: newShopSchema,
});
export type SignUp = InferType<typeof signUpSchema>;

/** The body of `POST /auth/login`. */
export const signInSchema = recordOf({ phone: phoneField, passcode: passcodeField });
export type SignIn = InferType<typeof signInSchema>;

/** The body of `POST /auth/reset`. */
export const passcodeResetSchema = recordOf({
  phone: phoneField,
  code: smsCodeField,
  passcode: newPasscodeField,
});
export type PasscodeReset = InferType<typeof passcodeResetSchema>;

/** The body of `DELETE /account`. */
export const accountDeletionSchema = recordOf({ passcode: passcodeField });
