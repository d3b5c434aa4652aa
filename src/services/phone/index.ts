import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { openCatalogue } from './catalogue/open-catalogue';
import { watchConnection } from './connection';
import { pickDateTime } from './date-time';
import { location } from './location';
import { GoogleMap } from './map/GoogleMap';
import { pictureSource } from './pictures';

// Set by app.config.ts. Android crashes if a map is mounted without a key.
const hasMapsKey = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;

export const phoneServices: Services = {
  openCatalogue,
  openLog: () => openDatabaseAsync('log.db'),
  pictureSource,
  location,
  watchConnection,
  MapView: hasMapsKey ? GoogleMap : null,
  pickDateTime,
};
