import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 768;
const WIDE_MIN_WIDTH = 900;
const EXPANDED_RAIL_MIN_WIDTH = 1240;

/** `hasRail` replaces the tab bar with a side rail. `isWide` has room for columns side by side. */
export function useWindowLayout() {
  const { width } = useWindowDimensions();
  return {
    hasRail: width >= RAIL_MIN_WIDTH,
    isWide: width >= WIDE_MIN_WIDTH,
    isRailExpanded: width >= EXPANDED_RAIL_MIN_WIDTH,
  };
}
