import { useState, type PointerEvent } from 'react';
import { anchorOf, MarkerArt } from '~/components/map/MarkerArt';
import type { MapMarker } from '~/services/map';

type Pixel = [number, number];

/** A shorter drag is a tap, and must not turn a GPS fix into a placed pin. */
const LEAST_DRAG = 4;

interface Props {
  marker: MapMarker;
  at: Pixel;
  onDrop: (at: Pixel) => void;
}

export function OutlineMarker({ marker, at, onDrop }: Props) {
  const [drag, setDrag] = useState<{ from: Pixel; by: Pixel }>();
  const [dx, dy] = drag?.by ?? [0, 0];
  const [left, top] = [at[0] + dx, at[1] + dy];
  const anchor = anchorOf(marker);

  const grab = (event: PointerEvent) => {
    event.currentTarget.setPointerCapture(event.pointerId);
    setDrag({ from: [event.clientX, event.clientY], by: [0, 0] });
  };
  const move = ({ clientX, clientY }: PointerEvent) => {
    if (drag) setDrag({ ...drag, by: [clientX - drag.from[0], clientY - drag.from[1]] });
  };
  const drop = () => {
    setDrag(undefined);
    if (Math.hypot(dx, dy) >= LEAST_DRAG) onDrop([left, top]);
  };

  return (
    <button
      data-testid="marker"
      data-position={`${marker.lat.toFixed(4)},${marker.lon.toFixed(4)}`}
      aria-label={marker.label}
      disabled={!marker.onPress && !marker.onDragEnd}
      className="absolute flex touch-none select-none"
      style={{ left, top, translate: `${-100 * anchor.x}% ${-100 * anchor.y}%` }}
      onClick={marker.onPress}
      onPointerDown={marker.onDragEnd && grab}
      onPointerMove={move}
      onPointerUp={drop}
    >
      <MarkerArt marker={marker} />
    </button>
  );
}
