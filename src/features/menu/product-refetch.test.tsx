import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/src/lib/duration';
import { buildOrder } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeMenuTab, KARAK, MACHBOOS } from '@/src/testing/fake-menu-tab';
import { renderApp, sendStreamEvent } from '@/src/testing/render-app';

const LIST_ROUTE = 'GET /workspaces/workspace-1/products';
const PRODUCT_ROUTE = 'GET /products/product-1';
const PRODUCT_CHANGE = { resource: 'menu', workspaceId: 'workspace-1', productId: 'product-1' };

async function renderMenu(respond: () => unknown, products = [MACHBOOS, KARAK]) {
  const api = installFakeMenuTab({ products });
  api.setRoute(PRODUCT_ROUTE, respond);
  await renderApp({ path: '/menu' });
  await sendStreamEvent('ready');
  const initialCount = api.getRequests(LIST_ROUTE).length;
  return { ...api, countListRefetches: () => api.getRequests(LIST_ROUTE).length - initialCount };
}

test('an event for one product refetches that product alone', async () => {
  const api = await renderMenu(() => ({ ...MACHBOOS, availableBranchIds: [] }));

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(screen.getByRole('switch', { name: /machboos/ })).not.toBeChecked();
  expect(api.countListRefetches()).toBe(0);
});

test('an event for a new product adds it', async () => {
  await renderMenu(() => MACHBOOS, [KARAK]);

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(screen.getByText('Chicken machboos')).toBeOnTheScreen();
});

test('a 404 removes the product', async () => {
  await renderMenu(() => buildErrorResponse(404, { code: 'not_found' }));

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(screen.queryByText('Chicken machboos')).toBeNull();
});

test('a failed product refetch refetches the list', async () => {
  const api = await renderMenu(() => new Response(null, { status: 500 }));

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(api.countListRefetches()).toBe(1);
});

test('a product has one refetch in flight at a time', async () => {
  const api = await renderMenu(neverRespond);

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);
  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(api.getRequests(PRODUCT_ROUTE)).toHaveLength(1);
});

test('a list from an earlier Qatar date is refetched, because its sales counts are outdated', async () => {
  const api = await renderMenu(() => MACHBOOS);
  jest.setSystemTime(Date.now() + DAY_MS);

  await sendStreamEvent('resource.changed', PRODUCT_CHANGE);

  expect(api.countListRefetches()).toBe(1);
});

test('an accepted order refetches its limited product alone', async () => {
  const limitedProduct = { ...MACHBOOS, dailyLimit: 5 };
  const api = await renderMenu(() => ({ ...limitedProduct, soldToday: { 'branch-1': 2 } }), [limitedProduct]);

  await sendStreamEvent('order.updated', buildOrder({ status: 'accepted' }));

  expect(screen.getByText('3 left')).toBeOnTheScreen();
  expect(api.countListRefetches()).toBe(0);
});
