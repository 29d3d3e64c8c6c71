import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServerTime } from '@/src/lib/use-server-time';
import { spacing } from '@/src/theme/spacing';

import { AGE_REFRESH_INTERVAL_MS, formatItemCountAndTotal, formatOrderAge } from '../order-text';
import { PaymentPill } from '../payment-pill';
import { OrderBranchName } from './order-branch-name';
import { OrderLink } from './order-link';
import { OrderRowTitle } from './order-row-title';

export const ReadyOrderRow = memo(function ReadyOrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);

  return (
    <Card style={styles.card}>
      <OrderLink order={order} style={styles.summary}>
        <OrderRowTitle order={order} />
        <OrderBranchName order={order} />
        <Text variant="caption">{formatItemCountAndTotal(order)}</Text>
        <Text variant="detail">
          {t('orders.pickupAt', { time: formatDateTime(order.pickupAt, nowMs) })} · {formatOrderAge(order, nowMs)}
        </Text>
        {order.paymentStatus === 'pay_at_pickup' && (
          <View style={styles.payment}>
            <PaymentPill order={order} />
          </View>
        )}
      </OrderLink>
      <Button
        variant="success"
        size="small"
        icon="qr-code-outline"
        label={t('orders.verify')}
        accessibilityLabel={t('orders.actionForOrder', { action: t('orders.verify'), code: order.code })}
        disabled={!useIsOnline()}
        onPress={() => router.navigate(`/orders/${order.id}/verify`)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  payment: { paddingTop: spacing.xs },
});
