import { useTranslation } from 'react-i18next';

import type { Role } from '@/src/api/schema';
import { StatusPill } from '@/src/components/status-pill';

const ROLE_TONES = { owner: 'brand', manager: 'info', staff: 'success' } as const;

export function RolePill({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <StatusPill tone={ROLE_TONES[role]} label={t(`common.roles.${role}`)} />;
}
