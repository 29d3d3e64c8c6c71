import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapPickerHandle, MapPickerViewProps } from '@/src/services/types';

import { mapPicker } from './map-picker';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { lat: 25.2847, lng: 51.5052 };
const MAP_EVENT = { nativeEvent: { coordinate: { latitude: 25.39, longitude: 51.53 } } };

function renderMap(props: Partial<MapPickerViewProps>) {
  const animateToRegion = jest.fn();
  render(<mapPicker.View pin={null} label="Map" {...props} />, { createNodeMock: () => ({ animateToRegion }) });
  const [marker] = screen.root.findAll((node: { type: unknown }) => node.type === 'Marker');
  return { map: screen.root, marker, animateToRegion };
}

test('starts on Doha, with no marker, when pin is null', () => {
  const { map, marker } = renderMap({});

  expect(map.props.initialRegion).toMatchObject({ latitude: 25.3, longitude: 51.525 });
  expect(marker).toBeUndefined();
});

test('starts on the pin', () => {
  expect(renderMap({ pin: PIN }).map.props.initialRegion).toMatchObject({ latitude: PIN.lat, longitude: PIN.lng });
});

test.each(['press', 'poiClick'])('reports the coordinates of a %s event', (eventName) => {
  const onPinChange = jest.fn();

  fireEvent(renderMap({ onPinChange }).map, eventName, MAP_EVENT);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 25.39, lng: 51.53 });
});

test('reports where the marker was dropped', () => {
  const onPinChange = jest.fn();

  fireEvent(renderMap({ pin: PIN, onPinChange }).marker!, 'dragEnd', MAP_EVENT);

  expect(onPinChange).toHaveBeenCalledWith({ lat: 25.39, lng: 51.53 });
});

test('is read-only without onPinChange', () => {
  const { map, marker } = renderMap({ pin: PIN });

  expect(map).toHaveProp('scrollEnabled', false);
  expect(marker).toHaveProp('draggable', false);
});

test('centerOn moves the camera', () => {
  const ref = createRef<MapPickerHandle>();
  const { animateToRegion } = renderMap({ ref });

  ref.current?.centerOn(PIN);

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: PIN.lat, longitude: PIN.lng }));
});
