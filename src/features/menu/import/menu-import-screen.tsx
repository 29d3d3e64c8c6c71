import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/src/api/workspaces';
import { OwnerOnlyScreen } from '@/src/components/owner-only-screen';
import { canEditMenu } from '@/src/lib/roles';

import { ImportSteps } from './import-steps';

export function MenuImportScreen() {
  const { t } = useTranslation();
  if (canEditMenu(useWorkspace().role)) return <ImportSteps />;
  return <OwnerOnlyScreen title={t('spreadsheet.title')} detail={t('common.forbidden.detail')} />;
}
