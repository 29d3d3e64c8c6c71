import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { renderMenuImport } from '@/src/testing/fake-menu-import';
import { installFakeMenuTab } from '@/src/testing/fake-menu-tab';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

import { MAX_FILE_SIZE_BYTES } from './use-import-flow';

const EXPORT_ROUTE = 'GET /workspaces/workspace-1/menu/export';

function buildDocument(sizeBytes: number) {
  return { name: 'menu.csv', file: new Blob([new Uint8Array(sizeBytes)]) };
}

test('a manager opens the import from the Menu tab', async () => {
  installFakeMenuTab({ role: 'manager' });
  await renderApp({ path: '/menu' });

  await pressButton('Import and export');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('an empty menu offers the import', async () => {
  installFakeMenuTab({ categories: [], products: [] });
  await renderApp({ path: '/menu' });

  await pressButton('Import from a spreadsheet');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test.each([
  ['a menu', {}],
  ['an empty menu', { categories: [], products: [] }],
])('staff are not offered the import in %s', async (_name, menu) => {
  installFakeMenuTab({ role: 'staff', ...menu });

  await renderApp({ path: '/menu' });

  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a deep link shows staff the permission message', async () => {
  installFakeMenuTab({ role: 'staff' });

  await renderApp({ path: '/menu-import' });

  expect(screen.getByText('You do not have permission to see this')).toBeOnTheScreen();
});

test.each([
  [/^Export as Excel/, 'export', 'xlsx', /^menu-\d{4}-\d\d-\d\d\.xlsx$/],
  [/^Export as CSV/, 'export', 'csv', /^menu-\d{4}-\d\d-\d\d\.csv$/],
  [/^Share the template/, 'template', 'xlsx', /^menu-template\.xlsx$/],
])('%s shares the %s in format %s', async (buttonName, resource, format, expectedName) => {
  const { setRoute, services } = await renderMenuImport();
  setRoute(`GET /workspaces/workspace-1/menu/${resource}`, ({ query }) => new Response(query.get('format')));

  await pressButton(buttonName);

  expect(services.fileSharer.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(expectedName), text: format },
  ]);
});

test('a failed export offers Retry', async () => {
  const { setRoute, services } = await renderMenuImport();
  setRoute(EXPORT_ROUTE, () => new Response(null, { status: 500 }));
  await pressButton(/^Export as CSV/);
  setRoute(EXPORT_ROUTE, () => new Response('price'));

  await pressButton('Retry');

  expect(services.fileSharer.sharedFiles).toMatchObject([{ text: 'price' }]);
});

test('a cancelled picker sends nothing', async () => {
  const { services, listDryRunValues } = await renderMenuImport();
  services.documentPicker.pickDocument.mockResolvedValue(null);

  await pressButton('Choose a file');

  expect(listDryRunValues()).toEqual([]);
});

test('a document that the picker cannot read is reported', async () => {
  const { services } = await renderMenuImport();
  services.documentPicker.pickDocument.mockRejectedValue(new Error('Failed to read the document'));

  await pressButton('Choose a file');

  expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
});

test('a file over 2 MB is refused without an upload', async () => {
  const { services, listDryRunValues } = await renderMenuImport();
  services.documentPicker.pickDocument.mockResolvedValue(buildDocument(MAX_FILE_SIZE_BYTES + 1));

  await pressButton('Choose a file');

  expect(screen.getByText(/^It is larger than 2 MB/)).toBeOnTheScreen();
  expect(listDryRunValues()).toEqual([]);
});

test('a file of exactly 2 MB is previewed', async () => {
  const { services, listDryRunValues } = await renderMenuImport();
  services.documentPicker.pickDocument.mockResolvedValue(buildDocument(MAX_FILE_SIZE_BYTES));

  await pressButton('Choose a file');

  expect(listDryRunValues()).toEqual(['true']);
});

test('an unreadable file shows the remedy from the server', async () => {
  const { responders } = await renderMenuImport();
  responders.preview = () => buildErrorResponse(400, { code: 'unreadable_encoding', message: 'Save it as CSV UTF-8.' });

  await pressButton('Choose a file');

  expect(screen.getByText('Save it as CSV UTF-8.')).toBeOnTheScreen();
});

test('the file name is shown while the file is checked', async () => {
  const { responders } = await renderMenuImport();
  responders.preview = neverRespond;

  await pressButton('Choose a file');

  expect(screen.getByText('menu.csv')).toBeOnTheScreen();
  expect(screen.getByText('Checking the file…')).toBeOnTheScreen();
});

test('a preview that failed is repeated with the same file', async () => {
  const { responders, services } = await renderMenuImport();
  responders.preview = jest.fn(responders.preview).mockReturnValueOnce(new Response(null, { status: 500 }));
  await pressButton('Choose a file');

  await pressButton('Retry');

  expect(screen.getByText('Harees')).toBeOnTheScreen();
  expect(services.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
});

test.each(['Choose a file', /^Export as CSV/])('%s is disabled while offline', async (name) => {
  const { setOnline } = await renderMenuImport();

  act(() => setOnline(false));
  await advanceTime();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
