import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { radii, spacing } from '@/src/theme/spacing';

/** A decorative table in the layout that the import reads. */
export function SampleSheet() {
  const { t } = useTranslation();
  const rows = [
    [t('spreadsheet.sample.category'), t('spreadsheet.sample.name'), t('spreadsheet.columns.price')],
    [t('spreadsheet.sample.mains'), t('spreadsheet.sample.machboos'), '32.00'],
    [t('spreadsheet.sample.drinks'), t('spreadsheet.sample.karak'), '3.50'],
  ];
  return (
    <View aria-hidden style={styles.sheet}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.productRow]}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, columnIndex === 1 && styles.nameCell]}>
              <Text
                variant={rowIndex === 0 ? 'pill' : 'detail'}
                color={rowIndex === 0 ? colors.onBrand : colors.body}
                numberOfLines={1}
              >
                {cell}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.page, boxShadow: shadows.ticket },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.brandDark },
  productRow: { borderTopWidth: 1, borderColor: colors.separator },
  cell: { flex: 1, paddingVertical: 6, paddingHorizontal: spacing.sm },
  nameCell: { flex: 1.7, borderStartWidth: 1, borderEndWidth: 1, borderColor: colors.separator },
});
