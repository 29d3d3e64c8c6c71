import { expect } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { test } from '../fixtures/test';
import { getField } from '../steps/onboarding';
import { addSizeGroup, deleteMenu, fetchProducts, getDisclosure, saveLargestGroups } from '../steps/product';

test('a product with a required size group appears under its new category', async ({ app, restaurant }) => {
  await deleteMenu(restaurant);
  await app.open({ account: restaurant.owner, path: '/menu' });
  await app.getButton('Add category').last().click();
  await getField(app, 'Name in English').fill('Mains');
  await app.getDialogButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await app.getButton(/^Add the first product/).click();
  await getField(app, 'Name in English').fill('Machboos');
  await getField(app, 'Price').fill('25.50');
  await addSizeGroup(app);

  await app.getButton('Save').click();

  await expect(app.page.getByRole('heading', { name: 'Mains' })).toBeVisible();
  await expect(app.page.getByRole('switch', { name: /Available: .*Machboos/ })).toBeChecked();
  await expect(app.getText('25.50 QAR')).toBeVisible();
  expect(await fetchProducts(restaurant)).toMatchObject([
    { variantGroups: [{ required: true, min: 1, max: 1, options: [{ nameEn: 'Regular' }, { nameEn: 'Large' }] }] },
  ]);
});

test('a maximum of 3 with two options blocks the save', async ({ app, restaurant }) => {
  const productsBefore = await fetchProducts(restaurant);
  await app.open({ account: restaurant.owner, path: `/products/${restaurant.products[0].id}` });
  await addSizeGroup(app);
  await getField(app, 'Maximum').fill('3');
  await getDisclosure(app, 'Variant groups').click();

  await app.getButton('Save changes').click();

  await expect(app.getText('Cannot be more than the number of options (2)')).toBeVisible();
  await expect(getField(app, 'Maximum')).toBeFocused();
  expect(await fetchProducts(restaurant)).toEqual(productsBefore);
});

test('a save keeps a switch that staff changed meanwhile', async ({ app, restaurant }) => {
  const [staffBranch, editedBranch, otherBranch] = restaurant.branches;
  const { id } = restaurant.products[0];
  // Without the stream the editor cannot know of the change.
  await app.page.route('**/orders/stream', () => undefined);
  await app.open({ account: restaurant.owner, path: `/products/${id}` });
  await getField(app, 'Price').fill('21');
  await app.page.getByRole('switch', { name: editedBranch.name.en }).click();
  await callApi('PUT', `/products/${id}/availability`, {
    token: restaurant.staff.token,
    body: { branchId: staffBranch.id, available: false },
  });

  await app.getButton('Save changes').click();

  await expect(app.getText(/was saved/)).toBeVisible();
  expect(await fetchProducts(restaurant)).toContainEqual(
    expect.objectContaining({ id, priceQar: '21.00', availableBranchIds: [otherBranch.id] }),
  );
});

test('an option of a product with 20 groups of 100 options is edited and saved', async ({ app, restaurant }) => {
  const { id } = restaurant.products[0];
  await saveLargestGroups(restaurant, id);
  await app.open({ account: restaurant.owner, path: `/products/${id}` });
  await getDisclosure(app, 'Layer 20').click();
  await getDisclosure(app, 'Topping 100').click();
  await getField(app, 'Option 100 in English').fill('Saffron');

  await app.getButton('Save changes').click();

  await expect(app.getText(/was saved/)).toBeVisible();
  const product = (await fetchProducts(restaurant)).find((candidate) => candidate.id === id);
  expect(product?.variantGroups[19]?.options[99]?.nameEn).toBe('Saffron');
});
