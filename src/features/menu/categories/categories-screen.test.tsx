import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { DRINKS, installFakeMenuTab, MACHBOOS, MAINS } from '@/src/testing/fake-menu-tab';
import { buildCategory } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton } from '@/src/testing/user-actions';

const CREATE_ROUTE = 'POST /workspaces/workspace-1/categories';
const ORDER_ROUTE = 'PUT /workspaces/workspace-1/categories/order';

async function renderCategories(options?: Parameters<typeof installFakeMenuTab>[0]) {
  const api = installFakeMenuTab({ products: [MACHBOOS], ...options });
  await renderApp({ path: '/categories' });
  return api;
}

function listCategoryNames(): unknown[] {
  return screen.getAllByText(/^(Mains|Drinks|Salads)$/).map(({ props }) => props.children as unknown);
}

async function moveMainsDown(): Promise<void> {
  const event = { nativeEvent: { actionName: 'moveDown' } };
  fireEvent(screen.getByRole('button', { name: /^Mains/ }), 'accessibilityAction', event);
  await advanceTime();
}

test('an added category appears last', async () => {
  const { menu, setRoute } = await renderCategories();
  const salads = buildCategory({ id: 'category-3', nameEn: 'Salads' });
  setRoute(CREATE_ROUTE, () => (menu.categories = [...menu.categories, salads]).at(-1));
  await pressButton('Add category');
  await fillField('Name in English', 'Salads');

  await pressButton('Save');

  expect(listCategoryNames()).toEqual(['Mains', 'Drinks', 'Salads']);
});

test('a refusal at the category limit is shown and keeps the draft', async () => {
  const api = await renderCategories();
  api.setRoute(CREATE_ROUTE, () => buildErrorResponse(409, { code: 'limit_reached' }));
  await pressButton('Add category');
  await fillField('Name in English', 'Salads');

  await pressButton('Save');

  expect(screen.getByText('Message for limit_reached')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Salads')).toBeOnTheScreen();
});

test('closing the sheet with a draft asks first', async () => {
  await renderCategories();
  await pressButton('Add category');
  await fillField('Name in English', 'Salads');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('renaming sends both names', async () => {
  const api = await renderCategories();
  api.setRoute('PATCH /categories/category-1', () => MAINS);
  await pressButton(/^Mains/);
  await fillField('Name in English', ' Grills ');

  await pressButton('Save');

  expect(api.getRequests('PATCH /categories/category-1')[0]?.body).toEqual({ nameEn: 'Grills', nameAr: MAINS.nameAr });
});

test('renaming a category that was deleted meanwhile says so', async () => {
  await renderCategories();
  await pressButton(/^Mains/);

  await pressButton('Save');

  expect(screen.getByText('This category was deleted on another device')).toBeOnTheScreen();
});

test('an empty category is deleted after a confirmation', async () => {
  const { menu, setRoute } = await renderCategories();
  setRoute('DELETE /categories/category-2', () => void (menu.categories = [MAINS]));
  await pressButton('Delete Drinks');

  await pressButton('Delete');

  expect(listCategoryNames()).toEqual(['Mains']);
});

test('a category with products cannot be deleted', async () => {
  await renderCategories();

  await pressButton('Delete Mains');

  expect(screen.getByText(/It still has products/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('the Move down action saves and announces the new position', async () => {
  const api = await renderCategories();
  api.setRoute(ORDER_ROUTE, neverRespond);

  await moveMainsDown();

  expect(api.getRequests(ORDER_ROUTE)[0]?.body).toEqual({ ids: [DRINKS.id, MAINS.id] });
  expect(listCategoryNames()).toEqual(['Drinks', 'Mains']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Mains, position 2 of 2');
});

test('a refused order rolls back', async () => {
  const api = await renderCategories();
  api.setRoute(ORDER_ROUTE, () => buildErrorResponse(409, { code: 'categories_changed' }));

  await moveMainsDown();

  expect(listCategoryNames()).toEqual(['Mains', 'Drinks']);
  expect(screen.getByText('Message for categories_changed')).toBeOnTheScreen();
});

test('a link to the screen shows staff the permission message', async () => {
  await renderCategories({ role: 'staff' });

  expect(screen.getByText('You do not have permission to see this')).toBeOnTheScreen();
});
