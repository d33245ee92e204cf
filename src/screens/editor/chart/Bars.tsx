import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFollow } from '../../../components/useFollow';
import { useRoom, useTextScale } from '../../../components/useRoom';
import { useSize } from '../../../components/useSize';
import type { Step } from '../../../lib/model/schema';
import { layout, space } from '../../../lib/theme';
import { BarRow } from './BarRow';
import { chartRows, ROW_HEIGHT, type ChartRow } from './chartRows';

type Props = Omit<ComponentProps<typeof BarRow>, 'row' | 'isLast'> & {
  steps: Step[];
  beatsPerBar: number;
};

/** A song as a lead sheet, scrolled to the selected step. Only the rows near the screen are drawn. */
export function Bars({ steps, beatsPerBar, ...marks }: Props): ReactElement {
  const room = useRoom();
  const [measured, onLayout] = useSize();
  const width = (measured?.width ?? room.width) - 2 * space.l;
  const scale = useTextScale();
  const rows = useMemo(
    () => chartRows(steps, beatsPerBar, width, scale),
    [steps, beatsPerBar, width, scale],
  );

  const { selectedId, soundingId } = marks;
  const focus = rows.find(({ bars }) =>
    bars.some((cells) => cells.some(({ step }) => step.id === selectedId)),
  );
  // A player reads ahead, so playback keeps the next row in view too.
  const length = (focus?.height ?? 0) + (soundingId === selectedId ? ROW_HEIGHT : 0);
  const { list, onScroll } = useFollow<ChartRow>(
    { start: focus?.top ?? -1, length },
    measured?.height ?? 0,
    { viewKey: width },
  );

  return (
    <View onLayout={onLayout} style={layout.fill}>
      <FlatList
        ref={list}
        testID="chart"
        // A preview has no buttons for a keyboard to scroll by.
        tabIndex={marks.onSelect ? undefined : 0}
        data={rows}
        renderItem={({ item, index }) => (
          <BarRow row={item} isLast={!rows[index + 1] || !!rows[index + 1].section} {...marks} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: rows[index].height,
          offset: rows[index].top,
        })}
        onScroll={onScroll}
        scrollEventThrottle={16}
        initialNumToRender={9}
        windowSize={1.6}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { minHeight: (rows.at(-1)?.top ?? 0) + ROW_HEIGHT },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.l } });
