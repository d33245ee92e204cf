import { useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChordField } from '../../components/ChordField';
import { FamilyChips } from '../../components/FamilyChips';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRoom } from '../../components/useRoom';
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
  const { isSideways, isLandscape, isWide } = useRoom();
  const leftHanded = useData((data) => data.settings.leftHanded);
  const labelMode = useData((data) => chosenLabels ?? data.settings.labelMode);
  const tuning = useData(currentTuning);
  const pitches = useOpenStrings();
  const maxFret = useNeckLength();
  const { family } = useFilters();
  const { voicings, voicing, named, paging } = useVoicings(pitches);
  const openStrings = useMemo(() => ({ frets: pitches.map(() => 0) }), [pitches]);

  // The first chord is drawn before its controls, which take longer to set up than the board.
  const hasControls = useDeferredValue(!!chord);

  const name = chord?.display;
  useEffect(() => {
    const timer = name ? setTimeout(() => rememberChord(name), DWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [name]);

  const field = (
    <ChordField
      label="Chord name"
      variant={isSideways ? 'title' : 'chord'}
      isInline={isSideways}
      value={text}
      onChangeText={lookUp}
      // The chips spell out what the rest of the message would.
      error={readings.length > 1 ? error!.split(':')[0] : error}
      remedies={readings.map((reading) => (
        <Chip
          key={reading}
          label={reading}
          isOn
          onPress={() => lookUp(reading)}
          style={styles.reading}
        />
      ))}
      hint={chord ? spellOut(chord) : 'Type a chord, e.g. Cmaj7'}
    >
      {text !== '' && (
        <IconButton label="Clear name" icon="close" tone="muted" onPress={() => lookUp('')} />
      )}
      {!(isSideways && readings.length > 1) && <Filter />}
    </ChordField>
  );
  const playButtons = <PlayButtons voicing={voicing} pitches={pitches} />;

  return (
    <Screen
      header={
        <Header
          title="Chords"
          actions={<GuitarChip />}
          onSettings={() => navigation.navigate('Settings')}
        >
          {isSideways ? field : undefined}
        </Header>
      }
      footer={chord && hasControls && !isSideways && playButtons}
    >
      {!isSideways && field}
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
        <View style={styles.controls}>
          <View style={[isSideways && layout.row, isWide && styles.controls]}>
            <View style={[isSideways && layout.fill, isWide && styles.controls]}>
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
            </View>
            {isSideways && <View style={[layout.row, styles.play]}>{playButtons}</View>}
          </View>
          <View style={isLandscape ? styles.inLine : styles.choices}>
            <View style={isLandscape && layout.fill}>
              <FamilyChips {...{ chord, family, onFamily }} />
            </View>
            <LabelChoice value={labelMode} />
            <View style={[layout.row, !isLandscape && styles.buttons]}>
              <GhostButtons />
              <AddToProgression
                isSmall={isSideways}
                shown={
                  named && voicing && !error
                    ? { name: named.display, voicing, pitches: tuning.pitches, capo }
                    : null
                }
              />
            </View>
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
  choices: { gap: space.xs },
  inLine: { ...layout.row, paddingVertical: space.xs },
  reading: { flexShrink: 0 },
  play: { width: '47%' },
  buttons: { marginTop: space.xs },
});
