import { expect, type Locator } from '@playwright/test';

import { ar } from '@/src/i18n/ar';
import { LANGUAGE_NAMES } from '@/src/lib/language';

import { test } from '../fixtures/test';
import { getOrderAction, getOrderCard } from '../steps/orders';

/** The characters of `text` inside the element, in the order in which they are drawn from left to right. */
function readLeftToRight(locator: Locator, text: string): Promise<string> {
  return locator.evaluate((element, searchText) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode() && !walker.currentNode.nodeValue?.includes(searchText));
    const node = walker.currentNode;
    const startIndex = String(node.nodeValue).indexOf(searchText);
    const characters = [...searchText].map((character, index) => {
      const range = document.createRange();
      range.setStart(node, startIndex + index);
      range.setEnd(node, startIndex + index + 1);
      return { character, x: range.getBoundingClientRect().x };
    });
    return characters
      .sort((first, second) => first.x - second.x)
      .map(({ character }) => character)
      .join('');
  }, text);
}

async function getLeftEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().x);
}

test('switching to Arabic mirrors the layout and keeps the session', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff, path: '/settings' });
  const reload = app.page.waitForEvent('load');

  await app.getText(LANGUAGE_NAMES.ar).click();
  await reload;

  const firstTabEdge = await getLeftEdge(app.getTab(ar.common.tabs.orders));
  expect(firstTabEdge).toBeGreaterThan(await getLeftEdge(app.getTab(ar.common.tabs.settings)));
});

test.describe('on a device set to Europe/London', () => {
  test.use({ timezoneId: 'Europe/London' });

  // The dates are in the past, so they never display as today or tomorrow.
  for (const { pickupAt, expected } of [
    { pickupAt: '2026-01-14T20:59:00Z', expected: /14 Jan.*23:59/ },
    { pickupAt: '2026-01-14T21:01:00Z', expected: /15 Jan.*00:01/ },
  ]) {
    test(`a pickup at ${pickupAt} shows the Qatar date and time`, async ({ app, restaurant }) => {
      const order = await restaurant.placeOrder();
      await restaurant.setPickupTime(order.id, new Date(pickupAt));

      await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });

      await expect(app.getText(expected)).toBeVisible();
    });
  }
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a ticket shows the Arabic product name', async ({ app, restaurant }) => {
    const order = await restaurant.placeOrder();

    await app.open({ account: restaurant.staff });

    await expect(getOrderCard(app, order)).toContainText('شاورما دجاج');
  });

  test('the price reads left to right in Western digits', async ({ app, restaurant }) => {
    const order = await restaurant.placeOrder();

    await app.open({ account: restaurant.staff });

    expect(await readLeftToRight(getOrderCard(app, order), '39.98 QAR')).toBe('39.98 QAR');
  });

  test('the order code reads left to right inside a sentence', async ({ app, restaurant }) => {
    const order = await restaurant.placeOrder();
    await app.open({ account: restaurant.staff });

    await getOrderAction(app, app.t('orders.reject.action'), order).click();

    const heading = app.page.getByRole('dialog').getByRole('heading');
    expect(await readLeftToRight(heading, 'A-1001')).toBe('A-1001');
  });
});
