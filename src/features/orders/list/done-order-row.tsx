import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { formatMoney } from '@/src/lib/money';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { OrderStatusPill } from '../order-status-pill';
import { AGE_REFRESH_INTERVAL_MS, formatItemCount, formatOrderAge } from '../order-text';
import { OrderBranchName } from './order-branch-name';
import { OrderLink } from './order-link';
import { OrderRowTitle } from './order-row-title';

export const DoneOrderRow = memo(function DoneOrderRow({ order }: { order: Order }) {
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);

  return (
    <OrderLink order={order} style={styles.row}>
      <View style={styles.summary}>
        <OrderRowTitle order={order} />
        <OrderBranchName order={order} />
        <Text variant="caption">
          {formatItemCount(order)} · {formatDateTime(order.createdAt, nowMs)}
        </Text>
        <Text variant="detail">{formatOrderAge(order, nowMs)}</Text>
      </View>
      <View style={styles.outcome}>
        <Text variant="itemTitle" isLtr style={order.status !== 'picked_up' && styles.unsold}>
          {formatMoney(order.totalQar)}
        </Text>
        <OrderStatusPill status={order.status} />
      </View>
    </OrderLink>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  summary: { flex: 1 },
  outcome: { alignItems: 'flex-end', gap: spacing.xs },
  unsold: { color: colors.tertiary, textDecorationLine: 'line-through' },
});
