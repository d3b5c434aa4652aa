import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { App } from '~/App';
import { useEditor } from '~/stores/editor/state';
import { useGuide } from '~/stores/guide';
import { useTypedNotes } from '~/stores/notes';
import { useNotices } from '~/stores/notices';
import { queryClient } from '~/stores/queries';
import { useSettings } from '~/stores/settings';
import { useSheet } from '~/stores/sheet';
import { useSightingView } from '~/stores/sightings';
import { Phone } from './phone';
import { addSightings } from './sightings';
import { control, fire, happen, tap, type } from './user';

const MEMORY = [
  useEditor,
  useGuide,
  useTypedNotes,
  useNotices,
  useSettings,
  useSheet,
  useSightingView,
];

/** A new one for each test. */
export let phone;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2026-10-13T06:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'requestAnimationFrame', 'cancelAnimationFrame'],
  });
  await AsyncStorage.clear();
  // The hint slides a row by its measured width, which Reanimated cannot do under Jest.
  await AsyncStorage.setItem('swipe_hint', 'shown');
  phone = new Phone();
});

/** Starts the app with nothing in memory, after adding any given sightings to its log. */
export async function launch(sightings) {
  if (sightings) await addSightings(await phone.logFile.start(), sightings);
  await phone.logFile.disconnect();
  jest.clearAllTimers();
  queryClient.clear();
  for (const store of MEMORY) store.setState(store.getInitialState(), true);
  phone.searches = [];
  render(<App services={phone.services} />);
  await happen();
}

export async function restart() {
  screen.unmount();
  await launch();
}

export const storedSightings = async () => (await phone.logFile.tables()).sighting;

export async function openSpecies(name) {
  await tap('Guide');
  await type('Search species', name);
  await tap(name);
}

export async function startSighting() {
  await openSpecies('Acer saccharum');
  await tap('Add sighting');
}

export const GOOD_FIX = { lat: 38.517, lon: -78.436, accuracyM: 8 };

/** Answers the oldest search for a fix. */
export const deliverFix = (fix = GOOD_FIX) => happen(() => phone.searches.shift().resolve(fix));

export const tapMap = (point) => fire(screen.getByTestId('map'), 'tap', point);

/** Deletes the row that shows this text, by the action that its swipe also runs. */
export const deleteRow = (text) => fire(control(text), 'accessibilityAction');
