import type { MenuImport } from '@/src/api/schema';
import type { LocalizedText } from '@/src/lib/language';

export type RowError = MenuImport['errors'][number];
export type NewProduct = MenuImport['newProducts'][number];
export type ChangedProduct = MenuImport['changedProducts'][number];
export type PreviewSection = 'errors' | 'changedProducts' | 'newCategories' | 'newProducts';

export type PreviewItem =
  | { type: 'heading'; section: PreviewSection; itemCount: number }
  | { type: 'error'; error: RowError }
  | { type: 'changedProduct'; product: ChangedProduct }
  | { type: 'newCategory'; name: LocalizedText }
  | { type: 'newProduct'; product: NewProduct };

function buildSection(section: PreviewSection, items: PreviewItem[]): PreviewItem[] {
  return items.length > 0 ? [{ type: 'heading', section, itemCount: items.length }, ...items] : [];
}

/** Errors and changes to existing products come first, so that a long list of new products cannot hide them. */
export function buildPreviewItems(report: MenuImport): PreviewItem[] {
  const errors = report.errors.map((error) => ({ type: 'error', error }) as const);
  const changedProducts = report.changedProducts.map((product) => ({ type: 'changedProduct', product }) as const);
  const newCategories = report.newCategories.map((name) => ({ type: 'newCategory', name }) as const);
  const newProducts = report.newProducts.map((product) => ({ type: 'newProduct', product }) as const);
  return [
    ...buildSection('errors', errors),
    ...buildSection('changedProducts', changedProducts),
    ...buildSection('newCategories', newCategories),
    ...buildSection('newProducts', newProducts),
  ];
}

export function hasChanges({ newCategories, newProducts, changedProducts }: MenuImport): boolean {
  return newCategories.length + newProducts.length + changedProducts.length > 0;
}
