import { useTranslation } from 'react-i18next';

import type { OrderScope } from '@/src/api/orders';
import { PillButton } from '@/src/components/pill-button';

import { useOpenOrderGroups } from '../use-open-order-groups';
import { matchesOrderSearch } from './matches-order-search';

interface HiddenOrdersLinkProps {
  scope: OrderScope;
  search: string;
  onPress: () => void;
}

/** Points to the new orders in `scope` that `search` filters out of the list and its count. */
export function HiddenOrdersLink({ scope, search, onPress }: HiddenOrdersLinkProps) {
  const { t } = useTranslation();
  const newOrders = useOpenOrderGroups(scope, '')?.new ?? [];
  if (newOrders.every((order) => matchesOrderSearch(order, search))) return null;

  return (
    <PillButton
      icon="notifications-outline"
      label={t('orders.newCount', { count: newOrders.length })}
      onPress={onPress}
    />
  );
}
