import { useCallback, useState } from 'react';

/**
 * The state of a sheet that is opened for a `subject`. The subject outlives the closing animation, and `key` changes
 * with each opening, which resets the sheet's own state.
 */
export function useSheetState<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; key: number; isVisible: boolean }>({
    key: 0,
    isVisible: false,
  });
  const open = useCallback(
    (subject?: Subject) => setState(({ key }) => ({ subject, key: key + 1, isVisible: true })),
    [],
  );
  const close = useCallback(() => setState((previous) => ({ ...previous, isVisible: false })), []);
  return { ...state, open, close };
}
