import { screen } from '@testing-library/react-native';

import { useSelectionStore } from '@/src/stores/selection-store';
import { buildBranch, buildOrder, buildWorkspace, getInstantInMinutes } from '@/src/testing/factories';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const BANNER_NAME = /new orders?\. Open/;

function installOrderInOtherWorkspace(): void {
  installFakeRestaurant({
    workspaces: [buildWorkspace(), buildWorkspace({ id: 'workspace-2', nameEn: 'Karak Corner' })],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', workspaceId: 'workspace-2' })],
    orders: [buildOrder({ code: 'B-1001', workspaceId: 'workspace-2', branchId: 'branch-2' })],
  });
}

test('the banner opens the oldest unanswered order', async () => {
  installFakeRestaurant({ orders: [buildOrder(), buildOrder({ code: 'A-7', createdAt: getInstantInMinutes(-3) })] });
  await renderApp({ path: '/settings' });

  await pressButton('2 new orders. Open A-7');

  expect(screen.getByRole('heading', { name: /A-7/ })).toBeOnTheScreen();
});

test('the Orders tab has no banner for its own orders', async () => {
  installFakeRestaurant({ orders: [buildOrder()] });

  await renderApp();

  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
});

test('on the only unanswered order the banner offers just Mute', async () => {
  const order = buildOrder();
  installFakeRestaurant({ orders: [order] });

  await renderApp({ path: `/orders/${order.id}` });

  expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
  expect(screen.getByRole('button', { name: 'Mute for a minute' })).toBeEnabled();
});

test('the banner names the restaurant of an order in another workspace', async () => {
  installOrderInOtherWorkspace();

  await renderApp();

  expect(screen.getByRole('button', { name: BANNER_NAME })).toHaveTextContent(/Karak Corner/);
});

test.each(['/', '/settings', '/profile'])('from %s the banner switches to the workspace of the order', async (path) => {
  installOrderInOtherWorkspace();
  await renderApp({ path });

  await pressButton(BANNER_NAME);

  expect(screen.getByRole('heading', { name: /B-1001/ })).toBeOnTheScreen();
  expect(useSelectionStore.getState()).toMatchObject({ workspaceId: 'workspace-2', branchId: 'branch-2' });
});

test('going back from the order of another workspace shows its Orders tab', async () => {
  installOrderInOtherWorkspace();
  await renderApp({ path: '/settings' });
  await pressButton(BANNER_NAME);

  await pressButton('Back');

  expect(screen.getByRole('link')).toHaveTextContent(/B-1001/);
});

test('a form with unsaved changes asks before the workspace changes', async () => {
  installOrderInOtherWorkspace();
  await renderApp({ path: '/profile' });
  await fillField(/name/i, 'Noora Ali');

  await pressButton(BANNER_NAME);

  expect(screen.getByRole('heading', { name: /Discard/ })).toBeOnTheScreen();
  expect(useSelectionStore.getState().workspaceId).toBeNull();
});

test('the alarm can be muted on an account screen', async () => {
  installFakeRestaurant({ orders: [buildOrder()] });
  const { state } = await renderApp({ path: '/settings' });
  await pressButton(/Delete account/);

  await pressButton('Mute for a minute');

  expect(state.isAlarmPlaying).toBe(false);
});
