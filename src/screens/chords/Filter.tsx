import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { StepperRow, SwitchRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { RANGES } from '../../lib/model/ranges';
import { useData } from '../../lib/state/data';
import { useFilters, useLookup, useNeckLength, WHOLE_NECK } from '../../lib/state/lookup';
import { changeSettings } from '../../lib/state/settingsActions';

/** The Filter button and its sheet. */
export const Filter = memo(function Filter(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const savedLength = useData((data) => data.settings.maxFret);
  const neckLength = useNeckLength();
  const { minFret, maxFret, maxStretch, rootInBass } = useFilters();
  const isInForce = minFret > 0 || maxFret < neckLength || rootInBass;
  // A range that reaches the end of the neck grows with it.
  const setMaxFret = (fret: number): void =>
    useLookup.setState({ maxFret: fret < neckLength ? fret : WHOLE_NECK.maxFret });

  return (
    <>
      <Button
        label={isInForce ? 'Filter on' : 'Filter'}
        icon="filter"
        variant={isInForce ? 'active' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Filter" visible={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView>
          <StepperRow
            label="Lowest fret"
            detail="Above 0, no open strings"
            value={minFret}
            range={{ min: 0, max: maxFret }}
            onChange={(fret) => useLookup.setState({ minFret: fret })}
          />
          <StepperRow
            label="Highest fret"
            value={maxFret}
            range={{ min: minFret, max: neckLength }}
            onChange={setMaxFret}
          />
          <SwitchRow
            label="Root in bass only"
            value={rootInBass}
            onChange={(isOn) => useLookup.setState({ rootInBass: isOn })}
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
            value={savedLength}
            range={RANGES.maxFret}
            onChange={(frets) => changeSettings({ maxFret: frets })}
          />
        </ScrollView>
      </Sheet>
    </>
  );
});
