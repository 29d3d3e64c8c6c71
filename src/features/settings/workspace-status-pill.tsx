import { useTranslation } from 'react-i18next';

import type { WorkspaceStatus } from '@/src/api/schema';
import { StatusPill } from '@/src/components/status-pill';
import type { Tone } from '@/src/theme/colors';

const TONES: Record<WorkspaceStatus, Tone> = { pending_review: 'info', active: 'success', suspended: 'error' };

export function WorkspaceStatusPill({ status }: { status: WorkspaceStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`common.workspaceStatus.${status}`)} tone={TONES[status]} />;
}
