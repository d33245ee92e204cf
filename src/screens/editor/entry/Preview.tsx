import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LiveText } from '../../../components/LiveText';
import { Text } from '../../../components/Text';
import { capoLabel } from '../../../lib/model/capo';
import { spellTuning } from '../../../lib/model/tunings';
import type { Chart, Unread } from '../../../lib/music';
import { MAX_CONTROL_TEXT_SCALE, space, themedStyles } from '../../../lib/theme';
import { counted } from '../../../lib/wording';
import { Bars } from '../chart/Bars';

const MAX_LISTED = 100;

type Props = { chart: Chart; unread: Unread[]; takesDetails: boolean };

/** What was read from a sheet, and what was not. */
export function Preview({ chart, unread, takesDetails }: Props): ReactElement {
  const styles = useStyles();
  const { title, capo, tempo, pitches, beatsPerBar } = chart;
  const steps = useMemo(
    () =>
      chart.steps.map(({ name, ...step }, at) => ({
        ...step,
        id: String(at),
        chordName: name,
        voicing: null,
        pinned: false,
      })),
    [chart],
  );
  const sections = steps.filter(({ section }) => section).length;
  const shapes = new Set(chart.steps.flatMap(({ shape }) => shape ?? [])).size;
  const facts = [
    title,
    counted(steps.length, 'chord'),
    sections > 0 && counted(sections, 'section'),
    shapes > 0 && `${counted(shapes, 'shape')} to pin`,
    pitches && spellTuning(pitches),
    !!capo && capoLabel(capo),
    tempo && `${tempo} BPM`,
    `${beatsPerBar} beats a bar`,
  ];
  return (
    <>
      <View style={styles.summary}>
        <LiveText
          role="alert"
          variant="action"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        >
          {facts.filter(Boolean).join(' · ')}
        </LiveText>
        {!takesDetails && (
          <Text variant="caption" tone="muted">
            This song keeps its own name, tuning, capo, tempo and time.
          </Text>
        )}
      </View>
      {unread.length > 0 && (
        <ScrollView
          testID="unread"
          tabIndex={0}
          style={styles.unread}
          contentContainerStyle={styles.summary}
        >
          <Text variant="section" tone="danger">{`Not read, and left out: ${unread.length}`}</Text>
          {unread.slice(0, MAX_LISTED).map(({ line, token, error }, at) => (
            <Text key={at} variant="caption" tone="muted" numberOfLines={3}>
              {`Line ${line}: `}
              <Text variant="caption">{token}</Text>
              {` · ${error}`}
            </Text>
          ))}
          {unread.length > MAX_LISTED && (
            <Text variant="caption" tone="muted">{`And ${unread.length - MAX_LISTED} more`}</Text>
          )}
        </ScrollView>
      )}
      <Bars steps={steps} beatsPerBar={beatsPerBar} />
    </>
  );
}

const useStyles = themedStyles((color) => ({
  summary: { gap: space.xs, paddingVertical: space.s, paddingHorizontal: space.l },
  unread: { flexGrow: 0, maxHeight: '35%', backgroundColor: color.surface },
}));
