import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/src/components/auth-screen';
import { EmptyState } from '@/src/components/empty-state';
import { useServices } from '@/src/services/services-context';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <AuthScreen>
      <EmptyState
        illustration="error"
        title={t('common.crash.title')}
        detail={t('common.crash.detail')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </AuthScreen>
  );
}
