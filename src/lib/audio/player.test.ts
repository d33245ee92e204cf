import Haptics from 'react-native-haptic-feedback';
import { speaker } from '../../../jest/audio';
import { useToast } from '../state/toast';
import { discardAudio, prepareAudio } from './guitar';
import { arpeggio, strum } from './phrases';
import { audition, play, playPhrase, stopPlayback } from './player';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const onsets = () =>
  speaker.sources
    .filter(({ at, end }) => end > at)
    .map(({ at }) => Math.round((at - speaker.sources[0].at) * 1000));
const barOf = (pitches) => ({ ...strum(pitches, 30), seconds: 2, damps: true });
const cueOf = (bars, index = 0) =>
  bars[index] ? { id: index, phrase: bars[index], next: () => cueOf(bars, index + 1) } : null;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  discardAudio();
  speaker.reset();
  useToast.setState({ message: null });
});
afterEach(stopPlayback);

test('a failure shows a toast, and the next play tries again', async () => {
  speaker.decodeFails = true;
  const onEnd = jest.fn();
  await play({ first: () => cueOf([strum([40], 30)]), onEnd });
  expect(useToast.getState().message).toBe('Audio unavailable');
  expect(onEnd).toHaveBeenCalledTimes(1);

  speaker.decodeFails = false;
  playPhrase(strum([40, 47, 52], 30));
  await wait(0);
  expect(onsets()).toEqual([0, 30, 60]);
});

test("it sets iOS's ambient category before making its one context, and skips the lead-in", async () => {
  playPhrase(strum([45], 30));
  await wait(0);
  expect(speaker.calls).toEqual(['ambient', 'context']);
  expect(speaker.sources).toMatchObject([{ offset: 0.003, playbackRate: { value: 1 } }]);
});

test('preparing is silent, and Play then needs no decoding', async () => {
  await prepareAudio();
  expect(speaker.sources).toEqual([]);
  speaker.decodeFails = true;
  playPhrase(strum([40, 47], 30));
  await wait(0);
  expect(onsets()).toEqual([0, 30]);
  expect(speaker.calls).toEqual(['ambient', 'context']);
});

test('a failure to prepare shows nothing, and Play tries again', async () => {
  speaker.decodeFails = true;
  await prepareAudio();
  speaker.decodeFails = false;
  playPhrase(strum([40, 47], 30));
  await wait(0);
  expect(onsets()).toEqual([0, 30]);
  expect(useToast.getState().message).toBeNull();
});

test.each(['silent', 'vibrate'])(
  'an Android ringer set to %s mutes it and says so',
  async (ringerMode) => {
    Haptics.getSystemHapticStatus.mockResolvedValueOnce({ ringerMode });
    await playPhrase(strum([40], 30));
    expect(speaker.sources).toEqual([]);
    expect(useToast.getState().message).toBe('Your phone is on silent');
  },
);

test('the highest note stays under the rate that phones allow', async () => {
  playPhrase(strum([96], 30));
  await wait(0);
  expect(speaker.sources[0].playbackRate.value).toBeLessThan(4);
});

test('a new play damps the last, even one that is still starting', async () => {
  playPhrase(strum([40], 30));
  playPhrase(arpeggio([40, 47], 500));
  await wait(100);
  expect(onsets()).toEqual([0, 500, 1000]);
  playPhrase(strum([52], 30));
  await wait(0);
  expect(speaker.sources.map(({ end }) => end < 0.3)).toEqual([true, true, true, false]);
});

test('bars are scheduled a little ahead, four beats apart, and reported as they sound', async () => {
  const bars = [[40], [], [45]].map((pitches) => barOf(pitches));
  const heard = [];
  play({
    first: () => cueOf(bars),
    onCue: ({ id }) => heard.push(id),
    onEnd: () => heard.push('end'),
  });
  await wait(2200);
  expect([onsets(), heard]).toEqual([[0], [0, 1]]);
  await wait(4000);
  expect([onsets(), heard]).toEqual([
    [0, 4000],
    [0, 1, 2, 'end'],
  ]);
});

test('an edit replaces a bar that is booked but has not begun', async () => {
  const bars = [[40], [45], [50]].map((pitches) => barOf(pitches));
  play({ first: () => cueOf(bars) });
  await wait(1800);
  expect(onsets()).toEqual([0, 2000]);
  bars[1] = barOf([]);
  await wait(4000);
  expect(onsets()).toEqual([0, 4000]);
});

test('a note that an edit no longer cuts short rings on', async () => {
  const bars = [[40], [45]].map(barOf);
  play({ first: () => cueOf(bars) });
  await wait(1500);
  const [first] = speaker.sources;
  expect(first.end - first.at).toBeCloseTo(2.12);
  bars[1] = { notes: [], seconds: 2 };
  await wait(100);
  expect(first.end - first.at).toBeGreaterThan(3);
});

test('a shape that is chosen sounds, but never over a song or with a message', async () => {
  Haptics.getSystemHapticStatus.mockResolvedValueOnce({ ringerMode: 'silent' });
  audition(strum([40], 30));
  await wait(50);
  expect([onsets(), useToast.getState().message]).toEqual([[], null]);
  audition(strum([40], 30));
  await wait(50);
  play({ first: () => cueOf([barOf([])]), onCue() {} });
  audition(strum([45], 30));
  await wait(100);
  expect(speaker.sources).toHaveLength(1);
});

test('a dead Android stream is replaced, and the same press sounds', async () => {
  playPhrase(strum([40], 30));
  await wait(100);
  speaker.contexts[0].isDead = true;
  playPhrase(strum([45], 30));
  await wait(0);
  expect(speaker.contexts.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect([speaker.sources.length, useToast.getState().message]).toEqual([2, null]);
});

test('a call that freezes the clock ends playback, and the next play has a new context', async () => {
  const onEnd = jest.fn();
  play({ first: () => cueOf([{ ...strum([40], 30), seconds: 60 }]), onEnd });
  await wait(100);
  speaker.contexts[0].frozenAt = 0.1;
  await wait(2000);
  expect(onEnd).toHaveBeenCalledTimes(1);
  playPhrase(strum([45], 30));
  await wait(0);
  expect(speaker.contexts).toHaveLength(2);
});

test('unplugged headphones end playback, and other changes of route do not', async () => {
  const onEnd = jest.fn();
  const route = (reason) => speaker.routeListeners.forEach((listener) => listener({ reason }));
  play({ first: () => cueOf([strum([40], 30)]), onEnd });
  await wait(100);
  ['CategoryChange', 'NewDeviceAvailable'].forEach(route);
  expect(onEnd).not.toHaveBeenCalled();
  route('OldDeviceUnavailable');
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('notes that a change of tempo takes back, or that Stop cuts off, are all freed', async () => {
  let seconds = 0.3;
  const cue = () => ({ phrase: { ...strum([40, 47, 52, 56], 10), seconds }, next: cue });
  play({ first: cue });
  let most = 0;
  for (; seconds > 0.2; seconds -= 0.002) {
    await wait(60);
    most = Math.max(most, speaker.copiesHeld());
  }
  stopPlayback();
  await wait(3000);
  expect(speaker.sources.length).toBeGreaterThan(200);
  expect(most).toBeLessThan(60);
  expect([speaker.copiesHeld(), speaker.stranded()]).toEqual([0, 0]);
});
