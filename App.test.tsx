import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, Appearance, AppState, Dimensions, StatusBar } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import { App } from './App';
import { phone } from './jest/files';
import { quit, relaunch } from './jest/launch';
import { disk } from './jest/sqlite';
import { useData } from './src/lib/state/data';
import { changeSettings } from './src/lib/state/settingsActions';

// These render the phone's components, where the browser tests render react-native-web's.

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name, role = 'button', ms = 500) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait(ms);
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
  phone.reset();
  Dimensions.set({ window: PHONE });
  jest.useFakeTimers();
  jest.clearAllMocks();
});

// A browser draws text anywhere, but on a phone it is an error outside a Text.
const strayText = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? strayText(child) : node.type.endsWith('Text') ? [] : [child],
  );
const expectNoStrayText = () => expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);

test.each([
  [390, 844],
  [844, 390],
  [820, 1180],
])('at %d x %d, all text is inside a Text', async (width, height) => {
  Dimensions.set({ window: { ...PHONE, width, height } });
  await launch();
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'C');
  await wait();
  await press('Star this shape');
  expectNoStrayText();
  await press(/^Identify/);
  await createProgression('Oh [C]la', '[Am7]la');
  for (const view of screen.getAllByRole('radio', { name: /^(Chart|Voicing|Transition)$/ })) {
    fireEvent.press(view);
    await wait();
    expectNoStrayText();
  }
  await press('Voicing', 'radio');
  for (const taps of [
    [/^Practice/],
    [/^More for/, 'Fingers'],
    [/^Show all/],
    [/^Style/],
    ...['Sections', 'Print or share', 'Simplify'].map((item) => ['Song menu', item]),
  ]) {
    for (const name of taps) {
      await press(name);
      expectNoStrayText();
    }
    await press('Close');
  }
  fireEvent.press(screen.getAllByRole('radio', { name: /^(Chart|Voicing)$/ })[0]);
  for (const name of [
    /^Key, capo/,
    'Close',
    'Play',
    'Stop',
    'Stand',
    'Play',
    'View and speed',
    'Close',
    'Back',
    'Back',
  ]) {
    await press(name);
    expectNoStrayText();
  }
  await press('Sets', 'radio');
  for (const name of [
    'New set',
    'Add songs',
    'Untitled',
    'Close',
    'Stand',
    'Back',
    'Back',
    'Settings',
    'My shapes',
  ]) {
    await press(name);
    expectNoStrayText();
  }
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
  await wait();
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
  expect(screen.getByText('Am to C · 2 held, 1 moved')).toBeOnTheScreen();
  await press('Back');
  await perform(screen.getByText('Untitled'), 'delete');
  expect(screen.getByText('No progressions yet')).toBeOnTheScreen();
});

test('a screen reader can move sections, as far as the ends', async () => {
  const passes = () => screen.getAllByTestId('pass');
  await launch();
  await press(/^Progressions/);
  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Chords to add'), '[Verse]\nC G\n[Chorus]\nF Am');
  for (const name of ['Add 4 chords', 'Song menu', 'Sections']) await press(name);
  for (const [at, actionName] of [
    [1, 'later'],
    [1, 'earlier'],
    [0, 'earlier'],
  ]) {
    fireEvent(passes()[at], 'accessibilityAction', { nativeEvent: { actionName } });
    await wait();
  }
  expect(passes()[0]).toBeChecked();
  expect(passes()[0]).toHaveTextContent(/Chorus/);
  expect(passes()[1]).toHaveTextContent(/Verse/);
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
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'Q');
  expect(said()).toMatch(/^Unknown root/);
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'C');
  await wait();
  await press('Next voicing');
  expect(said()).toMatch(/^2, C · /);
  await press('Settings');
  await press('Increase Strum speed');
  expect(said()).toBe('12');
  expect(screen.getByText('25 ms between strings')).toBeOnTheScreen();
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
  for (const name of ['More for G', 'Remove', /^1\. C/, 'More for C', 'Remove'])
    await press(name, 'button', 400);
  expect(playing()).toBe('1. Am');
  await wait(1500);
  expect(playing()).toBe('2. F');
});

