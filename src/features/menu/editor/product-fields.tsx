import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Branch, Category, Product } from '@/src/api/schema';
import { FormImageField } from '@/src/components/form-image-field';
import { spacing } from '@/src/theme/spacing';

import { AvailabilityCard } from './availability-card';
import { CategoryCard } from './category-card';
import { DescriptionCard } from './description-card';
import { DetailsCard } from './details-card';
import { GroupsCard } from './groups-card';
import { useProductFields } from './use-product-fields';

interface ProductFieldsProps {
  categories: Category[];
  branches: Branch[];
  /** Undefined for a new product. */
  product?: Product;
  onUploadBusyChange(isBusy: boolean): void;
}

/** Requires a `FormProvider` with the form of `useProductForm`. */
export function ProductFields({ categories, branches, product, onUploadBusyChange }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { control } = useProductFields();
  return (
    <>
      <FormImageField
        control={control}
        name="imageUrl"
        shape="product"
        label={t('product.photo')}
        onBusyChange={onUploadBusyChange}
      />
      <View style={styles.cards}>
        <DetailsCard />
        <CategoryCard categories={categories} />
        <DescriptionCard />
        <GroupsCard productId={product?.id} />
        <AvailabilityCard branches={branches} product={product} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
