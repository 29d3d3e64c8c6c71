import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { formatMoney } from '@/src/lib/money';

import { test } from '../fixtures/test';
import { waitForLiveStream } from '../steps/orders';
import {
  getChart,
  getExportButton,
  getSalesFigure,
  getTakingsButton,
  pickUpOrder,
  selectPeriod,
} from '../steps/reports';

test('a pickup raises the takings and the report that they open', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.owner });
  await waitForLiveStream(app);
  await expect(getTakingsButton(app, '0.00')).toBeVisible();

  await pickUpOrder(restaurant, order);

  await getTakingsButton(app, order.totalQar).click();
  await expect(getSalesFigure(app)).toContainText(formatMoney(order.totalQar));
});

test('the export downloads with Arabic intact', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder({ customerFirstName: 'مريم' });
  await pickUpOrder(restaurant, order);
  await app.open({ account: restaurant.manager, path: '/reports' });
  const downloadEvent = app.page.waitForEvent('download');

  await getExportButton(app).click();

  const csvText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csvText).toMatch(new RegExp(`^\uFEFF.*\\r?\\n.*${order.code}.*مريم`));
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test("today's bar is at the left end of the chart and responds there", async ({ app, restaurant }) => {
    await pickUpOrder(restaurant, await restaurant.placeReadyOrder());
    await app.open({ account: restaurant.owner, path: '/reports' });
    await selectPeriod(app, 'week');
    const targets = getChart(app, app.t('reports.chart.day')).getByRole('radio');
    await targets.first().click();

    // The second press is at the position of the drawn bar, which lies under its target.
    await app.page.getByTestId('chart-bar').nth(6).click({ force: true });

    await expect(targets.last()).toBeChecked();
    const [firstBox, lastBox] = await Promise.all([targets.first().boundingBox(), targets.last().boundingBox()]);
    expect(lastBox?.x).toBeLessThan(firstBox?.x ?? 0);
  });
});
