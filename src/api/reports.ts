import { useQuery } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '@/src/lib/duration';
import { useQatarDate } from '@/src/lib/use-qatar-date';

import { useApi } from './api-context';
import { getBody } from './client';
import type { OrderScope } from './orders';
import { queryKeys } from './query-keys';
import { useWorkspace } from './workspaces';

/** Qatar dates as `YYYY-MM-DD`, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Without `branchId`, all of the user's branches. */
export interface ReportFilters extends DateRange {
  branchId?: string;
}

export function useSalesReport(filters: ReportFilters) {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.salesReport(id, filters),
    queryFn: () => getBody(api.GET('/workspaces/{id}/reports/sales', { params: { path: { id }, query: filters } })),
    // Every range and branch is a separate query, and the offline cache is serialized at each order event.
    gcTime: HOUR_MS,
    meta: { isTransient: true },
  });
}

export function useTodaySales({ workspaceId: id, branchId }: OrderScope) {
  const api = useApi();
  // The date in the key restarts the figure at midnight.
  const today = useQatarDate();
  return useQuery({
    queryKey: queryKeys.salesReport(id, { today, branchId }),
    queryFn: () =>
      getBody(api.GET('/workspaces/{id}/reports/today', { params: { path: { id }, query: { branchId } } })),
    // Covers pickups on other devices while the order stream is disconnected.
    refetchInterval: MINUTE_MS,
    meta: { isSilent: true },
  });
}
