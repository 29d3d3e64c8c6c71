import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/banner';
import { formatDuration } from '@/src/i18n/format-duration';
import { MINUTE_MS, SECOND_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';

import { getRetryTime } from './get-retry-time';

function RateLimitBanner({ retryTimeMs }: { retryTimeMs: number }) {
  const { t } = useTranslation();
  const remainingMinutes = Math.ceil((retryTimeMs - useServerTime(SECOND_MS)) / MINUTE_MS);
  if (remainingMinutes <= 0) return null;

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('auth.tooManyAttempts.title')}
      detail={t('auth.tooManyAttempts.detail', { duration: formatDuration(remainingMinutes) })}
    />
  );
}

/** Shows why the server refused a form. `message` is the form's error and `error` that of its request. */
export function RefusalBanner({ message, error }: { message: string | undefined; error: unknown }) {
  const retryTimeMs = getRetryTime(error);
  if (retryTimeMs > 0) return <RateLimitBanner retryTimeMs={retryTimeMs} />;
  return message ? <Banner tone="error" title={message} /> : null;
}
