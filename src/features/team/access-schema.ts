import type { TFunction } from 'i18next';
import { z } from 'zod';

export function createAccessSchema(t: TFunction) {
  return z.object({
    role: z.enum(['manager', 'staff']),
    branchIds: z.array(z.string()).min(1, t('team.access.branchRequired')),
  });
}
