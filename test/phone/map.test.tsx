import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { GoogleMap } from '~/services/phone/map/GoogleMap';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  class MapView extends require('react').Component {
    render() {
      return this.props.children;
    }
  }
  Object.assign(MapView.prototype, { animateCamera: jest.fn(), getCamera: jest.fn() });
  return { __esModule: true, default: MapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});
jest.useFakeTimers();

const VIRGINIA = { lat: 38.5, lon: -78.4, zoom: 9.3 };
const OREGON = { lat: 44, lon: -122, zoom: 12 };
const TAPPED = { coordinate: { latitude: 40, longitude: -80 } };

const { animateCamera, getCamera } = NativeMap.prototype;
const [onCameraChange, onPress] = [jest.fn(), jest.fn()];
const mapWith = (props) => (
  <GoogleMap
    camera={VIRGINIA}
    markers={[]}
    onCameraChange={onCameraChange}
    onPress={onPress}
    {...props}
  />
);
const pin = (id, more) => ({ id, lat: 38, lon: -78, count: 1, label: id, ...more });
const markers = () => screen.UNSAFE_queryAllByType(Marker);
const emit = (event, nativeEvent) =>
  act(async () => void screen.UNSAFE_getByType(NativeMap).props[event]({ nativeEvent }));
const nativeCamera = ({ lat, lon, zoom }) => ({ center: { latitude: lat, longitude: lon }, zoom });

function restAt(camera) {
  getCamera.mockResolvedValue(nativeCamera(camera));
  return emit('onRegionChangeComplete');
}

function show(props) {
  render(mapWith(props));
  return emit('onMapReady');
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  useIsFocused.mockReturnValue(true);
});

describe('the camera', () => {
  test('a pan is reported once, and is not sent back to the map', async () => {
    await show();
    await restAt(OREGON);
    screen.rerender(mapWith({ camera: OREGON }));
    await restAt(OREGON);
    expect(onCameraChange.mock.calls).toEqual([[OREGON]]);
    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('a new camera moves the map once, and its rounded arrival is not reported', async () => {
    await show({ camera: OREGON });
    screen.rerender(mapWith({ camera: VIRGINIA }));
    screen.rerender(mapWith({ camera: { ...VIRGINIA } }));
    await restAt({ lat: 38.5000001, lon: -78.3999999, zoom: Math.fround(9.3) });
    expect(animateCamera.mock.calls).toMatchObject([[nativeCamera(VIRGINIA), {}]]);
    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('a camera given before the map is ready is not lost', async () => {
    render(mapWith());
    screen.rerender(mapWith({ camera: OREGON }));
    expect(animateCamera).not.toHaveBeenCalled();
    await emit('onMapReady');
    expect(animateCamera.mock.lastCall[0]).toMatchObject(nativeCamera(OREGON));
  });

  test('a reading that a new camera overtook is dropped', async () => {
    await show();
    let answer;
    getCamera.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await emit('onRegionChangeComplete');
    screen.rerender(mapWith({ camera: OREGON }));
    await act(async () => answer(nativeCamera({ ...VIRGINIA, zoom: 5 })));
    expect(onCameraChange).not.toHaveBeenCalled();
  });
});

test('a tap on the ground or a point of interest is a map tap; one on a marker is not', async () => {
  const onMarker = jest.fn();
  await show({ markers: [pin('oak', { onPress: onMarker })] });
  fireEvent.press(markers()[0]);
  await emit('onPress', { ...TAPPED, action: 'marker-press' });
  expect(onMarker).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();

  await emit('onPress', { ...TAPPED, action: 'press' });
  await emit('onPoiClick', TAPPED);
  expect(onPress.mock.calls).toEqual([[{ lat: 40, lon: -80 }], [{ lat: 40, lon: -80 }]]);
});

describe('markers', () => {
  test('only a pin that listens can be dragged', async () => {
    const onDragEnd = jest.fn();
    await show({ markers: [pin('oak'), pin('elm', { onDragEnd })] });
    expect(markers().map(({ props }) => props.draggable)).toEqual([false, true]);
    fireEvent(markers()[1], 'dragEnd', { nativeEvent: TAPPED });
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 40, lon: -80 });
  });

  test.each([
    [{ lat: 39 }, false],
    [{ selected: true }, true],
    [{ count: 3 }, true],
  ])('once painted, a change of %j redraws: %s', async (change, redrawn) => {
    await show({ markers: [pin('oak')] });
    fireEvent(markers()[0].children[0], 'layout');
    expect(markers()[0].props.tracksViewChanges).toBe(true);
    act(() => jest.runOnlyPendingTimers());
    expect(markers()[0].props.tracksViewChanges).toBe(false);

    screen.rerender(mapWith({ markers: [pin('oak', change)] }));
    expect(markers()[0].props.tracksViewChanges).toBe(redrawn);
  });

  test('those that stay keep their order, and newcomers go last', async () => {
    await show({ markers: [pin('ash'), pin('elm'), pin('oak')] });
    screen.rerender(mapWith({ markers: [pin('yew'), pin('oak'), pin('ash')] }));
    expect(markers().map(({ props }) => props.identifier)).toEqual(['ash', 'oak', 'yew']);
  });
});

test.each([
  ['android', 0],
  ['ios', 1],
])('a covered screen on %s holds %i maps', (os, count) => {
  jest.replaceProperty(Platform, 'OS', os);
  useIsFocused.mockReturnValue(false);
  render(mapWith());
  expect(screen.UNSAFE_queryAllByType(NativeMap)).toHaveLength(count);
});
