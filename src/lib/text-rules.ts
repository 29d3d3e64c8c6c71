import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Language } from './language';

export const NAME_MAX_LENGTH = 80;
export const TEXT_MAX_LENGTH = 500;

export const NAME_FIELDS = { en: 'nameEn', ar: 'nameAr' } as const;

export interface NamePair {
  nameEn: string;
  nameAr: string;
}

export function createTextSchema(t: TFunction, maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, t('forms.tooLong', { limit: maxLength }));
}

/** Requires one of the two names, and reports a missing one at the field of `language`. Add fields with `safeExtend`. */
export function createNamePairSchema(t: TFunction, language: Language) {
  const nameSchema = createTextSchema(t, NAME_MAX_LENGTH);
  return z.object({ nameEn: nameSchema, nameAr: nameSchema }).refine(({ nameEn, nameAr }) => nameEn || nameAr, {
    error: t('forms.name.required'),
    path: [NAME_FIELDS[language]],
  });
}
