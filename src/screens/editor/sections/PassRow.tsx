import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { steady } from '../../../components/layout/steady';
import { Text } from '../../../components/text/Text';
import { chordsIn, SILENCE, type Section } from '../../../lib/music';
import { layout, space, themedStyles, TIGHT_TEXT_SCALE } from '../../../lib/theme';

export const PASS_HEIGHT = 56;
const OPENING = { chords: 8, characters: 80 };
const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

export const titleOf = ({ name }: Section): string => name || 'Unnamed';

/** What to know a section by: its first words, or failing those its chords, a cue or its tablature. */
function openingOf({ lines }: Section): string {
  const words = lines.flatMap((line) => (line.kind === 'sung' && line.words) || []).at(0);
  const chords = lines.flatMap(chordsIn).slice(0, OPENING.chords);
  const cue = lines.flatMap((line) => (line.kind === 'cue' ? line.text : [])).at(0);
  const opening = words || chords.map(({ name }) => name ?? SILENCE).join(' ') || cue;
  return opening?.slice(0, OPENING.characters) ?? (lines.length > 0 ? 'Tablature' : 'Empty');
}

type Props = {
  section: Section;
  index: number;
  /** Which time through its section this is, from 1, and of how many. */
  time: number;
  times: number;
  isChosen: boolean;
  onChoose: () => void;
  onMove: (to: number) => void;
};

export const PassRow = steady(function PassRow({
  section,
  index,
  time,
  times,
  isChosen,
  ...on
}: Props): ReactElement {
  const styles = useStyles();
  const [title, opening] = [titleOf(section), openingOf(section)];
  const count = times > 1 && `${time} of ${times}`;
  return (
    <Touchable
      testID="pass"
      role="radio"
      aria-checked={isChosen}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        on.onMove(index + (actionName === 'later' ? 1 : -1))
      }
      repeats
      onPress={on.onChoose}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Text {...ONE_LINE} variant="caption" tone="muted" style={styles.number}>
        {index + 1}
      </Text>
      <View style={layout.fill}>
        <Text {...ONE_LINE} variant="action" tone={section.name ? 'text' : 'muted'}>
          {title}
        </Text>
        <Text {...ONE_LINE} variant="caption" tone="muted">
          {opening}
        </Text>
      </View>
      {count && (
        <Text {...ONE_LINE} variant="caption" tone="muted">
          {count}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((color) => ({
  row: {
    height: PASS_HEIGHT,
    gap: space.s,
    paddingHorizontal: space.s,
    borderBottomWidth: 1,
    borderLeftWidth: 2,
    borderBottomColor: color.divider,
    borderLeftColor: 'transparent',
    backgroundColor: color.surface,
  },
  chosen: { borderLeftColor: color.accent, backgroundColor: color.accentWash },
  number: { minWidth: 20 },
}));
