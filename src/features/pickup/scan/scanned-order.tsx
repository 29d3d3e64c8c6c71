import { useTranslation } from 'react-i18next';

import { useBranches } from '@/src/api/branches';
import { useOrder } from '@/src/api/orders';
import type { Order } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { isOrderOpen } from '@/src/lib/order-status';
import { hasErrorStatus } from '@/src/lib/request-errors';

import type { PickupQr } from '../pickup-qr';
import { Handover } from './handover';
import { OtherBranchNotice } from './other-branch-notice';
import { ScanResult } from './scan-result';
import { useCounterBranches } from './use-counter-branches';

interface ScannedOrderProps {
  pickupQr: PickupQr;
  onPickedUp: (order: Order) => void;
  onDismiss: () => void;
}

/** Loads the order of a QR code and checks that it belongs to this counter. */
export function ScannedOrder({ pickupQr, onPickedUp, onDismiss }: ScannedOrderProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const branchesQuery = useBranches();
  const counterBranches = useCounterBranches();
  const orderQuery = useOrder(pickupQr.orderId);
  const order = orderQuery.data;

  if (hasErrorStatus(orderQuery.error, 404) || (order && order.workspaceId !== workspace.id)) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <EmptyState
          illustration="search"
          title={t('pickup.scanFirst.otherRestaurant.title')}
          detail={t('pickup.scanFirst.otherRestaurant.detail')}
        />
      </ScanResult>
    );
  }
  if (hasErrorStatus(orderQuery.error, 403)) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <OtherBranchNotice />
      </ScanResult>
    );
  }
  if (!order || !branchesQuery.data) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <QueryFallback query={order ? branchesQuery : orderQuery} skeleton={<ListSkeleton rowCount={3} />} />
      </ScanResult>
    );
  }
  // A finished order reports its outcome instead, because its own branch cannot hand it over either.
  if (isOrderOpen(order) && !counterBranches.some(({ id }) => id === order.branchId)) {
    return (
      <ScanResult onDismiss={onDismiss}>
        <OtherBranchNotice branch={branchesQuery.data.find(({ id }) => id === order.branchId)} />
      </ScanResult>
    );
  }
  return <Handover order={order} pickupToken={pickupQr.pickupToken} onPickedUp={onPickedUp} onDismiss={onDismiss} />;
}
