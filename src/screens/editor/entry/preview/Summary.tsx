import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipChoice } from '../../../../components/controls/Chip';
import { LiveText } from '../../../../components/feedback/LiveText';
import { steady } from '../../../../components/layout/steady';
import { Text } from '../../../../components/text/Text';
import { capoLabel } from '../../../../lib/model/capo';
import type { Progression, Tuning } from '../../../../lib/model/schema';
import { labelOf } from '../../../../lib/model/song/chordNames';
import { isTriedWith } from '../../../../lib/model/song/instead';
import { showsTitle, takesTitle } from '../../../../lib/model/song/textDetails';
import { nameFromTitle, titleFault, UNTITLED } from '../../../../lib/model/song/titles';
import { tuningLabel } from '../../../../lib/model/tunings';
import {
  NOTATIONS,
  stepsOf,
  timeLabel,
  writeStrum,
  type Notation,
  type Step,
} from '../../../../lib/music';
import { useData } from '../../../../lib/state/data';
import { space, themedStyles } from '../../../../lib/theme';
import { counted, dotted } from '../../../../lib/wording';
import type { Review } from '../review';

/** The rest are at their lines. */
const MAX_LISTED = 3;

const NOTATION_NAMES: Record<Notation, string> = {
  letters: 'Letters',
  german: 'German',
  solfege: 'Do Re Mi',
};

const notationName = (notation: Notation): string => NOTATION_NAMES[notation];

type Props = {
  song: Progression;
  name: string;
  review: Review;
  isRewrite: boolean;
  /** Set when every chord of this step's name is replaced. */
  replaced?: Step;
  onNotation: (notation: Notation) => void;
};

function factsOf({ song, review, replaced }: Props, tunings: Tuning[]): string {
  if (replaced) {
    const alike = stepsOf(song).filter((one) => !one.isRepeat && isTriedWith(replaced, one, true));
    return `Replaces all ${alike.length} of ${labelOf(replaced)}`;
  }
  const { chart, chords, sections, shapes, takesDetails } = review;
  const { tempo, beatsPerBar } = chart;
  const { capo = song.capo, pitches = song.pitches } = takesDetails ? chart : song;
  return dotted(
    counted(chords, 'chord'),
    sections > 0 && counted(sections, 'section'),
    shapes > 0 && `${counted(shapes, 'shape')} to pin`,
    tuningLabel({ tuningId: song.tuningId, pitches }, tunings),
    capoLabel(capo),
    takesDetails && !!tempo && `${Math.round(tempo)} BPM`,
    takesDetails && timeLabel(beatsPerBar),
    takesDetails &&
      chart.pattern === 'own' &&
      !!chart.strum &&
      writeStrum(chart.strum, beatsPerBar),
  );
}

function loweredCapoWords({ loweredCapo, chart: { capo = 0 } }: Review): string | undefined {
  if (!loweredCapo) return undefined;
  const written = `The sheet is tuned a ${capoLabel(-loweredCapo.lowered)}, with ${capoLabel(loweredCapo.capo)}.`;
  const same = capo < 0 ? `a ${capoLabel(capo)} with no capo` : `${capoLabel(capo)} in Standard`;
  return `${written} The song gets ${same}, which sounds the same.`;
}

/** What the song will be, and anything that would be lost. */
export const Summary = steady(function Summary(props: Props): ReactElement {
  const styles = useStyles();
  const tunings = useData((data) => data.tunings);
  const { chart, lines, unread, notation, isUnsure, takesDetails, warnings } = props.review;
  const numbers = new Set(lines.map(({ number }) => number));
  const listed = unread
    .filter(({ line }, at) => at < MAX_LISTED || !numbers.has(line))
    .slice(0, 100);
  const question = isUnsure ? ['Is its B a B, as in Letters, or a Bb, as in German?'] : [];
  const { title = '' } = chart;
  const isRenamed = takesDetails && (props.isRewrite || takesTitle(props.song, chart));
  const capoWords = loweredCapoWords(props.review);
  const isTooLong = !!titleFault(title);
  const isNoted =
    isTooLong || (!isRenamed && !!title && title !== UNTITLED && !showsTitle(props.name, title));
  return (
    <View testID="unread" style={styles.summary}>
      {/* The header may show the title already. */}
      {isRenamed && !!title && nameFromTitle(title) !== props.name && (
        <Text role="heading" variant="title" numberOfLines={2}>
          {nameFromTitle(title)}
        </Text>
      )}
      {takesDetails && !!chart.artist && <Text numberOfLines={1}>{chart.artist}</Text>}
      <LiveText role="alert" variant="caption" tone="muted">
        {factsOf(props, tunings)}
      </LiveText>
      {!takesDetails && !props.replaced && (
        <Text variant="caption" tone="muted">
          This song keeps its own name, tuning, capo, tempo and time.
        </Text>
      )}
      {takesDetails && capoWords && <Text variant="caption">{capoWords}</Text>}
      {isNoted && (
        <Text variant="caption" tone="muted">
          {isRenamed
            ? 'The title is shortened, and kept whole in the notes.'
            : "The sheet's title goes in this song's notes."}
        </Text>
      )}
      {[...warnings, ...question].map((warning) => (
        <Text key={warning} variant="caption" tone="danger">
          {warning}
        </Text>
      ))}
      <ChipChoice
        label="Note names"
        options={NOTATIONS}
        value={notation}
        describe={notationName}
        onChange={props.onNotation}
      />
      {unread.length > 0 && (
        <Text variant="section" tone="danger">{`Not read: ${unread.length}`}</Text>
      )}
      {listed.map(({ line, token, error }, at) => (
        <Text key={at} variant="caption" tone="muted" numberOfLines={3}>
          {`Line ${line}: `}
          <Text variant="caption">{token.slice(0, 80)}</Text>
          {` · ${error.slice(0, 160)}`}
        </Text>
      ))}
      {unread.length > listed.length && (
        <Text
          variant="caption"
          tone="muted"
        >{`And ${unread.length - listed.length} more, marked below`}</Text>
      )}
    </View>
  );
});

const useStyles = themedStyles((color) => ({
  summary: {
    gap: 2,
    marginHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
}));
