import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/src/api/schema';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { selectCategory } from '../menu-navigation';

interface CategoryChipsProps {
  categories: Category[];
  selectedId: string | undefined;
  canEdit: boolean;
}

/** Memoized, so that typing a search does not render up to 200 chips. */
export const CategoryChips = memo(function CategoryChips({ categories, selectedId, canEdit }: CategoryChipsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipGroup isScrollable>
          <Chip label={t('menu.allCategories')} isSelected={!selectedId} onPress={() => selectCategory(undefined)} />
          {categories.map((category) => (
            <Chip
              key={category.id}
              label={localizeName(category, language)}
              isSelected={category.id === selectedId}
              onPress={() => selectCategory(category.id)}
            />
          ))}
        </ChipGroup>
      </View>
      {canEdit && (
        <View style={styles.link}>
          <TextLink label={t('menu.categories.title')} onPress={() => router.navigate('/categories')} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.lg },
  chips: { flex: 1, paddingHorizontal: spacing.lg },
  link: { paddingStart: spacing.md, paddingEnd: spacing.lg, borderStartWidth: 1, borderColor: colors.separator },
});
