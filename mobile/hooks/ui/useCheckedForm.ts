import { yupResolver } from '@hookform/resolvers/yup';
import type { Checker } from '@warraq/domain/check';
import { useState } from 'react';
import { get, useForm, useFormState } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, Resolver, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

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

/** A form that checks itself by the server's own schema, and shows the server's refusals alike. */
export function useCheckedForm<Typed extends FieldValues, Clean>(
  schema: AnyObjectSchema & Checker<Clean>,
  defaultValues: Typed & DefaultValues<Typed>,
): CheckedForm<Typed, Clean> {
  const { explain } = useLocale();
  const resolver: Resolver<Typed, unknown, Clean> = yupResolver(schema);
  const { control, getValues, handleSubmit, reset, setError, setFocus, setValue, trigger } =
    useForm<Typed, unknown, Clean>({ defaultValues, resolver });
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
