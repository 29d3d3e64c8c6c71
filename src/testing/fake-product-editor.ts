import type { Category, Product, Role } from '@/src/api/schema';

import { buildBranch, buildWorkspace } from './factories';
import { installFakeRestaurant } from './fake-restaurant';
import { buildCategory, buildProduct, buildVariantGroup } from './menu-factories';

export const CREATE_PRODUCT_ROUTE = 'POST /workspaces/workspace-1/products';
export const UPDATE_PRODUCT_ROUTE = 'PATCH /products/product-1';

interface EditorData {
  role: Role;
  categories: Category[];
  products: Product[];
}

/** A restaurant with two branches that accepts product writes. A test may change `menu`. */
export function installFakeProductEditor(overrides: Partial<EditorData> = {}) {
  const menu: EditorData = {
    role: 'owner',
    categories: [buildCategory()],
    products: [buildProduct({ availableBranchIds: ['branch-1', 'branch-2'], variantGroups: [buildVariantGroup()] })],
    ...overrides,
  };
  const api = installFakeRestaurant({
    workspaces: [buildWorkspace({ role: menu.role })],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail', nameAr: 'لوسيل' })],
  });
  api.setRoute('GET /workspaces/workspace-1/categories', () => menu.categories);
  api.setRoute('GET /workspaces/workspace-1/products', () => menu.products);
  api.setRoute(CREATE_PRODUCT_ROUTE, ({ body }) =>
    buildProduct({ id: 'product-new', categoryId: (body as Product).categoryId }),
  );
  api.setRoute(UPDATE_PRODUCT_ROUTE, () => menu.products[0]);

  return { ...api, menu, getBodies: (route: string) => api.getRequests(route).map(({ body }) => body) };
}
