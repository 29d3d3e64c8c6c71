import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import type { ActivityEntry, ActivityPage } from './schema';
import { useWorkspace } from './workspaces';

type ActivityData = InfiniteData<ActivityPage>;

function flattenPages({ pages }: ActivityData): ActivityEntry[] {
  return pages.flatMap((page) => page.results);
}

function keepFirstPage(data: ActivityData | undefined): ActivityData | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** The changes in the selected workspace that the user may see, newest first. */
export function useActivity() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkspace();

  // A refetch requests every cached page, and the offline cache stores them all.
  useEffect(() => () => void queryClient.setQueryData(queryKeys.activity(id), keepFirstPage), [queryClient, id]);

  return useInfiniteQuery({
    queryKey: queryKeys.activity(id),
    queryFn: ({ pageParam: cursor }) =>
      getBody(api.GET('/workspaces/{id}/activity', { params: { path: { id }, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    staleTime: 0,
  });
}
