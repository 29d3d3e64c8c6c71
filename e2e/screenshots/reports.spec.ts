import { expect } from '@playwright/test';

import { DAY_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';

import { callApi } from '../fixtures/api-requests';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { openBranchPicker, waitForLiveStream } from '../steps/orders';
import {
  getChart,
  getExportButton,
  getSalesFigure,
  ORDER_EXPORT_ROUTE,
  pickRangeStart,
  SALES_REPORT_ROUTE,
  selectPeriod,
} from '../steps/reports';

describeInEachLanguage(() => {
  test('takings on a small phone', async ({ app, restaurant, capture }) => {
    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await app.open({ account: restaurant.owner });
    await waitForLiveStream(app);
    await capture('reports-takings');

    await callApi('PATCH', `/branches/${restaurant.branches[0].id}`, {
      token: restaurant.owner.token,
      body: { pickupPaused: true },
    });
    await app.page.route('**/orders/stream*', (route) => route.abort());
    await app.page.reload();
    await expect(app.getText(app.t('orders.stream.reconnecting'))).toBeVisible();
    await capture('reports-takings-reconnecting');
  });

  test('periods', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/reports' });
    await expect(getSalesFigure(app)).toBeVisible();
    await capture('reports-today');

    await selectPeriod(app, 'week');
    await expect(getChart(app, app.t('reports.chart.day')).getByRole('radio')).toHaveCount(7);
    await capture('reports-week');

    await selectPeriod(app, 'month');
    await app.getText(app.t('reports.chart.day')).evaluate((title) => title.scrollIntoView());
    await capture('reports-month');

    await selectPeriod(app, 'custom');
    await pickRangeStart(app, getQatarDate(Date.now() - 29 * DAY_MS), getQatarDate(Date.now() - 365 * DAY_MS));
    await expect(getChart(app, app.t('reports.chart.week'))).toBeAttached();
    await capture('reports-custom');
    await getChart(app, app.t('reports.chart.week')).scrollIntoViewIfNeeded();
    await capture('reports-year');
  });

  test('service, products and export', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/reports' });
    await selectPeriod(app, 'month');
    await app.getText(app.t('reports.service.title')).evaluate((title) => title.scrollIntoView());
    await capture('reports-service');

    await app.page.route(ORDER_EXPORT_ROUTE, (route) => route.fulfill({ status: 500 }));
    await getExportButton(app).click();
    await expect(app.getText(app.t('common.errors.server'))).toBeVisible();
    await capture('reports-export-failed');

    await app.page.route(ORDER_EXPORT_ROUTE, () => undefined);
    await app.getButton(app.t('common.retry')).click();
    await capture('reports-exporting');
  });

  test('no sales, loading, failed and offline', async ({ app, restaurant, capture, context }) => {
    const [firstBranch, secondBranch] = restaurant.branches;
    await app.open({ account: restaurant.manager, path: '/reports' });
    await openBranchPicker(app, firstBranch.name[app.language]);
    await capture('reports-branch-picker');

    await app.page.getByRole('radio', { name: secondBranch.name[app.language] }).click();
    await expect(app.getText(app.t('reports.empty.title'))).toBeVisible();
    await capture('reports-empty');

    await app.page.route(SALES_REPORT_ROUTE, () => undefined);
    await selectPeriod(app, 'week');
    await capture('reports-loading');

    await app.page.route(SALES_REPORT_ROUTE, (route) => route.fulfill({ status: 500 }));
    await selectPeriod(app, 'month');
    await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
    await capture('reports-failed');

    await context.setOffline(true);
    await expect(app.getText(app.t('common.noCache.title'))).toBeVisible();
    await capture('reports-offline');
  });

  test('staff deep link', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.staff, path: '/reports' });
    await expect(app.getText(app.t('reports.forbidden'))).toBeVisible();
    await capture('reports-forbidden');
  });
});
