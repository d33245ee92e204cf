import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { bassOf, type ChordSpec } from '../../lib/music';
import { useColors } from '../../lib/theme';
import type { Geometry } from './geometry';
import { tonePath } from './paths';

type Props = {
  geometry: Geometry;
  chord: ChordSpec;
  pitches: readonly number[];
  radius: number;
  withOpen?: boolean;
};

/** Every place in view where a tone of the chord sits, with the bass note tinted. */
export const GhostMap = memo(function GhostMap({
  geometry,
  chord,
  pitches,
  radius,
  withOpen,
}: Props): ReactElement {
  const color = useColors();
  const own = chord.tones.map((tone) => tone.pitchClass);
  const bass = bassOf(chord);
  let tones = '';
  let basses = '';
  for (const fret of withOpen ? [0, ...geometry.frets] : geometry.frets) {
    pitches.forEach((open, string) => {
      const note = (open + fret) % 12;
      if (note !== bass && !own.includes(note)) return;
      const ghost = tonePath(geometry.x(fret), geometry.y(string), radius, note === chord.root);
      if (note === bass) basses += ghost;
      else tones += ghost;
    });
  }
  return (
    <>
      <Path testID="ghost-tones" d={tones} fill={color.ghost} />
      <Path testID="ghost-bass" d={basses} fill={color.ghostBass} />
    </>
  );
});
