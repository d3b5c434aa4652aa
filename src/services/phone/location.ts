import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { t } from '~/i18n';
import { reportFailure } from '~/stores/notices';
import type { LocationService } from '../location';

export const location: LocationService = {
  async requestAccess() {
    // Checked first, because iOS calls the permission denied while location is off.
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    // Asking again would press someone who chose approximate location to change their mind.
    if ((await Location.getForegroundPermissionsAsync()).granted) return 'granted';
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async currentFix() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would ask for network positioning, and on a refusal fail without trying GPS.
      mayShowUserSettingsDialog: false,
    });
    // For an unknown accuracy, Android gives zero and iOS a negative number.
    const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
    return { lat: coords.latitude, lon: coords.longitude, accuracyM };
  },

  openSettings: () => void Linking.openSettings().catch(reportFailure(t('failed.openPage'))),
};
