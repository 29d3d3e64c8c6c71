import { useTranslation } from 'react-i18next';

import { useLeaveWorkspace } from '@/src/api/account-closure';
import { useMe } from '@/src/api/me';
import { useMembers } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { Row } from '@/src/components/row';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useConfirmedWrite } from './use-confirmed-write';

export function LeaveWorkspaceRow() {
  const { t } = useTranslation();
  const name = isolateText(localizeName(useWorkspace(), useLanguage()));
  const userId = useMe().data?.id;
  const membership = useMembers().data?.find((member) => member.userId === userId);
  const leaveWorkspace = useLeaveWorkspace();
  const { confirmationSheet, requestConfirmation, isOnline } = useConfirmedWrite({
    title: t('settings.leave.title', { name }),
    message: t('settings.leave.message'),
    confirmLabel: t('settings.leave.confirm'),
    write: async () => membership && leaveWorkspace.mutateAsync(membership.id),
  });

  return (
    <>
      <Row
        icon="exit-outline"
        isIconDirectional
        title={t('settings.leave.action')}
        disabled={!membership || !isOnline}
        onPress={requestConfirmation}
      />
      {confirmationSheet}
    </>
  );
}
