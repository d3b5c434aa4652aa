import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { FRAME, layOut } from './layout';

/** A write leads to a read, which draws a list, which is measured and draws its rows. */
const SETTLING_ROUNDS = 5;

/** Lets something happen, then lets the app finish all that follows from it. */
export async function happen(event = () => {}) {
  await act(async () => event());
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    await act(async () => {
      layOut();
      await jest.advanceTimersByTimeAsync(1);
    });
  }
}

export const wait = (seconds) => happen(() => jest.advanceTimersByTimeAsync(seconds * 1000));

export const fire = (element, ...event) => happen(() => void fireEvent(element, ...event));

/** The control with this label or text. Of several, the last drawn, which is the one on top. */
export const control = (name) =>
  screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);

export async function tap(...names) {
  for (const name of names) await fire(control(name), 'press');
}

export const type = (label, text) => fire(control(label), 'changeText', text);

const textsOf = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(textsOf));

/** The first line of each element with this test id. Icons are glyphs, and are passed over. */
export const firstLines = (testID) =>
  screen.queryAllByTestId(testID).map((node) => textsOf(node).find((text) => /\w/.test(text)));

/** Whether this text is on the screen in front. */
export const sees = (text) => screen.queryAllByText(text).length > 0;

const FARTHEST_SCROLL = 10 * FRAME.height;

/** Scrolls the list on top until it draws this text. */
export async function scrollTo(text) {
  const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  for (let y = FRAME.height; y < FARTHEST_SCROLL && !sees(text); y += FRAME.height) {
    const nativeEvent = { contentOffset: { x: 0, y }, layoutMeasurement: FRAME };
    await happen(() => list.props.onScroll({ nativeEvent }));
  }
}
