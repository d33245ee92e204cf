import { useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../components/useRoom';
import { useData } from '../../lib/state/data';
import { showShape, useLookup, useNeckLength, useOpenStrings } from '../../lib/state/lookup';
import { rememberChord } from '../../lib/state/settingsActions';
import type { TabScreen } from '../../navigation/routes';
import { GuitarChip } from '../guitar/GuitarChip';
import { ChordControls } from './ChordControls';
import { ChordPicker } from './ChordPicker';
import { NameField } from './NameField';
import { PlayButtons } from './PlayButtons';
import { useVoicings } from './useVoicings';

/** A chord that stays this long was looked up, and not just passed while typing. */
const DWELL_MS = 2000;

export function ChordsScreen({ navigation }: TabScreen<'Chords'>): ReactElement {
  const { chord, showGhosts, labelGhosts, capo, labelMode: chosenLabels } = useLookup();
  const { isSideways } = useRoom();
  const leftHanded = useData((data) => data.settings.leftHanded);
  const labelMode = useData((data) => chosenLabels ?? data.settings.labelMode);
  const pitches = useOpenStrings();
  const maxFret = useNeckLength();
  const list = useVoicings(pitches);
  const { voicing, named, paging } = list;
  const openStrings = useMemo(() => ({ frets: pitches.map(() => 0) }), [pitches]);

  // The first chord is drawn before its controls, which take longer to set up than the board.
  const hasControls = useDeferredValue(!!chord);

  const name = chord?.display;
  useEffect(() => {
    const timer = name ? setTimeout(() => rememberChord(name), DWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [name]);

  const playButtons = <PlayButtons voicing={voicing} pitches={pitches} />;

  return (
    <Screen
      header={
        <Header
          title="Chords"
          actions={<GuitarChip />}
          onSettings={() => navigation.navigate('Settings')}
        >
          {isSideways ? <NameField /> : undefined}
        </Header>
      }
      footer={chord && hasControls && !isSideways && playButtons}
    >
      {!isSideways && <NameField />}
      <Fretboard
        {...{ pitches, leftHanded, maxFret, capo, paging }}
        shape={chord ? (voicing ?? null) : openStrings}
        chord={named ?? chord}
        tones={chord}
        labelMode={chord ? labelMode : 'notes'}
        ghosts={showGhosts ? (labelGhosts ? 'labelled' : 'plain') : undefined}
        onEdit={chord ? (frets) => showShape(frets, pitches) : undefined}
      />
      {chord && hasControls ? (
        <ChordControls {...list} {...{ chord, pitches, leftHanded, labelMode }}>
          {isSideways && playButtons}
        </ChordControls>
      ) : (
        <ChordPicker />
      )}
    </Screen>
  );
}
