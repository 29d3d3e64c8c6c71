import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Order } from '@/src/api/schema';
import { interactionStyles } from '@/src/theme/motion';

import { useOrderListOptions } from '../order-list-context';

interface OrderLinkProps extends PropsWithChildren {
  order: Order;
  style?: StyleProp<ViewStyle>;
}

/** Opens the order's detail. Its accessible name is its content, so a screen reader reads the whole summary. */
export function OrderLink({ order, style, children }: OrderLinkProps) {
  const { openOrder } = useOrderListOptions();
  return (
    <Pressable role="link" onPress={() => openOrder(order)} style={({ pressed }) => [style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: interactionStyles.pressed.opacity } });
