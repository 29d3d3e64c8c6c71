import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenOrders, useOrderSummary } from '@/src/api/orders';
import type { Branch } from '@/src/api/schema';
import { OfflineBar } from '@/src/components/offline-bar';
import { SegmentedControl } from '@/src/components/segmented-control';
import { ORDER_SEGMENTS, type OrderSegment } from '@/src/lib/order-status';
import { selectBranch } from '@/src/stores/selection-store';
import { sizes, spacing } from '@/src/theme/spacing';

import { BranchStateNote } from './branch-state-note';
import { groupOpenOrders } from './group-open-orders';
import { OrdersHeader } from './header/orders-header';
import { useHeaderCollapse } from './header/use-header-collapse';
import { DoneOrderList } from './list/done-order-list';
import { OpenOrderList } from './list/open-order-list';
import { OtherBranchLink } from './other-branch-link';
import { SetupChecklist } from './setup-checklist';
import { useRejectSheet } from './use-reject-sheet';
import { WorkspaceBanner } from './workspace-banner';

export function BranchOrders({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<OrderSegment>('new');
  const ordersById = useOpenOrders().data;
  const summary = useOrderSummary(branch.id).data;
  const { rejectSheet, openRejectSheet } = useRejectSheet();
  const listKey = `${branch.id}/${segment}`;
  const { isCollapsed, handleScroll } = useHeaderCollapse(listKey);
  const groups = groupOpenOrders(Object.values(ordersById ?? {}).filter((order) => order.branchId === branch.id));

  const segments = ORDER_SEGMENTS.map((value) => ({
    value,
    label: t(`orders.segments.${value}`),
    count: value === 'done' ? summary?.doneTodayCount : ordersById && groups[value].length,
    isAlert: value === 'new' && groups.new.length > 0,
  }));

  function showNewOrders(branchId: string): void {
    selectBranch(branchId);
    setSegment('new');
  }

  const listProps = {
    onScroll: handleScroll,
    banners: (
      <>
        <WorkspaceBanner />
        <BranchStateNote branch={branch} />
        <OtherBranchLink selectedBranchId={branch.id} onPress={showNewOrders} />
        <SetupChecklist />
      </>
    ),
  };

  return (
    <>
      <OrdersHeader branch={branch} todayCount={summary?.todayCount} isCollapsed={isCollapsed} />
      <View style={styles.segments}>
        <SegmentedControl<OrderSegment> segments={segments} value={segment} onChange={setSegment} />
      </View>
      {segment === 'done' ? (
        <DoneOrderList key={listKey} {...listProps} branchId={branch.id} />
      ) : (
        <OpenOrderList
          key={listKey}
          {...listProps}
          segment={segment}
          orders={groups[segment]}
          onReject={openRejectSheet}
        />
      )}
      <OfflineBar />
      {rejectSheet}
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingTop: 10,
    paddingBottom: 6,
    paddingHorizontal: spacing.lg,
  },
});
