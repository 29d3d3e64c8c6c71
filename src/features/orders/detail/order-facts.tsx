import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Order } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { DelayPill } from '../delay-pill';
import { OrderStatusPill } from '../order-status-pill';
import { AGE_REFRESH_INTERVAL_MS, formatOrderAge } from '../order-text';
import { PaymentPill } from '../payment-pill';

function Fact({ label, value, detail }: { label: string; value: string; detail?: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="detail">{label}</Text>
      <Text variant="figure">{value}</Text>
      {!!detail && <Text variant="detail">{detail}</Text>}
    </View>
  );
}

export function OrderFacts({ order }: { order: Order }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const branch = useBranches().data?.find(({ id }) => id === order.branchId);

  return (
    <View style={styles.facts}>
      <View style={styles.pills}>
        <OrderStatusPill status={order.status} />
        <PaymentPill order={order} />
        <DelayPill order={order} />
      </View>
      <View style={styles.tiles}>
        <Fact
          label={t('orders.detail.pickupTime')}
          value={formatDateTime(order.pickupAt, nowMs)}
          detail={branch && localizeName(branch, language)}
        />
        <Fact
          label={t('orders.detail.placed')}
          value={formatDateTime(order.createdAt, nowMs)}
          detail={formatOrderAge(order, nowMs)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  fact: { flex: 1, padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.cream },
});
