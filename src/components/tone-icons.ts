import type { Tone } from '@/src/theme/colors';

import type { IconName } from './icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  brand: 'information-circle-outline',
};
