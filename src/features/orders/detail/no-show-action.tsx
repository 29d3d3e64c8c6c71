import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderWrite } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { showErrorToast } from '@/src/components/show-error-toast';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServerTime } from '@/src/lib/use-server-time';

import { AGE_REFRESH_INTERVAL_MS } from '../order-text';

export function NoShowAction({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const [isConfirming, setIsConfirming] = useState(false);
  const { submit, isBusy } = useOrderWrite(order, { onError: showErrorToast });
  const isAllowed = nowMs >= Date.parse(order.noShowAllowedAt);

  return (
    <>
      <Button
        variant="outline"
        size="small"
        label={t('orders.noShow.action')}
        disabled={!isAllowed || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isAllowed && (
        <Text variant="detail" align="center">
          {t('orders.noShow.allowedFrom', { time: formatDateTime(order.noShowAllowedAt, nowMs) })}
        </Text>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('orders.noShow.title')}
        message={t('orders.noShow.message', {
          name: isolateText(order.customerFirstName),
          code: isolateLtr(order.code),
        })}
        confirmLabel={t('orders.noShow.confirm')}
        cancelLabel={t('orders.noShow.keep')}
        isDestructive
        isBusy={isBusy}
        isConfirmDisabled={!isOnline}
        onConfirm={() => submit({ status: 'no_show' })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
