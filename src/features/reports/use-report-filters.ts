import { useState } from 'react';

import { useBranches, useSelectedBranch } from '@/src/api/branches';
import type { DateRange } from '@/src/api/reports';
import { useQatarDate } from '@/src/lib/use-qatar-date';
import { useSelectionStore } from '@/src/stores/selection-store';

import { getPresetRange, type Period } from './report-period';

/** Starts with today at the branch that Orders shows. Choosing another branch here leaves Orders as it is. */
export function useReportFilters() {
  const today = useQatarDate();
  const branches = useBranches().data ?? [];
  const ordersBranchId = useSelectedBranch()?.id;
  const isAllBranches = useSelectionStore((selection) => selection.isAllBranches);
  // Null until the user chooses, because after a deep link the branches load later than this screen.
  const [branchChoice, setBranchChoice] = useState<{ branchId?: string } | null>(null);
  const { branchId } = branchChoice ?? { branchId: isAllBranches ? undefined : ordersBranchId };
  const [period, setPeriod] = useState<Period>('today');
  const [chosenRange, setCustomRange] = useState<DateRange>();
  const customRange = chosenRange ?? getPresetRange('month', today);

  return {
    today,
    period,
    range: period === 'custom' ? customRange : getPresetRange(period, today),
    branches,
    // Undefined for all branches, also once the user has lost access to the chosen one.
    branch: branches.find(({ id }) => id === branchId),
    setPeriod,
    setCustomRange,
    setBranchId: (id: string | undefined) => setBranchChoice({ branchId: id }),
  };
}

export type ReportFilterState = ReturnType<typeof useReportFilters>;
