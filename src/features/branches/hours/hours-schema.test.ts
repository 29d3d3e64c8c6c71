import type { z } from 'zod';

import type { DayHours } from '@/src/api/schema';
import { i18n } from '@/src/i18n/i18n';
import { buildDayHours, buildOverride, buildWeek } from '@/src/testing/hours-factories';

import { createHoursOverridesSchema, createHoursSchema } from './hours-schema';

const t = i18n.getFixedT('en');

function listIssues(schema: z.ZodType, value: unknown): string[] {
  return schema.safeParse(value).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

function listFridayIssues(hours: DayHours | null): string[] {
  return listIssues(createHoursSchema(t), buildWeek({ 5: hours }));
}

test.each([
  ['a week of closed days', null],
  ['a break that ends at closing time', buildDayHours('08:00', '23:00', ['22:00', '23:00'])],
  ['adjacent breaks', buildDayHours('08:00', '23:00', ['12:00', '13:00'], ['11:00', '12:00'])],
  ['a break across midnight', buildDayHours('18:00', '02:00', ['23:30', '00:30'])],
  ['a break on a 24-hour day', buildDayHours('00:00', '00:00', ['11:15', '12:45'])],
])('accepts %s', (_name, hours) => {
  expect(listFridayIssues(hours)).toEqual([]);
});

test.each([
  ['11:00', '11:00', 'A break must end after it starts'],
  ['07:59', '09:00', 'A break must be within the opening hours'],
  ['22:00', '23:01', 'A break must be within the opening hours'],
  ['13:00', '11:00', 'A break must be within the opening hours'],
])('refuses a break from %s to %s on a day from 08:00 to 23:00', (start, end, expectedMessage) => {
  expect(listFridayIssues(buildDayHours('08:00', '23:00', [start, end]))).toEqual([`5.breaks.0: ${expectedMessage}`]);
});

test('refuses the second of two overlapping breaks', () => {
  const hours = buildDayHours('08:00', '23:00', ['11:00', '13:00'], ['12:59', '14:00']);

  expect(listFridayIssues(hours)).toEqual(['5.breaks.1: This break overlaps another one']);
});

test('refuses a fifth break', () => {
  const breaks = [10, 11, 12, 13, 14].map((hour): [string, string] => [`${hour}:00`, `${hour}:30`]);

  expect(listFridayIssues(buildDayHours('08:00', '23:00', ...breaks))).toEqual([
    '5.breaks: A day can have up to 4 breaks.',
  ]);
});

test.each([
  ['2027-03-10', '2027-03-10', []],
  ['2027-03-10', '', ['1.endDate: Choose the first and the last day']],
  ['2027-03-11', '2027-03-10', ['1.endDate: The last day cannot be before the first day']],
  ['2027-03-09', '2027-03-12', ['1.endDate: These dates overlap another period']],
])('checks a period from "%s" to "%s" after one that ends on 9 March', (startDate, endDate, expectedIssues) => {
  const overrides = [buildOverride('2027-02-08', '2027-03-09'), buildOverride(startDate, endDate)];

  expect(listIssues(createHoursOverridesSchema(t), overrides)).toEqual(expectedIssues);
});

test('checks the breaks of a period', () => {
  const override = buildOverride('2027-02-08', '2027-03-09', buildDayHours('17:00', '03:00', ['11:15', '12:45']));

  expect(listIssues(createHoursOverridesSchema(t), [override])).toEqual([
    '0.hours.breaks.0: A break must be within the opening hours',
  ]);
});
