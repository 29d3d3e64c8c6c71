import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';

/** Explains why a workspace that is not active receives no orders. */
export function WorkspaceBanner() {
  const { t } = useTranslation();
  const { status } = useWorkspace();
  if (status === 'active') return null;

  return (
    <Banner
      tone={status === 'suspended' ? 'error' : 'info'}
      icon={status === 'suspended' ? 'ban-outline' : 'hourglass-outline'}
      title={t(`orders.banners.${status}.title`)}
      detail={t(`orders.banners.${status}.detail`)}
    />
  );
}
