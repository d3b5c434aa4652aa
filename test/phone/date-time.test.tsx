import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SheetHost } from '~/components/sheets/SheetHost';
import { pickDateTime } from '~/services/phone/date-time';

/** Clocks across most of the United States skip this hour. */
const IN_THE_GAP = '2026-03-08T02:30';

/** The clock that a native picker shows for an instant. */
const shownBy = (instant, timeZone) =>
  new Date(instant).toLocaleString('sv', { timeZone: timeZone ?? 'America/New_York' });

const onPick = jest.fn();
afterEach(() => {
  jest.restoreAllMocks();
  onPick.mockClear();
});

describe('on iOS', () => {
  const picker = () => screen.UNSAFE_getByType('RNDateTimePicker');
  beforeEach(async () => {
    pickDateTime('2026-03-07T02:30', onPick);
    await renderAsync(<SheetHost />);
    const timestamp = picker().props.date + 24 * 60 * 60 * 1000;
    fireEvent(picker(), 'change', { nativeEvent: { timestamp } });
  });

  test('Done gives the clock that is shown, even one in a daylight-saving gap', () => {
    expect(shownBy(picker().props.date, picker().props.timeZoneName)).toBe('2026-03-08 02:30:00');
    fireEvent.press(screen.getByText('Done'));
    expect(onPick.mock.calls).toEqual([[IN_THE_GAP]]);
    expect(screen.queryByText('Done')).toBeNull();
  });

  test('closing the sheet changes nothing', () => {
    fireEvent.press(screen.getByLabelText('Close'));
    expect(onPick).not.toHaveBeenCalled();
  });
});

test('on Android a date and then a time are asked for, and only both make a choice', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const answer = (mode, showing, instant) => {
    const [dialog] = open.mock.lastCall;
    expect([dialog.mode, shownBy(dialog.value, dialog.timeZoneName)]).toEqual([mode, showing]);
    expect(onPick).not.toHaveBeenCalled();
    dialog.onValueChange({}, new Date(instant));
  };

  pickDateTime('2026-11-01T23:45', onPick);
  answer('date', '2026-11-01 23:45:00', '2026-03-08T23:45Z');
  answer('time', '2026-03-08 23:45:00', '2026-03-08T02:30Z');
  expect(onPick.mock.calls).toEqual([[IN_THE_GAP]]);
});
