import { check } from '@warraq/domain/check';
import type { Checker } from '@warraq/domain/check';
import { useState } from 'react';
import { get, set, useForm, useFormState } from 'react-hook-form';
import type {
  DefaultValues,
  FieldErrors,
  FieldValues,
  Path,
  Resolver,
  UseFormReturn,
} from 'react-hook-form';

import { useLocale } from '../../i18n/useLocale';
import { isRequestError } from '../../services/api/request-error';
import { useOneAtATime } from './useOneAtATime';

type FormMethods =
  'control' | 'getValues' | 'setValue' | 'setError' | 'setFocus' | 'reset' | 'trigger';

/** `Typed` is what the fields hold, and `Clean` is what the schema makes of it. */
export interface CheckedForm<Typed extends FieldValues, Clean> extends Pick<
  UseFormReturn<Typed, unknown, Clean>,
  FormMethods
> {
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submit failed, if no field could show it. */
  failure: string | null;
  /** Checks the fields, and hands the clean value to `send` unless a submit is under way. */
  submit: (send: (value: Clean) => unknown) => void;
}

/** Not yupResolver, with which Metro bundles a second copy of react-hook-form. */
function resolverFor<Typed extends FieldValues, Clean>(
  schema: Checker<Clean>,
): Resolver<Typed, unknown, Clean> {
  return (typed) => {
    const checked = check(schema, typed);
    if (checked.ok) return { values: checked.value, errors: {} };
    const errors: FieldErrors<Typed> = {};
    for (const [path, code] of Object.entries(checked.fields)) {
      set(errors, path, { type: 'validate', message: code });
    }
    return { values: {}, errors };
  };
}

/** A form that checks itself by the server's own schema, and shows the server's refusals alike. */
export function useCheckedForm<Typed extends FieldValues, Clean>(
  schema: Checker<Clean>,
  defaultValues: Typed & DefaultValues<Typed>,
): CheckedForm<Typed, Clean> {
  const { explain } = useLocale();
  const { control, getValues, handleSubmit, reset, setError, setFocus, setValue, trigger } =
    useForm<Typed, unknown, Clean>({ defaultValues, resolver: resolverFor(schema) });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [failure, setFailure] = useState<string | null>(null);
  const oneAtATime = useOneAtATime();

  function isField(path: string): path is Path<Typed> {
    return get(getValues(), path) !== undefined;
  }

  function showRefusal(error: unknown): void {
    const fields = isRequestError(error) ? error.fields : {};
    const paths = Object.keys(fields).filter(isField);
    for (const path of paths) setError(path, { message: fields[path] });
    if (paths.length === 0) setFailure(explain(error));
  }

  function submit(send: (value: Clean) => unknown): void {
    oneAtATime(() => {
      setFailure(null);
      return handleSubmit((value) => send(value))().catch(showRefusal);
    });
  }

  return {
    control,
    getValues,
    reset,
    setError,
    setFocus,
    setValue,
    trigger,
    isDirty,
    isSubmitting,
    failure,
    submit,
  };
}
