import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOrderSummary, type OrderScope } from '@/src/api/orders';
import { SegmentedControl } from '@/src/components/segmented-control';
import { ORDER_SEGMENTS, type OrderSegment } from '@/src/lib/order-status';
import { sizes, spacing } from '@/src/theme/spacing';

import { DoneOrderList } from './list/done-order-list';
import { OpenOrderList } from './list/open-order-list';
import type { SegmentListProps } from './list/order-list';
import { useOpenOrderGroups } from './use-open-order-groups';

export interface OrderViewProps extends SegmentListProps {
  scope: OrderScope;
  segment: OrderSegment;
  onSegmentChange: (segment: OrderSegment) => void;
}

/** The phone's layout: one segment at a time. */
export function OrderSegments({ scope, segment, onSegmentChange, ...listProps }: OrderViewProps) {
  const { t } = useTranslation();
  const groups = useOpenOrderGroups(scope, listProps.search);
  const doneTodayCount = useOrderSummary(scope).data?.doneTodayCount;
  const listKey = `${scope.branchId}/${segment}`;

  const segments = ORDER_SEGMENTS.map((value) => ({
    value,
    label: t(`orders.segments.${value}`),
    count: value === 'done' ? (listProps.search ? undefined : doneTodayCount) : groups?.[value].length,
    isAlert: value === 'new' && !!groups?.new.length,
  }));

  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl<OrderSegment> segments={segments} value={segment} onChange={onSegmentChange} />
      </View>
      {segment === 'done' ? (
        <DoneOrderList key={listKey} {...listProps} scope={scope} />
      ) : (
        <OpenOrderList key={listKey} {...listProps} segment={segment} orders={groups?.[segment] ?? []} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingTop: spacing.sm,
    paddingBottom: 2,
    paddingHorizontal: spacing.lg,
  },
});
