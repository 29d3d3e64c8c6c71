import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';

import { Text } from './text';

export function QuantityBadge({ quantity }: { quantity: number }) {
  return (
    <View style={styles.badge}>
      <Text variant="button" color={colors.brandText} align="center" isLtr>
        ×{quantity}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 34,
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 10,
    backgroundColor: colors.deepCream,
  },
});
