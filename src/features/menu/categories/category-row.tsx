import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { Category } from '@/src/api/schema';
import { Icon } from '@/src/components/icon';
import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';

const ROW_HEIGHT = 72;

interface CategoryRowProps {
  category: Category;
  productCount: number;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: -1 | 1): void;
  onRename(): void;
  onDelete(): void;
}

export function CategoryRow({ category, productCount, isFirst, isLast, onMove, onRename, onDelete }: CategoryRowProps) {
  const { t } = useTranslation();
  const name = localizeName(category, useLanguage());
  const isOnline = useIsOnline();
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('menu.categories.moveUp') }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('menu.categories.moveDown') }]),
  ];

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={[styles.handle, !isOnline && interactionStyles.disabled]}>
          <Icon name="reorder-three-outline" size={26} color={colors.tertiary} />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        accessibilityHint={t('menu.categories.rename')}
        accessibilityActions={isOnline ? moveActions : []}
        onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        disabled={!isOnline}
        onPress={onRename}
        style={({ pressed }) => [styles.body, pressed && interactionStyles.pressed]}
      >
        <View style={styles.texts}>
          <Text variant="itemTitle">{name}</Text>
          <Text variant="caption">{t('menu.productCount', { count: productCount })}</Text>
        </View>
        {isOnline && <Icon name="create-outline" size={20} color={colors.tertiary} />}
      </Pressable>
      {isOnline && (
        <IconButton
          icon="trash-outline"
          label={t('menu.categories.deleteLabel', { category: name })}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.page,
  },
  handle: { width: sizes.touchTarget + spacing.sm, height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.md,
  },
  texts: { flex: 1 },
});
