import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SelectionState {
  workspaceId: string | null;
  branchId: string | null;
}

/** The ids can be stale: readers fall back to the first workspace or branch that the user can access. */
export const useSelectionStore = create<SelectionState>()(
  persist((): SelectionState => ({ workspaceId: null, branchId: null }), {
    name: 'selection',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectWorkspace(workspaceId: string): void {
  useSelectionStore.setState({ workspaceId, branchId: null });
}

export function selectBranch(branchId: string): void {
  useSelectionStore.setState({ branchId });
}

export function clearSelection(): void {
  useSelectionStore.setState({ workspaceId: null, branchId: null });
}
