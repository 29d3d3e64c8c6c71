import type { ActivityEntry } from '@/src/api/schema';
import type { IconName } from '@/src/components/icon';
import type { Tone } from '@/src/theme/colors';

export const ACTIVITY_ICONS: Record<ActivityEntry['kind'], { icon: IconName; tone: Tone }> = {
  price_changed: { icon: 'pricetag-outline', tone: 'brand' },
  made_available: { icon: 'checkmark-circle-outline', tone: 'success' },
  made_unavailable: { icon: 'ban-outline', tone: 'neutral' },
  hours_changed: { icon: 'time-outline', tone: 'brand' },
  hours_overrides_changed: { icon: 'calendar-outline', tone: 'brand' },
  paused: { icon: 'pause-outline', tone: 'warning' },
  resumed: { icon: 'play-outline', tone: 'success' },
  busy_started: { icon: 'flame-outline', tone: 'warning' },
  busy_ended: { icon: 'timer-outline', tone: 'success' },
  invite_sent: { icon: 'mail-outline', tone: 'info' },
  invite_revoked: { icon: 'mail-outline', tone: 'neutral' },
  invite_declined: { icon: 'mail-open-outline', tone: 'neutral' },
  member_joined: { icon: 'person-add-outline', tone: 'info' },
  member_left: { icon: 'person-remove-outline', tone: 'neutral' },
  member_removed: { icon: 'person-remove-outline', tone: 'error' },
  member_assigned: { icon: 'storefront-outline', tone: 'info' },
  member_unassigned: { icon: 'storefront-outline', tone: 'neutral' },
  role_changed: { icon: 'shield-checkmark-outline', tone: 'info' },
  ownership_transferred: { icon: 'key-outline', tone: 'info' },
};
