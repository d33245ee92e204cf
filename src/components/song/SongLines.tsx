import { memo, type ReactElement, type ReactNode, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { stepIdOf } from '../../lib/music';
import { space, type } from '../../lib/theme';
import { Text } from '../text/Text';
import { BarRow } from './BarRow';
import type { Content } from './lineLayout';
import { chordsOf, type SongRow } from './songRows';
import type { OnWord, RowMarks } from './stepLooks';
import { SungRow } from './SungRow';
import { QuietRow, StaffRow } from './TextRows';

type RowProps = RowMarks & {
  row: SongRow;
  scale: number;
  /** Equal while the row would be drawn the same. */
  drawnAs: string;
  onWord?: OnWord;
};

const Line = memo(
  function Line({ row, scale, drawnAs: _drawnAs, onWord, ...marks }: RowProps): ReactElement {
    const { content, passId, heading, above, height } = row;
    return (
      <View testID="chart-row" style={[styles.row, { height }]}>
        {!!heading && (
          <Text
            role="heading"
            variant="section"
            tone="muted"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: type.section.fontSize * scale, lineHeight: Math.floor(0.7 * above) }}
          >
            {heading}
          </Text>
        )}
        {content.kind === 'bars' && (
          <BarRow {...marks} {...content} passId={passId} height={height - above} />
        )}
        {content.kind === 'sung' && (
          <SungRow {...marks} {...{ passId, content, scale, onWord }} rowKey={row.key} />
        )}
        {content.kind === 'tab' && <StaffRow staff={content.staff} scale={scale} />}
        {'text' in content && <QuietRow {...content} scale={scale} />}
      </View>
    );
  },
  (before, after) => before.drawnAs === after.drawnAs && before.onSelect === after.onSelect,
);

const prints = new WeakMap<Content, string>();

/** Equal for contents that look the same. A chord's own shape is not drawn here. */
function printOf(content: Content): string {
  if (!prints.has(content))
    prints.set(
      content,
      JSON.stringify(content, (key, value) => (key === 'shape' ? undefined : value)),
    );
  return prints.get(content)!;
}

/** One row, which is drawn again only if it would look different. */
export function SongLine(props: Omit<RowProps, 'drawnAs'>): ReactElement {
  const { content, passId, heading, height } = props.row;
  const looks = chordsOf(content).map((chord) => props.lookOf(stepIdOf(passId, chord)));
  const drawnAs = [props.scale, passId, heading, height, looks, printOf(content)].join('\n');
  return <Line {...props} drawnAs={drawnAs} />;
}

type Props = RowMarks &
  Pick<FlatListProps<SongRow>, 'onScroll' | 'scrollEnabled' | 'ListFooterComponent'> & {
    rows: SongRow[];
    scale: number;
    list: RefObject<FlatList<SongRow> | null>;
    /** The height that is in view, or is likely to be. */
    room: number;
    /** It must not change, since rows are not redrawn for it. */
    onWord?: OnWord;
  };

/** The list would put each row in a view of its own, to measure it. Their heights are known. */
const BareCell = ({ children }: { children?: ReactNode }): ReactNode => children;

/** A song with its words, or as bars. Only the rows near the screen are drawn. */
export function SongLines({
  rows,
  scale,
  list,
  room,
  lookOf,
  onSelect,
  onWord,
  ...scrolling
}: Props): ReactElement {
  const last = rows.at(-1);
  return (
    <FlatList
      ref={list}
      testID="chart"
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <SongLine row={item} {...{ scale, lookOf, onSelect, onWord }} />}
      CellRendererComponent={BareCell}
      getItemLayout={(_, index) => ({ index, length: rows[index].height, offset: rows[index].top })}
      scrollEventThrottle={16}
      initialNumToRender={Math.max(1, rows.findLastIndex(({ top }) => top < room) + 1)}
      maxToRenderPerBatch={3}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { minHeight: last ? last.top + last.height : 0 }]}
      {...scrolling}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l },
  row: { justifyContent: 'flex-end' },
});
