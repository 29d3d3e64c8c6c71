import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { Language } from './language';
import { createNamePairSchema, createTextSchema, NAME_MAX_LENGTH, TEXT_MAX_LENGTH } from './text-rules';

export function createBranchDetailsSchema(t: TFunction, language: Language) {
  return createNamePairSchema(t, language).safeExtend({
    area: createTextSchema(t, NAME_MAX_LENGTH),
    addressText: createTextSchema(t, TEXT_MAX_LENGTH),
  });
}

export type BranchDetails = z.infer<ReturnType<typeof createBranchDetailsSchema>>;
