import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { Touchable } from '../../../components/controls/Touchable';
import { CHORD_BOX, ChordBox } from '../../../components/fretboard/ChordBox';
import { useAfterPaint } from '../../../components/hooks/useAfterPaint';
import { usePosture } from '../../../components/layout/Layout';
import { steady } from '../../../components/layout/steady';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { labelOf } from '../../../lib/model/song/chordNames';
import type { Purpose } from '../../../lib/model/song/entry';
import { isTriedWith, offersInstead, stepsAround } from '../../../lib/model/song/instead';
import { choicesLost, lossWords } from '../../../lib/model/song/losses';
import { simplifications } from '../../../lib/model/song/simplify';
import { formatShape, stepsOf, type Step } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { useSession, willPlay } from '../../../lib/state/session';
import { acceptSong } from '../../../lib/state/songEdits';
import { showToast } from '../../../lib/state/toast';
import { layout, size, space, themedStyles, TIGHT_TEXT_SCALE } from '../../../lib/theme';
import { RepeatNote } from '../sections/RepeatNote';
import { useTrial } from './useTrial';

type Props = {
  song: Progression;
  step: Step;
  onType: (purpose: Purpose) => void;
  onDone: () => void;
};

/** Each offer's reasons by its name. Finding what is easier needs shapes, so that comes a frame later. */
function useOffers(song: Progression, step: Step, isDrawn: boolean): Map<string, string> {
  const hand = useHand();
  const ruled = useMemo(() => offersInstead(song, step), [song, step]);
  return useMemo(() => {
    const offers = new Map<string, string>(ruled.map(({ name, reason }) => [name, reason]));
    for (const { to } of isDrawn ? simplifications(song, hand, step) : [])
      offers.set(to.name, offers.has(to.name) ? `${offers.get(to.name)}, easier` : 'easier');
    return offers;
  }, [ruled, song, step, hand, isDrawn]);
}

type TileProps = { name: string; reason: string; isChosen: boolean; onPress: () => void };

const Tile = steady(function Tile({ name, reason, isChosen, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={`${name}, ${reason}`}
        aria-checked={isChosen}
        repeats
        onPress={onPress}
        style={[styles.offer, isChosen && styles.chosen]}
      >
        <Text
          tone={isChosen ? 'accent' : 'text'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={[styles.centred, styles.name]}
        >
          {name}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1} style={styles.centred}>
          {reason}
        </Text>
      </Touchable>
    </View>
  );
});

/** Other chords for one place, to hear between their neighbours. Nothing changes until one is used. */
export function InsteadForm({ song, step, onType, onDone }: Props): ReactElement {
  const styles = useStyles();
  const isSideways = usePosture().posture === 'sideways';
  const isPlaying = useSession(({ showing }) => !!showing);
  // The offers are drawn first. The boxes follow while the dialog slides in.
  const isDrawn = !!useAfterPaint(true);
  const offers = useOffers(song, step, isDrawn);
  const { name, isThroughout, tried, choose } = useTrial(song, step);
  const around = stepsAround(tried, step.position);
  const own = labelOf(step);
  const alike = stepsOf(song).filter((other) => !other.isRepeat && isTriedWith(step, other, true));
  const places = stepsOf(song).filter((other) => isTriedWith(step, other, isThroughout));
  const isAhead = useSession((session) => willPlay(song, session, places));

  const losses = lossWords(choicesLost(song, tried));
  const hint = isPlaying
    ? 'The song plays your choice in its place.'
    : 'Tap a chord to hear it here.';
  const unheard = isPlaying && !isAhead ? 'The song will not come to this chord.' : '';
  const message = `${losses} ${unheard}`.trim() || hint;

  function accept(): void {
    const { refusal } = acceptSong(tried);
    if (refusal) showToast(refusal);
    else onDone();
  }

  const tile = (offer: string | undefined, reason: string): ReactElement => (
    <Tile
      key={offer ?? ''}
      name={offer ?? own}
      reason={reason}
      isChosen={offer === name}
      onPress={() => choose({ name: offer })}
    />
  );

  return (
    <>
      <View style={[styles.body, isSideways && styles.sideways]}>
        <View>
          <View
            accessible
            role="img"
            aria-label={around
              .flatMap((one) =>
                one ? `${labelOf(one)} ${formatShape(one.voicing?.frets ?? [])}` : [],
              )
              .join(', ')}
            style={styles.boxes}
          >
            {around.map((one, at) => (
              <View key={at} style={[styles.box, at === 1 && styles.chosen]}>
                {one && isDrawn && (
                  <ChordBox
                    name={labelOf(one)}
                    tone={at === 1 ? 'accent' : 'muted'}
                    voicing={one.voicing}
                    blank={one.chordName ? 'No voicing' : 'Rest'}
                  />
                )}
              </View>
            ))}
          </View>
          <Text
            variant="caption"
            tone={losses ? 'danger' : 'muted'}
            aria-live="polite"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.centred}
          >
            {message}
          </Text>
        </View>
        <ScrollView style={isSideways && layout.fill} contentContainerStyle={layout.stack}>
          {/* All reaches a copy of the section too, so Only this time would limit nothing. */}
          {!isThroughout && <RepeatNote {...{ song, step }} />}
          <View role="radiogroup" aria-label="Chords to try" style={styles.offers}>
            {tile(undefined, 'as it is')}
            {[...offers].map(([offer, reason]) => tile(offer, reason))}
          </View>
        </ScrollView>
      </View>
      <View style={layout.row}>
        <Button
          label="Type"
          aria-label="Type another chord"
          icon="edit"
          onPress={() => onType({ kind: 'replace', step, isThroughout })}
        />
        {alike.length > 1 && offers.size > 0 && (
          <Chip
            label={`All ${alike.length}`}
            role="switch"
            aria-label={`All ${alike.length} of ${own}`}
            aria-checked={isThroughout}
            isOn={isThroughout}
            repeats
            onPress={() => choose({ isThroughout: !isThroughout })}
          />
        )}
        <Button
          label={name ? `Use ${name}` : 'Use'}
          variant="filled"
          isTight
          disabled={!name}
          onPress={accept}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((color) => {
  const frame = { borderWidth: 1, borderRadius: size.radius };
  return {
    body: { flexShrink: 1, minHeight: 0, gap: space.s },
    sideways: { flexDirection: 'row' },
    boxes: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: space.xs },
    box: {
      ...frame,
      width: CHORD_BOX.width + 2,
      height: CHORD_BOX.height + 2,
      borderColor: 'transparent',
    },
    offers: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '33.33%', padding: 3 },
    offer: {
      ...frame,
      flexGrow: 1,
      flexDirection: 'column',
      padding: 3,
      borderColor: color.outline,
    },
    chosen: { borderColor: color.accent, backgroundColor: color.accentWash },
    name: { fontSize: 18, fontWeight: '700' },
    centred: { maxWidth: '100%', textAlign: 'center' },
  };
});
