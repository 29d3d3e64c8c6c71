import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Icon } from '@/src/components/icon';
import { OrderItemLine } from '@/src/components/order-item-line';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors, tones } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { AdvanceButton } from '../advance-button';
import { useOrderListOptions } from '../order-list-context';
import { DelayPill } from '../delay-pill';
import { OrderStatusPill } from '../order-status-pill';
import { AGE_REFRESH_INTERVAL_MS, formatOrderAge } from '../order-text';
import { getOrderUrgency } from '../order-urgency';
import { PaymentPill } from '../payment-pill';
import { RejectButton } from '../reject-button';
import { OrderLink } from './order-link';
import { TicketHeader } from './ticket-header';

const MAX_VISIBLE_ITEMS = 3;

export const OrderTicket = memo(function OrderTicket({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { openRejectSheet } = useOrderListOptions();
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const urgency = getOrderUrgency(order, nowMs);
  const isNew = order.status === 'new';
  const hiddenItemCount = order.items.length - MAX_VISIBLE_ITEMS;

  return (
    <View style={[styles.ticket, urgency.tone === 'error' && styles.overdue]}>
      <OrderLink order={order}>
        <TicketHeader order={order} urgency={urgency} />
        <View style={styles.facts}>
          <Icon name="time-outline" size={16} color={colors.secondary} />
          <Text variant="label" style={styles.pickupTime}>
            {t('orders.pickupAt', { time: formatDateTime(order.pickupAt, nowMs) })}
            {!isNew && <Text variant="detail"> · {formatOrderAge(order, nowMs)}</Text>}
          </Text>
          {isNew ? <PaymentPill order={order} /> : <OrderStatusPill status={order.status} />}
          <DelayPill order={order} />
        </View>
        <View style={styles.items}>
          {order.items.slice(0, MAX_VISIBLE_ITEMS).map((item, index) => (
            <OrderItemLine key={index} item={item} />
          ))}
          {hiddenItemCount > 0 && <Text variant="link">{t('orders.moreItems', { count: hiddenItemCount })}</Text>}
        </View>
      </OrderLink>
      <View style={styles.actions}>
        {isNew && (
          <RejectButton order={order} size="small" onPress={() => openRejectSheet(order)} style={styles.reject} />
        )}
        <AdvanceButton order={order} variant="success" style={styles.advance} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  ticket: {
    borderRadius: radii.ticket,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.page,
    boxShadow: shadows.ticket,
  },
  overdue: { borderColor: tones.error.border, boxShadow: shadows.overdueTicket },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  pickupTime: { flexGrow: 1, flexShrink: 1 },
  items: { gap: spacing.sm, paddingVertical: 10, paddingHorizontal: sizes.cardPadding },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: sizes.cardPadding, paddingTop: 2 },
  reject: { flex: 1, borderRadius: radii.tile },
  advance: { flex: 2, minHeight: 46 },
});
