import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { FretRange } from '../../components/FretRange';
import { StepperRow, SwitchRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { SectionHeading } from '../../components/Text';
import { RANGES, type Range } from '../../lib/model/ranges';
import { toneAt, type Filters } from '../../lib/music';
import { useData } from '../../lib/state/data';
import { NO_FILTER, useFilters, useLookup, useNeckLength } from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';

/** Every run of three or four adjacent strings, from the top. */
function stringSets(count: number): Filters['strings'][] {
  const runs = (size: number): [number, number][] =>
    Array.from({ length: count - size + 1 }, (_, at) => [count - size - at, count - 1 - at]);
  return [null, ...runs(3), ...runs(4)];
}

function FilterForm(): ReactElement {
  const settings = useData((data) => data.settings);
  const chord = useLookup((lookup) => lookup.chord);
  const neckLength = useNeckLength();
  const { minFret, maxFret, maxStretch, rootInBass, strings, bass } = useFilters();
  const { stringCount, leftHanded } = settings;
  const sets = stringSets(stringCount);
  // A range that reaches the end of the neck grows with it.
  const setFrets = ({ min, max }: Range): void =>
    useLookup.setState({ minFret: min, maxFret: max < neckLength ? max : NO_FILTER.maxFret });

  return (
    <ScrollView>
      <SectionHeading>Drag across the frets you want</SectionHeading>
      <FretRange
        lastFret={neckLength}
        value={{ min: minFret, max: maxFret }}
        leftHanded={leftHanded}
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
        value={sets.find((set) => String(set) === String(strings))}
        describe={(set) => (set ? `${stringCount - set[1]}–${stringCount - set[0]}` : 'All')}
        speak={(set) =>
          set ? `Strings ${stringCount - set[1]} to ${stringCount - set[0]}` : 'All strings'
        }
        onChange={(set) => useLookup.setState({ strings: set })}
      />
      {chord?.bass === null && (
        <>
          <SectionHeading>Bass note</SectionHeading>
          <ChipChoice
            label="Bass note"
            options={[null, ...chord.tones.map(({ pitchClass }) => pitchClass)]}
            value={bass}
            describe={(note) => (note === null ? 'Any' : toneAt(chord, note).note)}
            speak={(note) => `${note === null ? 'Any note' : toneAt(chord, note).note} in the bass`}
            onChange={(note) => useLookup.setState({ bass: note, rootInBass: false })}
          />
        </>
      )}
      <SwitchRow
        label="Root in bass only"
        value={rootInBass}
        onChange={(isOn) => useLookup.setState({ rootInBass: isOn, bass: null })}
      />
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
    </ScrollView>
  );
}

/** The Filter button and its sheet. */
export const Filter = memo(function Filter(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const neckLength = useNeckLength();
  const { minFret, maxFret, rootInBass, strings, bass } = useFilters();
  const isInForce = minFret > 0 || maxFret < neckLength || rootInBass || !!strings || bass !== null;
  return (
    <>
      <Button
        label={isInForce ? 'Filter on' : 'Filter'}
        icon="filter"
        variant={isInForce ? 'active' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Filter" visible={isOpen} onClose={() => setIsOpen(false)}>
        <FilterForm />
        <Button label="Reset" disabled={!isInForce} onPress={() => useLookup.setState(NO_FILTER)} />
      </Sheet>
    </>
  );
});
