import { StyleSheet, View } from 'react-native';

import type { Order } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { spacing } from '@/src/theme/spacing';

export function OrderRowTitle({ order }: { order: Order }) {
  return (
    <View style={styles.title}>
      <Text variant="itemTitle" isLtr>
        {order.code}
      </Text>
      <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
        {order.customerFirstName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
});
