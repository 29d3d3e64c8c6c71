import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { Text } from '@/src/components/text';
import { formatMoney } from '@/src/lib/money';
import { getNextStatus } from '@/src/lib/order-status';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

import { AdvanceButton } from '../advance-button';
import { RunningLateAction } from '../delay/running-late-action';
import { RejectButton } from '../reject-button';
import { NoShowAction } from './no-show-action';

export function OrderActions({ order, onReject }: { order: Order; onReject: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.actions}>
      <View accessible style={styles.total}>
        <Text variant="rowTitle">{t('orders.detail.total')}</Text>
        <Text variant="screenTitle" isLtr>
          {formatMoney(order.totalQar)}
        </Text>
      </View>
      {getNextStatus(order) && (
        <View style={styles.buttons}>
          {order.status === 'new' && <RejectButton order={order} onPress={onReject} style={styles.reject} />}
          <AdvanceButton order={order} style={styles.advance} />
        </View>
      )}
      <RunningLateAction order={order} />
      {order.status === 'ready' && (
        <>
          <Button
            icon="qr-code-outline"
            label={t('pickup.title')}
            disabled={!isOnline}
            onPress={() => router.navigate(`/orders/${order.id}/verify`)}
          />
          <NoShowAction order={order} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  reject: { flex: 1 },
  advance: { flex: 2 },
});
