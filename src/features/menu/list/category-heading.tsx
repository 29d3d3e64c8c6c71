import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { spacing } from '@/src/theme/spacing';

interface CategoryHeadingProps {
  category: Category;
  productCount: number;
}

export const CategoryHeading = memo(function CategoryHeading({ category, productCount }: CategoryHeadingProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.heading}>
      <Text variant="sectionTitle" role="heading" style={styles.name}>
        {localizeName(category, language)}
      </Text>
      {productCount > 0 && <Text variant="detail">{t('menu.productCount', { count: productCount })}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md, paddingBottom: 2 },
  name: { flex: 1 },
});
