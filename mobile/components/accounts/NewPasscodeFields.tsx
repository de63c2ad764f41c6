import { limits } from '@warraq/domain/limits';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';

import type { CheckedForm } from '../../hooks/ui/useCheckedForm';
import { useLocale } from '../../i18n/useLocale';
import { PasscodeField } from '../ui/PasscodeField';

const { min, max } = limits.passcodeLength;

// Without the rules, iOS suggests a passcode of twenty characters, which would be refused.
const autofill = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${min}; maxlength: ${max};`,
} as const;

interface NewPasscodeFieldsProps<Typed extends FieldValues, Clean> {
  form: CheckedForm<Typed, Clean>;
  name: Path<Typed>;
  againName: Path<Typed>;
  label: string;
  onDone: () => void;
}

export function NewPasscodeFields<Typed extends FieldValues, Clean>({
  form,
  name,
  againName,
  label,
  onDone,
}: NewPasscodeFieldsProps<Typed, Clean>): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <PasscodeField
        {...autofill}
        control={form.control}
        name={name}
        label={label}
        hint={t('accounts.passcodeHint', { min, max })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(againName)}
      />
      <PasscodeField
        {...autofill}
        control={form.control}
        name={againName}
        label={t('accounts.passcodeAgain')}
        enterKeyHint="done"
        onSubmitEditing={onDone}
      />
    </>
  );
}
