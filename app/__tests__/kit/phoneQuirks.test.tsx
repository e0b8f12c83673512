import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { addDays, dayIn, instantAt } from '@hunting/core/dates';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import * as z from 'zod';
import { DateField, useZodForm } from '../../src/components/form';
import { LabelledInput } from '../../src/components/form/TextField';
import {
  Button,
  confirm,
  Screen,
  Sheet,
  Text,
  toast,
  useSheet,
} from '../../src/components/ui';
import { open, renderApp, renderPart } from '../support/app';
import { answer, pickDate, press } from '../support/forms';
import { persona, staff } from '../support/server';

describe.each([
  ['Pacific/Kiritimati', 0],
  ['Pacific/Pago_Pago', 23],
])('a picked date keeps its day on a phone in %s', (zone, hour) => {
  // Jest's own `process.env` is a copy, which the clock does not read.
  const { env } = runInThisContext('process');
  const usualZone = env.TZ;
  beforeEach(() => void (env.TZ = zone));
  afterEach(() => void (usualZone ? (env.TZ = usualZone) : delete env.TZ));

  test('the day that is picked is the day that is stored', async () => {
    function Picker() {
      const form = useZodForm(z.object({ day: z.string() }), {
        day: '2030-01-01',
      });
      return (
        <>
          <DateField control={form.control} name="day" label="Day" />
          <Text>{form.watch('day')}</Text>
        </>
      );
    }
    const picked = new Date(2030, 2, 15, hour, 30);
    expect(picked.getUTCDate()).not.toBe(15);
    await renderPart(<Picker />);
    await screen.findByText('1 Jan 2030');
    await pickDate('Day', picked);
    expect(await screen.findByText('2030-03-15')).toBeOnTheScreen();
  });
});

test('a form and its button end above the keyboard', async () => {
  const [header, height, keyboardTop] = [84, 700, 500];
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((report) => report(0, 0, 400, height, 0, header));
  await renderApp({ as: await persona('user') });
  await open('Verification');
  await screen.findByLabelText('National ID');

  const frame = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) =>
      within(view).queryByRole('button', { name: 'Send for verification' }),
    );
  const [padded] = frame.findAll(({ type }) => type === 'View');
  const layout = {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 400, height } },
  };
  await act(async () => {
    frame.parent.props.onLayout(layout);
    await padded.props.onLayout(layout);
  });
  await act(async () => {
    const shown =
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    DeviceEventEmitter.emit(shown, {
      endCoordinates: {
        screenX: 0,
        screenY: keyboardTop,
        width: 400,
        height: 344,
      },
    });
  });
  expect(padded).toHaveStyle({ paddingBottom: header + height - keyboardTop });
});

test('on iOS a focused multiline field is scrolled above the keyboard, and again as it grows', async () => {
  const place = { top: 500, height: 120 };
  const focused = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({
      measureLayout: (_, report) => report(0, place.top, 400, place.height),
    });
  await renderPart(
    <Screen>
      <LabelledInput label="Notes" multiline />
    </Screen>,
  );
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const { scrollTo } = scroller.instance;
  scrollTo.mockClear();
  const resize = (height) =>
    scroller.props.onLayout({ nativeEvent: { layout: { height } } });

  resize(700);
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  resize(300);
  place.height = 180;
  scroller.props.onContentSizeChange();
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  resize(200);
  focused.mockRestore();
  expect(scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 352 }], [{ y: 412 }]] : [],
  );
});

const openModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);

function Chooser({ onChoose }) {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet {...sheet.props} title="Source">
        <Button label="Choose" onPress={() => onChoose(sheet)} />
      </Sheet>
    </>
  );
}

describe('iOS shows nothing over a closing sheet', () => {
  test('a picker opens only when its sheet has gone', async () => {
    const openWhenPicking = [];
    await renderPart(
      <Chooser
        onChoose={(sheet) =>
          sheet.closeThen(() => openWhenPicking.push(openModals().length))
        }
      />,
    );
    await press('Open');
    await press('Choose');
    expect(openWhenPicking).toEqual([]);
    await waitFor(() => expect(openWhenPicking).toEqual([0]));
  });

  test('a question asked from a closing sheet waits for it, and is answered once it has gone too', async () => {
    const answers = [];
    async function closeAndAsk(sheet) {
      sheet.close();
      const sure = await confirm({
        title: 'Sure?',
        message: 'For good.',
        confirmLabel: 'Yes',
      });
      answers.push([sure, openModals().length]);
    }
    await renderPart(<Chooser onChoose={closeAndAsk} />);
    await press('Open');
    await press('Choose');
    await screen.findByText('For good.');
    expect(openModals()).toHaveLength(1);
    await answer('Sure?', 'Yes');
    await waitFor(() => expect(answers).toEqual([[true, 0]]));
  });
});

test('a toast shows over an open sheet, and outlives it', async () => {
  await renderPart(<Chooser onChoose={() => toast.error('Not copied')} />);
  await press('Open');
  await press('Choose');
  expect(within(openModals()[0]).getByText('Not copied')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(within(openModals()[0]).queryByText('Not copied')).toBeNull();
  expect(screen.getByText('Not copied')).toBeOnTheScreen();
});

test('a toast with an action runs it on a tap, and goes', async () => {
  const openRecord = jest.fn();
  await renderPart(<Text>Screen</Text>);
  act(() => toast.info('You have a place', undefined, openRecord));
  await press('You have a place');
  expect(openRecord).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('You have a place')).not.toBeOnTheScreen();
});

describe('Hermes lacks parts of what Node.js has', () => {
  const NOT_ON_EVERY_PHONE =
    /\bIntl\.(?!NumberFormat|Collator)|\bcrypto\.(subtle|random|get)|new TextDecoder\([^)]|\.toSorted\(|\b(Object|Map)\.groupBy|\bBuffer\.from|AbortSignal\.(timeout|any)/;

  test('no code on the phone uses what Node has and Hermes may lack', () => {
    const users = ['app/src', 'core/src']
      .map((folder) => path.resolve(__dirname, '../../..', folder))
      .flatMap((folder) =>
        readdirSync(folder, { recursive: true }).map((file) =>
          path.join(folder, file),
        ),
      )
      .filter((file) => /(?<!\.web)\.tsx?$/.test(file))
      .filter((file) => NOT_ON_EVERY_PHONE.test(readFileSync(file, 'utf8')));
    expect(users).toEqual([]);
  });

  test('the calendar needs no Intl for the federation’s time zone', async () => {
    const at = (days, time) =>
      instantAt('Europe/Madrid', addDays(dayIn('Europe/Madrid'), days), time);
    await (
      await staff()
    ).post('/events', {
      title: 'Count',
      category: 'other',
      starts_at: at(-1, '00:10'),
      ends_at: at(1, '23:40'),
    });
    const { Intl } = globalThis;
    globalThis.Intl = undefined;
    try {
      await renderApp();
      expect(await screen.findByText(/, 00:10 – .*, 23:40$/)).toBeOnTheScreen();
    } finally {
      globalThis.Intl = Intl;
    }
  });
});
