import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChipChoice } from '../../components/controls/Chip';
import { FretRange } from '../../components/controls/FretRange';
import { StepperRow, SwitchRow } from '../../components/controls/Row';
import { SectionHeading } from '../../components/text/Text';
import type { Narrowing } from '../../lib/model/lookup';
import { RANGES, type Range } from '../../lib/model/ranges';
import { toneAt } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { labelGhosts, narrow, NO_NARROWING, useLookup } from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';
import type { OnBoard } from './useShownChord';

/** Every run of three or four adjacent strings, from the top. */
function stringSets(count: number): Narrowing['strings'][] {
  const runs = (size: number): [number, number][] =>
    Array.from({ length: count - size + 1 }, (_, at) => [at + 1, at + size]);
  return [null, ...runs(3), ...runs(4)];
}

export function FilterForm({ board }: { board: OnBoard }): ReactElement {
  const settings = useData((data) => data.settings);
  const { chord, filters, neckLength } = board;
  const { narrowing, labelGhosts: hasLabels } = useLookup();
  const { minFret, maxFret, maxStretch, rootInBass, strings, bass } = filters;
  const sets = stringSets(useData(currentTuning).pitches.length);
  // A range that reaches the end of the neck grows with it.
  const setFrets = ({ min, max }: Range): void =>
    narrow({ minFret: min, maxFret: max < neckLength ? max : NO_NARROWING.maxFret });

  return (
    <>
      <ScrollView>
        <SectionHeading>Drag across the frets you want</SectionHeading>
        <FretRange
          lastFret={neckLength}
          value={{ min: minFret, max: maxFret }}
          onChange={setFrets}
        />
        <StepperRow
          label="Lowest fret"
          detail="Above 0, no open strings"
          value={minFret}
          range={{ min: 0, max: maxFret }}
          onChange={(min) => setFrets({ min, max: maxFret })}
        />
        <StepperRow
          label="Highest fret"
          value={maxFret}
          range={{ min: minFret, max: neckLength }}
          onChange={(max) => setFrets({ min: minFret, max })}
        />
        <SectionHeading>Strings</SectionHeading>
        <ChipChoice
          label="Strings"
          options={sets}
          value={sets.find((set) => String(set) === String(strings && narrowing.strings))}
          describe={(set) => set?.join('–') ?? 'All'}
          speak={(set) => (set ? `Strings ${set.join(' to ')}` : 'All strings')}
          onChange={(set) => narrow({ strings: set })}
        />
        {chord?.bass === null && (
          <>
            <SectionHeading>Bass note</SectionHeading>
            <ChipChoice
              label="Bass note"
              options={[null, ...chord.tones.map(({ pitchClass }) => pitchClass)]}
              value={bass}
              describe={(note) => (note === null ? 'Any' : toneAt(chord, note).note)}
              speak={(note) =>
                `${note === null ? 'Any note' : toneAt(chord, note).note} in the bass`
              }
              onChange={(note) => narrow({ bass: note, rootInBass: false })}
            />
          </>
        )}
        {!chord?.bassTone && (
          <SwitchRow
            label="Root in bass only"
            value={rootInBass}
            onChange={(isOn) => narrow({ rootInBass: isOn, bass: null })}
          />
        )}
        <StepperRow
          label="Maximum stretch"
          detail="Saved, and used by progressions"
          value={maxStretch}
          range={RANGES.maxStretch}
          onChange={(frets) => changeSettings({ maxStretch: frets })}
        />
        <StepperRow
          label="Neck length"
          detail="Saved, and used by progressions"
          value={settings.maxFret}
          range={RANGES.maxFret}
          onChange={(frets) => changeSettings({ maxFret: frets })}
        />
        <SwitchRow label="Label the ghosts" value={hasLabels} onChange={labelGhosts} />
      </ScrollView>
      <Button
        label="Reset"
        disabled={JSON.stringify(narrowing) === JSON.stringify(NO_NARROWING)}
        onPress={() => narrow(NO_NARROWING)}
      />
    </>
  );
}
