import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/src/testing/fake-api';
import {
  CREATE_PRODUCT_ROUTE,
  installFakeProductEditor,
  UPDATE_PRODUCT_ROUTE,
} from '@/src/testing/fake-product-editor';
import { buildProduct } from '@/src/testing/menu-factories';
import { renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

const path = '/products/product-1';
const DELETE_ROUTE = 'DELETE /products/product-1';
const MENU_CHANGE = { resource: 'menu', workspaceId: 'workspace-1' };

test('a save sends only the edited field and the changed switch', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });
  await fillField('Price', '30');
  await pressElement('switch', /Lusail/);

  await pressButton('Save changes');

  expect(api.getBodies(UPDATE_PRODUCT_ROUTE)).toEqual([
    { priceQar: '30.00', availabilityChanges: [{ branchId: 'branch-2', available: false }] },
  ]);
});

test('a switch that was turned off and on again is not sent', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });
  await pressElement('switch', /Lusail/);
  await pressElement('switch', /Lusail/);

  await pressButton('Save changes');

  expect(api.getBodies(UPDATE_PRODUCT_ROUTE)).toEqual([{}]);
});

test('a switch follows another device while the draft is kept', async () => {
  const { menu } = installFakeProductEditor();
  await renderApp({ path });
  await fillField('Price', '30');
  menu.products = [buildProduct({ availableBranchIds: ['branch-1'] })];

  await sendStreamEvent('resource.changed', MENU_CHANGE);

  expect(screen.getByRole('switch', { name: /Lusail/ })).not.toBeChecked();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('30');
});

test('an unedited form follows another device', async () => {
  const { menu } = installFakeProductEditor();
  await renderApp({ path });
  menu.products = [buildProduct({ priceQar: '28.00' })];

  await sendStreamEvent('resource.changed', MENU_CHANGE);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('28.00');
});

test('leaving an edited form asks first', async () => {
  installFakeProductEditor();
  await renderApp({ path });
  await fillField('Price', '30');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletion asks first, and hides Save meanwhile', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });

  await pressButton('Delete product');

  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  expect(api.getRequests(DELETE_ROUTE)).toEqual([]);
});

test('a confirmed deletion returns to a menu without the product', async () => {
  const api = installFakeProductEditor();
  api.setRoute(DELETE_ROUTE, () => void (api.menu.products = []));
  await renderApp({ path });
  await pressButton('Delete product');

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: /Add the first product/ })).toBeOnTheScreen();
});

test('a save that finds the product deleted says so', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });
  api.menu.products = [];
  api.setRoute(UPDATE_PRODUCT_ROUTE, () => buildErrorResponse(404, { code: 'not_found' }));

  await pressButton('Save changes');

  expect(screen.getByText('This product was deleted on another device')).toBeOnTheScreen();
});

test('the draft of a product that was deleted meanwhile can be saved as a new product', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });
  await fillField('Price', '30');
  api.menu.products = [];
  await sendStreamEvent('resource.changed', MENU_CHANGE);

  await pressButton('Save as a new product');

  expect(api.getBodies(CREATE_PRODUCT_ROUTE)).toMatchObject([{ nameEn: 'Chicken machboos', priceQar: '30.00' }]);
});

test('a link to an unknown product says that it is not on the menu', async () => {
  installFakeProductEditor();

  await renderApp({ path: '/products/product-9' });

  expect(screen.getByText('This product is no longer on the menu')).toBeOnTheScreen();
});

test('a duplicate has marked names and the groups without their ids', async () => {
  const api = installFakeProductEditor();
  await renderApp({ path });
  await pressButton('Duplicate product');

  await pressButton('Save');

  const [body] = api.getBodies(CREATE_PRODUCT_ROUTE);
  expect(body).toMatchObject({
    nameEn: 'Chicken machboos (copy)',
    nameAr: 'مجبوس دجاج (نسخة)',
    variantGroups: [{ nameEn: 'Size', options: [{ priceDeltaQar: '0.00' }, { priceDeltaQar: '5.00' }] }],
  });
  expect(JSON.stringify(body)).not.toMatch(/group-1|option-1/);
});
