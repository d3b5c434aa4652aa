import * as Location from 'expo-location';
import { findFix } from '~/services/location';
import { location } from '~/services/phone/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function locateWith({ on = true, allowed = false, allows = true, accuracy = 8 }) {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(on);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: allowed });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: allows });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 38.5, longitude: -78.4, accuracy },
  });
  return findFix(location, () => {});
}

test('asks for permission, then for an accurate fix with no further dialog', async () => {
  expect(await locateWith({})).toEqual({ lat: 38.5, lon: -78.4, accuracyM: 8 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('a refusal is told apart from location being off, which iOS also reports as one', async () => {
  expect(await locateWith({ allows: false })).toBe('denied');
  expect(await locateWith({ allows: false, on: false })).toBe('off');
});

test('someone who has given permission is not asked again', async () => {
  await locateWith({ allowed: true });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([null, 0, -1])('an accuracy of %s is unknown', async (accuracy) => {
  expect(await locateWith({ accuracy })).toMatchObject({ accuracyM: null });
});
