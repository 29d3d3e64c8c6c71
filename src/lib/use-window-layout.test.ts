import { renderHook } from '@testing-library/react-native';

import { resizeWindow } from '@/src/testing/resize-window';

import { useWindowLayout } from './use-window-layout';

test.each([
  ['hasRail', 768],
  ['isWide', 900],
  ['isRailExpanded', 1240],
] as const)('%s starts at a width of %i', (flag, minWidth) => {
  resizeWindow(minWidth - 1);
  const { result } = renderHook(useWindowLayout);
  expect(result.current[flag]).toBe(false);

  resizeWindow(minWidth);

  expect(result.current[flag]).toBe(true);
});
