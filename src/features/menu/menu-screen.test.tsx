import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/src/lib/duration';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeMenuTab, KARAK, MACHBOOS } from '@/src/testing/fake-menu-tab';
import { buildProduct } from '@/src/testing/menu-factories';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

const SOLD_OUT_MACHBOOS = { ...MACHBOOS, dailyLimit: 2, soldToday: { 'branch-1': 2 }, soldOutBranchIds: ['branch-1'] };

async function renderMenu(options?: Parameters<typeof installFakeMenuTab>[0]) {
  const api = installFakeMenuTab(options);
  return { ...api, device: await renderApp({ path: '/menu' }) };
}

function listProductNames(): string[] {
  return screen
    .queryAllByRole('switch')
    .map(({ props }) => String(props.accessibilityLabel).replace('Available: ', ''));
}

test('products follow the order of their categories', async () => {
  await renderMenu({ products: [KARAK, MACHBOOS] });

  expect(listProductNames()).toEqual(['Chicken machboos', 'Karak tea']);
});

test.each([
  ['letter case', 'KARAK'],
  ['Arabic diacritics', 'شَاي'],
  ['alef variants', 'احمر'],
])('search ignores %s', async (_rule, search) => {
  await renderMenu();

  await fillField('Search the menu', search);

  expect(listProductNames()).toEqual(['Karak tea']);
});

test('a category chip shows only its products', async () => {
  await renderMenu();

  await pressElement('radio', 'Drinks');

  expect(listProductNames()).toEqual(['Karak tea']);
});

test('a search without a match in one category can be widened to all', async () => {
  await renderMenu();
  await pressElement('radio', 'Drinks');
  await fillField('Search the menu', 'machboos');

  await pressButton('Search all categories');

  expect(listProductNames()).toEqual(['Chicken machboos']);
});

test('a limited product shows its remaining count', async () => {
  await renderMenu({ products: [{ ...MACHBOOS, dailyLimit: 10, soldToday: { 'branch-1': 3 } }] });

  expect(screen.getByText('7 left')).toBeOnTheScreen();
});

test('a product can be sold out and unavailable together', async () => {
  await renderMenu({ products: [{ ...SOLD_OUT_MACHBOOS, availableBranchIds: [] }] });

  expect(screen.getByRole('link', { name: /machboos/ })).toHaveTextContent(/Sold out.*Unavailable/);
});

test('Sold out clears at 00:00 Qatar time, also offline', async () => {
  const { device, menu } = await renderMenu();
  jest.setSystemTime(new Date('2027-01-15T00:00:00Z').getTime() - 3 * HOUR_MS - MINUTE_MS);
  menu.products = [SOLD_OUT_MACHBOOS];
  await sendStreamEvent('resource.changed', { resource: 'menu', workspaceId: 'workspace-1' });
  act(() => device.setOnline(false));
  await advanceTime(MINUTE_MS - 5000);
  expect(screen.getByText('Sold out')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

test('staff see switches and no add or edit control', async () => {
  await renderMenu({ role: 'staff' });

  expect(listProductNames()).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /Add|Categories/ })).toBeNull();
  expect(screen.queryByRole('link', { name: /machboos/ })).toBeNull();
});

test('an empty category offers to add its first product', async () => {
  await renderMenu({ products: [MACHBOOS] });

  expect(screen.getByRole('button', { name: 'Add the first product to Drinks' })).toBeEnabled();
});

test('Retry loads a menu that failed', async () => {
  const api = installFakeMenuTab();
  api.setRoute('GET /workspaces/workspace-1/products', () => buildErrorResponse(429, { code: 'throttled' }));
  await renderApp({ path: '/menu' });
  api.setRoute('GET /workspaces/workspace-1/products', () => [MACHBOOS]);

  await pressButton('Retry');

  expect(listProductNames()).toEqual(['Chicken machboos']);
});

test('a menu of 2,000 products mounts only the rows near the viewport', async () => {
  await renderMenu({ products: Array.from({ length: 2000 }, (_, index) => buildProduct({ id: `product-${index}` })) });

  expect(screen.getAllByRole('switch').length).toBeLessThan(40);
});
