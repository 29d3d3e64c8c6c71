import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/empty-state';
import { useIsOnline } from '@/src/lib/use-is-online';

export function EmptyMenu({ canEdit, onAddCategory }: { canEdit: boolean; onAddCategory(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration="menu"
      title={t('menu.empty.title')}
      detail={t(canEdit ? 'menu.empty.detail' : 'menu.empty.staffDetail')}
      action={canEdit && isOnline ? { label: t('menu.addCategory'), onPress: onAddCategory } : undefined}
    />
  );
}
