import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/src/api/auth';
import { useMyInvites } from '@/src/api/invites';
import { useMe } from '@/src/api/me';
import { useWorkspaces } from '@/src/api/workspaces';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { LanguageButton } from '@/src/components/language-button';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { Note } from '@/src/components/note';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { isolateLtr } from '@/src/lib/bidi';

import { InvitationCard } from './invitation-card';

export function InvitationsScreen() {
  const { t } = useTranslation();
  const user = useMe().data;
  const hasWorkspace = !!useWorkspaces().data?.length;
  const invitesQuery = useMyInvites();
  const refreshControl = useRefreshControl(invitesQuery.refetch);
  const signOut = useSignOut();
  const invites = invitesQuery.data;

  return (
    <AuthScreen
      title={t('team.received.title')}
      hasBackButton={hasWorkspace}
      action={!hasWorkspace && <LanguageButton />}
      refreshControl={refreshControl}
    >
      {user && (
        <Note icon="person-circle-outline" text={t('team.received.signedInAs', { email: isolateLtr(user.email) })} />
      )}
      <RefreshErrorBanner query={invitesQuery} />
      {!invites && <QueryFallback query={invitesQuery} skeleton={<ListSkeleton rowCount={3} />} />}
      {invites?.map((invite) => (
        <InvitationCard key={invite.id} invite={invite} />
      ))}
      {invites?.length === 0 && (
        <>
          <EmptyState
            illustration="mail"
            title={t('team.received.empty.title')}
            detail={t('team.received.empty.detail')}
          />
          <Button label={t('team.received.empty.action')} onPress={() => router.dismissTo('/')} />
        </>
      )}
      {!hasWorkspace && (
        <Button
          variant="text"
          label={t('settings.signOut')}
          isBusy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      )}
    </AuthScreen>
  );
}
