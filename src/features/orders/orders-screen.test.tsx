import { screen } from '@testing-library/react-native';

import { buildBranch, buildOrder, buildOrderItem, buildWorkspace, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const LUSAIL = buildBranch({ id: 'branch-2', nameEn: 'Lusail' });

test('a new order shows its code, customer, item count, total and age', async () => {
  const items = [buildOrderItem({ qty: 2 }), buildOrderItem({ qty: 1 })];
  const order = buildOrder({ code: 'A-1042', items, totalQar: '76.50', createdAt: getInstantInMinutes(-3) });
  installFakeRestaurant({ orders: [order] });

  await renderApp();

  expect(screen.getByRole('link')).toHaveTextContent(/A-1042.*Maryam.*3 items.*76\.50 QAR.*3 min.*Waiting/);
});

test('a ticket lists three items and counts the rest', async () => {
  installFakeRestaurant({ orders: [buildOrder({ items: Array.from({ length: 5 }, () => buildOrderItem()) })] });

  await renderApp();

  expect(screen.getAllByText('Chicken machboos')).toHaveLength(3);
  expect(screen.getByText('+2 more items')).toBeOnTheScreen();
});

test('orders are sorted by pickup time', async () => {
  const laterOrder = buildOrder({ customerFirstName: 'Khalid', pickupAt: getInstantInMinutes(40) });
  installFakeRestaurant({ orders: [laterOrder, buildOrder({ customerFirstName: 'Sara' })] });

  await renderApp();

  expect(screen.getAllByRole('link')[0]).toHaveTextContent(/Sara/);
});

test.each([
  ['accepted', 'Preparing', 'Accepted'],
  ['preparing', 'Preparing', 'Preparing'],
  ['ready', 'Ready', 'Pickup'],
  ['picked_up', 'Done', 'Picked up'],
  ['rejected', 'Done', 'Rejected'],
  ['cancelled', 'Done', 'Cancelled'],
  ['no_show', 'Done', 'No-show'],
] as const)('an order with status %s is listed under %s', async (status, segment, expectedLabel) => {
  installFakeRestaurant({ orders: [buildOrder({ status })] });
  await renderApp();

  await pressElement('tab', new RegExp(`^${segment}.*1$`));

  expect(screen.getByRole('link')).toHaveTextContent(new RegExp(expectedLabel));
});

test('every page of open orders is loaded', async () => {
  const api = installFakeRestaurant();
  const pages = [
    { results: [buildOrder()], next: 'second' },
    { results: [buildOrder()], next: null },
  ];
  api.setRoute('GET /orders', ({ query }) => pages[query.get('cursor') === 'second' ? 1 : 0]);

  await renderApp();

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('Load more appends the next page of finished orders', async () => {
  const api = installFakeRestaurant();
  await renderApp();
  api.setRoute('GET /orders', ({ query }) => ({
    results: [buildOrder({ status: 'picked_up' })],
    next: query.has('cursor') ? null : 'second',
  }));
  await pressElement('tab', /Done/);

  await pressButton('Load more');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('the branch picker switches the list to the chosen branch', async () => {
  const orders = [buildOrder(), buildOrder({ branchId: LUSAIL.id, customerFirstName: 'Khalid' })];
  installFakeRestaurant({ branches: [buildBranch(), LUSAIL], orders });
  await renderApp();
  await pressButton('Change branch, now West Bay');

  await pressElement('radio', /Lusail/);

  expect(screen.getByRole('link')).toHaveTextContent(/Khalid/);
});

test('a new order at another branch has a link that shows it', async () => {
  installFakeRestaurant({ branches: [buildBranch(), LUSAIL], orders: [buildOrder({ branchId: LUSAIL.id })] });
  await renderApp();

  await pressButton(/1 new order at .Lusail/);

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test('an empty list says "No orders yet"', async () => {
  installFakeRestaurant();

  await renderApp();

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('a skeleton is shown while the first list loads', async () => {
  installFakeRestaurant().setRoute('GET /orders', neverRespond);

  await renderApp();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  const api = installFakeRestaurant();
  api.setRoute('GET /orders', () => buildErrorResponse(500, { code: 'server_error' }));
  await renderApp();
  await advanceTime(1000);
  api.setRoute('GET /orders', () => ({ results: [buildOrder()], next: null }));

  await pressButton('Retry');

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test('a 403 shows the permission message', async () => {
  installFakeRestaurant().setRoute('GET /orders', () => buildErrorResponse(403, { code: 'permission_denied' }));

  await renderApp();

  expect(screen.getByText('You do not have permission to see this')).toBeOnTheScreen();
});

test.each([
  ['pending_review', 'Pending review'],
  ['suspended', 'Restaurant suspended'],
] as const)('a workspace with status %s has a banner', async (status, expectedTitle) => {
  installFakeRestaurant({ workspaces: [buildWorkspace({ status })] });

  await renderApp();

  expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(expectedTitle));
});

test('a workspace without a branch says so', async () => {
  installFakeRestaurant({ branches: [] });

  await renderApp();

  expect(screen.getByText('No branch yet')).toBeOnTheScreen();
});

test('a paused branch says that it gets no orders', async () => {
  installFakeRestaurant({ branches: [buildBranch({ openState: 'paused' })] });

  await renderApp();

  expect(screen.getByText(/Pickup is paused/)).toBeOnTheScreen();
});

test('a closed branch shows as open once its opening time has passed', async () => {
  const opensAt = getInstantInMinutes(1);
  const { data } = installFakeRestaurant({
    branches: [buildBranch({ openState: 'closed', nextOpeningAt: opensAt, openStateChangesAt: opensAt })],
  });
  await renderApp();
  data.branches = [buildBranch()];

  await advanceTime(61_000);

  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('Arabic shows Arabic names with Western digits and QAR', async () => {
  installFakeRestaurant({ orders: [buildOrder()] });

  await renderApp({ language: 'ar' });

  expect(screen.getByRole('link')).toHaveTextContent(/منتجان.*51\.00 QAR.*مجبوس دجاج/);
});
