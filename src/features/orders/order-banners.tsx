import { useOpenOrders } from '@/src/api/orders';
import type { Branch } from '@/src/api/schema';
import { AlarmStatus } from '@/src/components/alarm-status';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';

import { BranchStateNote } from './branch-state-note';
import { OtherBranchLink } from './other-branch-link';
import { SetupChecklist } from './setup-checklist';
import { WorkspaceBanner } from './workspace-banner';

interface OrderBannersProps {
  /** Undefined for all branches. */
  branch: Branch | undefined;
  onShowBranch: (branchId: string) => void;
}

export function OrderBanners({ branch, onShowBranch }: OrderBannersProps) {
  return (
    <>
      <RefreshErrorBanner query={useOpenOrders()} />
      <WorkspaceBanner />
      <AlarmStatus />
      {branch && <BranchStateNote branch={branch} />}
      {branch && <OtherBranchLink selectedBranchId={branch.id} onPress={onShowBranch} />}
      <SetupChecklist />
    </>
  );
}
