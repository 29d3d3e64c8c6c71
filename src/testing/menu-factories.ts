import type { Category, Product, VariantGroup, VariantOption } from '@/src/api/schema';

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: 'category-1',
    workspaceId: 'workspace-1',
    nameEn: 'Mains',
    nameAr: 'الأطباق الرئيسية',
    sortIndex: 0,
    ...overrides,
  };
}

export function buildVariantOption(overrides: Partial<VariantOption> = {}): VariantOption {
  return {
    id: 'option-1',
    nameEn: 'Regular',
    nameAr: 'عادي',
    priceDeltaQar: '0.00',
    unavailableBranchIds: [],
    unavailableUntil: {},
    ...overrides,
  };
}

export function buildVariantGroup(overrides: Partial<VariantGroup> = {}): VariantGroup {
  return {
    id: 'group-1',
    productId: 'product-1',
    nameEn: 'Size',
    nameAr: 'الحجم',
    required: true,
    min: 1,
    max: 1,
    options: [
      buildVariantOption(),
      buildVariantOption({ id: 'option-2', nameEn: 'Large', nameAr: 'كبير', priceDeltaQar: '5.00' }),
    ],
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'product-1',
    workspaceId: 'workspace-1',
    categoryId: 'category-1',
    nameEn: 'Chicken machboos',
    nameAr: 'مجبوس دجاج',
    descEn: '',
    descAr: '',
    priceQar: '25.50',
    imageUrl: null,
    availableBranchIds: ['branch-1'],
    unavailableUntil: {},
    unorderableBranchIds: [],
    dailyLimit: null,
    soldToday: {},
    soldOutBranchIds: [],
    deleted: false,
    variantGroups: [],
    ...overrides,
  };
}
