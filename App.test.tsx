import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import { App } from './App';
import { quit, relaunch } from './jest/launch';
import { disk } from './jest/sqlite';
import { changeSettings } from './src/lib/state/settingsActions';

// These render the phone's components, where the browser tests render react-native-web's.

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

async function launch() {
  quit();
  render(<App />);
  await wait();
}

async function createProgression(...chords) {
  await press(/^Progressions/);
  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Chords to add'), chords.join(' '));
  fireEvent(screen.getByLabelText('Chords to add'), 'submitEditing');
  await press('Stop typing');
  await press('Voicing', 'radio');
}

const cards = () => screen.getAllByTestId('card').map((card) => card.props.accessibilityLabel);

beforeEach(async () => {
  jest.useRealTimers();
  await disk.reset();
  jest.useFakeTimers();
  jest.clearAllMocks();
});

// A browser draws text anywhere, but on a phone it is an error outside a Text.
const strayText = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? strayText(child) : node.type.endsWith('Text') ? [] : [child],
  );
const expectNoStrayText = () => expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);

test('all text is inside a Text', async () => {
  await launch();
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'C');
  expectNoStrayText();
  await press(/^Identify/);
  await createProgression('C', 'Am');
  for (const view of ['Voicing', 'Transition', 'Chart']) {
    await press(view, 'radio');
    expectNoStrayText();
  }
  await press('Settings');
  expectNoStrayText();
});

test('a left-handed player gets no board until it can be the mirrored one', async () => {
  await relaunch();
  await changeSettings({ leftHanded: true });
  quit();
  render(<App />);
  expect(screen.queryByTestId('board')).toBeNull();
  await wait();
  expect(screen.getByTestId('nut').props.x).toBeGreaterThan(300);
});

test('the board reads out its shape, and paging taps the hand unless haptics are off', async () => {
  await launch();
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'Bb');
  expect(screen.getByTestId('board')).toHaveAccessibleName(
    /^Bb\. String 6 muted\. String 5 fret 1, B flat\. /,
  );
  await press('Next voicing');
  expect(Haptics.trigger.mock.calls).toEqual([['impactLight']]);

  await press('Settings');
  await press('Haptics', 'switch');
  await press('Back');
  await press('Next voicing');
  expect(screen.getByText(/^3 \//)).toBeOnTheScreen();
  expect(Haptics.trigger).toHaveBeenCalledTimes(1);
});

test('a failed save keeps the screen as it is and says so until it is stored', async () => {
  await launch();
  disk.fails = () => true;
  await press('Settings');
  await press('Left-handed', 'switch');
  await wait(10_000);
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Left-handed' })).toBeChecked();
  disk.fails = () => false;
  await wait(2000);
  expect(screen.queryByText(/Couldn't save/)).toBeNull();
  expect(disk.dump().settings).toEqual([{ id: 'leftHanded', value: 'true' }]);
});

test('a database from a newer version brings a banner over a working app', async () => {
  disk.database.exec('PRAGMA user_version = 9');
  await launch();
  expect(screen.getByText(/from a newer version/)).toBeOnTheScreen();
  await createProgression('C');
  expect(cards()).toEqual(['1. C, x32010']);
});

test('a screen reader can move and remove cards, and delete a progression', async () => {
  const perform = async (element, actionName) => {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    await wait();
  };
  await launch();
  await createProgression('C', 'Am', 'G');
  await perform(screen.getAllByTestId('card')[0], 'later');
  await perform(screen.getAllByTestId('card')[2], 'delete');
  expect(cards()).toEqual(['1. Am, x02210', '2. C, x32010']);
  await press('Transition', 'radio');
  expect(screen.getByText('2 held, 1 moved')).toBeOnTheScreen();
  await press('Back');
  await perform(screen.getByText('Untitled'), 'delete');
  expect(screen.getByText('No progressions yet')).toBeOnTheScreen();
});

test('backgrounding the app ends playback and the wake lock', async () => {
  await launch();
  await createProgression('C', 'Am');
  await press('Play');
  expect(cards()[0]).toContain('playing');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
  expect(cards()[0]).not.toContain('playing');
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('tapping the Identify board names the shape, with a tap for each finger', async () => {
  await launch();
  await press(/^Identify/);
  for (const place of ['String 6, nut', 'String 5, fret 2']) await press(place);
  expect(screen.getAllByTestId('match')[0]).toHaveTextContent('E5');
  expect(Haptics.trigger).toHaveBeenCalledTimes(2);
});

test('VoiceOver is told of errors, pages and values, which live regions do not tell it', async () => {
  const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.at(-1)[0];
  await launch();
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'X');
  expect(said()).toMatch(/^Unknown root/);
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'C');
  await press('Next voicing');
  expect(said()).toMatch(/^2 of \d+, C · /);
  await press('Settings');
  await press('Increase Strum speed');
  expect(said()).toBe('35 ms');
  expect(screen.getByText(/iPhone’s own backup includes your data/)).toBeOnTheScreen();
});

test('an edit during playback acts on the tapped chord, and playback skips nothing', async () => {
  await launch();
  await createProgression('C', 'Am', 'F', 'G');
  const playing = () =>
    cards()
      .find((card) => card.includes('playing'))
      ?.split(',')[0];
  await press('Play');
  await press(/^4\. G/);
  await wait(2500);
  expect(playing()).toBe('2. Am');
  await press('Remove G');
  await press(/^1\. C/);
  await press('Remove C');
  expect(playing()).toBe('1. Am');
  await wait(1500);
  expect(playing()).toBe('2. F');
});
