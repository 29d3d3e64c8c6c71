import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { BranchFields } from '@/src/api/branches';
import { createBranchDetailsSchema } from '@/src/lib/branch-rules';
import type { Coordinates } from '@/src/lib/coordinates';
import { normalizeDigits } from '@/src/lib/digits';
import type { Language } from '@/src/lib/language';

import { createHoursOverridesSchema, createHoursSchema } from './hours/hours-schema';

const MAX_PREP_MINUTES = 180;
const DEFAULT_DAY = { open: '10:00', close: '23:00', breaks: [] };

export const NEW_BRANCH: BranchFields = {
  nameEn: '',
  nameAr: '',
  area: '',
  addressText: '',
  lat: null,
  lng: null,
  prepMinutes: 15,
  pickupPaused: false,
  hours: {
    0: DEFAULT_DAY,
    1: DEFAULT_DAY,
    2: DEFAULT_DAY,
    3: DEFAULT_DAY,
    4: DEFAULT_DAY,
    5: DEFAULT_DAY,
    6: DEFAULT_DAY,
  },
  hoursOverrides: [],
};

export function createBranchSchema(t: TFunction, language: Language) {
  const prepMessage = t('branches.preparation.invalid', { max: MAX_PREP_MINUTES });
  return createBranchDetailsSchema(t, language).safeExtend({
    prepMinutes: z
      .string()
      .trim()
      .overwrite(normalizeDigits)
      .regex(/^\d+$/, prepMessage)
      .transform(Number)
      .refine((minutes) => minutes >= 1 && minutes <= MAX_PREP_MINUTES, prepMessage),
    pickupPaused: z.boolean(),
    hours: createHoursSchema(t),
    hoursOverrides: createHoursOverridesSchema(t),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  });
}

export type BranchFormValues = z.input<ReturnType<typeof createBranchSchema>>;
export type ValidBranchValues = z.output<ReturnType<typeof createBranchSchema>>;

export function getPin({ lat, lng }: BranchFields): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function toFormValues(branch: BranchFields): BranchFormValues {
  const { nameEn, nameAr, area, addressText, pickupPaused, hours, hoursOverrides } = branch;
  const prepMinutes = String(branch.prepMinutes);
  return { nameEn, nameAr, area, addressText, prepMinutes, pickupPaused, hours, hoursOverrides, pin: getPin(branch) };
}

export function toBranchFields({ pin, ...fields }: ValidBranchValues): BranchFields {
  return { ...fields, lat: pin?.lat ?? null, lng: pin?.lng ?? null };
}

/** The entries of `fields` that `draft` changes in `saved`, so that a save keeps what others changed meanwhile. */
export function pickChangedFields(
  fields: BranchFields,
  draft: BranchFormValues,
  saved: BranchFormValues,
): Partial<BranchFields> {
  const changedEntries = Object.entries(fields).filter(([key]) => {
    // The server accepts `lat` and `lng` only together.
    const name = (key === 'lat' || key === 'lng' ? 'pin' : key) as keyof BranchFormValues;
    return JSON.stringify(draft[name]) !== JSON.stringify(saved[name]);
  });
  return Object.fromEntries(changedEntries);
}
