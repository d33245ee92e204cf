import Haptics from 'react-native-haptic-feedback';
import { speaker } from '../../../jest/audio';
import { useToast } from '../state/toast';
import { discardAudio } from './guitar';
import { arpeggio, chordBar, strum } from './patterns';
import { play, playBar, stopPlayback } from './player';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const onsets = () =>
  speaker.sources
    .filter(({ at, end }) => end > at)
    .map(({ at }) => Math.round((at - speaker.sources[0].at) * 1000));
const cueOf = (bars, index = 0) =>
  bars[index] ? { id: index, bar: bars[index], next: () => cueOf(bars, index + 1) } : null;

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
  playBar(strum([40, 47, 52], 30));
  await wait(0);
  expect(onsets()).toEqual([0, 30, 60]);
});

test("it sets iOS's ambient category before making its one context, and skips the lead-in", async () => {
  playBar(strum([45], 30));
  await wait(0);
  expect(speaker.calls).toEqual(['ambient', 'context']);
  expect(speaker.sources).toMatchObject([{ offset: 0.003, playbackRate: { value: 1 } }]);
});

test.each(['silent', 'vibrate'])(
  'an Android ringer set to %s mutes it and says so',
  async (ringerMode) => {
    Haptics.getSystemHapticStatus.mockResolvedValueOnce({ ringerMode });
    await playBar(strum([40], 30));
    expect(speaker.sources).toEqual([]);
    expect(useToast.getState().message).toBe('Your phone is on silent');
  },
);

test('the highest note stays under the rate that phones allow', async () => {
  playBar(strum([96], 30));
  await wait(0);
  expect(speaker.sources[0].playbackRate.value).toBeLessThan(4);
});

test('a new play damps the last, even one that is still starting', async () => {
  playBar(strum([40], 30));
  playBar(arpeggio([40, 47], 500));
  await wait(100);
  expect(onsets()).toEqual([0, 500, 1000]);
  playBar(strum([52], 30));
  await wait(0);
  expect(speaker.sources.map(({ end }) => end < 0.3)).toEqual([true, true, true, false]);
});

test('bars are scheduled a little ahead, four beats apart, and reported as they sound', async () => {
  const bars = [[40], [], [45]].map((pitches) => chordBar(pitches, 30, 120, 4));
  const heard = [];
  play({
    first: () => cueOf(bars),
    onCue: (index) => heard.push(index),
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
  const bars = [[40], [45], [50]].map((pitches) => chordBar(pitches, 30, 120, 4));
  play({ first: () => cueOf(bars) });
  await wait(1800);
  expect(onsets()).toEqual([0, 2000]);
  bars[1] = chordBar([], 30, 120, 4);
  await wait(4000);
  expect(onsets()).toEqual([0, 4000]);
});

test('a dead Android stream is replaced, and the same press sounds', async () => {
  playBar(strum([40], 30));
  await wait(100);
  speaker.contexts[0].isDead = true;
  playBar(strum([45], 30));
  await wait(0);
  expect(speaker.contexts.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect([speaker.sources.length, useToast.getState().message]).toEqual([2, null]);
});

test('a call that freezes the clock ends playback, and the next play has a new context', async () => {
  const onEnd = jest.fn();
  play({ first: () => cueOf([strum([40], 30, 60)]), onEnd });
  await wait(100);
  speaker.contexts[0].frozenAt = 0.1;
  await wait(2000);
  expect(onEnd).toHaveBeenCalledTimes(1);
  playBar(strum([45], 30));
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
