import {
  formatShape,
  optimizeVoicings,
  STYLES,
  voicingOf,
  type Style,
  type Voicing,
} from '../../src/lib/music';
import { isFingertip } from '../../src/lib/music/optimize/refinger';
import { shape, STANDARD } from './cases';
import { mean, share, type Figure } from './figure';
import { closestCut } from './progressions';
import { byTrack, readChanges, readTracks, type Use } from './songData';

const pinned = ({ chord, shape: frets }: Use): { chord: Use['chord']; pinned: Voicing } => ({
  chord,
  pinned: voicingOf(shape(frets)),
});

function agreement(uses: Use[], style: Style): number {
  const ours = optimizeVoicings(
    uses.map(({ chord }) => ({ chord })),
    STANDARD,
    {},
    style,
  );
  return (
    uses.filter((use, step) => formatShape(ours[step]?.frets ?? []) === use.shape).length /
    uses.length
  );
}

/** For each note that a fingertip plays on both sides of a change, whether it keeps its finger. */
function commonNotes(uses: Use[]): boolean[] {
  const ours = optimizeVoicings(uses.map(pinned), STANDARD) as Voicing[];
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

/** Optimize against transcribers, on tracks that were not fitted to. */
export function playedSongFigures(folder: string): Figure[] {
  const tracks = byTrack(readTracks(folder)).heldOut.map(({ uses }) => uses);
  const agreements = tracks.map((uses) => STYLES.map((style) => agreement(uses, style)));
  return [
    mean(
      'Song agreement, Familiar',
      0.58,
      agreements.map(([familiar]) => familiar),
    ),
    mean(
      'Song agreement, the best of the five styles',
      0.65,
      agreements.map((own) => Math.max(...own)),
    ),
    share('Next shape after a pin', 0.6, byTrack(readChanges(folder)).heldOut, ({ from, to }) => {
      const [, next] = optimizeVoicings([pinned(from), { chord: to.chord }], STANDARD);
      return formatShape(next?.frets ?? []) === to.shape;
    }),
    closestCut(
      'tracks',
      tracks.map((uses) => uses.map(({ chord }) => chord)),
      3,
    ),
    share('Common notes held', 0.65, tracks.flatMap(commonNotes), Boolean),
  ];
}
