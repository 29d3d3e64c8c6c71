import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeOnboarding } from '@/src/testing/fake-onboarding';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const NAME_REQUIRED = 'Enter a name in English or Arabic';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const api = installFakeOnboarding({ workspaces: [], branches: [] });
  const device = await renderApp({ path: '/create-workspace', ...options });
  return { api, device };
}

async function openFormAsMember(): Promise<void> {
  installFakeOnboarding({ workspaces: [buildWorkspace({ id: 'workspace-2', role: 'staff' })], branches: [] });
  await renderApp({ path: '/settings' });
  act(() => router.push('/create-workspace'));
  await advanceTime();
}

async function fillRequiredFields(): Promise<void> {
  await fillField('Name in Arabic', '  بيت الكرك ');
  await fillField('Contact phone', '٤٤١٢ ٣٤٥٦');
}

test('one name is enough, and is sent trimmed with the phone in E.164', async () => {
  const { api } = await openForm();
  await fillRequiredFields();

  await pressButton('Create restaurant');

  expect(api.getRequests('POST /workspaces').map(({ body }) => body)).toEqual([
    { nameEn: '', nameAr: 'بيت الكرك', phone: '+97444123456', logoUrl: null, bannerUrl: null },
  ]);
});

test('creating the workspace leads to Add first branch', async () => {
  await openForm();
  await fillRequiredFields();

  await pressButton('Create restaurant');

  expect(screen.getByRole('button', { name: 'Add branch' })).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('an empty form shows both errors and sends nothing', async () => {
  const { api } = await openForm();
  await fillField('Name in English', '   ');

  await pressButton('Create restaurant');

  expect(screen.getByText(NAME_REQUIRED)).toBeOnTheScreen();
  expect(screen.getByText('Enter a Qatar number with 8 digits')).toBeOnTheScreen();
  expect(api.getRequests('POST /workspaces')).toEqual([]);
});

test('a name in the other language clears the error of the pair', async () => {
  await openForm();
  await pressButton('Create restaurant');

  await fillField('Name in Arabic', 'بيت الكرك');

  expect(screen.queryByText(NAME_REQUIRED)).not.toBeOnTheScreen();
});

test('a name of 81 characters is refused', async () => {
  await openForm();
  await fillField('Name in English', 'a'.repeat(81));

  await pressButton('Create restaurant');

  expect(screen.getByText('Too long. The character limit is 80')).toBeOnTheScreen();
});

test('a phone that the server refuses shows its error and keeps the draft', async () => {
  const { api } = await openForm();
  api.setRoute('POST /workspaces', () => buildErrorResponse(400, { code: 'invalid', fields: { phone: ['Unknown'] } }));
  await fillRequiredFields();

  await pressButton('Create restaurant');

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in Arabic')).toHaveDisplayValue(/بيت الكرك/);
});

test('a workspace whose response was lost is found instead of being created again', async () => {
  const { api } = await openForm();
  api.setRoute('POST /workspaces', () => {
    api.data.workspaces = [buildWorkspace()];
    return new Response(null, { status: 502 });
  });
  await fillRequiredFields();

  await pressButton('Create restaurant');

  expect(screen.getByText('You already own a restaurant')).toBeOnTheScreen();
});

test('offline, saving and uploading are disabled', async () => {
  const { device } = await openForm();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Create restaurant' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Choose: Logo' })).toBeDisabled();
});

test('signing out deletes the token', async () => {
  const { device } = await openForm();

  await pressButton('Sign out');

  expect(device.state.token).toBeNull();
});

test('switching the language asks before it loses a draft', async () => {
  const { device } = await openForm();
  await fillRequiredFields();
  device.services.layoutDirection.applyDirection.mockClear();

  await pressButton(/العربية/);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(device.services.layoutDirection.applyDirection).not.toHaveBeenCalled();
});

test('a user without a workspace has no back button', async () => {
  await openForm();

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

test('a member of another workspace can go back to Settings', async () => {
  await openFormAsMember();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a member who creates a workspace continues in the new one', async () => {
  await openFormAsMember();
  await fillRequiredFields();
  await pressButton('Create restaurant');

  await pressButton('Skip for now');

  expect(screen.getByText('Get ready for orders')).toBeOnTheScreen();
});

test('a back action that bypasses the button waits for Discard', async () => {
  await openFormAsMember();
  await fillRequiredFields();
  act(() => router.back());
  await advanceTime();

  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
