import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Services } from '../services';

// An unknown state counts as online: the map's own deadline catches tiles that never come.
const isOnline = ({ isConnected, isInternetReachable }: NetworkState) =>
  isConnected !== false && isInternetReachable !== false;

export const watchConnection: Services['watchConnection'] = (report) => {
  // The first reading can take seconds, and must not follow a change or the end of the watch.
  let wantsFirstReading = true;
  const changes = addNetworkStateListener((state) => {
    wantsFirstReading = false;
    report(isOnline(state));
  });
  void getNetworkStateAsync()
    .catch((): NetworkState => ({}))
    .then((state) => wantsFirstReading && report(isOnline(state)));

  return () => {
    wantsFirstReading = false;
    changes.remove();
  };
};
