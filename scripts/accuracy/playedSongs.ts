import {
  bestVoicings,
  formatShape,
  optimizeVoicings,
  STYLES,
  voicingOf,
  type Style,
  type Voicing,
} from '../../src/lib/music';
import { isFingertip } from '../../src/lib/music/optimize/refinger';
import { shape, STANDARD } from './cases';
import { beside, mean, share, type Figure } from './figure';
import { closestCut } from './progressions';
import { byTrack, readChanges, readTracks, type Use } from './songData';

const pinned = ({ chord, shape: frets }: Use): { chord: Use['chord']; pinned: Voicing } => ({
  chord,
  pinned: voicingOf(shape(frets)),
});

const firstShape = ({ chord }: Use): string =>
  formatShape(bestVoicings(1, chord, STANDARD).at(0)?.frets ?? []);

const agreement = (uses: Use[], ours: string[]): number =>
  uses.filter((use, step) => ours[step] === use.shape).length / uses.length;

const optimized = (uses: Use[], style: Style): string[] =>
  optimizeVoicings(
    uses.map(({ chord }) => ({ chord })),
    STANDARD,
    {},
    style,
  ).map((voicing) => formatShape(voicing?.frets ?? []));

/** For each note that a fingertip plays on both sides of a change, whether it keeps its finger. */
function commonNotes(ours: Voicing[]): boolean[] {
  return ours.slice(1).flatMap((to, step) => {
    const from = ours[step];
    const isCommon = (string: number): boolean =>
      from.frets[string] === to.frets[string] &&
      isFingertip(from, string) &&
      isFingertip(to, string);
    return [...to.frets.keys()]
      .filter(isCommon)
      .map((string) => from.fingers[string] === to.fingers[string]);
  });
}

/** Optimize against transcribers, on tracks that were not fitted to. The targets are floors. */
export function playedSongFigures(folder: string): Figure[] {
  const tracks = byTrack(readTracks(folder)).heldOut.map(({ uses }) => uses);
  const changes = byTrack(readChanges(folder)).heldOut;
  const agreements = tracks.map((uses) =>
    STYLES.map((style) => agreement(uses, optimized(uses, style))),
  );
  const firsts = mean(
    '',
    0,
    tracks.map((uses) => agreement(uses, uses.map(firstShape))),
  );
  const held = (finger: (uses: Use[]) => Voicing[]): Figure =>
    share(
      'Common notes held',
      0.64,
      tracks.flatMap((uses) => commonNotes(finger(uses))),
      Boolean,
    );
  return [
    beside(
      mean(
        'Song agreement, Familiar',
        0.559,
        agreements.map(([familiar]) => familiar),
      ),
      firsts,
    ),
    beside(
      mean(
        'Song agreement, the best style',
        0.635,
        agreements.map((each) => Math.max(...each)),
      ),
      firsts,
    ),
    beside(
      share('Next shape after a pin', 0.562, changes, ({ from, to }) => {
        const [, next] = optimizeVoicings([pinned(from), { chord: to.chord }], STANDARD);
        return formatShape(next?.frets ?? []) === to.shape;
      }),
      share('', 0, changes, ({ to }) => firstShape(to) === to.shape),
    ),
    closestCut(
      'tracks',
      tracks.map((uses) => uses.map(({ chord }) => chord)),
      2,
    ),
    beside(
      held((uses) => optimizeVoicings(uses.map(pinned), STANDARD) as Voicing[]),
      held((uses) => uses.map((use) => pinned(use).pinned)),
      'the usual fingering',
    ),
  ];
}
