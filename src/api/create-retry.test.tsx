import { screen } from '@testing-library/react-native';

import { buildBranch } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { CREATE_BRANCH_ROUTE, installFakeBranches } from '@/src/testing/fake-branches';
import { installFakeMenuTab } from '@/src/testing/fake-menu-tab';
import { CREATE_PRODUCT_ROUTE, installFakeProductEditor } from '@/src/testing/fake-product-editor';
import { buildCategory, buildProduct } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { buildInvite, installFakeTeam } from '@/src/testing/team-factories';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

import { REQUEST_TIMEOUT_MS } from './client';

const CREATE_CATEGORY_ROUTE = 'POST /workspaces/workspace-1/categories';
const CREATE_INVITE_ROUTE = 'POST /workspaces/workspace-1/invites';

async function submitUntilTimeout(buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(REQUEST_TIMEOUT_MS);
}

async function timeOutBranchCreation(branches = [buildBranch()]) {
  const api = installFakeBranches({ branches });
  api.setRoute(CREATE_BRANCH_ROUTE, neverRespond);
  await renderApp({ path: '/branches/new' });
  await fillField('Name in English', 'Marina');
  await submitUntilTimeout('Add branch');
  return api;
}

async function timeOutAppliedProductCreation() {
  const api = installFakeProductEditor({ products: [] });
  api.setRoute(CREATE_PRODUCT_ROUTE, neverRespond);
  await renderApp({ path: '/products/new' });
  await fillField('Name in English', 'Karak');
  await fillField('Price', '4');
  await submitUntilTimeout('Save');
  api.menu.products = [buildProduct({ nameEn: 'Karak', nameAr: '', availableBranchIds: ['branch-1', 'branch-2'] })];
  return api;
}

test('Retry does not repeat a branch that was created', async () => {
  const api = await timeOutBranchCreation();
  api.data.branches = [buildBranch(), buildBranch({ id: 'branch-new', nameEn: 'Marina', nameAr: '' })];

  await pressButton('Retry');

  expect(api.getRequests(CREATE_BRANCH_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('link', { name: /Marina/ })).toBeOnTheScreen();
});

test('Retry repeats the request when only an older branch has the same name', async () => {
  const api = await timeOutBranchCreation([buildBranch({ nameEn: 'Marina', nameAr: '' })]);

  await pressButton('Retry');

  expect(api.getRequests(CREATE_BRANCH_ROUTE)).toHaveLength(2);
});

test('Retry does not repeat a category that was created', async () => {
  const api = installFakeMenuTab();
  api.setRoute(CREATE_CATEGORY_ROUTE, neverRespond);
  await renderApp({ path: '/categories' });
  await pressButton('Add category');
  await fillField('Name in English', 'Salads');
  await submitUntilTimeout('Save');
  api.menu.categories = [...api.menu.categories, buildCategory({ id: 'category-3', nameEn: 'Salads', nameAr: '' })];

  await pressButton('Retry');

  expect(api.getRequests(CREATE_CATEGORY_ROUTE)).toHaveLength(1);
  expect(screen.getByText('Category added')).toBeOnTheScreen();
});

test('Retry does not repeat a product that was created', async () => {
  const api = await timeOutAppliedProductCreation();

  await pressButton('Retry');

  expect(api.getRequests(CREATE_PRODUCT_ROUTE)).toHaveLength(1);
  expect(screen.queryByLabelText('Price')).toBeNull();
});

test('a draft that is edited after the timeout updates the product that was created', async () => {
  const api = await timeOutAppliedProductCreation();
  await fillField('Price', '5');
  await pressElement('switch', /Lusail/);

  await pressButton('Save');

  expect(api.getRequests(CREATE_PRODUCT_ROUTE)).toHaveLength(1);
  expect(api.getBodies('PATCH /products/product-1')).toMatchObject([
    { priceQar: '5.00', availableBranchIds: ['branch-1'] },
  ]);
});

test('Retry does not repeat an invite that was sent', async () => {
  const api = installFakeTeam();
  api.setRoute(CREATE_INVITE_ROUTE, neverRespond);
  await renderApp({ path: '/team/invite' });
  await fillField('E-mail', 'Sami@example.com');
  await pressElement('checkbox', 'West Bay');
  await submitUntilTimeout('Send invitation');
  api.team.invites = [buildInvite({ email: 'sami@example.com' })];

  await pressButton('Retry');

  expect(api.getRequests(CREATE_INVITE_ROUTE)).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Invites, 1' })).toBeSelected();
});
