import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { pitchClass, toneAt, type ChordSpec, type IdentifyMatch } from '../../lib/music';
import { space } from '../../lib/theme';

/** A name, the degrees that the shape sounds of it, and what keeps it from being exact. */
export function MatchRow({
  match,
  sounding,
  spelling,
  underCapo,
}: {
  match: IdentifyMatch;
  sounding: number[];
  /** The chord whose note names the board shows. */
  spelling: ChordSpec;
  underCapo?: string;
}): ReactElement {
  const { chord, display, rank, missing, extra } = match;
  const played = sounding.map(pitchClass);
  const degrees = chord.tones
    .filter((tone) => played.includes(tone.pitchClass))
    .map((tone) => tone.degree);
  const notesOf = (pitches: number[]): string =>
    pitches.map((pitch) => toneAt(spelling, pitch).note).join(' ');
  const faults = [
    missing.length > 0 && `missing ${notesOf(missing)}`,
    extra.length > 0 && `extra ${notesOf(extra)}`,
  ].filter(Boolean);

  return (
    <Row>
      <Text
        testID="match"
        variant={rank === 1 ? 'chord' : 'title'}
        tone={faults.length > 0 ? 'muted' : rank === 1 ? 'accent' : 'text'}
        style={styles.name}
      >
        {display}
      </Text>
      <View style={styles.detail}>
        <Text tone={faults.length > 0 ? 'muted' : 'text'}>{degrees.join('  ')}</Text>
        {(faults.length > 0 || underCapo) && (
          <Text variant="caption" tone="muted">
            {faults.join(', ') || underCapo}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 0, maxWidth: '70%' },
  detail: { flexShrink: 1, alignItems: 'flex-end', paddingVertical: space.xs },
});
