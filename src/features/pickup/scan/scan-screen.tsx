import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { isolateLtr, isolateText } from '@/src/lib/bidi';
import { useIsOnline } from '@/src/lib/use-is-online';

import { CollectPaymentNote } from '../collect-payment-note';
import { parsePickupQr, type PickupQr } from '../pickup-qr';
import { useCameraPermission } from '../use-camera-permission';
import { CounterCamera } from './counter-camera';
import { PinEntryAction } from './pin-entry-action';
import { ScanLayout } from './scan-layout';
import { ScannedOrder } from './scanned-order';

type ScanState =
  | { step: 'idle' }
  | { step: 'unrelated' }
  | { step: 'scanned'; pickupQr: PickupQr }
  | { step: 'pickedUp'; order: Order };

function PickedUpBanners({ order }: { order: Order }) {
  const { t } = useTranslation();
  const detail = t('pickup.success.detail', {
    code: isolateLtr(order.code),
    name: isolateText(order.customerFirstName),
  });
  return (
    <>
      <Banner tone="success" title={t('pickup.success.title')} detail={detail} />
      <CollectPaymentNote order={order} />
    </>
  );
}

export function ScanScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const permission = useCameraPermission();
  const { requestPermission } = permission;
  const [state, setState] = useState<ScanState>({ step: 'idle' });
  const [previousPayload, setPreviousPayload] = useState<string>();

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  function handleScan(payload: string): void {
    const pickupQr = parsePickupQr(payload);
    setPreviousPayload(payload);
    setState(pickupQr ? { step: 'scanned', pickupQr } : { step: 'unrelated' });
    if (pickupQr) void Haptics.selectionAsync();
    else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  function handlePickedUp(order: Order): void {
    // A retried confirmation can succeed while the next customer's order is on screen.
    setState((current) =>
      current.step === 'scanned' && current.pickupQr.orderId !== order.id ? current : { step: 'pickedUp', order },
    );
  }

  if (state.step === 'scanned') {
    return (
      <ScannedOrder
        key={state.pickupQr.orderId}
        pickupQr={state.pickupQr}
        onPickedUp={handlePickedUp}
        onDismiss={() => setState({ step: 'idle' })}
      />
    );
  }

  return (
    <ScanLayout>
      {state.step === 'pickedUp' && <PickedUpBanners order={state.order} />}
      <CounterCamera permission={permission} previousPayload={previousPayload} onScan={handleScan} />
      {state.step === 'unrelated' && isOnline && (
        <Banner
          tone="error"
          title={t('pickup.scanFirst.unrelated.title')}
          detail={t('pickup.scanFirst.unrelated.detail')}
        />
      )}
      <PinEntryAction />
    </ScanLayout>
  );
}
