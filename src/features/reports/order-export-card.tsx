import { useTranslation } from 'react-i18next';

import type { ReportFilters } from '@/src/api/reports';
import { useShareDownload } from '@/src/api/use-share-download';
import { useWorkspace } from '@/src/api/workspaces';
import { Button } from '@/src/components/button';
import { FormCard } from '@/src/components/form-card';
import { useActionSubmit } from '@/src/components/use-action-submit';

export function OrderExportCard({ filters }: { filters: ReportFilters }) {
  const { t } = useTranslation();
  const { id } = useWorkspace();
  const shareDownload = useShareDownload();
  const exportProps = useActionSubmit(() =>
    shareDownload({
      path: `/workspaces/${id}/orders/export`,
      query: { ...filters },
      fileName: `orders-${filters.from}-${filters.to}.csv`,
      mimeType: 'text/csv',
    }),
  );

  return (
    <FormCard
      icon="document-text-outline"
      title={t('reports.export.title')}
      description={t('reports.export.description')}
    >
      <Button variant="tonal" icon="share-outline" label={t('reports.export.action')} {...exportProps} />
    </FormCard>
  );
}
