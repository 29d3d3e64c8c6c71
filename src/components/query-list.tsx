import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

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
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list of the selected workspace's records, with its loading and error states. */
export function QueryList<Item extends { id: string }>({
  query,
  items = query.data,
  renderItem,
  header,
  footer,
  emptyState,
}: QueryListProps<Item>) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.workspaceData(useWorkspace().id);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey }));

  return (
    <FlatList
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      refreshControl={refreshControl}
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
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
