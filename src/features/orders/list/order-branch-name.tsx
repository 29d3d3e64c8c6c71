import { useBranches } from '@/src/api/branches';
import type { Order } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';

import { useOrderListOptions } from '../order-list-context';

export function OrderBranchName({ order, color = colors.brandText }: { order: Order; color?: string }) {
  const language = useLanguage();
  const branch = useBranches().data?.find(({ id }) => id === order.branchId);
  if (!useOrderListOptions().isBranchNameShown || !branch) return null;

  return (
    <Text variant="label" color={color} numberOfLines={1}>
      {localizeName(branch, language)}
    </Text>
  );
}
