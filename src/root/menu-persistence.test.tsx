import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { chunkedStorage } from '@/src/api/chunked-storage';
import { buildOrder } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeMenuTab } from '@/src/testing/fake-menu-tab';
import { buildProduct } from '@/src/testing/menu-factories';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';

const SAVE_DELAY_MS = 7000;

function buildLargeMenu(descriptionLength: number) {
  return Array.from({ length: 2000 }, (_, index) =>
    buildProduct({ id: `product-${index}`, nameEn: `Dish ${index}`, descAr: 'م'.repeat(descriptionLength) }),
  );
}

async function cacheMenu(options?: Parameters<typeof installFakeMenuTab>[0]) {
  const api = installFakeMenuTab(options);
  await renderApp({ path: '/menu' });
  await advanceTime(SAVE_DELAY_MS);
  return api;
}

async function restartOffline(path: string): Promise<void> {
  screen.unmount();
  await renderApp({ path, isOnline: false });
}

test('a menu of 2,000 products is shown after an offline start', async () => {
  await cacheMenu({ products: buildLargeMenu(500) });

  await restartOffline('/menu');

  expect(screen.getByText('Dish 0')).toBeOnTheScreen();
});

test('the value that holds the orders contains no menu', async () => {
  await cacheMenu();

  expect(await AsyncStorage.getItem('query-cache')).toContain('Maryam');
  expect(await AsyncStorage.getItem('query-cache')).not.toContain('Karak tea');
});

test('a menu that is too large to store leaves the orders cached', async () => {
  await cacheMenu({ products: buildLargeMenu(1200) });

  await restartOffline('/');

  expect(screen.getByText(/Maryam/)).toBeOnTheScreen();
});

test('an order event does not rewrite the menu', async () => {
  await cacheMenu();
  jest.mocked(AsyncStorage.setItem).mockClear();

  await sendStreamEvent('order.created', buildOrder());
  await advanceTime(SAVE_DELAY_MS);

  expect(new Set(jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key))).toEqual(new Set(['query-cache']));
});

test('the end of the session deletes the menu', async () => {
  const api = await cacheMenu();
  api.setRoute('GET /me', () => buildErrorResponse(401, { code: 'not_authenticated' }));

  await sendStreamEvent('ready');

  expect(String(await chunkedStorage.getItem('menu-cache'))).not.toContain('Karak tea');
});

test("a removed member's menu is deleted", async () => {
  const { data } = await cacheMenu({ role: 'staff' });
  data.workspaces = [];

  await sendStreamEvent('ready');
  await advanceTime(SAVE_DELAY_MS);

  expect(await chunkedStorage.getItem('menu-cache')).not.toContain('Karak tea');
});

test("an unassigned branch's availability is deleted", async () => {
  const api = await cacheMenu({ role: 'staff' });
  api.data.branches = api.data.branches.slice(0, 1);
  api.setRoute('GET /workspaces/workspace-1/products', neverRespond);

  await sendStreamEvent('ready');
  await advanceTime(SAVE_DELAY_MS);

  expect(await chunkedStorage.getItem('menu-cache')).not.toContain('branch-2');
});
