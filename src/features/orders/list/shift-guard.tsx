import type { PropsWithChildren } from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/spacing';

/** Longer than the move transition, and than the time between aiming at a button and touching it. */
export const SHIFT_GUARD_MS = 500;

interface ShiftGuardProps extends PropsWithChildren {
  /** Changes whenever the row moves for a reason other than scrolling. */
  position: string;
  /** Read on mount: the row takes a position that another row just had. */
  isInserted: boolean;
}

/** Ignores touches on a row that has just moved, because they were aimed at the row that was there before. */
export function ShiftGuard({ position, isInserted, children }: ShiftGuardProps) {
  const [settledPosition, setSettledPosition] = useState(isInserted ? null : position);

  useEffect(() => {
    const timer = setTimeout(() => setSettledPosition(position), SHIFT_GUARD_MS);
    return () => clearTimeout(timer);
  }, [position]);

  return <View style={[styles.row, settledPosition !== position && styles.shifting]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  shifting: { pointerEvents: 'none' },
});
