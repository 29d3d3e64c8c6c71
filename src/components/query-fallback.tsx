import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/src/i18n/get-error-message';
import { hasErrorStatus } from '@/src/lib/request-errors';
import { useIsOnline } from '@/src/lib/use-is-online';

import { EmptyState } from './empty-state';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** What a screen shows for a query that has no data: loading, offline, forbidden, not found or failed. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (hasErrorStatus(query.error, 403)) {
    return (
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={t('common.forbidden.detail')} />
    );
  }
  if (hasErrorStatus(query.error, 404)) {
    return <EmptyState illustration="search" title={t('common.notFound.title')} detail={t('common.notFound.detail')} />;
  }
  if (!isOnline) {
    return <EmptyState illustration="offline" title={t('common.noCache.title')} detail={t('common.noCache.detail')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        illustration="error"
        title={t('common.loadFailed')}
        detail={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return skeleton;
}
