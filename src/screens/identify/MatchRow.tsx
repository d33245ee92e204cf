import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { pitchClass, toneAt, type ChordSpec, type IdentifyMatch } from '../../lib/music';
import { layout, space } from '../../lib/theme';

const LONG_NAME = 10;

/** A name, the degrees that the shape sounds of it, and what keeps it from being exact. */
export function MatchRow({
  match,
  sounding,
  spelling,
  underCapo,
  isChosen,
  onChoose,
}: {
  match: IdentifyMatch;
  sounding: number[];
  /** The chord whose note names the board shows. */
  spelling: ChordSpec;
  underCapo?: string;
  isChosen: boolean;
  onChoose: () => void;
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
      <Touchable
        role="radio"
        aria-checked={isChosen}
        repeats
        onPress={onChoose}
        style={layout.fill}
      >
        <Text
          testID="match"
          variant={rank === 1 && display.length <= LONG_NAME ? 'chord' : 'title'}
          tone={isChosen ? 'accent' : faults.length > 0 ? 'muted' : 'text'}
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
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 0, maxWidth: '70%' },
  detail: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end', paddingVertical: space.xs },
});
