import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAvailability } from '@/src/api/availability';
import type { Product } from '@/src/api/schema';
import { RemoteImage } from '@/src/components/remote-image';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { formatMoney } from '@/src/lib/money';
import { countUnavailableOptions, listBlockingGroups } from '@/src/lib/stock';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { spacing } from '@/src/theme/spacing';

import { openProduct } from '../menu-navigation';
import { formatReturnTime } from '../stock/format-return-time';
import { AvailabilitySwitch } from './availability-switch';
import { StockBadge } from './stock-badge';
import { StockButton } from './stock-button';

const ROW_HEIGHT = 72;
const IMAGE_SIZE = 56;

interface ProductRowProps {
  product: Product;
  /** Undefined while the user has no branch. */
  branchId: string | undefined;
  remainingCount: number | null;
  canEdit: boolean;
  onOpenStock(productId: string): void;
}

/** Memoized: the cache keeps the identity of unchanged products, so a change renders one row. */
export const ProductRow = memo(function ProductRow(props: ProductRowProps) {
  const { product, branchId, remainingCount, canEdit, onOpenStock } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const name = localizeName(product, language);
  const { available: isAvailable, unavailableUntil } = useAvailability(product, branchId);
  const unavailableOptionCount = branchId ? countUnavailableOptions(product, branchId) : 0;
  const blockingGroups = branchId ? listBlockingGroups(product, branchId) : [];
  const blockingGroupNames = blockingGroups.map((group) => isolateText(localizeName(group, language)));
  const isOrderable = isAvailable && remainingCount !== 0 && blockingGroups.length === 0;

  const summary = (
    <>
      <View style={!isOrderable && interactionStyles.disabled}>
        <RemoteImage uri={product.imageUrl} size={IMAGE_SIZE} fallbackIcon="restaurant-outline" />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isOrderable ? undefined : colors.tertiary} numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" isLtr>
            {formatMoney(product.priceQar)}
          </Text>
          {remainingCount !== null && <StockBadge remainingCount={remainingCount} />}
          {!isAvailable && (
            <StatusPill
              tone="neutral"
              label={unavailableUntil ? formatReturnTime(unavailableUntil) : t('menu.unavailable')}
            />
          )}
          {unavailableOptionCount > 0 && (
            <StatusPill tone="warning" label={t('stock.optionsOff', { count: unavailableOptionCount })} />
          )}
        </View>
        {blockingGroups.length > 0 && (
          <Text variant="error">
            {t('stock.unorderable', { groups: blockingGroupNames.join(t('stock.groupSeparator')) })}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {canEdit ? (
        <Pressable
          role="link"
          onPress={() => openProduct(product.id)}
          style={({ pressed }) => [styles.summary, pressed && interactionStyles.pressed]}
        >
          {summary}
        </Pressable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      {branchId !== undefined && (
        <>
          <StockButton productName={name} onPress={() => onOpenStock(product.id)} />
          <AvailabilitySwitch product={product} branchId={branchId} isAvailable={isAvailable} />
        </>
      )}
      <View style={styles.separator} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  separator: {
    position: 'absolute',
    start: IMAGE_SIZE + spacing.md,
    end: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.separator,
  },
});
