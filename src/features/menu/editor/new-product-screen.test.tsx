import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { CREATE_PRODUCT_ROUTE, installFakeProductEditor } from '@/src/testing/fake-product-editor';
import { buildCategory } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement, pressSheetButton } from '@/src/testing/user-actions';

const CATEGORIES = [buildCategory(), buildCategory({ id: 'category-2', nameEn: 'Drinks' })];

async function openFilledForm(price = '4') {
  const device = await renderApp({ path: '/products/new' });
  await fillField('Name in English', 'Karak');
  await fillField('Price', price);
  return device;
}

test('a price in Arabic digits is saved as a decimal string', async () => {
  const api = installFakeProductEditor();
  await openFilledForm('٢٥٫٥٠');

  await pressButton('Save');

  expect(api.getBodies(CREATE_PRODUCT_ROUTE)).toMatchObject([{ nameEn: 'Karak', priceQar: '25.50' }]);
});

test('a third decimal reopens the collapsed card and sends nothing', async () => {
  const api = installFakeProductEditor();
  await openFilledForm('1.005');
  await pressButton(/Name and price/);

  await pressButton('Save');

  expect(screen.getByText('Use at most 2 decimals')).toBeOnTheScreen();
  expect(api.getBodies(CREATE_PRODUCT_ROUTE)).toEqual([]);
});

test('a collapsed card summarizes its values', async () => {
  installFakeProductEditor();
  await openFilledForm();

  await pressButton(/Name and price/);

  expect(screen.getByText(/Karak.*4\.00 QAR/)).toBeOnTheScreen();
});

test('a new product is available at every branch that was not switched off', async () => {
  const api = installFakeProductEditor();
  await openFilledForm();
  await pressElement('switch', /Lusail/);

  await pressButton('Save');

  expect(api.getBodies(CREATE_PRODUCT_ROUTE)).toMatchObject([{ availableBranchIds: ['branch-1'] }]);
});

test('a category is required', async () => {
  installFakeProductEditor({ categories: CATEGORIES });
  await openFilledForm();

  await pressButton('Save');

  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
});

test('the first category is added in the form and becomes selected', async () => {
  const api = installFakeProductEditor({ categories: [], products: [] });
  api.setRoute('POST /workspaces/workspace-1/categories', () => (api.menu.categories = [buildCategory()])[0]);
  await renderApp({ path: '/products/new' });
  await pressButton('Add the first category');
  fireEvent.changeText(within(screen.getByLabelText('Add category')).getByLabelText('Name in English'), 'Mains');

  await pressSheetButton('Add category', 'Save');
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name: 'Mains' })).toBeChecked();
});

test('"Save and add another" opens an empty form in the same category', async () => {
  installFakeProductEditor({ categories: CATEGORIES });
  await openFilledForm();
  await pressElement('radio', 'Drinks');

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Category' })).toHaveTextContent(/Drinks/);
});

test('neither button sends a second request during a save', async () => {
  const api = installFakeProductEditor();
  api.setRoute(CREATE_PRODUCT_ROUTE, neverRespond);
  await openFilledForm();
  await pressButton('Save');

  await pressButton('Save and add another');

  expect(api.getBodies(CREATE_PRODUCT_ROUTE)).toHaveLength(1);
});

test('a refused save shows the reason and keeps the draft', async () => {
  const api = installFakeProductEditor();
  api.setRoute(CREATE_PRODUCT_ROUTE, () => buildErrorResponse(409, { code: 'limit_reached' }));
  await openFilledForm();

  await pressButton('Save');

  expect(screen.getByText('Message for limit_reached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name in English')).toHaveDisplayValue('Karak');
});

test('saving is disabled during a photo upload', async () => {
  installFakeProductEditor().setRoute('POST /media', neverRespond);
  await openFilledForm();

  await pressButton('Add photo: Product photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('saving is disabled while offline', async () => {
  installFakeProductEditor();
  const device = await openFilledForm();

  act(() => device.setOnline(false));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save and add another' })).toBeDisabled();
});

test.each(['/products/new', '/products/product-1'])('staff cannot open %s', async (path) => {
  installFakeProductEditor({ role: 'staff' });

  await renderApp({ path });

  expect(screen.getByText('You do not have permission to see this')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Price')).toBeNull();
});
