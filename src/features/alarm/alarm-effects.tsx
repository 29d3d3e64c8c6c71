import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBranches } from '@/src/api/branches';
import type { Order } from '@/src/api/schema';
import { i18n } from '@/src/i18n/i18n';
import { SECOND_MS } from '@/src/lib/duration';
import { useIsForeground } from '@/src/lib/use-is-foreground';
import { useIsOnline } from '@/src/lib/use-is-online';
import { playAlarm } from '@/src/services/play-alarm';
import { useServices } from '@/src/services/services-context';
import { resetAlarm, storeNewOrderIds, unmuteAlarm, useAlarmMode, useAlarmStore } from '@/src/stores/alarm-store';

import { useUnansweredOrders } from './use-unanswered-orders';

export const ALARM_INTERVAL_MS = 4 * SECOND_MS;

function announceOrders(orders: Order[]): void {
  const [order] = orders;
  if (!order) return;
  AccessibilityInfo.announceForAccessibility(
    orders.length === 1
      ? i18n.t('alarm.announcement', { code: order.code, name: order.customerFirstName })
      : i18n.t('orders.newCount', { count: orders.length }),
  );
}

function useOrderArrivals(orders: Order[]): void {
  useEffect(() => {
    const addedIds = storeNewOrderIds(orders.map(({ id }) => id));
    announceOrders(orders.filter(({ id }) => addedIds.includes(id)));
  }, [orders]);

  useEffect(() => resetAlarm, []);
}

/** Each repetition is started separately, so the alarm resumes after an interruption such as a phone call. */
function useRepeatingSound(): void {
  const { alarmSound } = useServices();
  const isForeground = useIsForeground();
  const isRinging = useAlarmMode() === 'ringing' && isForeground;

  useEffect(() => {
    if (!isRinging) return;
    playAlarm(alarmSound);
    const timer = setInterval(() => playAlarm(alarmSound), ALARM_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      alarmSound.stop();
    };
  }, [alarmSound, isRinging]);
}

/** A mute does not expire offline, where a cached order may be stale and cannot be answered. */
function useMuteExpiry(): void {
  const mutedUntilMs = useAlarmStore((alarm) => alarm.mutedUntilMs);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (mutedUntilMs === null || !isOnline) return;
    const timer = setTimeout(unmuteAlarm, Math.max(0, mutedUntilMs - Date.now()));
    return () => clearTimeout(timer);
  }, [isOnline, mutedUntilMs]);
}

function useWakeLock(isRequired: boolean): void {
  const { wakeLock } = useServices();

  useEffect(() => {
    if (!isRequired) return;
    void wakeLock.acquire();
    return () => void wakeLock.release();
  }, [isRequired, wakeLock]);
}

/** Rings while an order is unanswered, and keeps the screen awake, because a locked phone gets no orders. */
export function AlarmEffects() {
  const orders = useUnansweredOrders();
  // A paused branch counts as open: its pause can expire while nobody touches the device.
  const hasOpenBranch = useBranches().data?.some(({ openState }) => openState !== 'closed') ?? false;

  useOrderArrivals(orders);
  useRepeatingSound();
  useMuteExpiry();
  useWakeLock(hasOpenBranch || orders.length > 0);
  return null;
}
