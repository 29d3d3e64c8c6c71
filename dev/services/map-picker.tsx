import { useImperativeHandle, useRef, useState, type PointerEvent } from 'react';
import { View } from 'react-native';

import { DOHA_COORDINATES } from '@/src/lib/coordinates';
import type { MapPicker, MapPickerViewProps } from '@/src/services/types';
import { colors } from '@/src/theme/colors';

import { DohaDrawing, toCoordinates, toPoint, type Point } from './doha-drawing';

const TAP_TOLERANCE_PIXELS = 4;
const PIN_PATH = 'M0 0C-4 -10 -14 -16 -14 -27A14 14 0 1 1 14 -27C14 -16 4 -10 0 0Z';

interface Drag {
  /** Relative to the centre of the view. */
  pointerStart: Point;
  centerStart: Point;
  /** Set when the drag started on the pin. */
  pinStart: Point | null;
}

function getPointerOffset({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const { x, y, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - x - width / 2, y: clientY - y - height / 2 };
}

/** A tap places the pin, a drag on the pin moves it, and any other drag pans the drawing. */
function MapPickerView({ pin, onPinChange, label, style, ref }: MapPickerViewProps) {
  const [center, setCenter] = useState(toPoint(pin ?? DOHA_COORDINATES));
  const dragRef = useRef<Drag | null>(null);
  const pinPoint = pin && toPoint(pin);

  useImperativeHandle(ref, () => ({ centerOn: (coordinates) => setCenter(toPoint(coordinates)) }));

  function startDrag(event: PointerEvent): void {
    if (!onPinChange) return;
    const isOnPin = (event.target as Element).closest('[data-testid="map-pin"]') !== null;
    dragRef.current = {
      pointerStart: getPointerOffset(event),
      centerStart: center,
      pinStart: isOnPin ? pinPoint : null,
    };
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  function continueDrag(event: PointerEvent): void {
    if (!dragRef.current) return;
    const { pointerStart, centerStart, pinStart } = dragRef.current;
    const { x, y } = getPointerOffset(event);
    const [deltaX, deltaY] = [x - pointerStart.x, y - pointerStart.y];
    if (pinStart) onPinChange?.(toCoordinates({ x: pinStart.x + deltaX, y: pinStart.y + deltaY }));
    else setCenter({ x: centerStart.x - deltaX, y: centerStart.y - deltaY });
  }

  function endDrag(event: PointerEvent): void {
    const drag = dragRef.current;
    dragRef.current = null;
    if (!drag || drag.pinStart) return;
    const { x, y } = getPointerOffset(event);
    const isTap = Math.hypot(x - drag.pointerStart.x, y - drag.pointerStart.y) <= TAP_TOLERANCE_PIXELS;
    if (isTap) onPinChange?.(toCoordinates({ x: center.x + x, y: center.y + y }));
  }

  return (
    <View style={style}>
      <svg
        role="img"
        aria-label={label}
        width="100%"
        height="100%"
        style={{ position: 'absolute', userSelect: 'none', touchAction: onPinChange ? 'none' : 'auto' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
      >
        <svg x="50%" y="50%" overflow="visible">
          <g transform={`translate(${-center.x} ${-center.y})`}>
            <DohaDrawing />
            {pinPoint && (
              <g data-testid="map-pin" transform={`translate(${pinPoint.x} ${pinPoint.y})`} cursor="grab">
                <ellipse rx={8} ry={3} fill={colors.backdrop} />
                <path d={PIN_PATH} fill={colors.brand} stroke={colors.onBrand} strokeWidth={2} />
                <circle cy={-27} r={5} fill={colors.onBrand} />
              </g>
            )}
          </g>
        </svg>
      </svg>
    </View>
  );
}

export const mapPicker: MapPicker = { View: MapPickerView };
