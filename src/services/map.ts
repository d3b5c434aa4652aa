import type { Camera, Point } from '~/lib/map/camera';

export interface MapMarker extends Point {
  id: string;
  /** More than one draws a cluster; one draws a pin. */
  count: number;
  /** What a screen reader says. */
  label: string;
  selected?: boolean;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (point: Point) => void;
}

/** A map that fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever it differs from what the map last reported. */
  camera: Camera;
  markers: MapMarker[];
  /** Called once a pan or zoom has come to rest. */
  onCameraChange?: (camera: Camera) => void;
  onPress?: (point: Point) => void;
  /** Called when the map has drawn its ground. */
  onLoad?: () => void;
}
