import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Collapsing lengthens the list's viewport. The gap between the thresholds exceeds that change, so it cannot oscillate.
const COLLAPSE_OFFSET = 120;
const EXPAND_OFFSET = 8;

/** Tracks whether the header is collapsed. A different `listKey` is a new list, which starts at its top. */
export function useHeaderCollapse(listKey: string) {
  const [collapsedListKey, setCollapsedListKey] = useState<string | null>(null);
  if (collapsedListKey !== null && collapsedListKey !== listKey) setCollapsedListKey(null);

  function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (contentOffset.y > COLLAPSE_OFFSET) setCollapsedListKey(listKey);
    if (contentOffset.y < EXPAND_OFFSET) setCollapsedListKey(null);
  }

  return { isCollapsed: collapsedListKey === listKey, handleScroll };
}
