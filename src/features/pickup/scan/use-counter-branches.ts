import { useBranches, useSelectedBranch } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';
import { useSelectionStore } from '@/src/stores/selection-store';

/** The branches whose orders this device hands over: those that Orders shows. */
export function useCounterBranches(): Branch[] {
  const branches = useBranches().data ?? [];
  const selectedBranch = useSelectedBranch();
  const isAllBranches = useSelectionStore((selection) => selection.isAllBranches);
  return branches.filter((branch) => isAllBranches || branch.id === selectedBranch?.id);
}
