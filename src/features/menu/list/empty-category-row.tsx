import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { openNewProduct } from '../menu-navigation';

export function EmptyCategoryRow({ category, canEdit }: { category: Category; canEdit: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  return (
    <View style={styles.box}>
      <Text variant="caption" align="center">
        {t('menu.emptyCategory')}
      </Text>
      {canEdit && (
        <TextLink
          icon="add"
          label={t('menu.addFirstProduct')}
          accessibilityLabel={t('menu.addFirstProductTo', { category: localizeName(category, language) })}
          disabled={!isOnline}
          onPress={() => openNewProduct(category.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.peach,
    backgroundColor: colors.paleCream,
  },
});
