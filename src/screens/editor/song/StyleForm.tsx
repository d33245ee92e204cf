import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ChipChoice } from '../../../components/controls/Chip';
import { SwitchRow } from '../../../components/controls/Row';
import { LiveText } from '../../../components/feedback/LiveText';
import { CHORD_BOX, ChordBox } from '../../../components/fretboard/ChordBox';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { Text } from '../../../components/text/Text';
import { capoLabel } from '../../../lib/model/capo';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { labelOf } from '../../../lib/model/song/chordNames';
import { choicesLost, lossWords } from '../../../lib/model/song/losses';
import { differentShapes, shapeKey } from '../../../lib/model/song/shapes';
import { countPins, pinsAgainstStyle, restyle } from '../../../lib/model/song/solver';
import { beyondStyle, styleOffer, type StyleOffer } from '../../../lib/model/song/styleOffers';
import { formatShape, stepsOf, STYLES, type Style } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { acceptSong } from '../../../lib/state/songEdits';
import { layout, space, useColors } from '../../../lib/theme';
import { counted } from '../../../lib/wording';

export const STYLE_WORDS: Record<Style, [name: string, promise: string]> = {
  familiar: ['Familiar', 'The shapes that players use, of the same kind as any that you pin.'],
  first: [
    'First',
    'For the first lessons: few fingers, on the top three strings and at times the open fourth.',
  ],
  easy: [
    'Easy',
    'Three fingers at most, and no stretch. One may lie flat on the top three strings.',
  ],
  ringing: ['Ringing', 'The top two strings stay the same through as many chords as they can.'],
  barre: ['Barre', 'Movable E and A shapes, as books print them. Some chords take a small grip.'],
  jazz: ['Jazz', 'Grips of three or four notes, with the bass on a low string.'],
  closest: ['Closest', 'Small moves between chords: any inversion, on adjacent strings.'],
};

const styleName = (style: Style): string => STYLE_WORDS[style][0];

const NAMES_SHOWN = 4;
const listed = (names: string[]): string =>
  names.slice(0, NAMES_SHOWN).join(', ') +
  (names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '');

function offerWords(offer: StyleOffer): { label: string; detail: string } {
  if (offer.kind === 'capo')
    return {
      label: `Play with ${capoLabel(offer.song.capo)}`,
      detail: `The same sound, as ${listed(offer.names)}`,
    };
  return {
    label: offer.kind === 'ringing' ? 'Use chords that ring' : 'Use plainer chords',
    detail: listed(offer.renamings.map(({ from, to }) => `${labelOf(from)} as ${to.name}`)),
  };
}

/** Previews each style, with any change of chords or capo that would help it. */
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
  const restyled = useMemo(
    () => (solved && liftsPins ? applyEdit(restyle(solved, true), song, hand) : kept),
    [solved, liftsPins, song, hand, kept],
  );
  const [takesOffer, setTakesOffer] = useState(false);
  // An offer takes several more runs of the solver, so the shapes are drawn first.
  const seeksOffer = useAfterPaint(solved) === solved;
  const offer = useMemo(
    () => seeksOffer && restyled && styleOffer(restyled, hand),
    [seeksOffer, restyled, hand],
  );
  const preview = takesOffer && offer ? offer.song : restyled;
  const pins = countPins(stepsOf(song));
  const isReady = !!preview && solved === style;
  const beyond = isReady ? beyondStyle(preview, hand).map(labelOf) : [];
  const [name, promise] = STYLE_WORDS[style];

  function choose(option: Style): void {
    setStyle(option);
    setTakesOffer(false);
  }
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
          describe={styleName}
          onChange={choose}
        />
        <View style={styles.promise}>
          <Text variant="caption" tone="muted">
            {promise}
          </Text>
          <LiveText variant="caption">
            {[
              beyond.length > 0 && `There is no such shape for ${listed(beyond)}.`,
              isReady && lossWords(choicesLost(song, preview)),
            ]
              .filter(Boolean)
              .join(' ')}
          </LiveText>
        </View>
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
        {/* This room and the pins' row stay from style to style, or the chips would move from under the finger. */}
        <View style={styles.offer}>
          {isReady && offer && (
            <SwitchRow {...offerWords(offer)} value={takesOffer} onChange={setTakesOffer} />
          )}
        </View>
        {pins > 0 && (
          <SwitchRow
            label={`Lift ${pins === 1 ? 'the pin' : `all ${pins} pins`}`}
            detail={
              against > 0
                ? `Pins keep ${counted(against, 'chord')} from this style.`
                : style === 'ringing'
                  ? 'A pinned chord keeps its name, so it may not ring.'
                  : 'No pin is in the way of this style.'
            }
            value={liftsPins}
            onChange={setLiftsPins}
          />
        )}
      </ScrollView>
      <Button label={`Use ${name}`} variant="filled" disabled={!isReady} onPress={accept} />
    </>
  );
}

const styles = StyleSheet.create({
  promise: { minHeight: 52 },
  boxes: { height: CHORD_BOX.height + space.xs, justifyContent: 'center' },
  offer: { minHeight: 60 },
});
