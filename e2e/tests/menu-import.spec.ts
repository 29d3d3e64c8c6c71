import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { callApi } from '../fixtures/api-requests';
import { test } from '../fixtures/test';
import { getMenuRow, listProducts } from '../steps/menu';
import { APPLY_ROUTE, buildCsv, chooseFile, downloadFile, generateMenuRows } from '../steps/menu-import';

test('a bilingual menu of 120 products is previewed, applied and found in the Menu tab', async ({
  app,
  restaurant,
}) => {
  await app.open({ account: restaurant.owner, path: '/menu' });
  await app.getButton('Import and export').click();

  await chooseFile(app, buildCsv(generateMenuRows(120)));
  await expect(app.page.getByLabel('New, 120')).toBeVisible();
  expect(await listProducts(restaurant)).toHaveLength(restaurant.products.length);

  await app.getButton('Apply changes').click();
  await app.getButton('Show the menu').click();
  await expect(getMenuRow(app, 'Machboos 5').first()).toContainText('5.50 QAR');
  await app.page.getByRole('searchbox').fill('كباب 120');
  await expect(getMenuRow(app, 'Kebab 120')).toContainText('120.50 QAR');
  expect(await listProducts(restaurant)).toHaveLength(restaurant.products.length + 120);
});

test('an import whose response is lost is reported as saved', async ({ app, restaurant }) => {
  await app.page.route(APPLY_ROUTE, async (route) => {
    await route.fetch();
    await route.fulfill({ status: 504 });
  });
  await app.open({ account: restaurant.owner, path: '/menu-import' });
  await chooseFile(app, buildCsv(generateMenuRows(4)));

  await app.getButton('Apply changes').click();

  await expect(app.getText('The changes were saved')).toBeVisible();
});

test('a preview of 2,000 rows scrolls to its end with few rows mounted', async ({ app, restaurant }) => {
  // A menu holds at most 2,000 products.
  for (const { id } of restaurant.products)
    await callApi('DELETE', `/products/${id}`, { token: restaurant.owner.token });
  await app.open({ account: restaurant.owner, path: '/menu-import' });
  await chooseFile(app, buildCsv(generateMenuRows(2000)));
  await app.getText('Machboos corner').first().hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 1_000_000);
    await expect(app.getText('Kebab 2000')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await app.page.getByText(/^Row \d+/).count()).toBeLessThan(100);
});

test.describe('with the demo menu', () => {
  test.use({ restaurantOptions: { content: 'demo' } });

  for (const format of ['xlsx', 'csv'] as const) {
    test(`importing the ${format} export changes nothing`, async ({ app, restaurant }) => {
      const products = await listProducts(restaurant);
      await app.open({ account: restaurant.manager, path: '/menu-import' });
      const download = await downloadFile(app, format);

      await chooseFile(app, await readFile(await download.path()), download.suggestedFilename());

      await expect(app.page.getByLabel(`Unchanged, ${products.length}`)).toBeVisible();
      await expect(app.getText('Nothing to change')).toBeVisible();
      await expect(app.getButton('Apply changes')).toBeDisabled();
    });
  }
});
