import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBranches, useSelectedBranch } from '@/src/api/branches';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { OfflineBar } from '@/src/components/offline-bar';
import { QueryFallback } from '@/src/components/query-fallback';
import { useRefreshControl } from '@/src/components/use-refresh-control';
import { useSelectionStore } from '@/src/stores/selection-store';
import { sizes, spacing } from '@/src/theme/spacing';

import { BranchOrders } from './branch-orders';
import { OrdersHeader } from './header/orders-header';
import { TicketSkeleton } from './list/ticket-skeleton';
import { SetupChecklist } from './setup-checklist';
import { WorkspaceBanner } from './workspace-banner';

function OrdersWithoutBranch() {
  const { t } = useTranslation();
  const branchesQuery = useBranches();
  const refreshControl = useRefreshControl(branchesQuery.refetch);
  const isOwner = useWorkspace().role === 'owner';
  const addBranchAction = { label: t('onboarding.addBranch'), onPress: () => router.push('/first-branch') };

  return (
    <>
      <OrdersHeader branch={undefined} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <WorkspaceBanner />
        <SetupChecklist />
        {branchesQuery.data ? (
          <EmptyState
            illustration="branch"
            title={t('orders.noBranch.title')}
            detail={t('orders.noBranch.detail')}
            action={isOwner ? addBranchAction : undefined}
          />
        ) : (
          <QueryFallback query={branchesQuery} skeleton={<TicketSkeleton />} />
        )}
      </ScrollView>
      <OfflineBar />
    </>
  );
}

export function OrdersScreen() {
  const workspace = useWorkspace();
  const branch = useSelectedBranch();
  const hasSeveralBranches = (useBranches().data?.length ?? 0) > 1;
  const isAllBranches = useSelectionStore((selection) => selection.isAllBranches) && hasSeveralBranches;

  return (
    <View style={styles.screen}>
      {branch ? (
        <BranchOrders key={workspace.id} branch={isAllBranches ? undefined : branch} />
      ) : (
        <OrdersWithoutBranch />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
