import { useTranslation } from 'react-i18next';

import type { ReportFilters } from '@/src/api/reports';
import type { SalesReport } from '@/src/api/schema';
import { ColumnPair } from '@/src/components/column-pair';
import { EmptyState } from '@/src/components/empty-state';

import { BusiestHoursCard } from './busiest-hours-card';
import { KeyFigures } from './key-figures';
import { OrderExportCard } from './order-export-card';
import { SalesChartCard } from './sales-chart-card';
import { ServiceCard } from './service-card';
import { TopProductsCard } from './top-products-card';

export function ReportContent({ report, filters }: { report: SalesReport; filters: ReportFilters }) {
  const { t } = useTranslation();
  const hasSales = report.orderCount > 0;

  return (
    <ColumnPair
      start={
        hasSales ? (
          <>
            <KeyFigures report={report} />
            {report.days.length > 1 && <SalesChartCard days={report.days} />}
            <BusiestHoursCard hours={report.hours} />
          </>
        ) : (
          <EmptyState illustration="orders" title={t('reports.empty.title')} detail={t('reports.empty.detail')} />
        )
      }
      end={
        <>
          <ServiceCard report={report} />
          {hasSales && <TopProductsCard topProducts={report.topProducts} />}
          <OrderExportCard filters={filters} />
        </>
      }
    />
  );
}
