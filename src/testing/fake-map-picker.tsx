import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapPickerViewProps } from '@/src/services/types';

/** Tests move the pin with `fireEvent(screen.getByTestId('map'), 'pinChange', coordinates)`. */
export function createFakeMapPicker() {
  const centerOn = jest.fn();

  function FakeMapView({ ref, ...props }: MapPickerViewProps) {
    useImperativeHandle(ref, () => ({ centerOn }));
    return <View testID="map" {...props} />;
  }

  return { View: FakeMapView, centerOn };
}
