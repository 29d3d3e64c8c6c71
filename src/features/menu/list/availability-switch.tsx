import { useTranslation } from 'react-i18next';

import type { Product } from '@/src/api/schema';
import { Switch } from '@/src/components/switch';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { useIsOnline } from '@/src/lib/use-is-online';

import { useChangeAvailability } from '../stock/use-change-availability';

interface AvailabilitySwitchProps {
  product: Product;
  branchId: string;
  isAvailable: boolean;
}

export function AvailabilitySwitch({ product, branchId, isAvailable }: AvailabilitySwitchProps) {
  const { t } = useTranslation();
  const name = localizeName(product, useLanguage());
  const isOnline = useIsOnline();
  const changeAvailability = useChangeAvailability(product, branchId);

  return (
    <Switch
      // A recycled row would otherwise animate from the value of its previous product.
      key={product.id}
      label={t('menu.availability', { product: name })}
      value={isAvailable}
      onValueChange={(available) => changeAvailability({ available })}
      disabled={!isOnline}
    />
  );
}
