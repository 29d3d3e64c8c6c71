import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useReorderCategories } from '@/src/api/categories';
import type { Category } from '@/src/api/schema';
import { Note } from '@/src/components/note';
import { showErrorToast } from '@/src/components/show-error-toast';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

import { CategoryRow } from './category-row';

const DRAGGED_ROW_SCALE = 1.02;
const DROP_DURATION_MS = 170;

interface CategoryListProps {
  categories: Category[];
  header: ReactNode;
  getProductCount(category: Category): number;
  onRename(category: Category): void;
  onDelete(category: Category): void;
}

function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function CategoryList({ categories, header, getProductCount, onRename, onDelete }: CategoryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const reorder = useReorderCategories();
  // A failed save returns to the cached order.
  const orderedCategories = reorder.isPending ? reorder.variables : categories;

  function saveOrder(nextCategories: Category[]): void {
    reorder.mutate(nextCategories, { onError: (error) => showErrorToast(error, () => saveOrder(nextCategories)) });
  }

  function moveCategory(category: Category, toIndex: number): void {
    const others = orderedCategories.filter(({ id }) => id !== category.id);
    saveOrder([...others.slice(0, toIndex), category, ...others.slice(toIndex)]);
    AccessibilityInfo.announceForAccessibility(
      t('menu.categories.position', {
        category: localizeName(category, language),
        position: toIndex + 1,
        total: orderedCategories.length,
      }),
    );
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {header}
      {categories.length > 1 && <Note icon="swap-vertical" text={t('menu.categories.hint')} />}
      <Sortable.Grid
        data={orderedCategories}
        keyExtractor={(category) => category.id}
        renderItem={({ item, index }) => (
          <CategoryRow
            category={item}
            productCount={getProductCount(item)}
            isFirst={index === 0}
            isLast={index === orderedCategories.length - 1}
            onMove={(offset) => moveCategory(item, index + offset)}
            onRename={() => onRename(item)}
            onDelete={() => onDelete(item)}
          />
        )}
        rowGap={spacing.sm}
        customHandle
        sortEnabled={isOnline}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={DRAGGED_ROW_SCALE}
        dropAnimationDuration={DROP_DURATION_MS}
        onDragStart={playSelectionHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) saveOrder(data);
        }}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxxl, paddingHorizontal: spacing.lg },
});
