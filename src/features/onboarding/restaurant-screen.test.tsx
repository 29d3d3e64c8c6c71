import { screen } from '@testing-library/react-native';

import { buildWorkspace } from '@/src/testing/factories';
import { installFakeOnboarding } from '@/src/testing/fake-onboarding';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const UPDATE_ROUTE = 'PATCH /workspaces/workspace-1';

async function openEditedForm() {
  const api = installFakeOnboarding();
  await renderApp({ path: '/restaurant' });
  await fillField('Name in English', 'Dhow Grill');
  return api;
}

test('the form opens with the saved phone in groups', async () => {
  installFakeOnboarding();

  await renderApp({ path: '/restaurant' });

  expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('+974 4412 3456');
});

test('saving sends only the edited fields', async () => {
  const api = await openEditedForm();

  await pressButton('Save changes');

  expect(api.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([{ nameEn: 'Dhow Grill' }]);
});

test('saving returns to a screen that shows the new name', async () => {
  await openEditedForm();

  await pressButton('Save changes');

  expect(screen.getByText('Dhow Grill')).toBeOnTheScreen();
});

test('a failed save keeps the draft and offers Retry', async () => {
  const api = await openEditedForm();
  api.setRoute(UPDATE_ROUTE, () => new Response(null, { status: 500 }));

  await pressButton('Save changes');

  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Dhow Grill');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Keep editing stays on the form with the draft', async () => {
  await openEditedForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Dhow Grill');
});

test('Discard leaves without saving', async () => {
  const api = await openEditedForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('an unchanged form closes without a question', async () => {
  installFakeOnboarding();
  await renderApp({ path: '/restaurant' });

  await pressButton('Back');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test.each(['manager', 'staff'] as const)('a user with the role %s gets the permission state', async (role) => {
  installFakeOnboarding({ workspaces: [buildWorkspace({ role })] });

  await renderApp({ path: '/restaurant' });

  expect(screen.getByText('Only the owner can edit the restaurant profile.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name in English')).not.toBeOnTheScreen();
});
