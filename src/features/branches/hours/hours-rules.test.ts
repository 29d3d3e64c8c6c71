import fc from 'fast-check';

import type { DayHours, HoursOverride, WeeklyHours } from '@/src/api/schema';
import { buildOverride } from '@/src/testing/hours-factories';

import { addMinutes, countMinutesBetween, MINUTES_PER_DAY } from './clock-time';
import { canAddBreak, copyToAllDays, suggestBreak } from './hours-presets';
import { countOpenMinutes, FRIDAY, listBreakProblems, listDatesProblems, WEEKDAYS } from './hours-rules';

const RUN_PARAMETERS = { seed: 20270111, numRuns: 500 };

const minuteCounts = fc.nat(MINUTES_PER_DAY - 1);
// Whole hours are mixed in, so that equal and adjacent times occur often.
const times = fc
  .oneof(
    minuteCounts,
    fc.nat(23).map((hour) => hour * 60),
  )
  .map((minuteCount) => addMinutes('00:00', minuteCount));
const breaks = fc
  .tuple(times, fc.oneof(fc.constantFrom(0, 60, 120), minuteCounts))
  .map(([start, minuteCount]) => ({ start, end: addMinutes(start, minuteCount) }));
const days = fc.record({ open: times, close: times, breaks: fc.array(breaks, { maxLength: 4 }) });
const weeks = fc
  .array(fc.option(days), { minLength: 7, maxLength: 7 })
  .map((entries) => Object.fromEntries(entries.entries()) as unknown as WeeklyHours);
const dates = fc.integer({ min: 10, max: 28 }).map((day) => `2027-02-${day}`);
const overrideLists = fc.array(
  fc.tuple(dates, dates).map(([startDate, endDate]) => buildOverride(startDate, endDate)),
  { maxLength: 3 },
);

function hasValidBreaks(hours: DayHours): boolean {
  return !listBreakProblems(hours).some(Boolean);
}

/** A reference that marks each minute of the day, in place of comparing intervals. */
function occupiesEachMinuteOnce({ open, close, breaks: entries }: DayHours): boolean {
  const freeMinutes = new Set([open]);
  for (let time = addMinutes(open, 1); time !== close; time = addMinutes(time, 1)) freeMinutes.add(time);
  return entries.every(({ start, end }) => {
    for (let time = start; time !== end; time = addMinutes(time, 1)) {
      const isPastClosing = time === close && time !== start;
      if (isPastClosing || !freeMinutes.delete(time)) return false;
    }
    return start !== end;
  });
}

function listDayNumbers({ startDate, endDate }: HoursOverride): number[] {
  const [first, last] = [Number(startDate.slice(8)), Number(endDate.slice(8))];
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test('countMinutesBetween inverts addMinutes', () => {
  const property = fc.property(times, minuteCounts, (time, minuteCount) => {
    expect(countMinutesBetween(time, addMinutes(time, minuteCount))).toBe(minuteCount);
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('breaks are valid exactly when each takes open minutes that no other takes', () => {
  const property = fc.property(days, (hours) => {
    expect(hasValidBreaks(hours)).toBe(occupiesEachMinuteOnce(hours));
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('the order of the breaks does not affect their validity', () => {
  const property = fc.property(days, (hours) => {
    expect(hasValidBreaks({ ...hours, breaks: [...hours.breaks].reverse() })).toBe(hasValidBreaks(hours));
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('periods are valid exactly when each has a day and no day is in two', () => {
  const property = fc.property(overrideLists, (overrides) => {
    const dayLists = overrides.map(listDayNumbers);
    const isValid =
      dayLists.every((list) => list.length > 0) && new Set(dayLists.flat()).size === dayLists.flat().length;

    expect(!listDatesProblems(overrides).some(Boolean)).toBe(isValid);
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('four suggested breaks fit any day of at least four hours', () => {
  const property = fc.property(times, times, (open, close) => {
    const hours: DayHours = { open, close, breaks: [] };
    fc.pre(countOpenMinutes(hours) >= 4 * 60);
    while (hours.breaks.length < 3) hours.breaks.push(suggestBreak(hours));

    expect([hasValidBreaks(hours), canAddBreak(hours, suggestBreak(hours))]).toEqual([true, true]);
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('copying gives every day the times of the source day', () => {
  const property = fc.property(weeks, fc.constantFrom(...WEEKDAYS), (week, sourceDay) => {
    const copy = copyToAllDays(week, sourceDay);

    for (const day of WEEKDAYS) {
      expect([copy[day]?.open, copy[day]?.close]).toEqual([week[sourceDay]?.open, week[sourceDay]?.close]);
    }
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('copying never replaces the breaks of Friday', () => {
  const property = fc.property(weeks, fc.constantFrom(...WEEKDAYS), (week, sourceDay) => {
    fc.pre(week[sourceDay] !== null && !!week[FRIDAY]?.breaks.length);

    expect(copyToAllDays(week, sourceDay)[FRIDAY]?.breaks).toEqual(week[FRIDAY]?.breaks);
  });

  fc.assert(property, RUN_PARAMETERS);
});

test('copying Friday leaves the breaks of every day as they were', () => {
  const property = fc.property(weeks, days, (week, friday) => {
    const source = { ...week, [FRIDAY]: friday };
    const copy = copyToAllDays(source, FRIDAY);

    for (const day of WEEKDAYS) expect(copy[day]?.breaks).toEqual(source[day]?.breaks ?? []);
  });

  fc.assert(property, RUN_PARAMETERS);
});
