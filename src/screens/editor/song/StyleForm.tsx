import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChipChoice } from '../../../components/controls/Chip';
import { SwitchRow } from '../../../components/controls/Row';
import { LiveText } from '../../../components/feedback/LiveText';
import { CHORD_BOX, ChordBox } from '../../../components/fretboard/ChordBox';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { labelOf } from '../../../lib/model/song/chordNames';
import { differentShapes, shapeKey } from '../../../lib/model/song/shapes';
import { countPins, pinsAgainstStyle, restyle } from '../../../lib/model/song/solver';
import {
  effortOf,
  formatShape,
  stepsOf,
  STYLES,
  type Effort,
  type Style,
} from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { acceptSong } from '../../../lib/state/songEdits';
import { layout, space, useColors } from '../../../lib/theme';
import { counted } from '../../../lib/wording';

export const STYLE_WORDS: Record<Style, [name: string, promise: string]> = {
  familiar: ['Familiar', 'The shapes that players use, of the same kind as any that you pin.'],
  easy: ['Easy', 'Three fingers at most, with no barre or stretch.'],
  ringing: ['Ringing', 'The top two strings stay the same through as many chords as they can.'],
  barre: ['Barre', 'Movable shapes with the root in the bass, in one part of the neck.'],
  jazz: ['Jazz', 'Grips of three or four notes, with the root on a low string.'],
  closest: ['Closest', 'The least movement: any inversion, on adjacent strings.'],
};
const MEASURES: [keyof Effort, string][] = [
  ['barres', 'Barre chords to play'],
  ['held', 'Fingers held through changes'],
  ['travel', 'Frets that the hand travels'],
];

const effortIn = (song: Progression): Effort =>
  effortOf(stepsOf(song).flatMap(({ voicing }) => voicing ?? []));

/** Previews each style, with what it gains. */
export function StyleForm({
  song,
  onDone,
}: {
  song: Progression;
  onDone: () => void;
}): ReactElement {
  const color = useColors();
  const hand = useHand();
  const [style, setStyle] = useState(song.style);
  // The choice and a spinner are drawn before the solver takes the thread.
  const solved = useDeferredValue<Style | null>(style, null);
  const [liftsPins, setLiftsPins] = useState(false);
  const kept = useMemo(
    () => solved && applyEdit(restyle(solved), song, hand),
    [solved, song, hand],
  );
  const against = useMemo(() => (kept ? pinsAgainstStyle(kept, hand) : 0), [kept, hand]);
  const preview = useMemo(
    () => (solved && liftsPins ? applyEdit(restyle(solved, true), song, hand) : kept),
    [solved, liftsPins, song, hand, kept],
  );
  const pins = countPins(stepsOf(song));
  const isReady = !!preview && solved === style;
  const [now, then] = useMemo(() => [effortIn(song), effortIn(preview ?? song)], [song, preview]);
  const [name, promise] = STYLE_WORDS[style];

  function accept(): void {
    if (preview) acceptSong(preview);
    onDone();
  }

  return (
    <>
      <ScrollView contentContainerStyle={layout.stack}>
        <ChipChoice
          label="Style"
          options={STYLES}
          value={style}
          describe={(option) => STYLE_WORDS[option][0]}
          onChange={setStyle}
        />
        <Text variant="caption" tone="muted" style={styles.promise}>
          {promise}
        </Text>
        <View style={styles.boxes}>
          {isReady ? (
            <FlatList
              horizontal
              tabIndex={0}
              data={differentShapes(stepsOf(preview))}
              keyExtractor={shapeKey}
              renderItem={({ item }) => (
                <View
                  accessible
                  role="img"
                  testID="style-box"
                  aria-label={`${labelOf(item)}, ${formatShape(item.voicing?.frets ?? [])}`}
                >
                  <ChordBox name={labelOf(item)} voicing={item.voicing} blank="No voicing" />
                </View>
              )}
              initialNumToRender={5}
              windowSize={3}
            />
          ) : (
            <ActivityIndicator color={color.accent} />
          )}
        </View>
        {/* It stays from style to style, or the chips would move from under the finger. */}
        {pins > 0 && (
          <SwitchRow
            label={`Lift ${pins === 1 ? 'the pin' : `all ${pins} pins`}`}
            detail={
              against > 0
                ? `Pins keep ${counted(against, 'chord')} from this style.`
                : 'No pin is in the way of this style.'
            }
            value={liftsPins}
            onChange={setLiftsPins}
          />
        )}
        <LiveText variant="caption" style={styles.gains}>
          {MEASURES.map(
            ([measure, label]) =>
              `${label}: ${then[measure]}${then[measure] === now[measure] ? ', as now' : `, from ${now[measure]} now`}`,
          ).join('\n')}
        </LiveText>
      </ScrollView>
      <Button label={`Use ${name}`} variant="filled" disabled={!isReady} onPress={accept} />
    </>
  );
}

const styles = StyleSheet.create({
  promise: { minHeight: 32 },
  boxes: { height: CHORD_BOX.height + space.xs, justifyContent: 'center' },
  gains: { lineHeight: 20 },
});
