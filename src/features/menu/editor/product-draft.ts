import type { TFunction } from 'i18next';

import type { Product, VariantGroup } from '@/src/api/schema';
import { isZeroAmount } from '@/src/lib/money';

import type { GroupDraft, OptionDraft, ProductDraft } from './product-schema';

export function createEmptyOption(): OptionDraft {
  return { savedId: null, nameEn: '', nameAr: '', priceDeltaQar: '' };
}

export function createEmptyGroup(): GroupDraft {
  return { savedId: null, nameEn: '', nameAr: '', required: false, min: '0', max: '1', options: [createEmptyOption()] };
}

export function createEmptyDraft(categoryId: string): ProductDraft {
  return {
    imageUrl: null,
    nameEn: '',
    nameAr: '',
    priceQar: '',
    descEn: '',
    descAr: '',
    categoryId,
    dailyLimit: '',
    availabilityChanges: [],
    variantGroups: [],
  };
}

function createGroupDraft(group: VariantGroup): GroupDraft {
  return {
    savedId: group.id,
    nameEn: group.nameEn,
    nameAr: group.nameAr,
    required: group.required,
    min: String(group.min),
    max: String(group.max),
    options: group.options.map(({ id, nameEn, nameAr, priceDeltaQar }) => ({
      savedId: id,
      nameEn,
      nameAr,
      priceDeltaQar: isZeroAmount(priceDeltaQar) ? '' : priceDeltaQar,
    })),
  };
}

/** The copy has no saved ids, because those belong to the product of `group`. */
export function copyGroup(group: VariantGroup): GroupDraft {
  const draft = createGroupDraft(group);
  return { ...draft, savedId: null, options: draft.options.map((option) => ({ ...option, savedId: null })) };
}

export function createProductDraft(product: Product): ProductDraft {
  return {
    imageUrl: product.imageUrl,
    nameEn: product.nameEn,
    nameAr: product.nameAr,
    priceQar: product.priceQar,
    descEn: product.descEn,
    descAr: product.descAr,
    categoryId: product.categoryId,
    dailyLimit: String(product.dailyLimit ?? ''),
    availabilityChanges: [],
    variantGroups: product.variantGroups.map(createGroupDraft),
  };
}

export function createDuplicateDraft(t: TFunction, product: Product): ProductDraft {
  return {
    ...createProductDraft(product),
    nameEn: product.nameEn && t('product.copyName', { name: product.nameEn, lng: 'en' }),
    nameAr: product.nameAr && t('product.copyName', { name: product.nameAr, lng: 'ar' }),
    variantGroups: product.variantGroups.map(copyGroup),
  };
}
