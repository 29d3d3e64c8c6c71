import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SelectionState {
  workspaceId: string | null;
  branchId: string | null;
  /** Orders shows every branch. Screens that need one branch keep using `branchId`. */
  isAllBranches: boolean;
}

/** The ids can be stale: readers fall back to the first workspace or branch that the user can access. */
export const useSelectionStore = create<SelectionState>()(
  persist((): SelectionState => ({ workspaceId: null, branchId: null, isAllBranches: false }), {
    name: 'selection',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectWorkspace(workspaceId: string): void {
  useSelectionStore.setState({ workspaceId, branchId: null });
}

export function selectBranch(branchId: string): void {
  useSelectionStore.setState({ branchId, isAllBranches: false });
}

export function selectAllBranches(): void {
  useSelectionStore.setState({ isAllBranches: true });
}

export function clearSelection(): void {
  useSelectionStore.setState(useSelectionStore.getInitialState());
}
