import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { useIsOnline } from '@/src/lib/use-is-online';

/** Shown while a guard waits for a query. Signing out stays possible when that query cannot finish. */
export function AccountLoadingScreen({ query }: Pick<ComponentProps<typeof QueryFallback>, 'query'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOnline = useIsOnline();

  return (
    <AuthScreen>
      <QueryFallback query={query} skeleton={<ListSkeleton />} />
      {(query.error || !isOnline) && (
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
