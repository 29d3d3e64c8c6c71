import { router } from 'expo-router';

export function dismissToMenu(): void {
  router.dismissTo('/menu');
}

/** Replaces the editor of the original, so that Back and Save lead to the menu. */
export function openDuplicate(productId: string): void {
  router.replace({ pathname: '/products/new', params: { duplicateOf: productId } });
}
