import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderItem } from '@/src/api/schema';
import { CustomerNote } from '@/src/components/customer-note';
import { QuantityBadge } from '@/src/components/quantity-badge';
import { RemoteImage } from '@/src/components/remote-image';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr } from '@/src/lib/bidi';
import { localizeText, type Language } from '@/src/lib/language';
import { formatMoney, isZeroAmount } from '@/src/lib/money';
import { radii, spacing } from '@/src/theme/spacing';

function formatOption(option: OrderItem['options'][number], language: Language): string {
  const text = `${localizeText(option.groupName, language)}: ${localizeText(option.name, language)}`;
  return isZeroAmount(option.priceDeltaQar) ? text : `${text} ${isolateLtr(`(+${option.priceDeltaQar})`)}`;
}

function OrderItemRow({ item }: { item: OrderItem }) {
  const language = useLanguage();
  return (
    <View accessible style={styles.item}>
      <View style={styles.row}>
        <RemoteImage uri={item.imageUrl} size={64} radius={radii.control} fallbackIcon="restaurant-outline" />
        <View style={styles.texts}>
          <Text variant="itemTitle">{localizeText(item.nameSnapshot, language)}</Text>
          {item.options.map((option) => (
            <Text key={option.id} variant="detail">
              {formatOption(option, language)}
            </Text>
          ))}
        </View>
        <View style={styles.amounts}>
          <Text variant="rowTitle" isLtr>
            {formatMoney(item.lineTotalQar)}
          </Text>
          <QuantityBadge quantity={item.qty} />
        </View>
      </View>
      {!!item.note && <CustomerNote note={item.note} />}
    </View>
  );
}

export function OrderItems({ items }: { items: OrderItem[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <Text variant="cardTitle" role="heading">
        {t('orders.detail.items')}
      </Text>
      {items.map((item, index) => (
        <OrderItemRow key={index} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
  amounts: { maxWidth: '35%', alignItems: 'flex-end', gap: spacing.xs },
});
