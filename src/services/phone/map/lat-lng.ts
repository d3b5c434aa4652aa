import type { LatLng } from 'react-native-maps';
import type { Point } from '~/lib/map/camera';

export const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lon: longitude,
});
