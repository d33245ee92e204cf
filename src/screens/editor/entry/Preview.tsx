import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { ChipChoice } from '../../../components/controls/Chip';
import { LiveText } from '../../../components/feedback/LiveText';
import { Text } from '../../../components/text/Text';
import { capoLabel } from '../../../lib/model/capo';
import type { Progression, Tuning } from '../../../lib/model/schema';
import { fitTitle } from '../../../lib/model/song/titles';
import { tuningLabel } from '../../../lib/model/tunings';
import {
  NOTATIONS,
  timeLabel,
  type LineKind,
  type ListedLine,
  type Notation,
} from '../../../lib/music';
import { useData } from '../../../lib/state/data';
import { layout, MAX_CONTROL_TEXT_SCALE, space, themedStyles, type Role } from '../../../lib/theme';
import { counted, dotted } from '../../../lib/wording';
import type { Review } from './review';

const MAX_LISTED = 100;
const LINE_HEIGHT = 22;

const NOTATION_NAMES: Record<Notation, string> = {
  letters: 'Letters',
  german: 'German',
  solfege: 'Do Re Mi',
};
const KINDS: Record<LineKind, [word: string, tone: Role]> = {
  blank: ['', 'muted'],
  chords: ['Chords', 'accent'],
  words: ['Words', 'text'],
  heading: ['Heading', 'bass'],
  detail: ['Detail', 'capo'],
  note: ['Note', 'muted'],
  cue: ['Cue', 'muted'],
  tab: ['Tab', 'text'],
  leftOut: ['Left out', 'danger'],
  unread: ['Unread', 'danger'],
};

type Props = {
  song: Progression;
  review: Review;
  onNotation: (notation: Notation) => void;
};

function factsOf({ song, review }: Props, tunings: Tuning[]): string {
  const { chart, chords, sections, shapes, takesDetails } = review;
  const { title, artist, tempo, beatsPerBar } = chart;
  const { capo = song.capo, pitches = song.pitches } = takesDetails ? chart : song;
  return dotted(
    takesDetails && title && fitTitle(title),
    takesDetails && artist,
    counted(chords, 'chord'),
    sections > 0 && counted(sections, 'section'),
    shapes > 0 && `${counted(shapes, 'shape')} to pin`,
    tuningLabel({ tuningId: song.tuningId, pitches }, tunings),
    capoLabel(capo),
    takesDetails && !!tempo && `${Math.round(tempo)} BPM`,
    takesDetails && timeLabel(beatsPerBar),
  );
}

function Line({ line: { kind, text } }: { line: ListedLine }): ReactElement {
  const styles = useStyles();
  const [word, tone] = KINDS[kind];
  const fixed = { variant: 'caption', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <View testID="sheet-line" style={styles.line}>
      <Text {...fixed} tone={tone === 'danger' ? tone : 'muted'} style={styles.kind}>
        {word}
      </Text>
      <Text {...fixed} tone={tone} style={layout.fill}>
        {text.trim().slice(0, 200)}
      </Text>
    </View>
  );
}

/** Every line of a sheet as what it was taken for, under what the song will be and anything that would be lost. */
export function Preview(props: Props): ReactElement {
  const styles = useStyles();
  const tunings = useData((data) => data.tunings);
  const { lines, unread, notation, isUnsure, takesDetails, warnings } = props.review;
  // Once the choice has been offered it stays, so that it can be taken back.
  const [asksNotation] = useState(isUnsure || notation !== 'letters' || unread.length > 0);
  return (
    <>
      <ScrollView
        testID="unread"
        tabIndex={0}
        style={styles.summary}
        contentContainerStyle={styles.content}
      >
        <LiveText role="alert" variant="action" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
          {factsOf(props, tunings)}
        </LiveText>
        {!takesDetails && (
          <Text variant="caption" tone="muted">
            This song keeps its own name, tuning, capo, tempo and time.
          </Text>
        )}
        {warnings.map((warning) => (
          <Text key={warning} variant="caption" tone="danger">
            {warning}
          </Text>
        ))}
        {isUnsure && (
          <Text variant="caption" tone="danger">
            Is its B a B, as in Letters, or a Bb, as in German?
          </Text>
        )}
        {asksNotation && (
          <ChipChoice
            label="Note names"
            options={NOTATIONS}
            value={notation}
            describe={(option) => NOTATION_NAMES[option]}
            onChange={props.onNotation}
          />
        )}
        {unread.length > 0 && (
          <Text variant="section" tone="danger">{`Not read: ${unread.length}`}</Text>
        )}
        {unread.slice(0, MAX_LISTED).map(({ line, token, error }, at) => (
          <Text key={at} variant="caption" tone="muted" numberOfLines={3}>
            {`Line ${line}: `}
            <Text variant="caption">{token.slice(0, 80)}</Text>
            {` · ${error.slice(0, 160)}`}
          </Text>
        ))}
        {unread.length > MAX_LISTED && (
          <Text variant="caption" tone="muted">{`And ${unread.length - MAX_LISTED} more`}</Text>
        )}
      </ScrollView>
      <FlatList
        // It has no buttons for a keyboard to scroll by.
        tabIndex={0}
        data={lines}
        renderItem={({ item }) => <Line line={item} />}
        getItemLayout={(_, index) => ({ index, length: LINE_HEIGHT, offset: index * LINE_HEIGHT })}
        initialNumToRender={24}
        windowSize={3}
        style={layout.fill}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const useStyles = themedStyles((color) => ({
  summary: { flexGrow: 0, maxHeight: '45%', backgroundColor: color.surface },
  content: { paddingVertical: space.s, paddingHorizontal: space.l },
  line: { height: LINE_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  kind: { width: 64 },
}));
