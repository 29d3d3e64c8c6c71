import type { Category, Product, Role } from '@/src/api/schema';

import { buildBranch, buildOrder, buildWorkspace } from './factories';
import { installFakeRestaurant } from './fake-restaurant';
import { buildCategory, buildProduct } from './menu-factories';

export const MAINS = buildCategory();
export const DRINKS = buildCategory({ id: 'category-2', nameEn: 'Drinks', nameAr: 'المشروبات', sortIndex: 1 });
export const MACHBOOS = buildProduct({ availableBranchIds: ['branch-1', 'branch-2'] });
export const KARAK = buildProduct({ id: 'product-2', categoryId: DRINKS.id, nameEn: 'Karak tea', nameAr: 'شاي أحمر' });

interface MenuOptions {
  role?: Role;
  categories?: Category[];
  products?: Product[];
}

/** A fake restaurant with two branches that answers the reads of the Menu tab from `menu`, which a test may change. */
export function installFakeMenuTab(options: MenuOptions = {}) {
  const { role = 'owner', categories = [MAINS, DRINKS], products = [MACHBOOS, KARAK] } = options;
  const api = installFakeRestaurant({
    workspaces: [buildWorkspace({ role })],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail', nameAr: 'لوسيل' })],
    orders: [buildOrder()],
  });
  const menu = { categories, products };

  api.setRoute('GET /workspaces/workspace-1/categories', () => menu.categories);
  api.setRoute('GET /workspaces/workspace-1/products', () => menu.products);
  return { ...api, menu };
}
