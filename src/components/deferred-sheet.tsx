import { useEffect, useState } from 'react';

import { Sheet, type SheetProps } from './sheet';
import { useSheetStore } from './sheet-store';

/** The native dismissal of a modal completes after its unmount. */
const DISMISSAL_DELAY_MS = 100;

/**
 * A sheet that opens without a press, and so waits until every other sheet has closed.
 * iOS discards the presentation of a modal while another is presented, and React Native does not retry it.
 */
export function DeferredSheet({ isVisible, ...props }: SheetProps) {
  const hasMountedSheet = useSheetStore(({ mountedCount }) => mountedCount > 0);
  const [canOpen, setCanOpen] = useState(false);
  if (!isVisible && canOpen) setCanOpen(false);

  useEffect(() => {
    if (!isVisible || hasMountedSheet) return;
    const timer = setTimeout(() => setCanOpen(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasMountedSheet, isVisible]);

  return <Sheet {...props} isVisible={isVisible && canOpen} />;
}
