import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/empty-state';
import { Screen } from '@/src/components/screen';

/** What a manager or staff member sees at a route of the owner's. */
export function OwnerOnlyScreen({ title, detail }: { title: string; detail: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} hasBackButton>
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={detail} />
    </Screen>
  );
}
