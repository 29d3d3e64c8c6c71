import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { listCategories, listProducts } from '../steps/menu';
import { APPLY_ROUTE, buildCsv, chooseFile, CSV_HEADER, generateMenuRows, IMPORT_ROUTE } from '../steps/menu-import';
import { getOfflineBar } from '../steps/orders';

const INVALID_ROWS = [
  'Grills,مشويات,Tikka,تكة,market price',
  'Grills,مشويات,,,18',
  'Grills,مشويات,Arayes,عرايس,14.555',
];
const BINARY_FILE = Buffer.from('%PDF-1.7\n\x00\x01\x02\xff\xfe', 'latin1');

describeInEachLanguage(() => {
  test('menu import', async ({ app, restaurant, capture }) => {
    const [category] = await listCategories(restaurant);
    const products = (await listProducts(restaurant)).filter(({ categoryId }) => categoryId === category?.id);
    const changedRows = products
      .slice(0, 2)
      .map(
        ({ nameEn, nameAr }, index) =>
          `"${category?.nameEn}","${category?.nameAr}","${nameEn}","${nameAr}",${41 + index},30`,
      );
    const file = buildCsv(
      [...changedRows, ...generateMenuRows(24).map((row) => `${row},`)],
      `${CSV_HEADER},daily_limit`,
    );
    const applyButton = app.getButton(app.t('spreadsheet.apply'));
    await app.open({ account: restaurant.owner, path: '/menu' });
    await expect(app.page.getByRole('switch').first()).toBeVisible();
    await capture('import-entry');

    await app.getButton(app.t('spreadsheet.title')).click();
    await capture('import-start');

    await chooseFile(app, file, 'Ramadan menu.csv');
    await expect(applyButton).toBeEnabled();
    await capture('import-preview');

    await app.getText(app.t('spreadsheet.sections.changedProducts')).hover();
    await app.page.mouse.wheel(0, 520);
    await capture('import-preview-new-products');

    await app.page.route(APPLY_ROUTE, (route) => route.fulfill({ status: 504 }), { times: 1 });
    await applyButton.click();
    await expect(app.getText(app.t('spreadsheet.notApplied'))).toBeVisible();
    await capture('import-not-applied');

    await applyButton.click();
    await expect(app.getText(app.t('spreadsheet.applied.title'))).toBeVisible();
    await capture('import-applied');

    await app.page.reload();
    await chooseFile(app, file);
    await expect(app.getText(app.t('spreadsheet.noChanges.title'))).toBeVisible();
    await capture('import-no-changes');
  });

  test('a lost response', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/menu-import' });
    await chooseFile(app, buildCsv(generateMenuRows(4)));
    await expect(app.getButton(app.t('spreadsheet.apply'))).toBeEnabled();
    await app.page.route(IMPORT_ROUTE, async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    });
    await app.getButton(app.t('spreadsheet.apply')).click();
    await expect(app.getText(app.t('spreadsheet.outcomeUnknown'))).toBeVisible();
    await capture('import-outcome-unknown');

    await app.page.unroute(IMPORT_ROUTE);
    await app.getButton(app.t('common.retry')).click();
    await expect(app.getText(app.t('spreadsheet.appliedLate.title'))).toBeVisible();
    await capture('import-applied-late');
  });

  test('refused files', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/menu-import' });
    await chooseFile(app, BINARY_FILE);
    await expect(app.getText(app.t('spreadsheet.refused'))).toBeVisible();
    await capture('import-unreadable');

    await chooseFile(app, Buffer.alloc(3_000_000), 'Menu with photos.xlsx');
    await expect(app.getText(app.t('spreadsheet.tooLarge'))).toBeVisible();
    await capture('import-too-large');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await chooseFile(app, buildCsv([...INVALID_ROWS, ...generateMenuRows(4)]));
    await expect(app.getText(app.t('spreadsheet.errorsDetail'))).toBeVisible();
    await capture('import-errors');
  });

  test('checking, interrupted, offline and staff', async ({ app, restaurant, apiProxy, capture }) => {
    const file = buildCsv(generateMenuRows(4));
    await app.open({ account: restaurant.staff, path: '/menu-import' });
    await expect(app.getText(app.t('common.forbidden.title'))).toBeVisible();
    await capture('import-forbidden');

    await app.page.route(IMPORT_ROUTE, () => {});
    await app.open({ account: restaurant.owner, path: '/menu-import' });
    await chooseFile(app, file);
    await capture('import-checking');

    await app.page.route(IMPORT_ROUTE, (route) => route.fulfill({ status: 500 }));
    await app.page.reload();
    await chooseFile(app, file);
    await expect(app.getText(app.t('spreadsheet.interrupted'))).toBeVisible();
    await capture('import-interrupted');

    apiProxy.disconnect();
    await app.page.reload();
    await expect(getOfflineBar(app).first()).toBeVisible();
    await capture('import-offline');
  });
});
