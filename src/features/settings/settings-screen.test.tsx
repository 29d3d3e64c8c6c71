import { screen } from '@testing-library/react-native';

import { buildBranch, buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { getOpenStreams } from '@/src/testing/fake-event-source';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp } from '@/src/testing/render-app';
import { buildMembership } from '@/src/testing/team-factories';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

test("the restaurant's row shows its status and phone number", async () => {
  installFakeRestaurant({ workspaces: [buildWorkspace({ status: 'pending_review' })] });

  await renderApp({ path: '/settings' });

  expect(screen.getByRole('button', { name: /4412/ })).toHaveTextContent(/\+974 4412 3456.*Pending review/);
});

describe('the workspace switcher', () => {
  test('is absent with one workspace', async () => {
    installFakeRestaurant();

    await renderApp({ path: '/settings' });

    expect(screen.queryByText('Switch restaurant')).toBeNull();
  });

  test("opens the chosen workspace's orders", async () => {
    installFakeRestaurant({
      workspaces: [buildWorkspace(), buildWorkspace({ id: 'workspace-2', nameEn: 'Karak House', role: 'staff' })],
      branches: [buildBranch(), buildBranch({ id: 'branch-2', workspaceId: 'workspace-2', nameEn: 'Katara' })],
    });
    await renderApp({ path: '/settings' });
    await pressButton(/Switch restaurant/);

    await pressElement('radio', /Karak House/);

    expect(screen.getByText('Katara')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('the push token is registered while the switch is on', async () => {
    const api = installFakeRestaurant();

    await renderApp();

    expect(api.getRequests('POST /device-tokens')).toMatchObject([{ body: { token: 'push-token' } }]);
  });

  test('switching them off deletes the push token', async () => {
    const api = installFakeRestaurant();
    api.setRoute('DELETE /device-tokens/device-token-1', () => undefined);
    const device = await renderApp({ path: '/settings' });

    await pressElement('switch', /New order alerts/);

    expect(api.getRequests('DELETE /device-tokens/device-token-1')).toHaveLength(1);
    expect(device.services.push.unregister).toHaveBeenCalledTimes(1);
  });

  test('switching them off keeps the stream open', async () => {
    installFakeRestaurant().setRoute('DELETE /device-tokens/device-token-1', () => undefined);
    await renderApp({ path: '/settings' });

    await pressElement('switch', /New order alerts/);

    expect(getOpenStreams()).toHaveLength(1);
  });
});

describe('the profile', () => {
  test('saves a trimmed name', async () => {
    const { data } = installFakeRestaurant();
    await renderApp({ path: '/profile' });
    await fillField('Your name', '  Noora Al-Kuwari ');

    await pressButton('Save');

    expect(data.user.displayName).toBe('Noora Al-Kuwari');
  });

  test('saves an uploaded photo', async () => {
    const api = installFakeRestaurant();
    api.setRoute('POST /media', () => ({ url: 'http://127.0.0.1/media/photo.jpg' }));
    await renderApp({ path: '/profile' });
    await pressButton('Choose: Profile photo');

    await pressButton('Save');

    expect(api.data.user.photoUrl).toBe('http://127.0.0.1/media/photo.jpg');
  });

  test("shows the server's refusal beside its field", async () => {
    installFakeRestaurant().setRoute('PATCH /me', () =>
      buildErrorResponse(400, { code: 'validation_error', fields: { displayName: ['This name is not allowed.'] } }),
    );
    await renderApp({ path: '/profile' });

    await pressButton('Save');

    expect(screen.getByText('This name is not allowed.')).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    installFakeRestaurant();
    await renderApp({ path: '/profile' });
    await fillField('Your name', 'Noor');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('leaving a restaurant deletes the own membership', async () => {
  const api = installFakeRestaurant({ workspaces: [buildWorkspace({ role: 'staff' })] });
  api.setRoute('GET /workspaces/workspace-1/memberships', () => [buildMembership({ id: 'own', userId: 'user-1' })]);
  api.setRoute('DELETE /memberships/own', () => undefined);
  await renderApp({ path: '/settings' });
  await pressButton(/Leave restaurant/);

  await pressButton('Leave');

  expect(api.getRequests('DELETE /memberships/own')).toHaveLength(1);
});
