import { useTranslation } from 'react-i18next';

import type { BranchOpenState } from '@/src/api/schema';
import type { Tone } from '@/src/theme/colors';

import { StatusPill } from './status-pill';

const TONES: Record<BranchOpenState, Tone> = { open: 'success', closed: 'neutral', paused: 'warning' };

interface BranchState {
  openState: BranchOpenState;
  busyUntil?: string | null;
}

/** Busy is shown only for an open branch, because a closed or paused one takes no orders now. */
export function useBranchStateAppearance({ openState, busyUntil }: BranchState): { label: string; tone: Tone } {
  const { t } = useTranslation();
  if (openState === 'open' && busyUntil) return { label: t('intake.busyState'), tone: 'info' };
  return { label: t(`common.branchState.${openState}`), tone: TONES[openState] };
}

export function BranchStatePill(state: BranchState) {
  return <StatusPill {...useBranchStateAppearance(state)} />;
}
