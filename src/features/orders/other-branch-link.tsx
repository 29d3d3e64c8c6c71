import { useTranslation } from 'react-i18next';

import { useBranches } from '@/src/api/branches';
import { PillButton } from '@/src/components/pill-button';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { useNewOrders } from './use-new-orders';

interface OtherBranchLinkProps {
  selectedBranchId: string;
  onPress: (branchId: string) => void;
}

/** Points to new orders that the selected branch's lists do not show. */
export function OtherBranchLink({ selectedBranchId, onPress }: OtherBranchLinkProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const newOrders = useNewOrders();
  const branch = useBranches().data?.find(
    ({ id }) => id !== selectedBranchId && newOrders.some((order) => order.branchId === id),
  );
  if (!branch) return null;

  const count = newOrders.filter((order) => order.branchId === branch.id).length;
  return (
    <PillButton
      icon="notifications-outline"
      label={t('orders.banners.otherBranch', {
        orders: t('orders.newCount', { count }),
        branch: isolateText(localizeName(branch, language)),
      })}
      onPress={() => onPress(branch.id)}
    />
  );
}
