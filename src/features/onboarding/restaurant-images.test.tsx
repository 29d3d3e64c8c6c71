import { screen } from '@testing-library/react-native';

import { buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeOnboarding, UPLOADED_IMAGE_URL } from '@/src/testing/fake-onboarding';
import { renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

async function openForm(logoUrl: string | null = null) {
  const api = installFakeOnboarding({ workspaces: [buildWorkspace({ logoUrl })] });
  const { services } = await renderApp({ path: '/restaurant' });
  return { api, services, pickImage: services.imagePicker.pickImage };
}

test('an uploaded image is saved by its URL', async () => {
  const { api } = await openForm();
  await pressButton('Choose: Banner');

  await pressButton('Save changes');

  expect(api.data.workspaces).toMatchObject([{ logoUrl: null, bannerUrl: UPLOADED_IMAGE_URL }]);
});

test('a removed image is saved as null', async () => {
  const { api } = await openForm(UPLOADED_IMAGE_URL);
  await pressButton('Remove: Logo');

  await pressButton('Save changes');

  expect(api.data.workspaces).toMatchObject([{ logoUrl: null }]);
});

test('saving is disabled until every upload has finished', async () => {
  const { api } = await openForm();
  await fillField('Name in English', 'Dhow Grill');
  api.setRoute('POST /media', neverRespond);
  await pressButton('Choose: Logo');
  api.setRoute('POST /media', () => ({ url: UPLOADED_IMAGE_URL }));

  await pressButton('Choose: Banner');

  expect(screen.getByRole('button', { name: 'Uploading: Logo' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('Retry uploads the same photo without opening the picker again', async () => {
  const { api, pickImage } = await openForm();
  api.setRoute('POST /media', () => new Response(null, { status: 503 }));
  await pressButton('Choose: Logo');
  api.setRoute('POST /media', () => ({ url: UPLOADED_IMAGE_URL }));

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Change: Logo' })).toBeOnTheScreen();
  expect(pickImage).toHaveBeenCalledTimes(1);
});

test("a refused photo shows the server's reason without Retry", async () => {
  const { api } = await openForm();
  api.setRoute('POST /media', () => buildErrorResponse(413, { code: 'too_large', message: 'Too large' }));

  await pressButton('Choose: Logo');

  expect(screen.getByText('Too large')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('closing the picker keeps the image', async () => {
  const { api, pickImage } = await openForm(UPLOADED_IMAGE_URL);
  pickImage.mockResolvedValueOnce({ status: 'cancelled' });

  await pressButton('Change: Logo');

  expect(screen.getByRole('button', { name: 'Change: Logo' })).toBeEnabled();
  expect(api.getRequests('POST /media')).toEqual([]);
});

test('an unreadable photo is explained', async () => {
  const { pickImage } = await openForm();
  pickImage.mockRejectedValueOnce(new Error('Could not decode the image'));

  await pressButton('Choose: Logo');

  expect(screen.getByText('This photo could not be opened')).toBeOnTheScreen();
});

test('denied photo access offers the system settings', async () => {
  const { services, pickImage } = await openForm();
  pickImage.mockResolvedValueOnce({ status: 'denied' });
  await pressButton('Choose: Logo');

  await pressButton('Open settings');

  expect(services.systemUi.openSettings).toHaveBeenCalledTimes(1);
});

test('choosing again after denied access uploads the photo', async () => {
  const { pickImage } = await openForm();
  pickImage.mockResolvedValueOnce({ status: 'denied' });
  await pressButton('Choose: Logo');

  await pressButton('Choose: Logo');

  expect(screen.getByRole('button', { name: 'Change: Logo' })).toBeOnTheScreen();
  expect(screen.queryByText('Photo access is off')).not.toBeOnTheScreen();
});
