import { useMemo, type ReactElement } from 'react';
import { soundingName } from '../../lib/model/song/tops';
import {
  bestVoicings,
  chordWithNote,
  hasNote,
  richerChords,
  type ChordSpec,
  type HandLimits,
} from '../../lib/music';
import { Chip, ChipChoice, ChipWrap } from '../controls/Chip';
import { useAfterPaint } from '../hooks/useAfterPaint';
import { SectionHeading } from '../text/Text';

/** A tune seldom lies further below the highest open string than this: G3 in Standard. */
const BELOW_TOP_STRING = 9;

type Props = {
  chord: ChordSpec;
  pitches: readonly number[];
  limits: HandLimits;
  /** How far above `pitches` the notes sound. */
  capo?: number;
  value: number | null;
  /** A note outside the chord is offered in the octave nearest to this. */
  near?: number;
  onChange: (top: number | null, name?: string) => void;
};

/** The notes that a shape of the chord can have on top, from low to high. `only` keeps to one note's octaves. */
function topsOf(
  chord: ChordSpec,
  pitches: readonly number[],
  limits: HandLimits,
  only?: number,
): number[] {
  const lowest = Math.max(...pitches) - BELOW_TOP_STRING;
  return Array.from(
    { length: BELOW_TOP_STRING + limits.maxFret + 1 },
    (_, at) => lowest + at,
  ).filter(
    (top) =>
      (only === undefined || (top - only) % 12 === 0) &&
      hasNote(chord, top) &&
      bestVoicings(1, chord, pitches, { ...limits, top }).length > 0,
  );
}

/** For each note outside the chord, the name that has it, and where it can be on top. */
function otherTopsOf(
  chord: ChordSpec,
  pitches: readonly number[],
  limits: HandLimits,
): { name: string; tops: number[] }[] {
  const richer = richerChords(chord);
  return (
    Array.from({ length: 12 }, (_, above) => chord.root + above)
      .flatMap((note) => {
        const named = !hasNote(chord, note) && chordWithNote(chord, note, richer);
        const tops = named ? topsOf(named, pitches, limits, note) : [];
        return named && tops.length > 0 ? { name: named.display, tops } : [];
      })
      // The shortest names are the commonest: D9 and D13 before D7#11.
      .sort((one, other) => one.name.length - other.name.length)
  );
}

/** The chord's notes that a shape can have on top, from low to high, then other notes with the names that have them. */
export function TopNotes({
  chord,
  pitches,
  limits,
  capo = 0,
  value,
  near,
  onChange,
}: Props): ReactElement {
  const highestOpen = Math.max(...pitches);
  const { maxFret, maxStretch } = limits;
  const own = useMemo(
    () => topsOf(chord, pitches, { maxFret, maxStretch }),
    [chord, pitches, maxFret, maxStretch],
  );
  // These take many searches, so they follow a frame later.
  const painted = useAfterPaint(chord);
  const others = useMemo(
    () => (painted ? otherTopsOf(painted, pitches, { maxFret, maxStretch }) : []),
    [painted, pitches, maxFret, maxStretch],
  );
  const distance = (top: number): number => Math.abs(top - (value ?? near ?? highestOpen));
  const nameOf = (top: number): string => soundingName(chord.display, top, capo);
  const options = [...new Set([...own, ...(value === null ? [] : [value])])].sort(
    (one, other) => one - other,
  );
  return (
    <>
      <ChipChoice
        label="Top note"
        options={[null, ...options]}
        value={value}
        describe={(top) => (top === null ? 'Any' : nameOf(top))}
        speak={(top) => `${top === null ? 'Any note' : nameOf(top)} on top`}
        onChange={(top) => onChange(top)}
      />
      {others.length > 0 && <SectionHeading>Another note on top makes it</SectionHeading>}
      <ChipWrap>
        {others.map(({ name, tops }) => {
          const top = tops.reduce((best, next) => (distance(next) < distance(best) ? next : best));
          const note = soundingName(name, top, capo);
          return (
            <Chip
              key={name}
              label={`${note} · ${name}`}
              aria-label={`${note} · ${name}, on top`}
              onPress={() => onChange(top, name)}
            />
          );
        })}
      </ChipWrap>
    </>
  );
}
