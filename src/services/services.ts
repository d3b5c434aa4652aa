import type { ImageProps } from 'expo-image';
import type { ComponentType } from 'react';
import type { Database } from '~/db/database';
import type { WallClock } from '~/lib/sightings/timestamps';
import type { LocationService } from './location';
import type { MapViewProps } from './map';

/** All that the app needs from the device. The entry point hands it in. */
export interface Services {
  /** Installs the bundled catalogue if need be, and opens it. */
  openCatalogue(): Promise<Database>;
  openLog(): Promise<Database>;
  /** The bundled image at a path under assets/. */
  pictureSource(file: string): ImageProps['source'];
  location: LocationService;
  /** Reports whether there is a connection, now and at each change. Returns how to stop. */
  watchConnection(report: (online: boolean) => void): () => void;
  /** Null in a build that has no Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Calls back once with the user's choice, or never if they cancel. */
  pickDateTime(current: WallClock, onPick: (picked: WallClock) => void): void;
}
