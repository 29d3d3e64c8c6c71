import { useRef } from 'react';
import { get, useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';

import { showErrorToast } from './show-error-toast';

/**
 * Submits a form once at a time, and never while offline. The server's field errors appear beside their fields, any
 * other refusal becomes `formError`, and a request without an answer shows a toast with Retry.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const isOnline = useIsOnline();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  // A second tap can arrive before React has rendered `isSubmitting`.
  const isInFlight = useRef(false);

  function showRefusal({ body }: ApiError): void {
    const fieldErrors = Object.entries(body.fields ?? {});
    const visibleErrors = fieldErrors.filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, [message]] of visibleErrors)
      form.setError(path as Path<Input>, { message }, { shouldFocus: true });
    if (visibleErrors.length === 0) form.setError('root', { message: fieldErrors[0]?.[1][0] ?? body.message });
  }

  async function sendValues(values: Output): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      if (error instanceof ApiError) showRefusal(error);
      else showErrorToast(error, submit);
    }
  }

  function submit(): void {
    if (!isOnline || isInFlight.current) return;
    isInFlight.current = true;
    void form
      .handleSubmit(sendValues)()
      .finally(() => (isInFlight.current = false));
  }

  return {
    submit,
    formError: errors.root?.message,
    buttonProps: { onPress: submit, isBusy: isSubmitting, disabled: !isOnline },
  };
}
