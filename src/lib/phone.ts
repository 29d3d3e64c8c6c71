import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeDigits } from './digits';

/** Includes the invisible direction marks that a number copied from the contacts carries. */
const SEPARATORS = /[\s().\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g;
const QATAR_NUMBER = /^(?:\+974|00974|974)?(\d{8})$/;
const QATAR_E164_NUMBER = /^\+974(\d{4})(\d{4})$/;

/** Outputs E.164. The server checks that the number is in an assigned range. */
export function createPhoneSchema(t: TFunction) {
  return z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(SEPARATORS, '').replace(QATAR_NUMBER, '+974$1'))
    .regex(QATAR_E164_NUMBER, t('forms.phoneInvalid'));
}

export function formatPhone(e164Number: string): string {
  return e164Number.replace(QATAR_E164_NUMBER, '+974 $1 $2');
}
