import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SalesReport } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { ProgressBar } from '@/src/components/progress-bar';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeText } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { formatInteger } from './format-report';

export function TopProductsCard({ topProducts }: Pick<SalesReport, 'topProducts'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxQuantity = Math.max(...topProducts.map(({ quantity }) => quantity));

  return (
    <FormCard icon="trophy-outline" title={t('reports.products.title')}>
      {topProducts.map(({ productId, name, quantity, totalQar }, index) => (
        <View key={productId} accessible role="group" style={styles.row}>
          <Text variant="label" color={colors.brandText} align="center" style={styles.rank}>
            {index + 1}
          </Text>
          <View style={styles.product}>
            <View style={styles.row}>
              <View style={styles.filling}>
                <Text variant="rowTitle">{localizeText(name, language)}</Text>
                <Text variant="detail">{t('reports.products.sold', { quantity: formatInteger(quantity) })}</Text>
              </View>
              <Text variant="label" color={colors.heading} isLtr>
                {formatMoney(totalQar)}
              </Text>
            </View>
            <ProgressBar progress={quantity / maxQuantity} color={colors.brandLight} trackColor={colors.cream} />
          </View>
        </View>
      ))}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  rank: { minWidth: spacing.xxxl },
  product: { flex: 1, gap: spacing.xs },
  filling: { flex: 1 },
});
