import { setImmediate as settle } from 'node:timers/promises';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { watchConnection } from '~/services/phone/connection';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

function watch(firstReading) {
  const listeners = new Set();
  addNetworkStateListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  getNetworkStateAsync.mockImplementation(async () => firstReading);
  const reports = [];
  const stop = watchConnection((online) => reports.push(online));
  return { reports, stop, change: (state) => listeners.forEach((listener) => listener(state)) };
}

test('reports the state now and at each change; Wi-Fi with no internet is offline', async () => {
  const { reports, change } = watch(OFFLINE);
  await settle();
  change(ONLINE);
  change({ isConnected: true, isInternetReachable: false });
  expect(reports).toEqual([false, true, false]);
});

test('a slow first reading does not undo a change', async () => {
  const { reports, change } = watch(ONLINE);
  change(OFFLINE);
  await settle();
  expect(reports).toEqual([false]);
});

test('a state that cannot be read counts as online', async () => {
  const { reports } = watch(Promise.reject(new Error('Unavailable')));
  await settle();
  expect(reports).toEqual([true]);
});

test('nothing is reported once stopped', async () => {
  const { reports, change, stop } = watch(ONLINE);
  stop();
  change(OFFLINE);
  await settle();
  expect(reports).toEqual([]);
});
