import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { dateDialog } from '../../__mocks__/device/dateDialog';

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const questionOf = (title: string) =>
  screen
    .UNSAFE_queryAllByType(Modal)
    .find(({ props }) => props['aria-label'] === title);

/** Answers a `confirm` question, whose button may be named like the one that asked. */
export async function answer(title: string, button: string) {
  await screen.findByRole('heading', { name: title });
  fireEvent.press(
    within(questionOf(title)).getByRole('button', { name: button }),
  );
}

/** No other question can be asked until this one has wholly gone. */
export async function untilAnswered(title: string) {
  await waitFor(() => expect(questionOf(title) === undefined).toBe(true));
}

export async function chooseOption(label: string, option: string | RegExp) {
  // The dropdown opens only once it knows where it is.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((report) => report(0, 100, 300, 50));
  await press(new RegExp(`^${label}: `));
  await press(option, 'radio');
}

/** Sets the platform's picker to a moment of the phone's own clock. */
export async function pickDate(label: string, date: Date) {
  await press(new RegExp(`^${label}: `));
  if (Platform.OS === 'android')
    return act(async () => dateDialog.choose(date));
  fireEvent(await screen.findByTestId('date-wheel'), 'change', {
    nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
  });
  await press('Done');
  await waitFor(() =>
    expect(screen.queryByTestId('date-wheel')).not.toBeOnTheScreen(),
  );
}
