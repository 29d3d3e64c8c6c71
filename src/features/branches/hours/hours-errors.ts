import type { TFunction } from 'i18next';

import type { DayHours } from '@/src/api/schema';

import { listBreakProblems } from './hours-rules';

/** A subtree of react-hook-form's errors. */
export type FormErrors = object | undefined;

/** react-hook-form's `get` returns nothing from an array, and the errors of days and periods are arrays. */
export function getErrorsAt(errors: FormErrors, key: string | number): FormErrors {
  return (errors as Record<string, FormErrors> | undefined)?.[key];
}

/** The first message at any depth of `errors`. */
export function findErrorMessage(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.entries(errors)
    .map(([key, child]) => (key === 'ref' ? undefined : findErrorMessage(child)))
    .find(Boolean);
}

/** One entry for each break. A broken rule shows before the first save, because Save may be a screen away. */
export function listBreakErrors(t: TFunction, hours: DayHours, errors: FormErrors): (string | undefined)[] {
  return listBreakProblems(hours).map((problem, index) =>
    problem ? t(`hours.problems.${problem}`) : findErrorMessage(getErrorsAt(getErrorsAt(errors, 'breaks'), index)),
  );
}

export function findDayError(t: TFunction, hours: DayHours | null, errors: FormErrors): string | undefined {
  return hours ? (listBreakErrors(t, hours, errors).find(Boolean) ?? findErrorMessage(errors)) : undefined;
}
