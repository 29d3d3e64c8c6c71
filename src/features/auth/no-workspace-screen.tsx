import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/src/api/auth';
import type { useWorkspaces } from '@/src/api/workspaces';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';

export function NoWorkspaceScreen({ workspacesQuery }: { workspacesQuery: ReturnType<typeof useWorkspaces> }) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <AuthScreen>
      {workspacesQuery.data ? (
        <EmptyState illustration="branch" title={t('auth.noWorkspace.title')} detail={t('auth.noWorkspace.detail')} />
      ) : (
        <QueryFallback query={workspacesQuery} skeleton={<ListSkeleton />} />
      )}
      {!workspacesQuery.isLoading && (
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
