import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderWrite } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { Note } from '@/src/components/note';
import { Sheet } from '@/src/components/sheet';
import { showErrorToast } from '@/src/components/show-error-toast';
import { TextField } from '@/src/components/text-field';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { hasErrorCode } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

import { formatItemCountAndTotal } from './order-text';

const MAX_REASON_LENGTH = 500;
const PRESET_REASONS = ['soldOut', 'busy', 'closing'] as const;

interface RejectSheetProps {
  order: Order;
  isVisible: boolean;
  onClose: () => void;
  /** Called after a rejection whose reason contains the sold-out preset. */
  onSoldOut: (order: Order) => void;
}

export function RejectSheet({ order, isVisible, onClose, onSoldOut }: RejectSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { submit, isBusy } = useOrderWrite(order, {
    onSuccess: (rejectedOrder) => {
      onClose();
      if (rejectedOrder.rejectReason?.includes(t('orders.reject.presets.soldOut'))) onSoldOut(rejectedOrder);
    },
    onError: (error, retry) => {
      if (hasErrorCode(error, 'order_changed')) onClose();
      showErrorToast(error, retry);
    },
  });
  const rejectReason = reason.trim();

  function getReasonError(): string | undefined {
    if (!rejectReason) return t('orders.reject.reasonRequired');
    if (rejectReason.length > MAX_REASON_LENGTH) return t('orders.reject.reasonTooLong', { max: MAX_REASON_LENGTH });
  }

  function rejectOrder(): void {
    setHasSubmitted(true);
    if (!getReasonError()) submit({ status: 'rejected', rejectReason });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('orders.reject.title', { code: isolateLtr(order.code) })}
      subtitle={`${isolateText(order.customerFirstName)} · ${formatItemCountAndTotal(order)}`}
      footer={
        <View style={styles.buttons}>
          <Button variant="tonal" label={t('orders.reject.keep')} onPress={onClose} style={styles.button} />
          <Button
            variant="danger"
            label={t('orders.reject.confirm')}
            isBusy={isBusy}
            disabled={!isOnline}
            onPress={rejectOrder}
            style={styles.button}
          />
        </View>
      }
    >
      <Note tone="warning" text={t('orders.reject.consequence')} />
      <ChipGroup>
        {PRESET_REASONS.map((preset) => {
          const label = t(`orders.reject.presets.${preset}`);
          return <Chip key={preset} label={label} isSelected={reason === label} onPress={() => setReason(label)} />;
        })}
      </ChipGroup>
      <TextField
        label={t('orders.reject.reason')}
        placeholder={t('orders.reject.placeholder')}
        multiline
        value={reason}
        onChangeText={setReason}
        error={hasSubmitted ? getReasonError() : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
