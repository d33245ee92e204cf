import { edited, songOf } from '../../../../jest/songs';
import { stepsOf } from '../../music';
import { setBeatsPerBar } from './metre';

const beatsOf = (song) => stepsOf(song).map(({ beats }) => beats);

test.each([2, 3, 5, 6, 7, 8, 9, 10, 11, 12])(
  'bars that are shared evenly come back from %d beats a bar',
  (beats) => {
    const song = songOf('| C G | Am F G | C Dm Em F | G |\n[C:2]Stay [G:2]here');
    expect(beatsOf(edited(song, setBeatsPerBar(beats), setBeatsPerBar(4)))).toEqual(beatsOf(song));
  },
);

test.each([
  ['| Am F G |', 8, [4, 2, 2]],
  ['| Am F G |', 3, [1, 1, 1]],
  ['| C / / G |', 5, [4, 1]],
])('%s in %d beats is %j', (bar, beats, wanted) => {
  expect(beatsOf(edited(songOf(bar), setBeatsPerBar(beats)))).toEqual(wanted);
});
