import { expect } from '@playwright/test';

import { getQatarDate } from '@/src/lib/qatar-time';
import { buildDayHours, buildOverride } from '@/src/testing/hours-factories';

import { test } from '../fixtures/test';
import { getDayRow, getDaySwitch, openHoursEditor, pickDate, pickTime, saveAndReadBranch } from '../steps/hours';

const THURSDAY = 4;
const FRIDAY = 5;

// Eleven hours behind Qatar, so a value that passed through the device's zone would differ.
test.use({ timezoneId: 'America/Los_Angeles' });

test('Thursday from 18:00 to 02:00 is saved with Friday closed', async ({ app, restaurant }) => {
  await openHoursEditor(app, restaurant);
  await getDayRow(app, THURSDAY).click();
  await pickTime(app, 'Opens', '18:00');
  await pickTime(app, 'Closes', '02:00');
  await getDaySwitch(app, FRIDAY).click();
  await expect(getDayRow(app, THURSDAY)).toContainText('18:00 – 02:00 next day');

  const { hours } = await saveAndReadBranch(app, restaurant);

  expect([hours[THURSDAY], hours[FRIDAY]]).toEqual([buildDayHours('18:00', '02:00'), null]);
});

test('Friday from 08:00 to 23:00 is saved with a break from 11:00 to 13:00', async ({ app, restaurant }) => {
  await openHoursEditor(app, restaurant);
  await getDayRow(app, FRIDAY).click();
  await pickTime(app, 'Opens', '08:00');
  await pickTime(app, 'Closes', '23:00');
  await app.getButton('Friday prayer break').click();
  await pickTime(app, 'Break from', '11:00');
  await pickTime(app, 'Break until', '13:00');

  const { hours } = await saveAndReadBranch(app, restaurant);

  expect(hours[FRIDAY]).toEqual(buildDayHours('08:00', '23:00', ['11:00', '13:00']));
});

test('a Closed period for today closes the branch', async ({ app, restaurant }) => {
  const today = getQatarDate(Date.now());
  await openHoursEditor(app, restaurant);
  await app.getButton('Closed (Eid)').click();
  await pickDate(app, 'First day', today);
  await pickDate(app, 'Last day', today);

  const branch = await saveAndReadBranch(app, restaurant);

  expect(branch).toMatchObject({ hoursOverrides: [buildOverride(today, today)], openState: 'closed' });
});

test('a period without dates is refused until they are picked', async ({ app, restaurant }) => {
  const today = getQatarDate(Date.now());
  await openHoursEditor(app, restaurant);
  await app.getButton('Ramadan hours').click();
  await app.getButton('Save changes').click();
  await expect(app.getText('Choose the first and the last day').first()).toBeVisible();
  await pickDate(app, 'First day', today);
  await pickDate(app, 'Last day', today);
  await expect(app.page.getByRole('alert').filter({ hasText: 'Choose the first' })).toHaveCount(0);

  const { hoursOverrides } = await saveAndReadBranch(app, restaurant);

  expect(hoursOverrides).toEqual([buildOverride(today, today, buildDayHours('17:00', '03:00'))]);
});
