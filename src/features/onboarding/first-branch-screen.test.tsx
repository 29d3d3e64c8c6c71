import { screen } from '@testing-library/react-native';

import { buildWorkspace } from '@/src/testing/factories';
import { installFakeOnboarding } from '@/src/testing/fake-onboarding';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

async function openForm() {
  const api = installFakeOnboarding({ branches: [] });
  await renderApp({ path: '/first-branch' });
  return api;
}

function repeatForWeek(open: string, close: string) {
  return Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((day) => [day, { open, close, breaks: [] }]));
}

test('the chosen times apply to every day', async () => {
  const api = await openForm();
  await fillField('Name in English', 'Marina');
  await pressElement('radio', '08:00');
  await pressElement('radio', '02:00');

  await pressButton('Add branch');

  expect(api.data.branches).toMatchObject([{ nameEn: 'Marina', hours: repeatForWeek('08:00', '02:00') }]);
});

test('24 hours are saved as equal times', async () => {
  const api = await openForm();
  await fillField('Name in English', 'Marina');
  await pressElement('switch', 'Open 24 hours');

  await pressButton('Add branch');

  expect(api.data.branches).toMatchObject([{ hours: repeatForWeek('00:00', '00:00') }]);
});

test('a closing time after midnight is labelled as the next day', async () => {
  await openForm();

  await pressElement('radio', '01:00');

  expect(screen.getByText('Daily from 10:00 to 01:00 the next day')).toBeOnTheScreen();
});

test('a suggestion fills the area', async () => {
  await openForm();
  await fillField('Area', 'thum');

  await pressElement('radio', 'Al Thumama');

  expect(screen.getByLabelText('Area')).toHaveDisplayValue('Al Thumama');
});

test('an area outside the suggestions is saved', async () => {
  const api = await openForm();
  await fillField('Name in English', 'Marina');
  await fillField('Area', 'Qetaifan Island');

  await pressButton('Add branch');

  expect(api.data.branches).toMatchObject([{ area: 'Qetaifan Island' }]);
});

test('adding the branch opens its orders', async () => {
  await openForm();
  await fillField('Name in English', 'Marina');

  await pressButton('Add branch');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('skipping opens Orders without a branch', async () => {
  await openForm();

  await pressButton('Skip for now');

  expect(screen.getByText('No branch yet')).toBeOnTheScreen();
});

test('skipping with a draft asks first', async () => {
  await openForm();
  await fillField('Name in English', 'Marina');

  await pressButton('Skip for now');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a workspace with a branch gets no form', async () => {
  installFakeOnboarding();

  await renderApp({ path: '/first-branch' });

  expect(screen.getByText('Your first branch is ready')).toBeOnTheScreen();
});

test('a manager gets the permission state', async () => {
  installFakeOnboarding({ workspaces: [buildWorkspace({ role: 'manager' })] });

  await renderApp({ path: '/first-branch' });

  expect(screen.getByText('Only the owner can add a branch.')).toBeOnTheScreen();
});
