import type { TFunction } from 'i18next';
import { z } from 'zod';

import { NAME_MAX_LENGTH } from './text-rules';

export function createDisplayNameSchema(t: TFunction) {
  return z
    .string()
    .trim()
    .min(1, t('auth.nameRequired'))
    .max(NAME_MAX_LENGTH, t('auth.nameTooLong', { max: NAME_MAX_LENGTH }));
}
