import type { Product, VariantGroup, VariantOption } from '@/src/api/schema';

type ExpiriesByBranchId = Product['unavailableUntil'];

function listOptions(product: Product): VariantOption[] {
  return product.variantGroups.flatMap((group) => group.options);
}

export function countUnavailableOptions(product: Product, branchId: string): number {
  return listOptions(product).filter((option) => option.unavailableBranchIds.includes(branchId)).length;
}

/** The required groups that have too few available options at `branchId`, each of which prevents an order. */
export function listBlockingGroups(product: Product, branchId: string): VariantGroup[] {
  return product.variantGroups.filter((group) => {
    const availableOptions = group.options.filter((option) => !option.unavailableBranchIds.includes(branchId));
    return group.required && availableOptions.length < group.min;
  });
}

/** The earliest `unavailableUntil` of `product` and its options in epoch milliseconds, or Infinity. */
export function getEarliestExpiry(product: Product): number {
  const instants = [product, ...listOptions(product)].flatMap((item) => Object.values(item.unavailableUntil));
  return instants.reduce((earliestMs, instant) => Math.min(earliestMs, Date.parse(instant)), Infinity);
}

function partitionExpiries(expiries: ExpiriesByBranchId, nowMs: number) {
  const entries = Object.entries(expiries);
  const unavailableUntil = Object.fromEntries(entries.filter(([, instant]) => Date.parse(instant) > nowMs));
  return { unavailableUntil, expiredBranchIds: Object.keys(expiries).filter((id) => !(id in unavailableUntil)) };
}

function applyOptionExpiries(option: VariantOption, nowMs: number): VariantOption {
  const { unavailableUntil, expiredBranchIds } = partitionExpiries(option.unavailableUntil, nowMs);
  const unavailableBranchIds = option.unavailableBranchIds.filter((id) => !expiredBranchIds.includes(id));
  return { ...option, unavailableUntil, unavailableBranchIds };
}

/** `product` as the server reports it at `nowMs`. Returns the same object when nothing has expired. */
export function applyStockExpiries(product: Product, nowMs: number): Product {
  if (getEarliestExpiry(product) > nowMs) return product;
  const { unavailableUntil, expiredBranchIds } = partitionExpiries(product.unavailableUntil, nowMs);
  const updatedProduct = {
    ...product,
    unavailableUntil,
    availableBranchIds: [...product.availableBranchIds, ...expiredBranchIds],
    variantGroups: product.variantGroups.map((group) => ({
      ...group,
      options: group.options.map((option) => applyOptionExpiries(option, nowMs)),
    })),
  };
  const isUnorderable = (branchId: string) => listBlockingGroups(updatedProduct, branchId).length > 0;
  return { ...updatedProduct, unorderableBranchIds: product.unorderableBranchIds.filter(isUnorderable) };
}
