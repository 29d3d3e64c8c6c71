import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { useOrderWrite } from '@/src/api/order-writes';
import type { Order } from '@/src/api/schema';
import { showErrorToast } from '@/src/components/show-error-toast';
import { ApiError } from '@/src/lib/request-errors';

import { parsePickupQr } from './pickup-qr';
import { PIN_LENGTH } from './pin-input';

interface Mismatch {
  /** Present after a wrong PIN. A wrong QR code does not count as an attempt. */
  attemptsRemaining?: number;
}

export type PickupVerification = ReturnType<typeof usePickupVerification>;

/** The event for this phone's own verification can arrive before its response, while the write is still in flight. */
export function canVerifyPickup({ status }: Order, isWriteInFlight: boolean): boolean {
  return status === 'ready' || (status === 'picked_up' && isWriteInFlight);
}

function toEpochMs(instant: string | null | undefined): number {
  return instant ? Date.parse(instant) : 0;
}

export function usePickupVerification(order: Order) {
  const [pin, setPin] = useState('');
  const [mismatch, setMismatch] = useState<Mismatch>();
  const [refusedUntil, setRefusedUntil] = useState<string>();
  const [isVerified, setIsVerified] = useState(false);

  const { submit, isBusy } = useOrderWrite(order, {
    onSuccess: () => {
      setIsVerified(true);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
    onError: (error, retry) => {
      setPin('');
      const refusal = error instanceof ApiError ? error.body : undefined;
      if (refusal?.code === 'code_mismatch') showMismatch({ attemptsRemaining: refusal.attemptsRemaining });
      else if (refusal?.code === 'pin_locked') setRefusedUntil(refusal.lockedUntil);
      else showErrorToast(error, retry);
    },
  });

  function showMismatch(newMismatch: Mismatch): void {
    setMismatch(newMismatch);
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  function changePin(newPin: string): void {
    // The input stays editable during a request, because a read-only input would dismiss the keypad.
    if (isBusy) return;
    setPin(newPin);
    setMismatch(undefined);
    if (newPin.length === PIN_LENGTH) submit({ pin: newPin });
  }

  function verifyQr(payload: string): void {
    const pickupQr = parsePickupQr(payload);
    if (pickupQr?.orderId !== order.id) return showMismatch({});
    setMismatch(undefined);
    submit({ token: pickupQr.pickupToken });
  }

  // The refusal reaches this phone first; the order's own field also reports a lock that another phone caused.
  const lockedUntilMs = Math.max(toEpochMs(refusedUntil), toEpochMs(order.pinLockedUntil));
  return { pin, changePin, verifyQr, mismatch, lockedUntilMs, isBusy, isVerified };
}
