import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { Branch, Role } from '@/src/api/schema';
import { MINUTE_MS } from '@/src/lib/duration';
import { buildBranch, buildWorkspace, getInstantInMinutes } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const CONTROL_NAME = /^Pause or slow down orders, now/;
const PAUSE_ROUTE = 'PUT /branches/branch-1/pause';
const END = '2099-03-05T11:30:00.000Z';
const PAUSED = { pickupPaused: true, openState: 'paused', pausedUntil: END } as const;
const BUSY = { extraPrepMinutes: 20, busyUntil: END } as const;

function installBranch(overrides: Partial<Branch> = {}, role: Role = 'manager') {
  const api = installFakeRestaurant({ branches: [buildBranch(overrides)], workspaces: [buildWorkspace({ role })] });
  const saveBranch = (fields: Partial<Branch>) => (api.data.branches[0] = buildBranch(fields));
  api.setRoute(PAUSE_ROUTE, () => saveBranch(PAUSED));
  api.setRoute('PUT /branches/branch-1/busy', () => saveBranch(BUSY));
  api.setRoute('DELETE /branches/branch-1/pause', () => saveBranch({}));
  api.setRoute('DELETE /branches/branch-1/busy', () => saveBranch({}));
  return { ...api, saveBranch };
}

async function openIntakeSheet(overrides: Partial<Branch> = {}) {
  const api = installBranch(overrides);
  const device = await renderApp();
  await pressButton(CONTROL_NAME);
  return { api, device };
}

test.each([
  ['Pause for 15 min', PAUSE_ROUTE, { minutes: 15 }],
  ['Pause for 60 min', PAUSE_ROUTE, { minutes: 60 }],
  ['Until I resume', PAUSE_ROUTE, { minutes: null }],
  ['Add 30 min of preparation time', 'PUT /branches/branch-1/busy', { extraMinutes: 30 }],
])('"%s" sends %s with %j', async (name, route, expectedBody) => {
  const { api } = await openIntakeSheet();

  await pressButton(name);

  expect(api.getRequests(route).map(({ body }) => body)).toEqual([expectedBody]);
});

test('a pause shows its end in Qatar time', async () => {
  await openIntakeSheet();

  await pressButton('Pause for 30 min');

  expect(screen.getByText(/^Paused until 5 Mar 2099, 14:30\. New orders/)).toBeOnTheScreen();
});

test.each([
  ['Resume orders', PAUSED],
  ['Back to normal', BUSY],
])('"%s" returns the branch to Open', async (name, state) => {
  await openIntakeSheet(state);

  await pressButton(name);

  expect(screen.getByRole('button', { name: /now Open$/ })).toBeOnTheScreen();
});

test('a pause ends on screen when it expires', async () => {
  const pausedUntil = getInstantInMinutes(1);
  const api = installBranch({ ...PAUSED, pausedUntil, openStateChangesAt: pausedUntil });
  await renderApp();
  api.saveBranch({});

  await advanceTime(MINUTE_MS + 5000);

  expect(screen.getByRole('button', { name: /now Open$/ })).toBeOnTheScreen();
});

test('repeated taps send one request', async () => {
  const { api } = await openIntakeSheet();
  const button = screen.getByRole('button', { name: 'Pause for 15 min' });

  for (let tap = 0; tap < 3; tap++) fireEvent.press(button);
  await advanceTime();

  expect(api.getRequests(PAUSE_ROUTE)).toHaveLength(1);
});

test('Retry repeats a pause that timed out', async () => {
  const { api } = await openIntakeSheet();
  api.setRoute(PAUSE_ROUTE, neverRespond);
  await pressButton('Pause for 15 min');
  await advanceTime(REQUEST_TIMEOUT_MS);
  api.setRoute(PAUSE_ROUTE, () => api.saveBranch(PAUSED));

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /now Paused$/ })).toBeOnTheScreen();
});

test('the options are disabled while offline', async () => {
  const { device } = await openIntakeSheet();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Pause for 15 min' })).toBeDisabled();
});

test('staff see the state and have no control', async () => {
  installBranch(BUSY, 'staff');

  await renderApp();

  expect(screen.getByText('Busy until 5 Mar 2099, 14:30. New orders take 35 min instead of 15 min.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CONTROL_NAME })).toBeNull();
});

test.each([
  [PAUSED, /Paused until 5 Mar 2099, 14:30/],
  [BUSY, /Busy until 5 Mar 2099, 14:30.*35 min/],
])('the Branches tab shows the end of %j', async (state, expectedText) => {
  installBranch(state);

  await renderApp({ path: '/branches' });

  expect(screen.getByRole('link')).toHaveTextContent(expectedText);
});
