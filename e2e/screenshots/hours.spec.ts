import { expect, type Locator } from '@playwright/test';

import { DAY_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { buildDayHours, buildOverride, buildWeek } from '@/src/testing/hours-factories';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { getDayRow, getLabelledButton, openHoursEditor, pickTime, setSchedule } from '../steps/hours';

function getDateIn(dayCount: number): string {
  return getQatarDate(Date.now() + dayCount * DAY_MS);
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    // The collapsed header covers the top of the page.
    element.style.scrollMarginTop = '70px';
    element.scrollIntoView();
  });
}

const DAYTIME = buildDayHours('08:00', '23:00');
const SCHEDULE = {
  hours: buildWeek({
    1: DAYTIME,
    2: DAYTIME,
    3: DAYTIME,
    4: buildDayHours('18:00', '02:00'),
    5: buildDayHours('08:00', '01:00', ['11:15', '12:45']),
    6: buildDayHours('00:00', '00:00'),
  }),
  hoursOverrides: [
    buildOverride(getDateIn(-24), getDateIn(-24)),
    buildOverride(getDateIn(28), getDateIn(57), buildDayHours('17:00', '03:00')),
    buildOverride(getDateIn(58), getDateIn(60)),
  ],
};

test.use({ restaurantOptions: { content: 'minimal' }, viewport: VIEWPORTS.smallPhone });

describeInEachLanguage(() => {
  test('hours editors', async ({ app, restaurant, capture }) => {
    await setSchedule(restaurant, SCHEDULE);
    await openHoursEditor(app, restaurant);
    await capture('hours-week');

    await getDayRow(app, 5).click();
    await scrollToTop(getDayRow(app, 5));
    await capture('hours-day');

    await pickTime(app, app.t('hours.opens'), '12:00');
    await capture('hours-break-error');

    await getLabelledButton(app, app.t('hours.opens')).click();
    await capture('hours-time-picker');

    await app.getDialogButton(app.t('components.close')).click();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await scrollToTop(app.page.getByRole('heading', { name: app.t('hours.overrides.title') }));
    await capture('hours-overrides');

    await app.getButton(app.t('hours.overrides.addRamadan')).click();
    await app.getButton(app.t('branches.save')).click();
    await scrollToTop(getLabelledButton(app, app.t('hours.overrides.untitled')));
    await capture('hours-override-error');

    await getLabelledButton(app, app.t('hours.overrides.firstDay')).click();
    await capture('hours-date-picker');
  });

  test('all days closed', async ({ app, restaurant, capture }) => {
    await setSchedule(restaurant, { hours: buildWeek(), hoursOverrides: [] });
    await openHoursEditor(app, restaurant);
    await scrollToTop(getDayRow(app, 3));
    await expect(app.getText(app.t('hours.allClosed'))).toBeVisible();
    await capture('hours-all-closed');
  });

  test('read-only summary', async ({ app, restaurant, capture }) => {
    await setSchedule(restaurant, SCHEDULE);
    await app.open({ account: restaurant.staff, path: `/branches/${restaurant.branches[0].id}` });
    await scrollToTop(app.page.getByRole('heading', { name: app.t('hours.title'), exact: true }));
    await capture('hours-summary');
  });
});
