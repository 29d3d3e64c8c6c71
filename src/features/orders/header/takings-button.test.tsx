import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import { buildNextVersion, buildOrder, buildWorkspace } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { installFakeReports } from '@/src/testing/fake-reports';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const TODAY_ROUTE = 'GET /workspaces/workspace-1/reports/today';

test('the takings open the sales report', async () => {
  installFakeReports();
  await renderApp();

  await pressButton(/^Today's sales 0.00 QAR/);

  expect(screen.getByRole('heading', { name: 'Sales report' })).toBeOnTheScreen();
});

test('a pickup raises the takings', async () => {
  const order = buildOrder({ status: 'ready' });
  const api = installFakeRestaurant({ orders: [order] });
  await renderApp();
  api.setRoute(TODAY_ROUTE, () => ({ totalQar: '1025.50', orderCount: 1, hours: [{ hour: 0, totalQar: '1025.50' }] }));

  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'picked_up' }));

  expect(screen.getByText('1,025.50 QAR')).toBeOnTheScreen();
});

test('staff neither see nor request the takings', async () => {
  const api = installFakeRestaurant({ workspaces: [buildWorkspace({ role: 'staff' })] });

  await renderApp();

  expect(screen.queryByRole('button', { name: /sales/i })).toBeNull();
  expect(api.getRequests(TODAY_ROUTE)).toEqual([]);
});

test('a takings request that times out shows no error and leaves the report reachable', async () => {
  installFakeRestaurant().setRoute(TODAY_ROUTE, neverRespond);
  await renderApp();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.queryByText('The server is taking too long to answer')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sales report' })).toBeOnTheScreen();
});
