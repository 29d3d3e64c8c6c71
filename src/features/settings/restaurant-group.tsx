import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMyInvites } from '@/src/api/invites';
import { useWorkspace, useWorkspaces } from '@/src/api/workspaces';
import { CountBadge } from '@/src/components/count-badge';
import { Row } from '@/src/components/row';
import { RowGroup } from '@/src/components/row-group';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateLtr } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { formatPhone } from '@/src/lib/phone';

import { LeaveWorkspaceRow } from './leave-workspace-row';
import { WorkspaceStatusPill } from './workspace-status-pill';
import { WorkspaceSwitcherRow } from './workspace-switcher-row';

export function RestaurantGroup() {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const workspaces = useWorkspaces().data ?? [];
  const inviteCount = useMyInvites().data?.length ?? 0;
  const isOwner = workspace.role === 'owner';

  return (
    <RowGroup label={t('settings.restaurant.label')}>
      <Row
        icon="storefront-outline"
        title={localizeName(workspace, language)}
        detail={isolateLtr(formatPhone(workspace.phone))}
        trailing={<WorkspaceStatusPill status={workspace.status} />}
        onPress={isOwner ? () => router.navigate('/restaurant') : undefined}
      />
      {workspaces.length > 1 && <WorkspaceSwitcherRow workspaces={workspaces} />}
      {inviteCount > 0 && (
        <Row
          icon="mail-unread-outline"
          title={t('settings.restaurant.invitations')}
          trailing={<CountBadge count={inviteCount} />}
          onPress={() => router.navigate('/invitations')}
        />
      )}
      {workspaces.every(({ role }) => role !== 'owner') && (
        <Row
          icon="add-circle-outline"
          title={t('settings.restaurant.create')}
          onPress={() => router.navigate('/create-workspace')}
        />
      )}
      {isOwner ? (
        <Row icon="key-outline" title={t('settings.ownership.title')} onPress={() => router.navigate('/ownership')} />
      ) : (
        <LeaveWorkspaceRow />
      )}
    </RowGroup>
  );
}
