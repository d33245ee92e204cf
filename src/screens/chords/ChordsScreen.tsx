import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChordField } from '../../components/ChordField';
import { FamilyChips } from '../../components/FamilyChips';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { VoicingPager } from '../../components/VoicingPager';
import type { ChordSpec, Family } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import {
  lookUp,
  showShape,
  useFilters,
  useLookup,
  useNeckLength,
  useOpenStrings,
} from '../../lib/state/lookup';
import { rememberChord } from '../../lib/state/settingsActions';
import { layout, space } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { AddToProgression } from '../guitar/AddToProgression';
import { GuitarChip } from '../guitar/GuitarChip';
import { shapeUnderCapo } from '../guitar/shapeUnderCapo';
import { ChordPicker } from './ChordPicker';
import { Filter } from './Filter';
import { GhostButtons, LabelChoice } from './LabelControls';
import { NoVoicing } from './NoVoicing';
import { PlayButtons } from './PlayButtons';
import { useVoicings } from './useVoicings';

/** A chord that stays this long was looked up, and not just passed while typing. */
const DWELL_MS = 2000;

/** "C E G B", then any slash bass. */
function spellOut({ tones, bassTone }: ChordSpec): string {
  return tones.map((tone) => tone.note).join('  ') + (bassTone ? `  over ${bassTone.note}` : '');
}

const onFamily = (family: Family | null): void => useLookup.setState({ family, page: null });

export function ChordsScreen({ navigation }: TabScreen<'Chords'>): ReactElement {
  const {
    text,
    error,
    readings,
    chord,
    showGhosts,
    labelGhosts,
    capo,
    labelMode: chosenLabels,
  } = useLookup();
  const leftHanded = useData((data) => data.settings.leftHanded);
  const labelMode = useData((data) => chosenLabels ?? data.settings.labelMode);
  const tuning = useData(currentTuning);
  const pitches = useOpenStrings();
  const maxFret = useNeckLength();
  const { family } = useFilters();
  const { voicings, voicing, named, paging } = useVoicings(pitches);
  const openStrings = useMemo(() => ({ frets: pitches.map(() => 0) }), [pitches]);

  const name = chord?.display;
  useEffect(() => {
    const timer = name ? setTimeout(() => rememberChord(name), DWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [name]);

  return (
    <Screen
      header={
        <Header
          title="Chords"
          actions={<GuitarChip />}
          onSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={chord && <PlayButtons voicing={voicing} pitches={pitches} />}
    >
      <ChordField
        label="Chord name"
        variant="chord"
        value={text}
        onChangeText={lookUp}
        // The chips spell out what the rest of the message would.
        error={readings.length > 1 ? error!.split(':')[0] : error}
        remedies={readings.map((reading) => (
          <Chip key={reading} label={reading} isOn onPress={() => lookUp(reading)} />
        ))}
        hint={chord ? spellOut(chord) : 'Type a chord, e.g. Cmaj7'}
      >
        {text !== '' && (
          <IconButton label="Clear name" icon="close" tone="muted" onPress={() => lookUp('')} />
        )}
        <Filter />
      </ChordField>
      <Fretboard
        {...{ pitches, leftHanded, maxFret, capo, paging }}
        shape={chord ? (voicing ?? null) : openStrings}
        chord={named ?? chord}
        tones={chord}
        labelMode={chord ? labelMode : 'notes'}
        ghosts={showGhosts ? (labelGhosts ? 'labelled' : 'plain') : undefined}
        onEdit={chord ? (frets) => showShape(frets, pitches) : undefined}
      />
      {chord ? (
        <View style={styles.controls}>
          {voicing ? (
            <VoicingPager
              {...{
                chord,
                voicings,
                voicing,
                named,
                pitches,
                leftHanded,
                paging,
                family,
                onFamily,
              }}
              underCapo={named ? shapeUnderCapo(named.display, capo) : undefined}
            />
          ) : (
            <NoVoicing chord={chord} pitches={pitches} />
          )}
          <FamilyChips {...{ chord, family, onFamily }} />
          <LabelChoice value={labelMode} />
          <View style={[layout.row, styles.buttons]}>
            <GhostButtons />
            <AddToProgression
              shown={
                named && voicing && !error
                  ? { name: named.display, voicing, pitches: tuning.pitches, capo }
                  : null
              }
            />
          </View>
        </View>
      ) : (
        <ChordPicker />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'space-between' },
  buttons: { marginTop: space.s },
});
