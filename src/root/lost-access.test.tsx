import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBranch, buildOrder, buildWorkspace } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';

async function renderAsStaff() {
  const api = installFakeRestaurant({
    workspaces: [buildWorkspace({ role: 'staff' })],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail' })],
    orders: [buildOrder()],
  });
  await renderApp();
  // The cache must be deleted without the help of a fresh order list.
  api.setRoute('GET /orders', neverRespond);
  return api.data;
}

async function readStoredCache(): Promise<string | null> {
  await advanceTime(2000);
  return AsyncStorage.getItem('query-cache');
}

test('a removed member is told why the restaurant is gone', async () => {
  const data = await renderAsStaff();
  data.workspaces = [];

  await sendStreamEvent('ready');
  await advanceTime(1000);

  expect(screen.getByText(/You no longer have access to .Dhow Kitchen/)).toBeOnTheScreen();
});

test("a removed member's cache loses the restaurant's orders and branches", async () => {
  const data = await renderAsStaff();
  data.workspaces = [];

  await sendStreamEvent('ready');

  expect(await readStoredCache()).not.toMatch(/Maryam|West Bay/);
});

test("an unassigned branch's orders leave the cache", async () => {
  const data = await renderAsStaff();
  data.branches = data.branches.slice(1);

  await sendStreamEvent('ready');

  expect(await readStoredCache()).not.toContain('Maryam');
});
