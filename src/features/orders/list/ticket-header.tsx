import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { ProgressBar } from '@/src/components/progress-bar';
import { Text } from '@/src/components/text';
import { formatDuration } from '@/src/i18n/format-duration';
import { colors, tones } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { formatItemCountAndTotal } from '../order-text';
import type { OrderUrgency } from '../order-urgency';
import { OrderBranchName } from './order-branch-name';

export function TicketHeader({ order, urgency }: { order: Order; urgency: OrderUrgency }) {
  const { t } = useTranslation();
  const { foreground, border } = tones[urgency.tone];

  return (
    <View style={[styles.header, { backgroundColor: foreground }]}>
      <View style={styles.content}>
        <View style={styles.identity}>
          <View style={styles.titleRow}>
            <Text variant="screenTitle" color={colors.onBrand} isLtr>
              {order.code}
            </Text>
            <Text variant="itemTitle" color={colors.onBrand} numberOfLines={1} style={styles.name}>
              {order.customerFirstName}
            </Text>
          </View>
          <Text variant="caption" color={colors.onBrand}>
            {formatItemCountAndTotal(order)}
          </Text>
          <OrderBranchName order={order} color={colors.onBrand} />
        </View>
        <View style={styles.timer}>
          <View style={styles.timerPill}>
            <Text variant="itemTitle" color={foreground} align="center">
              {formatDuration(urgency.minutes)}
            </Text>
          </View>
          <Text variant="pill" color={colors.onBrand} align="center">
            {t(`orders.urgency.${urgency.level}`)}
          </Text>
        </View>
      </View>
      <ProgressBar progress={urgency.progress} color={border} trackColor={colors.backdrop} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', borderTopStartRadius: radii.ticket - 1, borderTopEndRadius: radii.ticket - 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: sizes.cardPadding,
  },
  identity: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  timer: { maxWidth: '45%', alignItems: 'center', gap: 2 },
  timerPill: {
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
});
