import { useTranslation } from 'react-i18next';

import type { MenuImport } from '@/src/api/schema';
import { EmptyState } from '@/src/components/empty-state';
import { Note } from '@/src/components/note';
import { useAnnouncement } from '@/src/components/use-announcement';

import { ImportTotals } from './import-totals';

export function ImportResult({ report }: { report: MenuImport }) {
  const { t } = useTranslation();
  useAnnouncement(t('spreadsheet.applied.title'));
  return (
    <>
      <EmptyState
        illustration="success"
        title={t('spreadsheet.applied.title')}
        detail={t('spreadsheet.applied.detail')}
      />
      <ImportTotals report={report} />
      {report.newProducts.length > 0 && <Note icon="image-outline" text={t('spreadsheet.applied.nextStep')} />}
    </>
  );
}
