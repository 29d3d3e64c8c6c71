import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/src/i18n/get-error-message';
import { useIsOnline } from '@/src/lib/use-is-online';

import { Banner } from './banner';

interface RefreshErrorBannerProps {
  query: Pick<UseQueryResult, 'data' | 'error'> & { refetch: () => unknown };
}

/** Shown above cached rows whose refetch failed. While offline, the offline bar says the same. */
export function RefreshErrorBanner({ query }: RefreshErrorBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data === undefined || !query.error || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      title={t('components.refreshFailed')}
      detail={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
