import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Category } from '@/src/api/schema';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { FieldError } from '@/src/components/field-error';
import { CollapsibleFormCard } from '@/src/components/form-card';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

import { useNewCategorySheet } from './use-new-category-sheet';
import { useProductFields } from './use-product-fields';

export function CategoryCard({ categories }: { categories: Category[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control: useProductFields().control, name: 'categoryId' });
  const { categorySheet, openSheet } = useNewCategorySheet(({ id }) => field.onChange(id));
  const selectedCategory = categories.find(({ id }) => id === field.value);

  return (
    <CollapsibleFormCard
      title={t('product.category.title')}
      icon="pricetag-outline"
      summary={selectedCategory ? localizeName(selectedCategory, language) : t('product.category.empty')}
      hasError={fieldState.invalid}
      isInitiallyExpanded={!selectedCategory}
    >
      {categories.length === 0 && <Text variant="caption">{t('product.category.none')}</Text>}
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={localizeName(category, language)}
            isSelected={category === selectedCategory}
            onPress={() => field.onChange(category.id)}
          />
        ))}
        <TextLink
          icon="add"
          label={t(categories.length === 0 ? 'product.category.addFirst' : 'product.category.add')}
          disabled={!isOnline}
          onPress={openSheet}
          style={styles.link}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      {categorySheet}
    </CollapsibleFormCard>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: spacing.xs },
});
