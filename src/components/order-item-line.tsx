import { StyleSheet, View } from 'react-native';

import type { OrderItem } from '@/src/api/schema';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeText } from '@/src/lib/language';
import { spacing } from '@/src/theme/spacing';

import { CustomerNote } from './customer-note';
import { QuantityBadge } from './quantity-badge';
import { Text } from './text';

/** An item as the kitchen and the counter need it: quantity, name, options and the customer's note. */
export function OrderItemLine({ item }: { item: OrderItem }) {
  const language = useLanguage();
  const optionNames = item.options.map((option) => localizeText(option.name, language));

  return (
    <View style={styles.line}>
      <QuantityBadge quantity={item.qty} />
      <View style={styles.texts}>
        <Text variant="itemTitle" numberOfLines={2}>
          {localizeText(item.nameSnapshot, language)}
        </Text>
        {optionNames.length > 0 && (
          <Text variant="detail" numberOfLines={2}>
            {optionNames.join(' · ')}
          </Text>
        )}
        {!!item.note && <CustomerNote note={item.note} numberOfLines={2} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, paddingTop: 2 },
});
