import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAvailability } from '@/src/api/availability';
import type { Product, VariantOption } from '@/src/api/schema';
import { StockDurationChips } from '@/src/components/stock-duration-chips';
import { SwitchRow } from '@/src/components/switch-row';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { getServerTime } from '@/src/lib/server-clock';
import { getStockDuration, getStockExpiry, type StockDuration } from '@/src/lib/stock-duration';
import { useIsOnline } from '@/src/lib/use-is-online';
import { sizes, spacing } from '@/src/theme/spacing';

import { formatReturnTime } from './format-return-time';
import { useChangeAvailability } from './use-change-availability';

interface StockRowProps {
  product: Product;
  /** Undefined for the row of the whole product. */
  option?: VariantOption;
  branchId: string;
}

/** A switch with its durations. An option shows them only while it is off, which keeps a long list short. */
export function StockRow({ product, option, branchId }: StockRowProps) {
  const { t } = useTranslation();
  const name = localizeName(option ?? product, useLanguage());
  const isOnline = useIsOnline();
  const { available, unavailableUntil } = useAvailability(option ?? product, branchId);
  const changeAvailability = useChangeAvailability(product, branchId, option);

  function describeAvailability(): string | undefined {
    if (available) return option ? undefined : t('stock.available');
    return unavailableUntil ? formatReturnTime(unavailableUntil) : t('stock.offIndefinitely');
  }

  function switchOff(duration: StockDuration): void {
    changeAvailability({ available: false, unavailableUntil: getStockExpiry(duration, getServerTime()) });
  }

  return (
    <>
      <SwitchRow
        title={option ? name : t('stock.wholeProduct')}
        detail={describeAvailability()}
        value={available}
        disabled={!isOnline}
        onValueChange={(value) => changeAvailability({ available: value })}
      />
      {(!option || !available) && (
        <View style={styles.durations}>
          {!option && <Text variant="label">{t('stock.switchOffFor')}</Text>}
          <StockDurationChips
            label={t('stock.durationFor', { name })}
            value={available ? undefined : getStockDuration(unavailableUntil, getServerTime())}
            disabled={!isOnline}
            onChange={switchOff}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  durations: { paddingStart: sizes.cardPadding, paddingEnd: spacing.xs, paddingBottom: spacing.sm },
});
