import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Product, VariantGroup } from '@/src/api/schema';
import { HOUR_MS, SECOND_MS } from '@/src/lib/duration';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeMenuTab, MACHBOOS } from '@/src/testing/fake-menu-tab';
import { buildVariantGroup, buildVariantOption } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const PRODUCT_ROUTE = 'PUT /products/product-1/availability';
const OPTION_ROUTE = 'PUT /variant-options/option-2/availability';
const SWITCH_NAME = 'Available: Chicken machboos';
const UNAVAILABLE_OPTION = buildVariantOption({ unavailableBranchIds: ['branch-1'] });

function buildProductWithGroup(overrides: Partial<VariantGroup> = {}): Product {
  return { ...MACHBOOS, variantGroups: [buildVariantGroup(overrides)] };
}

/** `renderApp` restarts the fake clock at the real time, so the fake clock of an earlier test does not apply. */
function buildExpiryInOneHour() {
  return { 'branch-1': new Date(jest.getRealSystemTime() + HOUR_MS).toISOString() };
}

async function advanceClockByOneHour(): Promise<void> {
  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(SECOND_MS);
}

async function renderMenu(product = buildProductWithGroup()) {
  const api = installFakeMenuTab({ role: 'staff', products: [product] });
  api.setRoute(PRODUCT_ROUTE, neverRespond);
  api.setRoute(OPTION_ROUTE, neverRespond);
  return { ...api, device: await renderApp({ path: '/menu' }) };
}

async function openStockSheet(product?: Product) {
  const api = await renderMenu(product);
  await pressButton('Stock of Chicken machboos');
  return api;
}

test.each([
  ['1 hour', '2027-01-14T12:30:00.000Z', 'Back at 15:30'],
  ['Until tomorrow', '2027-01-14T21:00:00.000Z', 'Back tomorrow'],
  ['Indefinitely', undefined, 'Off until switched back on'],
])('staff switch a product off with the duration %s', async (duration, unavailableUntil, expectedText) => {
  const api = await openStockSheet();
  jest.setSystemTime(new Date('2027-01-14T11:30:00Z'));

  await pressElement('radio', duration);

  expect(api.getRequests(PRODUCT_ROUTE)[0]?.body).toEqual({ branchId: 'branch-1', available: false, unavailableUntil });
  expect(screen.getByRole('switch', { name: /Whole product/ })).toHaveTextContent(new RegExp(expectedText));
  expect(screen.getByRole('radio', { name: duration })).toBeChecked();
});

test('one tap switches a single option off', async () => {
  const api = await openStockSheet();

  await pressElement('switch', /Large/);

  expect(api.getRequests(OPTION_ROUTE)[0]?.body).toEqual({ branchId: 'branch-1', available: false });
  expect(screen.getByRole('switch', { name: /Large/ })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: /Whole product/ })).toBeChecked();
});

test('an option that is off can be given a duration', async () => {
  const options = [{ ...UNAVAILABLE_OPTION, id: 'option-2' }];
  const api = await openStockSheet(buildProductWithGroup({ options }));
  const unavailableUntil = new Date(Date.now() + HOUR_MS).toISOString();

  fireEvent.press(within(screen.getByLabelText('Time off for Regular')).getByRole('radio', { name: '1 hour' }));
  await advanceTime();

  expect(api.getRequests(OPTION_ROUTE)[0]?.body).toEqual({ branchId: 'branch-1', available: false, unavailableUntil });
});

test('a refused option switch rolls back and names the option', async () => {
  const api = await openStockSheet();
  api.setRoute(OPTION_ROUTE, () => buildErrorResponse(403, { code: 'forbidden' }));

  await pressElement('switch', /Large/);

  expect(screen.getByRole('switch', { name: /Large/ })).toBeChecked();
  expect(screen.getByText(/Availability of .Large. was not saved/)).toBeOnTheScreen();
});

test('the sheet is disabled offline', async () => {
  const { device } = await openStockSheet();

  act(() => device.setOnline(false));

  expect(screen.getByRole('switch', { name: /Large/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '1 hour' })).toBeDisabled();
});

test('a row counts the options that are off at the selected branch', async () => {
  const options = [UNAVAILABLE_OPTION, buildVariantOption({ id: 'option-2', unavailableBranchIds: ['branch-2'] })];

  await renderMenu(buildProductWithGroup({ options }));

  expect(screen.getByText('1 option off')).toBeOnTheScreen();
  expect(screen.queryByText(/Cannot be ordered/)).toBeNull();
});

test('a row names the required group that has too few available options', async () => {
  const options = [UNAVAILABLE_OPTION, buildVariantOption({ id: 'option-2' })];

  await renderMenu(buildProductWithGroup({ min: 2, max: 2, options }));

  expect(screen.getByText(/Cannot be ordered: too few options in .Size./)).toBeOnTheScreen();
});

test('an optional group without an available option leaves its product orderable', async () => {
  await renderMenu(buildProductWithGroup({ required: false, options: [UNAVAILABLE_OPTION] }));

  expect(screen.queryByText(/Cannot be ordered/)).toBeNull();
});

test('a product returns at its expiry, also offline', async () => {
  const unavailableUntil = buildExpiryInOneHour();
  const { device } = await renderMenu({ ...MACHBOOS, availableBranchIds: [], unavailableUntil });
  act(() => device.setOnline(false));
  expect(screen.getByRole('switch', { name: SWITCH_NAME })).not.toBeChecked();

  await advanceClockByOneHour();

  expect(screen.getByRole('switch', { name: SWITCH_NAME })).toBeChecked();
  expect(screen.queryByText(/^Back /)).toBeNull();
});

test('the expiry of an option makes its product orderable again', async () => {
  const unavailableUntil = buildExpiryInOneHour();
  await renderMenu(buildProductWithGroup({ options: [{ ...UNAVAILABLE_OPTION, unavailableUntil }] }));
  expect(screen.getByText(/Cannot be ordered/)).toBeOnTheScreen();

  await advanceClockByOneHour();

  expect(screen.queryByText(/Cannot be ordered|option off/)).toBeNull();
});
