import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuImport } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { EmptyState } from '@/src/components/empty-state';
import { Text } from '@/src/components/text';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { TransportError } from '@/src/lib/request-errors';
import { spacing } from '@/src/theme/spacing';

import { ImportTotals } from './import-totals';
import { buildPreviewItems, hasChanges, type PreviewItem } from './preview-items';
import { PreviewRow } from './preview-row';

interface PreviewContent {
  report: MenuImport;
  applyError: unknown;
}

function PreviewBanner({ report, applyError }: PreviewContent) {
  const { t } = useTranslation();
  if (report.errors.length > 0) {
    const title = t('spreadsheet.errorCount', { count: report.errors.length });
    return <Banner tone="error" title={title} detail={t('spreadsheet.errorsDetail')} />;
  }
  if (!applyError || !hasChanges(report)) return null;
  return <Banner tone="warning" title={t('spreadsheet.notApplied')} detail={getErrorMessage(applyError)} />;
}

function renderItem({ item }: ListRenderItemInfo<PreviewItem>) {
  return <PreviewRow item={item} />;
}

export function ImportPreview({ report, applyError, fileCard }: PreviewContent & { fileCard: ReactElement }) {
  const { t } = useTranslation();
  const items = useMemo(() => buildPreviewItems(report), [report]);
  const columnNames = report.columns.map((column) => t(`spreadsheet.columns.${column}`));
  const emptyKey = applyError instanceof TransportError ? 'appliedLate' : 'noChanges';
  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {fileCard}
          <PreviewBanner report={report} applyError={applyError} />
          <ImportTotals report={report} />
          <Text variant="detail">
            {t('spreadsheet.columnsRead', { columns: columnNames.join(t('common.listSeparator')) })}
          </Text>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="done"
          title={t(`spreadsheet.${emptyKey}.title`)}
          detail={t(`spreadsheet.${emptyKey}.detail`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.sm },
});
