import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/src/components/icon';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeText } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { colors, tones, type Tone } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import type { PreviewItem } from './preview-items';
import { ValueChange } from './value-change';

interface RowLayoutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

function RowLayout({ icon, tone, title, trailing, children }: RowLayoutProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size="small" />
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" style={styles.title}>
            {title}
          </Text>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

export function PreviewRow({ item }: { item: PreviewItem }) {
  const { t } = useTranslation();
  const language = useLanguage();

  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {t(`spreadsheet.sections.${item.section}`)}
          </Text>
          <Text variant="detail">{item.itemCount}</Text>
        </View>
      );
    case 'error': {
      const { row, column, message } = item.error;
      const title = column
        ? t('spreadsheet.rowWithDetail', { row, detail: t(`spreadsheet.columns.${column}`) })
        : t('spreadsheet.row', { row });
      return (
        <RowLayout icon="alert-circle-outline" tone="error" title={title}>
          <Text variant="caption" color={tones.error.text}>
            {message}
          </Text>
        </RowLayout>
      );
    }
    case 'changedProduct': {
      const { row, name, changes } = item.product;
      const rowLabel = <Text variant="detail">{t('spreadsheet.row', { row })}</Text>;
      return (
        <RowLayout icon="create-outline" tone="info" title={localizeText(name, language)} trailing={rowLabel}>
          {changes.map((change, index) => (
            <ValueChange key={index} {...change} />
          ))}
        </RowLayout>
      );
    }
    case 'newCategory':
      return <RowLayout icon="albums-outline" tone="success" title={localizeText(item.name, language)} />;
    case 'newProduct': {
      const { row, name, category, priceQar } = item.product;
      const price = (
        <Text variant="label" color={colors.heading} isLtr>
          {formatMoney(priceQar)}
        </Text>
      );
      return (
        <RowLayout icon="add" tone="success" title={localizeText(name, language)} trailing={price}>
          <Text variant="detail">
            {t('spreadsheet.rowWithDetail', { row, detail: isolateText(localizeText(category, language)) })}
          </Text>
        </RowLayout>
      );
    }
  }
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  content: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
