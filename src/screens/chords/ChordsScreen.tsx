import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { ChordField } from '../../components/ChordField';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { VoicingPager } from '../../components/VoicingPager';
import { LABEL_MODES } from '../../lib/model/ranges';
import { spellTuning } from '../../lib/model/tunings';
import type { ChordSpec } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { lookUp, useLookup, useNeckLength, useOpenStrings } from '../../lib/state/lookup';
import { layout, space } from '../../lib/theme';
import type { TabScreen } from '../../navigation/routes';
import { GuitarChip } from '../guitar/GuitarChip';
import { shapeUnderCapo } from '../guitar/shapeUnderCapo';
import { AddToProgression } from './AddToProgression';
import { Filter } from './Filter';
import { NoVoicing } from './NoVoicing';
import { PlayButtons } from './PlayButtons';
import { useVoicings } from './useVoicings';

/** "C E G B", then any slash bass. */
function spellOut({ tones, bassTone }: ChordSpec): string {
  return tones.map((tone) => tone.note).join('  ') + (bassTone ? `  over ${bassTone.note}` : '');
}

export function ChordsScreen({ navigation }: TabScreen<'Chords'>): ReactElement {
  const { text, error, chord, showGhosts, capo, labelMode: chosenLabels } = useLookup();
  const settings = useData((data) => data.settings);
  const tuning = useData(currentTuning);
  const pitches = useOpenStrings();
  const neckLength = useNeckLength();
  const labelMode = chosenLabels ?? settings.labelMode;

  const { voicing, paging, remark } = useVoicings(pitches);
  const openStrings = useMemo(() => ({ frets: pitches.map(() => 0) }), [pitches]);

  return (
    <Screen
      header={
        <Header
          title="Chords"
          actions={<GuitarChip />}
          onSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={<PlayButtons voicing={voicing} pitches={pitches} />}
    >
      <ChordField
        label="Chord name"
        variant="chord"
        value={text}
        onChangeText={(typed) => lookUp(typed)}
        error={error}
        hint={chord ? spellOut(chord) : 'Type a chord, e.g. Cmaj7'}
      >
        {text !== '' && (
          <IconButton label="Clear name" icon="close" tone="muted" onPress={() => lookUp('')} />
        )}
        <Filter />
      </ChordField>
      <Fretboard
        pitches={pitches}
        leftHanded={settings.leftHanded}
        maxFret={neckLength}
        shape={chord ? (voicing ?? null) : openStrings}
        chord={chord}
        labelMode={chord ? labelMode : 'notes'}
        showGhosts={showGhosts}
        capo={capo}
        paging={paging}
      />
      <View style={styles.controls}>
        {!chord && (
          <Text
            tone="muted"
            style={styles.tuning}
          >{`${tuning.name} · ${spellTuning(tuning.pitches)}`}</Text>
        )}
        {chord && voicing && (
          <VoicingPager
            {...{ chord, voicing, pitches, paging, remark }}
            underCapo={shapeUnderCapo(chord.display, capo)}
          />
        )}
        {chord && !voicing && <NoVoicing chord={chord} pitches={pitches} />}
        <Segmented
          label="Dot labels"
          options={LABEL_MODES}
          value={labelMode}
          onChange={(mode) => useLookup.setState({ labelMode: mode })}
        />
        <View style={layout.row}>
          <Button
            label="Ghost map"
            role="switch"
            repeats
            aria-checked={showGhosts}
            variant={showGhosts ? 'active' : 'outlined'}
            onPress={() => useLookup.setState({ showGhosts: !showGhosts })}
            style={layout.fill}
          />
          <AddToProgression
            shown={
              chord && voicing && !error
                ? { name: chord.display, voicing, pitches: tuning.pitches, capo }
                : null
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: 'space-between', gap: space.s },
  tuning: { paddingVertical: space.l, textAlign: 'center' },
});
