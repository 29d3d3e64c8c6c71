import type { MenuImport } from '@/src/api/schema';

import { installFakeMenuTab } from './fake-menu-tab';
import { renderApp } from './render-app';

const IMPORT_ROUTE = 'POST /workspaces/workspace-1/menu/import';

export const NEW_PRODUCT = {
  row: 2,
  name: { en: 'Harees', ar: 'هريس' },
  category: { en: 'Mains', ar: 'الأطباق' },
  priceQar: '25.50',
};

export function buildMenuImport(overrides: Partial<MenuImport> = {}): MenuImport {
  return {
    applied: false,
    columns: ['category_en', 'name_en', 'price'],
    newCategories: [],
    newProducts: [NEW_PRODUCT],
    changedProducts: [],
    unchangedCount: 0,
    errors: [],
    ...overrides,
  };
}

/** Opens the import screen. A test may replace `responders`, which answer a dry run and an import. */
export async function renderMenuImport(report = buildMenuImport(), options?: Parameters<typeof renderApp>[0]) {
  const api = installFakeMenuTab();
  const responders = { preview: (): unknown => report, apply: (): unknown => ({ ...report, applied: true }) };
  api.setRoute(IMPORT_ROUTE, ({ query }) =>
    query.get('dryRun') === 'false' ? responders.apply() : responders.preview(),
  );
  const device = await renderApp({ path: '/menu-import', ...options });
  const listDryRunValues = () => api.getRequests(IMPORT_ROUTE).map(({ query }) => query.get('dryRun'));
  return { ...api, ...device, responders, listDryRunValues };
}
