import { useTranslation } from 'react-i18next';

import { useOrderWrite } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { Button, type ButtonProps } from '@/src/components/button';
import { showErrorToast } from '@/src/components/show-error-toast';
import { getNextStatus } from '@/src/lib/order-status';
import { useIsOnline } from '@/src/lib/use-is-online';

const ICONS = { accepted: 'checkmark', preparing: 'flame-outline', ready: 'bag-check-outline' } as const;

interface AdvanceButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  order: Order;
}

/** Moves an order one step: Accept, Start preparing or Mark ready. */
export function AdvanceButton({ order, ...buttonProps }: AdvanceButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { submit, isBusy } = useOrderWrite(order, { onError: showErrorToast });
  const nextStatus = getNextStatus(order);
  if (!nextStatus) return null;

  const label = t(`orders.advance.${nextStatus}`);
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={t('orders.actionForOrder', { action: label, code: order.code })}
      icon={ICONS[nextStatus]}
      isBusy={isBusy}
      disabled={!isOnline}
      onPress={() => submit({ status: nextStatus })}
    />
  );
}
