import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { buildBranch, buildOrder, getInstantInMinutes } from '@/src/testing/factories';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

import { SEARCH_DEBOUNCE_MS } from '../list/done-order-list';

async function searchOrders(search: string): Promise<void> {
  await pressButton('Search orders');
  await fillField('Order code or customer name', search);
}

test.each(['A-1042', 'a1042', '١٠٤٢', 'احمد'])('searching for %s finds only that open order', async (search) => {
  installFakeRestaurant({
    orders: [buildOrder({ code: 'A-1042', customerFirstName: 'أحمد' }), buildOrder({ code: 'A-2000' })],
  });
  await renderApp();

  await searchOrders(search);

  expect(screen.getByRole('link')).toHaveTextContent(/A-1042/);
});

test('a search without a result says so', async () => {
  installFakeRestaurant({ orders: [buildOrder()] });
  await renderApp();

  await searchOrders('Khalid');

  expect(screen.getByText('No matching order')).toBeOnTheScreen();
});

test('a new order that the search hides is one tap away', async () => {
  installFakeRestaurant({ orders: [buildOrder({ code: 'A-1042' })] });
  await renderApp();
  await searchOrders('Khalid');

  await pressButton('1 new order');

  expect(screen.getByRole('link')).toHaveTextContent(/A-1042/);
});

test('typing on Done sends one search after the pause', async () => {
  const api = installFakeRestaurant();
  await renderApp();
  await pressElement('tab', /^Done/);
  await searchOrders('Kha');
  await fillField('Order code or customer name', 'Khalid');

  await advanceTime(SEARCH_DEBOUNCE_MS);

  expect(api.getRequests('GET /orders').flatMap(({ query }) => query.getAll('search'))).toEqual(['Khalid']);
});

test('Yesterday filters Done by the Qatar date', async () => {
  const api = installFakeRestaurant();
  await renderApp();
  await pressElement('tab', /^Done/);

  await pressElement('radio', 'Yesterday');

  expect(api.getRequests('GET /orders').at(-1)?.query.get('date')).toBe(getQatarDate(Date.now() - DAY_MS));
});

test('All my branches lists the orders of each branch with its name', async () => {
  installFakeRestaurant({
    branches: [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail' })],
    orders: [buildOrder(), buildOrder({ branchId: 'branch-2' })],
  });
  await renderApp();
  await pressButton(/^Change branch/);

  await pressElement('radio', 'All my branches');

  expect(screen.getByRole('link', { name: /West Bay/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Lusail/ })).toBeOnTheScreen();
});

describe('an accepted order due in over an hour', () => {
  async function renderLaterOrder(): Promise<void> {
    installFakeRestaurant({ orders: [buildOrder({ status: 'accepted', pickupAt: getInstantInMinutes(61) })] });
    await renderApp();
    await pressElement('tab', /^Preparing/);
  }

  test('is collapsed under Later', async () => {
    await renderLaterOrder();

    expect(screen.queryByRole('link')).toBeNull();
  });

  test('is shown by expanding Later', async () => {
    await renderLaterOrder();

    await pressButton('Later: 1 order');

    expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
  });

  test('joins the list by itself once it is due within the hour', async () => {
    await renderLaterOrder();

    await advanceTime(120_000);

    expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
  });
});
