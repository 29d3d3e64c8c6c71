import { create } from 'zustand';

import { MINUTE_MS } from '@/src/lib/duration';

import { usePreferencesStore } from './preferences-store';

export const MUTE_DURATION_MS = MINUTE_MS;

interface AlarmState {
  /** The unanswered orders of every workspace. */
  newOrderIds: string[];
  mutedUntilMs: number | null;
}

export const useAlarmStore = create<AlarmState>(() => ({ newOrderIds: [], mutedUntilMs: null }));

/** Returns the ids that were not stored before. Any such id ends the mute. */
export function storeNewOrderIds(newOrderIds: string[]): string[] {
  const previous = useAlarmStore.getState();
  const addedIds = newOrderIds.filter((id) => !previous.newOrderIds.includes(id));
  useAlarmStore.setState({ newOrderIds, mutedUntilMs: addedIds.length > 0 ? null : previous.mutedUntilMs });
  return addedIds;
}

export function muteAlarm(): void {
  useAlarmStore.setState({ mutedUntilMs: Date.now() + MUTE_DURATION_MS });
}

export function unmuteAlarm(): void {
  useAlarmStore.setState({ mutedUntilMs: null });
}

export function resetAlarm(): void {
  useAlarmStore.setState(useAlarmStore.getInitialState());
}

export function useAlarmMode(): 'disabled' | 'idle' | 'muted' | 'ringing' {
  const isEnabled = usePreferencesStore((preferences) => preferences.areNotificationsEnabled);
  const hasNewOrder = useAlarmStore((alarm) => alarm.newOrderIds.length > 0);
  const isMuted = useAlarmStore((alarm) => alarm.mutedUntilMs !== null);
  if (!isEnabled) return 'disabled';
  if (!hasNewOrder) return 'idle';
  return isMuted ? 'muted' : 'ringing';
}
