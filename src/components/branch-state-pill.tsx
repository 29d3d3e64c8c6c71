import { useTranslation } from 'react-i18next';

import type { BranchOpenState } from '@/src/api/schema';
import type { Tone } from '@/src/theme/colors';

import { StatusPill } from './status-pill';

const TONES: Record<BranchOpenState, Tone> = { open: 'success', closed: 'neutral', paused: 'warning' };

export function BranchStatePill({ openState }: { openState: BranchOpenState }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`common.branchState.${openState}`)} tone={TONES[openState]} />;
}
