import { create } from 'zustand';

/** `mountedCount` includes sheets that are still closing. */
export const useSheetStore = create(() => ({ mountedCount: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerMountedSheet(): () => void {
  useSheetStore.setState(({ mountedCount }) => ({ mountedCount: mountedCount + 1 }));
  return () => useSheetStore.setState(({ mountedCount }) => ({ mountedCount: mountedCount - 1 }));
}
