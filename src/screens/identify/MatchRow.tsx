import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/controls/Row';
import { Text } from '../../components/text/Text';
import { fittingSize } from '../../components/text/textWidth';
import { Touchable } from '../../components/controls/Touchable';
import { useSize } from '../../components/hooks/useSize';
import { pitchClass, toneAt, type ChordSpec, type IdentifyMatch } from '../../lib/music';
import { layout, MAX_CONTROL_TEXT_SCALE, space, type } from '../../lib/theme';

const [NAME_SHARE, USUAL_WIDTH] = [0.45, 358];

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
  const [measured, onLayout] = useSize();
  const nameWidth = NAME_SHARE * (measured?.width ?? USUAL_WIDTH);
  const largest = type[rank === 1 ? 'chord' : 'title'].fontSize;
  const fontSize = fittingSize(display, nameWidth, largest);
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
        <View onLayout={onLayout} style={styles.match}>
          <Text
            testID="match"
            variant="title"
            tone={isChosen ? 'accent' : faults.length > 0 ? 'muted' : 'text'}
            allowFontScaling={false}
            style={{ fontSize, width: nameWidth + space.xs }}
          >
            {display}
          </Text>
          <View style={layout.fill}>
            <View style={styles.degrees}>
              {degrees.map((degree) => (
                <Text
                  key={degree}
                  variant="action"
                  tone={faults.length > 0 ? 'muted' : 'text'}
                  allowFontScaling={false}
                  style={styles.degree}
                >
                  {degree}
                </Text>
              ))}
            </View>
            {(faults.length > 0 || underCapo) && (
              <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
                {faults.join(', ') || underCapo}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  match: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  // Cells of one width, so that the degrees of every row stand in columns.
  degrees: { flexDirection: 'row', flexWrap: 'wrap' },
  degree: { minWidth: 29 },
});
