import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { getOrderSegment } from '@/src/lib/order-status';
import { useIsOnline } from '@/src/lib/use-is-online';

import { DelaySheet } from './delay-sheet';

function DelayButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon="time-outline"
        label={t('delay.action')}
        disabled={!isOnline}
        onPress={() => setIsSheetVisible(true)}
      />
      <DelaySheet order={order} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

/** Renders nothing unless `order` is accepted or preparing. */
export function RunningLateAction({ order }: { order: Order }) {
  return getOrderSegment(order) === 'preparing' ? <DelayButton key={order.id} order={order} /> : null;
}
