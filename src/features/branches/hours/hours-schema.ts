import type { TFunction } from 'i18next';
import { z } from 'zod';

import { listBreakProblems, listDatesProblems, MAX_BREAKS_PER_DAY, MAX_OVERRIDE_COUNT } from './hours-rules';

function createDayHoursSchema(t: TFunction) {
  const clockTime = z.iso.time({ precision: -1 });
  return z
    .object({
      open: clockTime,
      close: clockTime,
      breaks: z
        .array(z.object({ start: clockTime, end: clockTime }))
        .max(MAX_BREAKS_PER_DAY, t('hours.breaks.limit', { max: MAX_BREAKS_PER_DAY })),
    })
    .superRefine((hours, context) => {
      listBreakProblems(hours).forEach((problem, index) => {
        if (!problem) return;
        context.addIssue({ code: 'custom', path: ['breaks', index], message: t(`hours.problems.${problem}`) });
      });
    })
    .nullable();
}

export function createHoursSchema(t: TFunction) {
  const day = createDayHoursSchema(t);
  return z.object({ 0: day, 1: day, 2: day, 3: day, 4: day, 5: day, 6: day });
}

export function createHoursOverridesSchema(t: TFunction) {
  return z
    .array(z.object({ startDate: z.string(), endDate: z.string(), hours: createDayHoursSchema(t) }))
    .max(MAX_OVERRIDE_COUNT, t('hours.overrides.limit', { max: MAX_OVERRIDE_COUNT }))
    .superRefine((overrides, context) => {
      listDatesProblems(overrides).forEach((problem, index) => {
        if (!problem) return;
        context.addIssue({ code: 'custom', path: [index, 'endDate'], message: t(`hours.problems.${problem}`) });
      });
    });
}
