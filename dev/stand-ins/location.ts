import { delay } from 'es-toolkit';
import type { LocationService } from '~/services/location';
import { notify } from '~/stores/notices';
import { useControls } from '../controls';

const BIG_MEADOWS = { lat: 38.517, lon: -78.4362 };
const TIME_TO_FIX_MS = 150;

const mode = () => useControls.getState().gps;

export const location: LocationService = {
  async requestAccess() {
    const gps = mode();
    return gps === 'denied' || gps === 'off' ? gps : 'granted';
  },

  async currentFix() {
    do await delay(TIME_TO_FIX_MS);
    while (mode() === 'timeout');
    if (mode() === 'denied' || mode() === 'off') throw new Error('Location is unavailable');
    return { ...BIG_MEADOWS, accuracyM: mode() === 'poor' ? 240 : 8 };
  },

  openSettings: () => notify('A phone would open its settings here.'),
};
