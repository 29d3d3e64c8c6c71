import type { Branch } from '@/src/api/schema';
import { formatBusyEffect, formatBusyEnd } from '@/src/i18n/format-intake';

import { Note } from './note';

/** Says when the busy period of `branch` ends and what it adds. Renders nothing outside one. */
export function BusyNote({ branch, nowMs }: { branch: Branch; nowMs: number }) {
  if (!branch.busyUntil) return null;
  const text = `${formatBusyEnd(branch.busyUntil, nowMs)}. ${formatBusyEffect(branch)}`;
  return <Note tone="info" icon="flame-outline" text={text} />;
}
