import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { MenuImport } from '@/src/api/schema';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { buildMenuImport, NEW_PRODUCT, renderMenuImport } from '@/src/testing/fake-menu-import';
import { buildProduct } from '@/src/testing/menu-factories';
import { advanceTime } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

const PRICE_ERROR = { row: 7, column: 'price', message: 'Enter a price such as 25.50' } as const;

async function renderPreview(overrides?: Partial<MenuImport>) {
  const context = await renderMenuImport(buildMenuImport(overrides));
  await pressButton('Choose a file');
  return context;
}

function getApplyButton() {
  return screen.getByRole('button', { name: 'Apply changes' });
}

test('the totals count new, changed and unchanged products', async () => {
  await renderPreview({ unchangedCount: 118 });

  for (const label of ['New, 1', 'Changed, 0', 'Unchanged, 118'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('the columns that were read are named, so that a misspelled header is noticed', async () => {
  await renderPreview({ columns: ['name_en', 'price'] });

  expect(screen.getByText('Columns read: Name in English, Price')).toBeOnTheScreen();
});

test('a new product shows its price, row and category', async () => {
  await renderPreview();

  expect(screen.getByText('25.50 QAR')).toBeOnTheScreen();
  expect(screen.getByText(/^Row 2 · .Mains.$/)).toBeOnTheScreen();
});

test.each([
  [{ column: 'price', oldValue: '20.00', newValue: '25.50' }, 'Price: from 20.00 QAR to 25.50 QAR'],
  [{ column: 'daily_limit', oldValue: null, newValue: '0' }, 'Daily limit: from No limit to 0'],
  [{ column: 'description_en', oldValue: 'Hot', newValue: '' }, 'Description in English: from Hot to Empty'],
] as const)('the change %j shows the old and the new value', async (change, expectedLabel) => {
  await renderPreview({
    changedProducts: [{ row: 3, productId: 'product-1', name: NEW_PRODUCT.name, changes: [change] }],
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('an error shows its row, column and message', async () => {
  await renderPreview({ errors: [PRICE_ERROR] });

  expect(screen.getByText('Row 7 · Price')).toBeOnTheScreen();
  expect(screen.getByText(PRICE_ERROR.message)).toBeOnTheScreen();
});

test('an Arabic preview shows Arabic names', async () => {
  await renderMenuImport(buildMenuImport(), { language: 'ar' });

  await pressButton('اختيار ملف');

  expect(screen.getByText('هريس')).toBeOnTheScreen();
});

test('a preview of 2,000 rows mounts only the first ones', async () => {
  await renderPreview({
    newProducts: Array.from({ length: 2000 }, (_, index) => ({ ...NEW_PRODUCT, row: index + 2 })),
  });

  expect(screen.getAllByText('Harees').length).toBeLessThan(50);
});

test.each([
  ['errors', { errors: [PRICE_ERROR] }],
  ['nothing to change', { newProducts: [], unchangedCount: 2 }],
])('Apply is disabled with %s', async (_name, overrides) => {
  await renderPreview(overrides);

  expect(getApplyButton()).toBeDisabled();
});

test('a new category alone can be applied', async () => {
  await renderPreview({ newProducts: [], newCategories: [{ en: 'Salads', ar: '' }] });

  expect(getApplyButton()).toBeEnabled();
});

test('Apply is disabled while offline', async () => {
  const { setOnline } = await renderPreview();

  act(() => setOnline(false));
  await advanceTime();

  expect(getApplyButton()).toBeDisabled();
});

test('two taps on Apply send one import', async () => {
  const { listDryRunValues } = await renderPreview();
  const button = getApplyButton();

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(listDryRunValues()).toEqual(['true', 'false']);
});

test('the Menu tab shows the imported products', async () => {
  const { menu } = await renderPreview();
  menu.products = [buildProduct({ nameEn: 'Harees' })];
  await pressButton('Apply changes');

  await pressButton('Show the menu');

  expect(screen.getByRole('link', { name: /Harees/ })).toBeOnTheScreen();
});

test('an import that timed out is previewed again instead of repeated', async () => {
  const { responders, listDryRunValues } = await renderPreview();
  responders.apply = neverRespond;
  await pressButton('Apply changes');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(listDryRunValues()).toEqual(['true', 'false', 'true']);
  expect(screen.getByText('These changes are not saved yet')).toBeOnTheScreen();
});

test('an import that timed out but was applied is reported as saved', async () => {
  const { responders } = await renderPreview();
  responders.apply = neverRespond;
  responders.preview = () => buildMenuImport({ newProducts: [], unchangedCount: 1 });
  await pressButton('Apply changes');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('The changes were saved')).toBeOnTheScreen();
});

test('Apply is not offered while the outcome of an import is unknown', async () => {
  const { responders } = await renderPreview();
  responders.apply = responders.preview = () => new Response(null, { status: 502 });

  await pressButton('Apply changes');

  expect(screen.getByText(/^The changes may have been saved/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply changes' })).toBeNull();
});

test('errors that arose after the preview are listed', async () => {
  const { responders } = await renderPreview();
  responders.apply = () => buildErrorResponse(400, { code: 'import_has_errors' });
  responders.preview = () => buildMenuImport({ errors: [PRICE_ERROR] });

  await pressButton('Apply changes');

  expect(screen.getByText(PRICE_ERROR.message)).toBeOnTheScreen();
});
