import { useTranslation } from 'react-i18next';

import { useSaveAvailability } from '@/src/api/availability';
import type { Product } from '@/src/api/schema';
import { showToast } from '@/src/components/show-toast';
import { Switch } from '@/src/components/switch';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { hasErrorStatus, TransportError } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';

interface AvailabilitySwitchProps {
  product: Product;
  branchId: string;
  isAvailable: boolean;
}

export function AvailabilitySwitch({ product, branchId, isAvailable }: AvailabilitySwitchProps) {
  const { t } = useTranslation();
  const name = localizeName(product, useLanguage());
  const isOnline = useIsOnline();
  const saveAvailability = useSaveAvailability();

  function changeAvailability(value: boolean): void {
    saveAvailability(product, branchId, value).catch((error: unknown) => {
      // A 401 ends the session, and the sign-in screen explains that.
      if (hasErrorStatus(error, 401)) return;
      const retryAction = { label: t('common.retry'), onPress: () => changeAvailability(value) };
      showToast({
        tone: 'error',
        title: t('menu.availabilityFailed', { product: isolateText(name) }),
        detail: getErrorMessage(error),
        action: error instanceof TransportError ? retryAction : undefined,
      });
    });
  }

  return (
    <Switch
      // A recycled row would otherwise animate from the value of its previous product.
      key={product.id}
      label={t('menu.availability', { product: name })}
      value={isAvailable}
      onValueChange={changeAvailability}
      disabled={!isOnline}
    />
  );
}
