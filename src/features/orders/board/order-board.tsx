import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useOrderSummary } from '@/src/api/orders';
import { SegmentedControl } from '@/src/components/segmented-control';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { DoneOrderList } from '../list/done-order-list';
import { OpenOrderList } from '../list/open-order-list';
import type { OrderViewProps } from '../order-segments';
import { useOpenOrderGroups } from '../use-open-order-groups';

const COLUMNS = ['new', 'preparing', 'ready'] as const;
const MIN_COLUMN_WIDTH = 296;

/** The wide layout: New, Preparing and Ready side by side. They scroll sideways when the detail panel narrows them. */
export function OrderBoard({ scope, segment, onSegmentChange, search, banners }: OrderViewProps) {
  const { t } = useTranslation();
  const groups = useOpenOrderGroups(scope, search);
  const doneTodayCount = useOrderSummary(scope).data?.doneTodayCount;
  const openCount = groups && groups.new.length + groups.preparing.length + groups.ready.length;
  const isDone = segment === 'done';

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.segments}>
          <SegmentedControl<'new' | 'done'>
            segments={[
              {
                value: 'new',
                label: t('orders.board.open'),
                count: openCount,
                isAlert: isDone && !!groups?.new.length,
              },
              { value: 'done', label: t('orders.segments.done'), count: search ? undefined : doneTodayCount },
            ]}
            value={isDone ? 'done' : 'new'}
            onChange={onSegmentChange}
          />
        </View>
        <ScrollView style={styles.banners} contentContainerStyle={styles.bannerContent}>
          {banners}
        </ScrollView>
      </View>
      {isDone ? (
        <DoneOrderList key={scope.branchId} scope={scope} search={search} />
      ) : (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.columns}>
          {COLUMNS.map((column) => (
            <View key={`${scope.branchId}/${column}`} style={styles.column}>
              <View accessible role="heading" style={styles.columnHeader}>
                <Text variant="cardTitle">{t(`orders.segments.${column}`)}</Text>
                <Text variant="cardTitle" color={colors.brandText}>
                  {groups?.[column].length}
                </Text>
              </View>
              <OpenOrderList segment={column} orders={groups?.[column] ?? []} search={search} isColumn />
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  segments: { width: MIN_COLUMN_WIDTH - spacing.md },
  banners: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH, maxHeight: 280 },
  // One banner fits without moving the columns.
  bannerContent: { minHeight: sizes.roundButton, gap: spacing.sm },
  columns: { width: '100%', minWidth: COLUMNS.length * MIN_COLUMN_WIDTH + spacing.xl, paddingHorizontal: 10 },
  column: { flex: 1 },
  columnHeader: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.cream,
  },
});
