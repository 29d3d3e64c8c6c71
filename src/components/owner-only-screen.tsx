import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** What a manager or staff member sees at a route of the owner's. */
export function OwnerOnlyScreen({ title, detail }: { title: string; detail: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title} hasBackButton>
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={detail} />
    </Screen>
  );
}
