import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderSummary, type OrderScope } from '@/src/api/orders';
import type { Branch } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { Text } from '@/src/components/text';
import { canViewSales } from '@/src/lib/roles';
import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/spacing';

import { IntakeControl } from '../intake/intake-control';
import { StreamIndicator } from './stream-indicator';
import { TakingsButton } from './takings-button';

export function HeaderSummary({ branch, scope }: { branch: Branch | undefined; scope: OrderScope }) {
  const { t } = useTranslation();
  const todayCount = useOrderSummary(scope).data?.todayCount;
  const countText = todayCount === undefined ? undefined : t('orders.todayCount', { count: todayCount });
  const { role } = useWorkspace();

  return (
    <View style={styles.summary}>
      {branch && <IntakeControl branch={branch} />}
      {canViewSales(role) ? (
        <TakingsButton scope={scope} caption={countText} />
      ) : (
        <Text variant="label" color={colors.onBrand} style={styles.todayCount}>
          {countText}
        </Text>
      )}
      <StreamIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  todayCount: { flex: 1 },
});
