import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderSummary, type OrderScope } from '@/src/api/orders';
import type { Branch } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { IntakeControl } from '../intake/intake-control';
import { StreamIndicator } from './stream-indicator';

export function HeaderSummary({ branch, scope }: { branch: Branch | undefined; scope: OrderScope }) {
  const { t } = useTranslation();
  const todayCount = useOrderSummary(scope).data?.todayCount;

  return (
    <View style={styles.summary}>
      {branch && <IntakeControl branch={branch} />}
      <Text variant="label" color={colors.onBrand} style={styles.todayCount}>
        {todayCount !== undefined && t('orders.todayCount', { count: todayCount })}
      </Text>
      <StreamIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  todayCount: { flex: 1 },
});
