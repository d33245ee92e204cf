import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Banner } from '../../../components/feedback/Banner';
import { LiveText } from '../../../components/feedback/LiveText';
import { steady } from '../../../components/layout/steady';
import { nameOf } from '../../../components/song/stepLooks';
import { isRightToLeft } from '../../../components/song/wrapWords';
import { Text } from '../../../components/text/Text';
import type { Progression } from '../../../lib/model/schema';
import { syllablesOf, type Place } from '../../../lib/model/song/syllables';
import { passesOf, timesPlayed, type Section, type SungLine } from '../../../lib/music';
import { layout, size, space, themedStyles } from '../../../lib/theme';
import { dotted } from '../../../lib/wording';
import { OnlyThisTime, repeatWarning } from '../sections/RepeatNote';

const LINES_A_PAGE = 4;

/** `lines` are indexes in the section's lines. */
type Page = { passId: string; section: Section; lines: number[] };

function pagesOf(song: Progression): Page[] {
  return passesOf(song).flatMap(({ id: passId, section }) => {
    const sung = section.lines.flatMap(({ kind }, at) => (kind === 'sung' ? at : []));
    return sung.flatMap((_, at) =>
      at % LINES_A_PAGE ? [] : { passId, section, lines: sung.slice(at, at + LINES_A_PAGE) },
    );
  });
}

type KeyProps = {
  text: string;
  names: string;
  /** Its word goes on in the next syllable. */
  goesOn: boolean;
  isChosen: boolean;
  onPress: () => void;
};

const SyllableKey = steady(function SyllableKey(props: KeyProps): ReactElement {
  const { text, names, goesOn, isChosen, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={[...names.split(' '), text.trim() || 'End of line'].filter(Boolean).join(', ')}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.syllable, isChosen && styles.chosen]}
    >
      <Text variant="action" tone="accent" style={styles.chord}>
        {names || '\u00a0'}
      </Text>
      <Text tone={text ? 'text' : 'muted'}>{(text.trim() || '…') + (goesOn ? '-' : '')}</Text>
    </Touchable>
  );
});

type LineProps = {
  line: SungLine;
  index: number;
  /** The place in the words that is chosen, or -1. */
  chosen: number;
  onPick: (line: number, at: number) => void;
};

const SyllableLine = steady(function SyllableLine(props: LineProps): ReactElement {
  const { line, index, chosen, onPick } = props;
  const styles = useStyles();
  const syllables = syllablesOf(line);
  const current = syllables.findLast(({ at }) => at <= chosen);
  const direction = isRightToLeft(line.words) && styles.reversed;
  const keys = syllables.map(({ at, text, chords }, slot) => (
    <SyllableKey
      key={slot}
      text={text}
      names={chords.map(nameOf).join(' ')}
      goesOn={/[a-z]$/i.test(text) && !!syllables[slot + 1].text}
      isChosen={at === current?.at}
      onPress={() => onPick(index, at)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={line.words} style={[styles.line, direction]}>
      {keys.slice(0, -2)}
      {/* The line's end wraps with its last syllable, so that it is never alone on a row. */}
      <View style={[styles.ending, direction]}>{keys.slice(-2)}</View>
    </View>
  );
});

type Props = {
  song: Progression;
  place: Place;
  onPick: (place: Place) => void;
  /** Is given the first syllable of a page that is turned to. */
  onTurn?: (place: Place) => void;
};

/** A few lines of words at a time, with each syllable a target for a thumb. */
export function SyllablePicker({ song, place, onPick, onTurn }: Props): ReactElement {
  const pages = pagesOf(song);
  const [number, setNumber] = useState(() =>
    pages.findIndex(({ passId, lines }) => passId === place.passId && lines.includes(place.line)),
  );
  const { passId, section, lines } = pages[number];
  const times = timesPlayed(song, section.id);
  const scroller = useRef<ScrollView>(null);
  // Only the line that it opens on is scrolled to, so that nothing moves under a finger later.
  const opening = useRef(place.line);

  function turnTo(next: number): void {
    setNumber(next);
    scroller.current?.scrollTo({ y: 0, animated: false });
    onTurn?.({ passId: pages[next].passId, line: pages[next].lines[0], at: 0 });
  }
  const turner = (label: string, icon: 'left' | 'right', next: number): ReactElement => (
    <IconButton {...{ label, icon }} repeats disabled={!pages[next]} onPress={() => turnTo(next)} />
  );

  return (
    <>
      {times > 1 && (
        <Banner message={repeatWarning(times)}>
          <OnlyThisTime songId={song.id} passId={passId} variant="plain" />
        </Banner>
      )}
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        {/* By place, so that a turn of the page redraws the syllables and does not rebuild them. */}
        {lines.map((index, slot) => (
          <View
            key={slot}
            onLayout={({ nativeEvent }) => {
              if (index !== opening.current) return;
              opening.current = -1;
              scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
            }}
          >
            <SyllableLine
              line={section.lines[index] as SungLine}
              index={index}
              chosen={passId === place.passId && index === place.line ? place.at : -1}
              onPick={(line, at) => onPick({ passId, line, at })}
            />
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <View style={layout.row}>
          {turner('Earlier lines', 'left', number - 1)}
          <LiveText variant="section" tone="muted" style={[layout.fill, layout.centred]}>
            {dotted(section.name, `${number + 1} of ${pages.length}`)}
          </LiveText>
          {turner('Later lines', 'right', number + 1)}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((color) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
  ending: { flexDirection: 'row', maxWidth: '100%' },
  reversed: { flexDirection: 'row-reverse' },
  syllable: {
    flexDirection: 'column',
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: 'transparent',
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentWash },
  chord: { fontWeight: '700' },
}));
