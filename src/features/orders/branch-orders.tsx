import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Branch, Order } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { OfflineBar } from '@/src/components/offline-bar';
import { RoundButton } from '@/src/components/round-button';
import { SearchField } from '@/src/components/search-field';
import type { OrderSegment } from '@/src/lib/order-status';
import { NAME_MAX_LENGTH } from '@/src/lib/text-rules';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { selectBranch } from '@/src/stores/selection-store';
import { spacing } from '@/src/theme/spacing';

import { OrderBoard } from './board/order-board';
import { OrderPanel } from './board/order-panel';
import { HiddenOrdersLink } from './find/hidden-orders-link';
import { HeaderSummary } from './header/header-summary';
import { OrdersHeader } from './header/orders-header';
import { useHeaderCollapse } from './header/use-header-collapse';
import { OrderBanners } from './order-banners';
import { OrderListContext } from './order-list-context';
import { OrderSegments } from './order-segments';
import { useRejectSheet } from './use-reject-sheet';

/** The orders of `branch`, or of all the user's branches when it is undefined. */
export function BranchOrders({ branch }: { branch: Branch | undefined }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const scope = { workspaceId: useWorkspace().id, branchId: branch?.id };
  const [segment, setSegment] = useState<OrderSegment>('new');
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null);
  const [panelOrderId, setPanelOrderId] = useState<string | null>(null);
  const { rejectSheet, openRejectSheet } = useRejectSheet();
  const { isCollapsed, handleScroll } = useHeaderCollapse(`${branch?.id}/${segment}`);
  const searchText = search?.trim() ?? '';
  const isBranchNameShown = !branch;
  const OrderView = isWide ? OrderBoard : OrderSegments;

  const listOptions = useMemo(() => {
    const openOrder = ({ id }: Order) => (isWide ? setPanelOrderId(id) : router.navigate(`/orders/${id}`));
    return { isBranchNameShown, openOrder, openRejectSheet };
  }, [isBranchNameShown, isWide, openRejectSheet]);

  function showNewOrders(): void {
    setSegment('new');
    setSearch(null);
  }

  function showBranch(branchId: string): void {
    selectBranch(branchId);
    showNewOrders();
  }

  const banners = (
    <>
      <OrderBanners branch={branch} onShowBranch={showBranch} />
      {searchText !== '' && <HiddenOrdersLink scope={scope} search={searchText} onPress={showNewOrders} />}
    </>
  );

  return (
    <OrderListContext value={listOptions}>
      <View style={styles.split}>
        <View style={styles.main}>
          <OrdersHeader
            branch={branch}
            isCollapsed={isCollapsed}
            summary={<HeaderSummary branch={branch} scope={scope} />}
          >
            <RoundButton
              variant="onBrand"
              icon={search === null ? 'search' : 'close'}
              label={t(search === null ? 'orders.find.open' : 'orders.find.close')}
              onPress={() => setSearch(search === null ? '' : null)}
            />
            <RoundButton icon="qr-code-outline" label={t('orders.scan')} onPress={() => router.navigate('/scan')} />
          </OrdersHeader>
          {search !== null && (
            <View style={styles.search}>
              <SearchField
                autoFocus
                value={search}
                onChangeText={(text) => setSearch(text.slice(0, NAME_MAX_LENGTH))}
                placeholder={t('orders.find.placeholder')}
              />
            </View>
          )}
          <OrderView
            scope={scope}
            segment={segment}
            onSegmentChange={setSegment}
            search={searchText}
            onScroll={handleScroll}
            banners={banners}
          />
          <OfflineBar />
        </View>
        {isWide && panelOrderId && (
          <OrderPanel key={panelOrderId} orderId={panelOrderId} onClose={() => setPanelOrderId(null)} />
        )}
      </View>
      {rejectSheet}
    </OrderListContext>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  search: { paddingTop: 10, paddingHorizontal: spacing.lg },
});
