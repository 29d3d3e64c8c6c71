import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STOCK_DURATIONS, type StockDuration } from '@/src/lib/stock-duration';

import { Chip } from './chip';
import { ChipGroup } from './chip-group';

interface StockDurationChipsProps {
  /** The accessible name of the group. */
  label: string;
  value: StockDuration | undefined;
  onChange(duration: StockDuration): void;
  disabled?: boolean;
}

export function StockDurationChips({ label, value, onChange, disabled }: StockDurationChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipGroup>
        {STOCK_DURATIONS.map((duration) => (
          <Chip
            key={duration}
            label={t(`stock.durations.${duration}`)}
            isSelected={duration === value}
            disabled={disabled}
            onPress={() => onChange(duration)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
