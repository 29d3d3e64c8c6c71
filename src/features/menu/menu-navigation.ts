import { router } from 'expo-router';

export function openProduct(productId: string): void {
  router.navigate(`/products/${productId}`);
}

export function openNewProduct(categoryId?: string): void {
  router.navigate({ pathname: '/products/new', params: { categoryId } });
}

export function openMenuImport(): void {
  router.navigate('/menu-import');
}

export function returnToMenu(categoryId?: string): void {
  router.dismissTo({ pathname: '/menu', params: { categoryId } });
}

/** Filters the Menu tab, which must be the current screen. */
export function selectCategory(categoryId: string | undefined): void {
  router.setParams({ categoryId });
}
