import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { queryKeys } from '@/src/api/query-keys';
import type { Category, Product } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { canEditMenu } from '@/src/lib/roles';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { spacing } from '@/src/theme/spacing';

import { CategoryHeading } from './category-heading';
import { EmptyCategoryRow } from './empty-category-row';
import { buildMenuItems, type MenuFilter, type MenuItem } from './menu-items';
import { ProductRow } from './product-row';
import { useRemainingCount } from './use-remaining-count';

interface ProductListProps extends MenuFilter {
  categories: Category[];
  products: Product[];
  /** The device's time when `products` was fetched. */
  fetchedAtMs: number;
  branchId: string | undefined;
  onOpenStock(productId: string): void;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ProductList(props: ProductListProps) {
  const { categories, products, fetchedAtMs, branchId, search, categoryId, onOpenStock, header, emptyState } = props;
  const workspace = useWorkspace();
  const canEdit = canEditMenu(workspace.role);
  const queryClient = useQueryClient();
  const queryKey = queryKeys.workspaceData(workspace.id);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey }));
  const getRemainingCount = useRemainingCount(branchId, fetchedAtMs);
  const listRef = useRef<FlashListRef<MenuItem>>(null);
  const columnCount = useWindowLayout().isWide ? 2 : 1;
  const items = useMemo(
    () => buildMenuItems(categories, products, { search, categoryId }, columnCount),
    [categories, products, search, categoryId, columnCount],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, categoryId]);

  function renderItem({ item }: ListRenderItemInfo<MenuItem>) {
    switch (item.type) {
      case 'category':
        return <CategoryHeading category={item.category} productCount={item.productCount} />;
      case 'emptyCategory':
        return <EmptyCategoryRow category={item.category} canEdit={canEdit} />;
      case 'products':
        return (
          <View style={styles.columns}>
            {item.products.map((product, columnIndex) => (
              // A key of the product's id would prevent the list from recycling the row.
              <ProductRow
                key={columnIndex}
                product={product}
                branchId={branchId}
                remainingCount={getRemainingCount(product)}
                canEdit={canEdit}
                onOpenStock={onOpenStock}
              />
            ))}
            {item.products.length < columnCount && <View style={styles.emptyColumn} />}
          </View>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      // The default follows the first visible row when a filter is cleared, instead of staying at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  columns: { flexDirection: 'row', gap: spacing.xxxl },
  emptyColumn: { flex: 1 },
});
