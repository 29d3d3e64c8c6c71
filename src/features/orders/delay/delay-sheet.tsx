import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DELAY_MINUTES, useOrderWrite, type DelayMinutes } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { Sheet } from '@/src/components/sheet';
import { showErrorToast } from '@/src/components/show-error-toast';
import { showToast } from '@/src/components/show-toast';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { formatDuration } from '@/src/i18n/format-duration';
import { formatExtraMinutes } from '@/src/i18n/format-intake';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { getServerTime } from '@/src/lib/server-clock';
import { useIsOnline } from '@/src/lib/use-is-online';

import { ReadyTimeChange } from './ready-time-change';

interface DelaySheetProps {
  order: Order;
  isVisible: boolean;
  onClose: () => void;
}

export function DelaySheet({ order, isVisible, onClose }: DelaySheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [delayMinutes, setDelayMinutes] = useState<DelayMinutes>(DELAY_MINUTES[0]);
  const code = isolateLtr(order.code);
  const { submit, isBusy } = useOrderWrite(order, {
    onSuccess: ({ estimatedReadyAt }) => {
      onClose();
      const time = formatDateTime(estimatedReadyAt, getServerTime());
      showToast({ tone: 'success', title: t('delay.saved', { code, time }) });
    },
    onError: (error, retry) => {
      // After a timeout the delay may have been applied. Only `retry` checks that; the button would add it again.
      onClose();
      showErrorToast(error, retry);
    },
  });

  const footer = (
    <Button
      label={t('delay.confirm', { duration: formatDuration(delayMinutes) })}
      isBusy={isBusy}
      disabled={!isOnline}
      onPress={() => submit({ delayMinutes })}
    />
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('delay.action')}
      subtitle={`${code} · ${isolateText(order.customerFirstName)}`}
      footer={footer}
    >
      <ChipGroup>
        {DELAY_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatExtraMinutes(minutes)}
            isSelected={minutes === delayMinutes}
            disabled={isBusy}
            onPress={() => setDelayMinutes(minutes)}
          />
        ))}
      </ChipGroup>
      <ReadyTimeChange readyAt={order.estimatedReadyAt} delayMinutes={delayMinutes} />
      <Text variant="caption">{t('delay.consequence', { time: formatDateTime(order.pickupAt, getServerTime()) })}</Text>
    </Sheet>
  );
}