test('a song is shared as a PDF and as ChordPro, and the copies go at the next launch', async () => {
  await launch();
  await createProgression('C', 'Am');
  fireEvent.changeText(screen.getByLabelText('Progression name'), 'AC/DC <3 🎸');
  await press('Song menu');
  await press('Print or share');
  await press('A4', 'radio');
  for (const action of ['Share as PDF', 'Share as PDF', 'Share as ChordPro']) await press(action);
  expect(phone.shared).toMatchObject([
    { name: 'AC DC 3 🎸.pdf', mimeType: 'application/pdf', text: '%PDF' },
    { name: 'AC DC 3 🎸.pdf' },
    { name: 'AC DC 3 🎸.cho', text: expect.stringContaining('{title: AC/DC <3 🎸}') },
  ]);
  expect(phone.printed[0]).toMatchObject({ width: 595, height: 842, margins: { left: 40 } });
  expect(phone.printed[0].html).not.toContain('@page');
  screen.unmount();
  await launch();
  expect(phone.files.size).toBe(0);
});

test('cancelling the print dialog is no failure, though iOS reports it as one', async () => {
  await launch();
  await createProgression('C');
  await press('Song menu');
  await press('Print or share');
  await press('Print');
  expect(phone.printed[0].html).toContain('<figure');
  phone.printError = 'ERR_PRINT_INCOMPLETE';
  await press('Print');
  expect(screen.queryAllByText("Couldn't print")).toEqual([]);
  phone.printError = 'ERR_PRINTING_JOB_FAILED';
  await press('Print');
  expect(screen.getAllByText("Couldn't print")).not.toEqual([]);
});

test('a file is previewed and opened under its own name, and cancelling opens nothing', async () => {
  await launch();
  await press(/^Progressions/);
  await press('Open files');
  expect(screen.getByText('No progressions yet')).toBeOnTheScreen();
  const content = Buffer.from('\ufeff{define: G frets 355433}\r\n[G]la [C]la', 'utf16le');
  phone.chosen = { name: 'Für Anna.cho', content };
  await press('Open files');
  await press('Add 2 chords');
  await press('Voicing', 'radio');
  expect(cards()).toEqual(['1. G, 355433, pinned', '2. C, x32010']);
  expect(screen.getByLabelText('Progression name')).toHaveDisplayValue('Für Anna');
});

test('Clear all data offers a backup, which restores', async () => {
  await launch();
  await createProgression('C');
  await press('Song menu');
  await press('Settings');
  for (const action of ['Clear all data', 'Back up first', 'Delete everything'])
    await press(action);
  expect(disk.dump().progressions).toEqual([]);
  phone.chosen = { name: phone.shared[0].name, content: phone.shared[0].text };
  await press('Restore');
  await press('Choose a file');
  expect(screen.getByText('1 new: Untitled')).toBeOnTheScreen();
  expectNoStrayText();
  await press('Add to this app');
  expect(disk.dump().progressions).toMatchObject([{ chords: 'C' }]);
});

test("the launch screen stays until the player's theme is drawn, and the phone is told of it", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await relaunch();
  await changeSettings({ theme: 'dark' });
  quit();
  render(<App />);
  expect(hide).not.toHaveBeenCalled();
  await wait();
  expect([hide.mock.calls.length, setScheme.mock.calls]).toEqual([1, [['dark']]]);
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  await press('Settings');
  await press('System', 'radio');
  expect(setScheme).toHaveBeenLastCalledWith('unspecified');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});

test('a screen that fails to draw offers a way back, and the data is left alone', async () => {
  await launch();
  await createProgression('C');
  const stored = disk.dump();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const [song] = Object.values(useData.getState().opened);
  act(() => useData.setState({ opened: { [song.id]: { ...song, order: null } } }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  quiet.mockRestore();
  await press('Back to the start');
  expect(screen.getByLabelText('Chord name')).toBeOnTheScreen();
  expect(disk.dump()).toEqual(stored);
});

test('until the songs are listed, no screen says that there are none', async () => {
  await launch();
  await createProgression('C');
  const { listings } = useData.getState();
  screen.unmount();
  await launch();
  act(() => useData.setState({ isListing: true, listings: [] }));
  fireEvent.changeText(screen.getByLabelText('Chord name'), 'C');
  await wait();
  await press('Add to progression');
  expect(screen.getByText('Reading your songs')).toBeTruthy();
  expect(screen.queryByText('New progression')).toBeNull();
  await press('Close');
  await press(/^Progressions/);
  expect(screen.getByText('Reading your songs')).toBeTruthy();
  expect(screen.queryByText('No progressions yet')).toBeNull();
  act(() => useData.setState({ isListing: false, listings }));
  expect(screen.getByText('Untitled')).toBeTruthy();
});
