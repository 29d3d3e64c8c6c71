import { useImperativeHandle, useRef } from 'react';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';

import { DOHA_COORDINATES, type Coordinates } from '@/src/lib/coordinates';
import type { MapPicker, MapPickerViewProps } from '@/src/services/types';
import { colors } from '@/src/theme/colors';

const CITY_SPAN_DEGREES = 0.12;
const STREET_SPAN_DEGREES = 0.005;

function buildRegion({ lat, lng }: Coordinates, spanDegrees: number): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

/** With `scrollEnabled`, the native map takes the touches that start on it away from a parent scroll view. */
function MapPickerView({ pin, onPinChange, label, style, ref }: MapPickerViewProps) {
  const mapRef = useRef<MapView>(null);
  const isEditable = onPinChange !== undefined;

  useImperativeHandle(ref, () => ({
    centerOn: (coordinates) => mapRef.current?.animateToRegion(buildRegion(coordinates, STREET_SPAN_DEGREES)),
  }));

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={pin ? buildRegion(pin, STREET_SPAN_DEGREES) : buildRegion(DOHA_COORDINATES, CITY_SPAN_DEGREES)}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
      onPress={movePin}
      // Google Maps reports a tap on the label of a shop or mall here, and not through `onPress`.
      onPoiClick={movePin}
      style={style}
    >
      {pin && (
        <Marker
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={colors.brand}
          draggable={isEditable}
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}

export const mapPicker: MapPicker = { View: MapPickerView };
