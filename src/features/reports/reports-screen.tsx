import { useTranslation } from 'react-i18next';

import { useSalesReport } from '@/src/api/reports';
import { useWorkspace } from '@/src/api/workspaces';
import { ColumnPair } from '@/src/components/column-pair';
import { EmptyState } from '@/src/components/empty-state';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { Screen } from '@/src/components/screen';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { canViewSales } from '@/src/lib/roles';
import { sizes } from '@/src/theme/spacing';

import { BranchFilter } from './branch-filter';
import { formatDateRange } from './format-report';
import { PeriodFilter } from './period-filter';
import { ReportContent } from './report-content';
import { ReportSkeleton } from './report-skeleton';
import { useReportFilters } from './use-report-filters';

function SalesReportScreen() {
  const { t } = useTranslation();
  const filterState = useReportFilters();
  const filters = { ...filterState.range, branchId: filterState.branch?.id };
  const reportQuery = useSalesReport(filters);
  const refreshControl = useRefreshControl(reportQuery.refetch);
  const periodFilter = <PeriodFilter {...filterState} />;

  return (
    <Screen
      title={t('reports.title')}
      subtitle={formatDateRange(filters)}
      hasBackButton
      maxWidth={sizes.columnPairMaxWidth}
      refreshControl={refreshControl}
    >
      {filterState.branches.length > 1 ? (
        <ColumnPair start={periodFilter} end={<BranchFilter {...filterState} />} />
      ) : (
        periodFilter
      )}
      <RefreshErrorBanner query={reportQuery} />
      {reportQuery.data ? (
        <ReportContent report={reportQuery.data} filters={filters} />
      ) : (
        <QueryFallback query={reportQuery} skeleton={<ReportSkeleton />} />
      )}
    </Screen>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  if (canViewSales(role)) return <SalesReportScreen />;

  return (
    <Screen title={t('reports.title')} hasBackButton>
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={t('reports.forbidden')} />
    </Screen>
  );
}
