import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChipChoice } from '../../components/controls/Chip';
import { FretRange } from '../../components/controls/FretRange';
import { StepperRow, SwitchRow } from '../../components/controls/Row';
import { SectionHeading } from '../../components/text/Text';
import { TopNotes } from '../../components/voicings/TopNotes';
import type { Narrowing } from '../../lib/model/lookup';
import { RANGES, type Range } from '../../lib/model/ranges';
import { toneAt, topOf } from '../../lib/music';
import { useSetting } from '../../lib/state/data';
import {
  labelGhosts,
  lookUp,
  narrow,
  NO_NARROWING,
  useGuitar,
  useLookup,
} from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';
import type { Asked } from './useShownChord';

/** Every run of three or four adjacent strings, from the top. */
function stringSets(count: number): Narrowing['strings'][] {
  const runs = (size: number): [number, number][] =>
    Array.from({ length: count - size + 1 }, (_, at) => [at + 1, at + size]);
  return [null, ...runs(3), ...runs(4)];
}

/** The root stays in the bass from chord to chord. Another note is one chord's. */
type Bass = number | 'root' | null;

function setTop(top: number | null, name?: string): void {
  if (name) lookUp(name);
  narrow({ top });
}

/** The rows that Reset leaves alone. */
const Preferences = memo(function Preferences(): ReactElement {
  const hasLabels = useLookup((lookup) => lookup.labelGhosts);
  const maxStretch = useSetting('maxStretch');
  const maxFret = useSetting('maxFret');
  return (
    <>
      <SwitchRow label="Label the ghosts" value={hasLabels} onChange={labelGhosts} />
      <SectionHeading>Saved, and used by progressions</SectionHeading>
      <StepperRow
        label="Maximum stretch"
        value={maxStretch}
        range={RANGES.maxStretch}
        onChange={(frets) => changeSettings({ maxStretch: frets })}
      />
      <StepperRow
        label="Neck length"
        value={maxFret}
        range={RANGES.maxFret}
        onChange={(frets) => changeSettings({ maxFret: frets })}
      />
    </>
  );
});

export const FilterForm = memo(function FilterForm({ asked }: { asked: Asked }): ReactElement {
  const { chord, narrowing, filters, neckLength, voicing } = asked;
  const { openStrings: pitches } = useGuitar();
  const { minFret, maxFret, maxStretch, rootInBass, strings, bass } = filters;
  const sets = stringSets(pitches.length);
  // A range that reaches the end of the neck grows with it.
  const setFrets = ({ min, max }: Range): void =>
    narrow({ minFret: min, maxFret: max < neckLength ? max : NO_NARROWING.maxFret });
  const bassName = (note: Bass): string =>
    note === null ? 'Any' : note === 'root' ? 'Root' : toneAt(chord!, note).note;

  return (
    <>
      <ScrollView>
        <SectionHeading>{`Frets ${minFret} to ${maxFret}${minFret > 0 ? ', no open strings' : ': drag or tap'}`}</SectionHeading>
        <FretRange
          lastFret={neckLength}
          value={{ min: minFret, max: maxFret }}
          onChange={setFrets}
        />
        {chord && (
          <>
            <SectionHeading>Top note</SectionHeading>
            <TopNotes
              {...{ chord, pitches }}
              limits={{ maxFret: neckLength, maxStretch }}
              value={filters.top}
              near={narrowing.top ?? (voicing && topOf(voicing, pitches))}
              onChange={setTop}
            />
          </>
        )}
        {!chord?.bassTone && (
          <>
            <SectionHeading>Bass note</SectionHeading>
            <ChipChoice<Bass>
              label="Bass note"
              options={[
                null,
                'root',
                ...(chord?.tones.slice(1).map(({ pitchClass }) => pitchClass) ?? []),
              ]}
              value={rootInBass ? 'root' : bass}
              describe={bassName}
              speak={(note) => `${note === null ? 'Any note' : bassName(note)} in the bass`}
              onChange={(note) =>
                narrow({ bass: note === 'root' ? null : note, rootInBass: note === 'root' })
              }
            />
          </>
        )}
        <SectionHeading>Strings</SectionHeading>
        <ChipChoice
          label="Strings"
          options={sets}
          value={sets.find((set) => String(set) === String(strings && narrowing.strings))}
          describe={(set) => set?.join('–') ?? 'All'}
          speak={(set) => (set ? `Strings ${set.join(' to ')}` : 'All strings')}
          onChange={(set) => narrow({ strings: set })}
        />
        <Preferences />
      </ScrollView>
      <Button
        label="Reset"
        disabled={JSON.stringify(narrowing) === JSON.stringify(NO_NARROWING)}
        onPress={() => narrow(NO_NARROWING)}
      />
    </>
  );
});
