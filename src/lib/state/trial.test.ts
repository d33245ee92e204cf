import { speaker } from '../../../jest/audio';
import { typing } from '../../../jest/songs';
import { disk } from '../../../jest/sqlite';
import { launch, state } from '../../../jest/stored';
import { discardAudio } from '../audio/guitar';
import { strum } from '../audio/phrases';
import { audition, stopPlayback } from '../audio/player';
import { handOf } from '../model/hand';
import { applyEdit } from '../model/song/applyEdit';
import { songWith } from '../model/song/instead';
import { stepsOf } from '../music';
import { createProgression } from './progressionActions';
import { beginTrial, enterSong, startPlaying } from './session';
import { acceptSong } from './songEdits';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Plays a song to its end, and gives the time and pitch of each note that sounded. */
async function heard(text, meanwhile) {
  jest.useFakeTimers({ now: 0 });
  discardAudio();
  speaker.reset();
  await disk.reset();
  await launch();
  const id = createProgression();
  enterSong(id);
  acceptSong(applyEdit(typing(text), state().opened[id], handOf(state())));
  const song = state().opened[id];
  startPlaying();
  await wait(500);
  const end = await meanwhile?.(song);
  await wait(30_000);
  end?.();
  stopPlayback();
  expect(state().opened[id].sections).toBe(song.sections);
  const notes = speaker.sources.filter(({ at, end }) => end > at);
  return notes.map(({ at, playbackRate }) => [(at - notes[0].at).toFixed(3), playbackRate.value]);
}

test('a song that is playing takes a trial in its place, on the beat', async () => {
  const tried = await heard('C G Am F', async (song) => {
    let end;
    for (const name of ['G7', 'Em', 'E7']) {
      end?.();
      end = beginTrial(song, songWith(song, handOf(state()), stepsOf(song)[1], name, false));
      audition(strum([40], 30));
      await wait(300);
    }
    return end;
  });
  expect(tried).toEqual(await heard('C E7 Am F'));
  expect(tried).not.toEqual(await heard('C G Am F'));
});
