import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  confirmDialog,
  dateDialog,
  dismissDialog,
  selectInDialog,
} from '../../test/nativeModules/datePicker';
import type { DayPickerProps } from '../services/types';
import { TapGuardProvider } from '../ui/TapGuard';
import { DayPicker } from './DayPicker';

const onPick = jest.fn();
const onCancel = jest.fn();
const mockLogError = jest.fn();

jest.mock('../services/ServicesContext', () => ({
  useServices: () => ({ logError: mockLogError }),
}));
jest.mock('../text/TextProvider', () => ({
  useText: () => ({ common: { cancel: 'Cancel', done: 'Done' } }),
}));

const aPicker = (props: Partial<DayPickerProps> = {}) => (
  <TapGuardProvider>
    <DayPicker
      day="2026-06-15"
      earliest="2020-01-01"
      latest="2026-12-31"
      onPick={onPick}
      onCancel={onCancel}
      {...props}
    />
  </TapGuardProvider>
);

/** In the phone's own time zone. */
const instant = (day: string, time = '12:00') => new Date(`${day}T${time}`).getTime();

const calendar = () => screen.root.findByProps({ displayIOS: 'inline' });
const press = async (name: string) => fireEvent.press(screen.getByRole('button', { name }));

const iosUser = {
  sees: () => calendar().props,
  selects: (timestamp: number) => fireEvent(calendar(), 'change', { nativeEvent: { timestamp } }),
  confirms: () => press('Done'),
  cancels: () => press('Cancel'),
};

const androidUser = {
  sees: () => dateDialog.shown,
  selects: selectInDialog,
  confirms: () => act(async () => confirmDialog()),
  cancels: () => act(async () => dismissDialog()),
};

const user = Platform.OS === 'ios' ? iosUser : androidUser;

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  // So that one test's tap and the next one's are not a double tap.
  jest.advanceTimersByTime(5000);
});

test('confirming at once picks the day that it opened on', async () => {
  render(aPicker());
  await user.confirms();

  expect(onPick.mock.calls).toEqual([['2026-06-15']]);
});

test.each(['00:00', '23:59'])('a day that the phone reports at %s stays that day', async (time) => {
  render(aPicker());
  user.selects(instant('2026-03-01', time));
  await user.confirms();

  expect(onPick.mock.calls).toEqual([['2026-03-01']]);
});

test('the limits reach the phone as noon in its own time zone', () => {
  render(aPicker());

  expect(user.sees()).toMatchObject({
    minimumDate: instant('2020-01-01'),
    maximumDate: instant('2026-12-31'),
  });
});

test.each([
  ['2019-05-05', '2020-01-01'],
  ['2030-05-05', '2026-12-31'],
])('given %s, beyond its limits, it opens on %s', async (day, nearest) => {
  render(aPicker({ day }));
  await user.confirms();

  expect(onPick.mock.calls).toEqual([[nearest]]);
});

test('cancelling picks nothing', async () => {
  render(aPicker());
  user.selects(instant('2026-03-01'));
  await user.cancels();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

test('the selection outlasts a render of the form behind it', async () => {
  const newOnPick = jest.fn();
  render(aPicker());
  user.selects(instant('2026-03-01'));
  screen.rerender(aPicker({ onPick: newOnPick }));
  await user.confirms();

  expect(newOnPick.mock.calls).toEqual([['2026-03-01']]);
});

if (Platform.OS === 'android') {
  test('unmounting closes the dialog without an outcome', async () => {
    render(aPicker());
    await act(async () => screen.unmount());

    expect(dateDialog.shown).toBeNull();
    expect(onCancel).not.toHaveBeenCalled();
  });

  test('a dialog that cannot open is logged, and counts as cancelled', async () => {
    dateDialog.hasActivity = false;
    render(aPicker());

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    expect(mockLogError).toHaveBeenCalledWith(expect.objectContaining({ code: 'E_NO_ACTIVITY' }));
  });
}
