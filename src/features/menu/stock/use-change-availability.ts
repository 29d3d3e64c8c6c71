import { useTranslation } from 'react-i18next';

import { useSaveAvailability, type Availability } from '@/src/api/availability';
import type { Product, VariantOption } from '@/src/api/schema';
import { showToast } from '@/src/components/show-toast';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { hasErrorStatus, TransportError } from '@/src/lib/request-errors';

/** Returns a function that saves the availability of `option`, or else of `product`, and reports a failure. */
export function useChangeAvailability(product: Product, branchId: string, option?: VariantOption) {
  const { t } = useTranslation();
  const name = localizeName(option ?? product, useLanguage());
  const saveAvailability = useSaveAvailability();
  const target = { workspaceId: product.workspaceId, productId: product.id, optionId: option?.id, branchId };

  return function changeAvailability(availability: Availability): void {
    saveAvailability(target, availability).catch((error: unknown) => {
      // A 401 ends the session, and the sign-in screen explains that.
      if (hasErrorStatus(error, 401)) return;
      const retryAction = { label: t('common.retry'), onPress: () => changeAvailability(availability) };
      showToast({
        tone: 'error',
        title: t('menu.availabilityFailed', { product: isolateText(name) }),
        detail: getErrorMessage(error),
        action: error instanceof TransportError ? retryAction : undefined,
      });
    });
  };
}
