import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { Field } from '../../components/controls/Field';
import { BOX } from '../../components/fretboard/boxDrawing';
import { ChordBox } from '../../components/fretboard/ChordBox';
import { FAMILY_NAMES } from '../../components/voicings/FamilyGrid';
import { pitchNameIn, toneAt, type ChordSpec, type Voicing } from '../../lib/music';
import { lookUp } from '../../lib/state/lookup';
import { layout, space } from '../../lib/theme';
import { dotted } from '../../lib/wording';
import type { Asked } from './useShownChord';

/** "C E G B", then any slash bass. */
function spellOut({ tones, bassTone }: ChordSpec): string {
  return tones.map((tone) => tone.note).join('  ') + (bassTone ? `  over ${bassTone.note}` : '');
}

/** Each thing that narrows the list, in a word or two. */
function narrowingsOf({ chord, narrowing, filters, neckLength }: Asked): string[] {
  const { minFret, maxFret, rootInBass, family, strings, bass } = filters;
  const chosen = narrowing.family;
  return [
    chosen && (family ? FAMILY_NAMES[family] : `${FAMILY_NAMES[chosen]}: none here`),
    (minFret > 0 || maxFret < neckLength) && `frets ${minFret}–${maxFret}`,
    strings && `strings ${narrowing.strings!.join('–')}`,
    chord && bass !== null && `over ${toneAt(chord, bass).note}`,
    rootInBass && 'root in bass',
    chord &&
      narrowing.top !== null &&
      `${pitchNameIn(chord, narrowing.top)} on top${filters.top === null ? ': not in this chord' : ''}`,
  ].filter((part) => typeof part === 'string');
}

type Props = {
  asked: Asked;
  /** The shape on the board. */ drawn: Voicing | null;
  canPick: boolean;
  onOpen: (dialog: 'pick' | 'filter') => void;
};

/** The chord's box and name, over its notes and filters, or what is wrong with it. */
export const NameField = memo(function NameField({
  asked,
  drawn,
  canPick,
  onOpen,
}: Props): ReactElement {
  const { text, fault, chord, named } = asked;
  const readings = fault?.readings ?? [];
  const narrowings = narrowingsOf(asked);
  const notes = named ? spellOut(named) : chord ? 'No named chord' : 'Type a chord, e.g. Cmaj7';
  return (
    <View style={styles.row}>
      {/* A small phone has no room for the box beside two readings. */}
      {readings.length < 2 && (
        <View testID="chord-box" style={styles.box}>
          <ChordBox voicing={drawn} blank="No shape" />
        </View>
      )}
      <View style={layout.fill}>
        <Field
          label="Chord name"
          placeholder="Chord name"
          // The root may be typed in either case, and a capital M changes the chord.
          autoCapitalize="none"
          selectTextOnFocus
          variant="chord"
          fits
          value={text}
          onChangeText={lookUp}
          error={fault && !fault.isUnfinished ? fault.message : null}
          hint={fault?.message ?? dotted(notes, ...narrowings)}
        >
          {/* In the buttons' place, so that the board does not move. */}
          {readings.map((reading) => (
            <Chip
              key={reading}
              label={reading}
              isOn
              onPress={() => lookUp(reading)}
              style={{ marginLeft: space.xs }}
            />
          ))}
          {readings.length === 0 && canPick && (
            <Button
              label="Pick"
              aria-label="Pick a chord"
              variant="plain"
              onPress={() => onOpen('pick')}
            />
          )}
          {readings.length === 0 && (
            <Button
              label={narrowings.length > 0 ? 'Filter on' : 'Filter'}
              variant={narrowings.length > 0 ? 'active' : 'plain'}
              onPress={() => onOpen('filter')}
            />
          )}
        </Field>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: BOX.height },
  // The box has a margin of its own, for its fret number.
  box: { marginLeft: -space.m, marginRight: space.xs },
});
