import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/src/components/auth-screen';
import { EmptyState } from '@/src/components/empty-state';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <AuthScreen>
      <EmptyState
        illustration="search"
        title={t('common.notFound.title')}
        detail={t('common.notFound.detail')}
        action={{ label: t('common.goToOrders'), onPress: () => router.dismissTo('/') }}
      />
    </AuthScreen>
  );
}
