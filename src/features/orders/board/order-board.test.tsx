import { screen, within } from '@testing-library/react-native';

import { buildOrder } from '@/src/testing/factories';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { pressElement } from '@/src/testing/user-actions';

jest.mock('@/src/lib/use-window-layout', () => ({ useWindowLayout: () => ({ hasRail: true, isWide: true }) }));

beforeEach(async () => {
  installFakeRestaurant({
    orders: [
      buildOrder({ status: 'new', customerFirstName: 'Sara' }),
      buildOrder({ status: 'preparing', customerFirstName: 'Omar' }),
      buildOrder({ status: 'ready', customerFirstName: 'Reem' }),
      buildOrder({ status: 'picked_up', customerFirstName: 'Yousef' }),
    ],
  });
  await renderApp();
});

test.each([
  ['new', /Sara/],
  ['preparing', /Omar/],
  ['ready', /Reem/],
])('the %s column shows its order without a tap', (column, expectedName) => {
  expect(within(screen.getByTestId(`order-list-${column}`)).getByRole('link')).toHaveTextContent(expectedName);
});

test('an order opens in a panel while the columns stay visible', async () => {
  await pressElement('link', /Omar/);

  expect(screen.getByLabelText('Order details')).toHaveTextContent(/Omar.*Timeline/);
  expect(screen.getByRole('link', { name: /Sara/ })).toBeOnTheScreen();
});

test('Done replaces the columns', async () => {
  await pressElement('tab', /^Done/);

  expect(screen.getByRole('link')).toHaveTextContent(/Yousef/);
});
