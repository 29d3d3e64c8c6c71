import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderWrite } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { Note } from '@/src/components/note';
import { showErrorToast } from '@/src/components/show-error-toast';
import { hasErrorCode } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';
import { spacing } from '@/src/theme/spacing';

import { CollectPaymentNote } from '../collect-payment-note';
import { PickupUnavailable } from '../pickup-unavailable';
import { canVerifyPickup } from '../use-pickup-verification';
import { ScanLayout } from './scan-layout';
import { ScanResult } from './scan-result';
import { ScannedOrderCard } from './scanned-order-card';

interface HandoverProps {
  order: Order;
  pickupToken: string;
  onPickedUp: (order: Order) => void;
  onDismiss: () => void;
}

/** A scanned order of this counter: its confirmation, or the reason why it cannot be handed over. */
export function Handover({ order, pickupToken, onPickedUp, onDismiss }: HandoverProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isTokenRefused, setIsTokenRefused] = useState(false);
  const { submit, isBusy } = useOrderWrite(order, {
    onSuccess: (pickedUpOrder) => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onPickedUp(pickedUpOrder);
    },
    onError: (error, retry) => {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      if (hasErrorCode(error, 'code_mismatch')) setIsTokenRefused(true);
      else showErrorToast(error, retry);
    },
  });

  if (!canVerifyPickup(order, isBusy)) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <PickupUnavailable order={order} />
        <ScannedOrderCard order={order} />
      </ScanResult>
    );
  }

  if (isTokenRefused) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <Banner
          tone="error"
          title={t('pickup.mismatch')}
          detail={t('pickup.scanFirst.mismatchDetail')}
          action={{
            label: t('pickup.scanFirst.enterPin'),
            onPress: () => router.navigate(`/orders/${order.id}/verify`),
          }}
        />
        <ScannedOrderCard order={order} />
      </ScanResult>
    );
  }

  const footer = (
    <View style={styles.actions}>
      <CollectPaymentNote order={order} />
      <Button
        variant="success"
        icon="checkmark"
        label={t('pickup.scanFirst.confirm')}
        isBusy={isBusy}
        disabled={!isOnline}
        onPress={() => submit({ token: pickupToken })}
      />
      <Button
        variant="text"
        size="small"
        label={t('pickup.scanFirst.scanAnother')}
        disabled={isBusy}
        onPress={onDismiss}
      />
    </View>
  );
  return (
    <ScanLayout footer={footer}>
      {!isOnline && <Note tone="neutral" icon="cloud-offline-outline" text={t('pickup.offline')} />}
      <ScannedOrderCard order={order} />
    </ScanLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
