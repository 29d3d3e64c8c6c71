import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Card } from '@/src/components/card';
import { IconTile } from '@/src/components/icon-tile';
import { OrderItemLine } from '@/src/components/order-item-line';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { useAnnouncement } from '@/src/components/use-announcement';
import { isolateLtr } from '@/src/lib/bidi';
import { formatMoney } from '@/src/lib/money';
import { countOrderItems } from '@/src/lib/order-status';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

export function ScannedOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  useAnnouncement(`${order.code} ${order.customerFirstName}`);

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="bag-handle-outline" size="large" />
        <View style={styles.filling}>
          <Text variant="screenTitle" role="heading">
            {isolateLtr(order.code)}
          </Text>
          <Text variant="rowTitle">{order.customerFirstName}</Text>
        </View>
        {order.paymentStatus === 'paid' && <StatusPill tone="neutral" label={t('orders.payment.paid')} />}
      </View>
      <View style={styles.separator} />
      {order.items.map((item, index) => (
        <OrderItemLine key={index} item={item} />
      ))}
      <View style={styles.separator} />
      <View accessible style={styles.row}>
        <Text variant="label" style={styles.filling}>
          {t('orders.itemCount', { count: countOrderItems(order) })}
        </Text>
        <Text variant="figure" isLtr>
          {formatMoney(order.totalQar)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  filling: { flex: 1 },
  separator: { height: 1, backgroundColor: colors.separator },
});
