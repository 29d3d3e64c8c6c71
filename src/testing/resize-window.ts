import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Applies to mounted and later renders, until the next call or the end of the test file. */
export function resizeWindow(width: number): void {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}
