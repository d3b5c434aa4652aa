import { isPlaceholder } from '~/lib/map/coordinates';
import type { Fix } from '~/lib/sightings/sighting';

export interface LocationService {
  /** Asks the user if need be. `off` means that location is switched off for the whole phone. */
  requestAccess(): Promise<'granted' | 'denied' | 'off'>;
  /** May take any time, and rejects when the phone gives up. */
  currentFix(): Promise<Fix>;
  /** Opens the place in the phone's settings where access is granted. */
  openSettings(): void;
}

export type NoFix = 'denied' | 'off' | 'failed';

const SLOW_AFTER_MS = 15_000;

/** Looks for one fix. `onSlow` is called after 15 s of looking, and the search goes on. */
export async function findFix(location: LocationService, onSlow: () => void): Promise<Fix | NoFix> {
  let clock: ReturnType<typeof setTimeout> | undefined;
  try {
    const access = await location.requestAccess();
    if (access !== 'granted') return access;
    clock = setTimeout(onSlow, SLOW_AFTER_MS);
    const began = Date.now();
    const fix = await location.currentFix();
    // Timers stand still while the phone sleeps.
    if (Date.now() - began > SLOW_AFTER_MS) onSlow();
    return isPlaceholder(fix) ? 'failed' : fix;
  } catch {
    return 'failed';
  } finally {
    clearTimeout(clock);
  }
}
