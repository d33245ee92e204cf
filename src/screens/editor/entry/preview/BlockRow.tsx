import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../../components/controls/Chip';
import { Icon } from '../../../../components/controls/Icon';
import { Touchable } from '../../../../components/controls/Touchable';
import { breakStaff } from '../../../../components/song/breakStaff';
import { TEXT_SIZES } from '../../../../components/song/lineLayout';
import { StaffRow } from '../../../../components/song/TextRows';
import { hard, isRightToLeft, wrapWords } from '../../../../components/song/wrapWords';
import { Text } from '../../../../components/text/Text';
import { MONO_EMS } from '../../../../components/text/textWidth';
import type { LineKind, ListedLine, Overrule } from '../../../../lib/music';
import {
  layout,
  MAX_TEXT_SCALE,
  space,
  themedStyles,
  type,
  type Role,
} from '../../../../lib/theme';
import { someOf } from '../../../../lib/wording';
import { lastOf, needsLook, numbersOf, type Block } from './blocks';
import { KIND_NAMES } from './kinds';

const KIND_WIDTH = 68;
const MAX_LETTERS = 400;
const MAX_ROWS = 30;
const TONES: Partial<Record<LineKind, Role>> = {
  chords: 'accent',
  words: 'text',
  title: 'text',
  heading: 'bass',
  detail: 'capo',
};

type Props = {
  block: Block;
  isOverruled: boolean;
  width: number;
  /** These must not change, since rows are not redrawn for them. */
  onOpen: (block: Block) => void;
  onOverrule: (lines: number[], kind: Overrule) => void;
};

/** Each chord and its words are one text of two lines, so the chord cannot leave its syllable. */
function Sung({
  pieces,
  room,
}: Required<Pick<ListedLine, 'pieces'>> & { room: number }): ReactElement[] {
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const isMirrored = isRightToLeft(pieces.map(({ text }) => text).join(''));
  const rows = wrapWords(pieces, (name) => name, room / (type.body.fontSize * scale));
  return rows.slice(0, MAX_ROWS).map((row, at) => (
    <View key={at} style={[styles.flow, isMirrored && styles.mirrored]}>
      {row.map(({ chord, text }, slot) => (
        <Text key={slot} style={styles.piece}>
          {chord && (
            <Text tone="accent" style={styles.chords}>
              {hard(`${chord} `)}
            </Text>
          )}
          {(chord ? '\n' : '') + hard(text || ' ')}
        </Text>
      ))}
    </View>
  ));
}

function Content({ block, width }: Pick<Props, 'block' | 'width'>): ReactElement | ReactElement[] {
  const styles = useStyles();
  const { kind, text, pieces } = lastOf(block);
  const room = width - KIND_WIDTH - 2 * space.l;
  if (pieces) return <Sung {...{ pieces, room }} />;
  if (kind === 'tab') {
    const columns = Math.floor(room / (MONO_EMS * TEXT_SIZES.tab));
    const rows = block.lines.map((line) => line.text.slice(0, MAX_LETTERS));
    return breakStaff(rows, columns).map((staff, at) => (
      <StaffRow key={at} staff={staff} scale={1} />
    ));
  }
  return (
    <Text
      tone={TONES[kind] ?? 'muted'}
      numberOfLines={4}
      style={[
        (kind === 'chords' || kind === 'title') && styles.chords,
        kind === 'cue' && styles.cue,
      ]}
    >
      {text
        .trim()
        .slice(0, MAX_LETTERS)
        .replace(/\s{3,}/g, '   ')}
    </Text>
  );
}

// An overrule reads the whole sheet anew, but changes few of its lines.
const isSameRow = (one: Props, other: Props): boolean =>
  one.isOverruled === other.isOverruled &&
  one.width === other.width &&
  (one.block === other.block || JSON.stringify(one.block) === JSON.stringify(other.block));

/** A line as it was read. A doubtful one has a bar, a question mark, and a chip for what else it may be. */
export const BlockRow = memo(function BlockRow({
  block,
  isOverruled,
  width,
  onOpen,
  onOverrule,
}: Props): ReactElement {
  const styles = useStyles();
  const { kind, doubt, number } = lastOf(block);
  const name = KIND_NAMES[kind] + (doubt ? '?' : '');
  const isMarked = needsLook(block);
  const lost = block.unread.map(({ token }) => ({ name: token.slice(0, 30) }));
  const fault = lost.length > 0 && `Not read: ${someOf(lost)}`;
  const doubted = block.lines.filter((line) => line.doubt);
  return (
    <View testID="sheet-line" style={[styles.row, isMarked && styles.marked]}>
      <Touchable onPress={() => onOpen(block)} style={styles.target}>
        <View style={styles.kind}>
          <Text
            variant="caption"
            tone={isMarked ? 'capo' : kind === 'leftOut' ? 'danger' : 'muted'}
            maxFontSizeMultiplier={1}
          >
            {name}
          </Text>
          {isOverruled && (
            <View role="img" aria-label="Your choice">
              <Icon name="check" tone="accent" size={14} />
            </View>
          )}
        </View>
        <View style={layout.fill}>
          <Content {...{ block, width }} />
          {fault && (
            <Text variant="caption" tone="danger">
              {fault}
            </Text>
          )}
        </View>
      </Touchable>
      {doubt && (
        <Chip
          label={`Read as ${KIND_NAMES[doubt].toLowerCase()}`}
          aria-label={`Read as ${KIND_NAMES[doubt].toLowerCase()}: line ${number}`}
          onPress={() => onOverrule(numbersOf(doubted), doubt)}
          style={styles.other}
        />
      )}
    </View>
  );
}, isSameRow);

const BAR = 3;

const useStyles = themedStyles((color) => ({
  row: {
    paddingLeft: space.l - BAR,
    paddingRight: space.l,
    borderLeftWidth: BAR,
    borderColor: 'transparent',
  },
  marked: { borderColor: color.capo, backgroundColor: color.surface },
  target: { paddingVertical: space.xs },
  kind: { width: KIND_WIDTH },
  flow: { flexDirection: 'row', alignItems: 'flex-end' },
  mirrored: { flexDirection: 'row-reverse' },
  piece: { flexShrink: 0 },
  chords: { fontWeight: '700' },
  cue: { fontStyle: 'italic', fontWeight: '400' },
  other: { alignSelf: 'flex-start', marginLeft: KIND_WIDTH, marginBottom: space.xs },
}));
