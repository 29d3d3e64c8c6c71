import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { queryKeys } from '@/src/api/query-keys';
import { useWorkspace } from '@/src/api/workspaces';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { spacing } from '@/src/theme/spacing';

interface TeamListProps<Item> {
  query: UseQueryResult<Item[]>;
  renderItem: ListRenderItem<Item>;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** The virtualized list of one segment of the Team tab, with its loading and error states. */
export function TeamList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  footer,
  emptyState,
}: TeamListProps<Item>) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.workspaceData(useWorkspace().id);
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries({ queryKey }));

  return (
    <FlatList
      data={query.data}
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
