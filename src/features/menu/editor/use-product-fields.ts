import { useFormContext, type FieldPath } from 'react-hook-form';

import type { ProductDraft, ValidProduct } from './product-schema';

export type GroupPath = `variantGroups.${number}`;

/** The enclosing product form. */
export function useProductFields() {
  const form = useFormContext<ProductDraft, unknown, ValidProduct>();

  /** The form revalidates only the field that changed, but a change can correct the errors at `paths` too. */
  function revalidateFields(...paths: FieldPath<ProductDraft>[]): void {
    const invalidPaths = paths.filter((path) => form.getFieldState(path).invalid);
    if (invalidPaths.length > 0) void form.trigger(invalidPaths);
  }

  return { ...form, revalidateFields };
}
