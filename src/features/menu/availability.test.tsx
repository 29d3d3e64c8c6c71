import { act, screen } from '@testing-library/react-native';

import * as money from '@/src/lib/money';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeMenuTab, KARAK, MACHBOOS } from '@/src/testing/fake-menu-tab';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const AVAILABILITY_ROUTE = 'PUT /products/product-1/availability';
const SWITCH_NAME = 'Available: Chicken machboos';
const MENU_CHANGE = { resource: 'menu', workspaceId: 'workspace-1' };

async function renderMenu(respond: () => unknown = () => ({ ...MACHBOOS, availableBranchIds: [] })) {
  const api = installFakeMenuTab({ products: [MACHBOOS, { ...KARAK, priceQar: '4.00' }] });
  api.setRoute(AVAILABILITY_ROUTE, respond);
  return { ...api, device: await renderApp({ path: '/menu' }) };
}

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

test('the switch applies to the selected branch', async () => {
  const api = await renderMenu();
  await pressButton(/Change branch/);
  await pressElement('radio', /Lusail/);
  await advanceTime(1000);

  await pressElement('switch', SWITCH_NAME);

  expect(api.getRequests(AVAILABILITY_ROUTE)[0]?.body).toEqual({ branchId: 'branch-2', available: false });
});

test('the switch changes before the server answers, and a refetch does not undo it', async () => {
  await renderMenu(neverRespond);

  await pressElement('switch', SWITCH_NAME);
  await sendStreamEvent('resource.changed', MENU_CHANGE);

  expect(getSwitch()).not.toBeChecked();
});

test('a refused switch rolls back and names the product', async () => {
  await renderMenu(() => buildErrorResponse(403, { code: 'forbidden' }));

  await pressElement('switch', SWITCH_NAME);

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/Availability of .Chicken machboos. was not saved/)).toBeOnTheScreen();
});

test('a second tap is shown at once and sent only after the first is answered', async () => {
  const api = await renderMenu(neverRespond);

  await pressElement('switch', SWITCH_NAME);
  await pressElement('switch', SWITCH_NAME);

  expect(getSwitch()).toBeChecked();
  expect(api.getRequests(AVAILABILITY_ROUTE)).toHaveLength(1);
});

test('a toggle renders only its own row', async () => {
  await renderMenu();
  // Each render of a row formats its price.
  const formatMoney = jest.spyOn(money, 'formatMoney');

  await pressElement('switch', SWITCH_NAME);

  expect(new Set(formatMoney.mock.calls.flat())).toEqual(new Set([MACHBOOS.priceQar]));
});

test('a change on another device moves the switch', async () => {
  const { menu } = await renderMenu();
  menu.products = [{ ...MACHBOOS, availableBranchIds: [] }];

  await sendStreamEvent('resource.changed', MENU_CHANGE);

  expect(getSwitch()).not.toBeChecked();
});

test('the switch is disabled offline', async () => {
  const { device } = await renderMenu();

  act(() => device.setOnline(false));

  expect(getSwitch()).toBeDisabled();
});
