import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { formatMoney } from '@/src/lib/money';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import type { ChangedProduct } from './preview-items';

export function ValueChange({ column, oldValue, newValue }: ChangedProduct['changes'][number]) {
  const { t } = useTranslation();

  function formatValue(value: string | null): string {
    if (!value) return t(column === 'daily_limit' ? 'spreadsheet.noLimit' : 'spreadsheet.emptyValue');
    return column === 'price' ? formatMoney(value) : value;
  }

  const texts = { column: t(`spreadsheet.columns.${column}`), from: formatValue(oldValue), to: formatValue(newValue) };
  return (
    <View aria-label={t('spreadsheet.valueChange', texts)} style={styles.change}>
      <Text variant="detail">{texts.column}</Text>
      <Text variant="caption" color={colors.tertiary} style={[styles.value, !!oldValue && styles.replaced]}>
        {texts.from}
      </Text>
      <View style={styles.replacement}>
        <Icon name="arrow-forward" size={14} color={colors.tertiary} isDirectional />
        <Text variant="label" color={colors.heading} style={styles.value}>
          {texts.to}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  replacement: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
