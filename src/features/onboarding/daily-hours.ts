import { z } from 'zod';

import type { WeeklyHours } from '@/src/api/schema';

/** No time is in both lists, because equal times would mean 24 hours. */
export const TIME_PRESETS = {
  open: ['06:00', '07:00', '08:00', '09:00', '10:00', '11:00', '12:00', '16:00'],
  close: ['18:00', '21:00', '22:00', '23:00', '00:00', '01:00', '02:00', '03:00'],
};

export const dailyHoursSchema = z.object({ isAllDay: z.boolean(), open: z.string(), close: z.string() });

export type DailyHours = z.infer<typeof dailyHoursSchema>;

export const DEFAULT_DAILY_HOURS: DailyHours = { isAllDay: false, open: '10:00', close: '23:00' };

export function buildWeeklyHours({ isAllDay, open, close }: DailyHours): WeeklyHours {
  const day = isAllDay ? { open: '00:00', close: '00:00', breaks: [] } : { open, close, breaks: [] };
  return { 0: day, 1: day, 2: day, 3: day, 4: day, 5: day, 6: day };
}
