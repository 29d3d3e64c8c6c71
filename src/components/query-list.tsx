import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { queryKeys } from '@/src/api/query-keys';
import { useWorkspace } from '@/src/api/workspaces';
import { spacing } from '@/src/theme/spacing';

import { ListSkeleton } from './list-skeleton';
import { QueryFallback } from './query-fallback';
import { RefreshErrorBanner } from './refresh-error-banner';
import { useRefreshControl } from './use-refresh-control';

interface QueryListProps<Item> {
  query: UseQueryResult<Item[]>;
  /** Defaults to all of the query's data. */
  items?: Item[];
  renderItem(info: { item: Item; index: number }): ReactElement;
  columnCount?: number;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?(): void;
}

/** Replaces FlatList's `numColumns`, which cannot change without remounting the list and its header. */
function splitIntoRows<Item>(items: Item[], columnCount: number): (Item | undefined)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => items[rowIndex * columnCount + columnIndex]),
  );
}

/** A virtualized list of the selected workspace's records, with its loading and error states. */
export function QueryList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  columnCount = 1,
  header,
  footer,
  emptyState,
  onEndReached,
}: QueryListProps<Item>) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.workspaceData(useWorkspace().id);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey }));

  return (
    <FlatList
      data={splitIntoRows(items ?? [], columnCount)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      keyExtractor={(row) => String(row[0]?.id)}
      renderItem={({ item: row, index: rowIndex }) => (
        <View style={styles.row}>
          {row.map((item, columnIndex) => (
            <View key={item?.id ?? columnIndex} style={styles.cell}>
              {item && renderItem({ item, index: rowIndex * columnCount + columnIndex })}
            </View>
          ))}
        </View>
      )}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <RefreshErrorBanner query={query} />
          {header}
        </>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} skeleton={<ListSkeleton />} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
