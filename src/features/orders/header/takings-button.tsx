import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { OrderScope } from '@/src/api/orders';
import { useTodaySales } from '@/src/api/reports';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { formatMoney, isZeroAmount } from '@/src/lib/money';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { SalesSparkline } from './sales-sparkline';

const LINE_PROPS = {
  color: colors.onBrand,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
};

/** Opens the sales report. Until today's sales have loaded, it shows the report's name in their place. */
export function TakingsButton({ scope, caption }: { scope: OrderScope; caption: string | undefined }) {
  const { t } = useTranslation();
  const sales = useTodaySales(scope).data;
  const amount = sales && formatMoney(sales.totalQar);

  return (
    <Pressable
      role="button"
      aria-label={amount ? t('reports.takings', { amount }) : t('reports.title')}
      accessibilityHint={caption}
      onPress={() => router.navigate('/reports')}
      style={({ pressed }) => [styles.button, pressed && interactionStyles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant="button" {...LINE_PROPS}>
          {amount ?? t('reports.title')}
        </Text>
        {!!caption && (
          <Text variant="pill" {...LINE_PROPS}>
            {caption}
          </Text>
        )}
      </View>
      {sales && !isZeroAmount(sales.totalQar) && <SalesSparkline hours={sales.hours} />}
      <Icon name="chevron-forward" size={14} color={colors.onBrand} isDirectional />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flexShrink: 1 },
});
