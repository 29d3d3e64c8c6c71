import type { NewProductRequest, ProductUpdateRequest } from '@/src/api/schema';

import type { ProductDraft, ValidProduct } from './product-schema';

/** A switch shows the user's change, or else the state on the server. */
export function isAvailableAt(
  branchId: string,
  savedBranchIds: string[],
  changes: ProductDraft['availabilityChanges'],
): boolean {
  return changes.find((change) => change.branchId === branchId)?.available ?? savedBranchIds.includes(branchId);
}

/** Sends no group or option id, so that the draft of a deleted product can be saved as a new one. */
export function buildNewProduct(
  product: ValidProduct,
  initialBranchIds: string[],
  branchIds: string[],
): NewProductRequest {
  const { availabilityChanges, variantGroups, ...fields } = product;
  return {
    ...fields,
    availableBranchIds: branchIds.filter((id) => isAvailableAt(id, initialBranchIds, availabilityChanges)),
    variantGroups: variantGroups.map(({ savedId: _groupId, options, ...group }) => ({
      ...group,
      options: options.map(({ savedId: _optionId, ...option }) => option),
    })),
  };
}

/** Contains only `editedFields`, so that a save keeps what another device changed in the other fields. */
export function buildProductChanges(
  product: ValidProduct,
  editedFields: string[],
  branchIds: string[],
): ProductUpdateRequest {
  const changes: ProductUpdateRequest = {
    ...product,
    // A branch can be archived or unassigned while the form is open.
    availabilityChanges: product.availabilityChanges.filter(({ branchId }) => branchIds.includes(branchId)),
    variantGroups: product.variantGroups.map(({ savedId: groupId, options, ...group }) => ({
      ...group,
      id: groupId ?? undefined,
      options: options.map(({ savedId: optionId, ...option }) => ({ ...option, id: optionId ?? undefined })),
    })),
  };
  return Object.fromEntries(Object.entries(changes).filter(([field]) => editedFields.includes(field)));
}

export function listEditedFields(draft: ProductDraft, initialDraft: Record<string, unknown>): string[] {
  return Object.entries(draft)
    .filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(initialDraft[field]))
    .map(([field]) => field);
}
