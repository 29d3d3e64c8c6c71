import { screen } from '@testing-library/react-native';

import type { VariantGroup } from '@/src/api/schema';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeProductEditor, UPDATE_PRODUCT_ROUTE } from '@/src/testing/fake-product-editor';
import { buildProduct, buildVariantGroup, buildVariantOption } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

const MAX_ERROR = 'Cannot be more than the number of options (2)';
const OTHER_PRODUCT = buildProduct({
  id: 'product-2',
  nameEn: 'Karak',
  variantGroups: [
    buildVariantGroup({ id: 'group-2', nameEn: 'Sugar' }),
    buildVariantGroup({ id: 'group-3', nameEn: 'Milk' }),
  ],
});

async function openEditor(variantGroups = [buildVariantGroup()]) {
  const api = installFakeProductEditor({ products: [buildProduct({ variantGroups }), OTHER_PRODUCT] });
  await renderApp({ path: '/products/product-1' });
  return api;
}

function buildLargestGroups(): VariantGroup[] {
  const options = Array.from({ length: 100 }, (_, index) =>
    buildVariantOption({
      id: `option-${index}`,
      nameEn: `Topping ${index + 1}`,
      nameAr: '',
      priceDeltaQar: '1.00',
    }),
  );
  return Array.from({ length: 20 }, (_, index) =>
    buildVariantGroup({ id: `group-${index}`, nameEn: `Layer ${index + 1}`, options }),
  );
}

test('Required raises the minimum to 1', async () => {
  await openEditor([]);
  await pressButton('Add group');

  await pressElement('tab', 'Required');

  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('1');
});

test.each([
  ['2', ['Customers must choose 1 to 2.']],
  ['3', []],
])('a maximum of %s with two options is explained as %j', async (max, expectedTexts) => {
  await openEditor();
  await pressButton(/^Size/);

  await fillField('Maximum', max);

  expect(screen.queryAllByText(/^Customers must/).flatMap(({ children }) => children)).toEqual(expectedTexts);
});

test('a maximum above the option count reopens its group and blocks the save', async () => {
  const api = await openEditor();
  await pressButton(/^Size/);
  await fillField('Maximum', '3');
  await pressButton(/^Size/);
  await pressButton(/Variant groups/);

  await pressButton('Save changes');

  expect(screen.getByText(MAX_ERROR)).toBeOnTheScreen();
  expect(api.getBodies(UPDATE_PRODUCT_ROUTE)).toEqual([]);
});

test('adding an option clears the error of the maximum', async () => {
  await openEditor();
  await pressButton(/^Size/);
  await fillField('Maximum', '3');
  await pressButton('Save changes');

  await pressButton('Add option');

  expect(screen.queryByText(/Cannot be more than the number/)).toBeNull();
});

test('the option that remains after a removal keeps its id', async () => {
  const api = await openEditor();
  await pressButton(/^Size/);
  await pressButton('Remove option 1');
  await fillField('Extra price of option 1', '1.5');

  await pressButton('Save changes');

  expect(api.getBodies(UPDATE_PRODUCT_ROUTE)).toMatchObject([
    { variantGroups: [{ id: 'group-1', options: [{ id: 'option-2', nameEn: 'Large', priceDeltaQar: '1.50' }] }] },
  ]);
});

test('removing a group leaves the next one unchanged', async () => {
  const { productId: _productId, ...nextGroup } = buildVariantGroup({ id: 'group-4', nameEn: 'Rice', max: 2 });
  const api = await openEditor([buildVariantGroup(), buildVariantGroup(nextGroup)]);
  await pressButton(/^Size/);
  await pressButton('Remove group');

  await pressButton('Save changes');

  const options = nextGroup.options.map(({ id, nameEn, nameAr, priceDeltaQar }) => ({
    id,
    nameEn,
    nameAr,
    priceDeltaQar,
  }));
  expect(api.getBodies(UPDATE_PRODUCT_ROUTE)).toEqual([{ variantGroups: [{ ...nextGroup, options }] }]);
});

test("the server's error for an option opens its group", async () => {
  const api = await openEditor();
  const fields = { 'variantGroups.0.options.1.nameEn': ['This name is refused'] };
  api.setRoute(UPDATE_PRODUCT_ROUTE, () => buildErrorResponse(400, { code: 'invalid', fields }));

  await pressButton('Save changes');

  expect(screen.getByText('This name is refused')).toBeOnTheScreen();
});

test('the search of the copy sheet filters the groups', async () => {
  await openEditor();
  await pressButton('Copy a group');

  await fillField('Search products and groups', 'MILK');

  expect(screen.getAllByRole('button', { name: /Karak/ })).toHaveLength(1);
});

test('a copied group is saved without the ids of its source', async () => {
  const api = await openEditor([]);
  await pressButton('Copy a group');
  await pressButton(/^Sugar/);
  await advanceTime(1000);

  await pressButton('Save changes');

  const bodies = api.getBodies(UPDATE_PRODUCT_ROUTE);
  expect(bodies).toMatchObject([{ variantGroups: [{ nameEn: 'Sugar', required: true }] }]);
  expect(JSON.stringify(bodies)).not.toMatch(/group-2|option-1/);
});

test('at 20 groups the limit replaces the actions that add one', async () => {
  await openEditor(buildLargestGroups());

  expect(screen.getByText('A product can have up to 20 variant groups.')).toBeOnTheScreen();
  expect(screen.queryByText('Add group')).toBeNull();
});

test('at 100 options the limit replaces "Add option"', async () => {
  await openEditor(buildLargestGroups());

  await pressButton(/^Layer 20/);

  expect(screen.getByText('A group can have up to 100 options.')).toBeOnTheScreen();
  expect(screen.queryByText('Add option')).toBeNull();
});

test('a large group mounts the inputs of the opened option only', async () => {
  await openEditor(buildLargestGroups());
  await pressButton(/^Layer 20/);

  await pressButton(/^Topping 57/);

  expect(screen.getByLabelText(/^Option \d+ in English/)).toHaveDisplayValue('Topping 57');
});
