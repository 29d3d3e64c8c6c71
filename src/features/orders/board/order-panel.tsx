import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useOrder } from '@/src/api/orders';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { RoundButton } from '@/src/components/round-button';
import { Text } from '@/src/components/text';
import { ApiError } from '@/src/lib/request-errors';
import { colors } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { spacing } from '@/src/theme/spacing';

import { OrderActions } from '../detail/order-actions';
import { OrderDetailContent } from '../detail/order-detail-content';
import { useOrderListOptions } from '../order-list-context';
import { formatCustomerAndItemCount } from '../order-text';
import { PrintTicketButton } from '../ticket/print-ticket-button';

/** An order's detail beside the board. */
export function OrderPanel({ orderId, onClose }: { orderId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { openRejectSheet } = useOrderListOptions();
  const orderQuery = useOrder(orderId);
  const order = orderQuery.error instanceof ApiError ? undefined : orderQuery.data;

  return (
    <SafeAreaView edges={['top']} role="complementary" aria-label={t('orders.detail.title')} style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="screenTitle" role="heading" isLtr={!!order}>
            {order?.code ?? t('orders.detail.title')}
          </Text>
          {order && (
            <Text variant="detail" numberOfLines={2}>
              {formatCustomerAndItemCount(order)}
            </Text>
          )}
        </View>
        {order && <PrintTicketButton order={order} />}
        <RoundButton icon="close" label={t('components.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {order ? (
          <OrderDetailContent order={order} />
        ) : (
          <QueryFallback query={orderQuery} skeleton={<ListSkeleton />} />
        )}
      </ScrollView>
      {order && (
        <View style={styles.footer}>
          <OrderActions order={order} onReject={() => openRejectSheet(order)} />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { width: 380, borderStartWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.page },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  titles: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  footer: { padding: spacing.lg, paddingTop: spacing.md, backgroundColor: colors.page, boxShadow: shadows.actionBar },
});
