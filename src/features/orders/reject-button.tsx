import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Button, type ButtonProps } from '@/src/components/button';
import { useIsOnline } from '@/src/lib/use-is-online';

interface RejectButtonProps extends Pick<ButtonProps, 'size' | 'style' | 'onPress'> {
  order: Order;
}

export function RejectButton({ order, ...buttonProps }: RejectButtonProps) {
  const { t } = useTranslation();
  const label = t('orders.reject.action');
  return (
    <Button
      {...buttonProps}
      variant="outline"
      label={label}
      accessibilityLabel={t('orders.actionForOrder', { action: label, code: order.code })}
      disabled={!useIsOnline()}
    />
  );
}
