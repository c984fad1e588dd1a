import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { GenericSchema } from 'valibot';
import { getErrorMessage } from '../services/api/errorMessages';
import { useIsOnline } from './useIsOnline';

interface SchemaFormOptions<Values extends FieldValues> {
  schema: GenericSchema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit(values: Values): Promise<unknown>;
}

/** A validated form whose button and return key submit at most once at a time, and only online. */
export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values>) {
  const form = useForm<Values>({ defaultValues, resolver: valibotResolver(schema) });
  const isOnline = useIsOnline();
  const isPending = useRef(false);

  async function submitForm() {
    if (isPending.current || !isOnline) {
      return;
    }
    isPending.current = true;
    try {
      await form.handleSubmit(values => {
        Keyboard.dismiss();
        return onSubmit(values);
      })();
    } finally {
      isPending.current = false;
    }
  }

  /** Shows a request's error beside the field that caused it, and focuses that field. */
  function setRequestError(name: FieldPath<Values>, error: unknown) {
    const { title, advice } = getErrorMessage(error);
    form.setError(name, { message: `${title}. ${advice}` }, { shouldFocus: true });
  }

  return { ...form, submitForm, setRequestError, isSubmitting: form.formState.isSubmitting };
}
