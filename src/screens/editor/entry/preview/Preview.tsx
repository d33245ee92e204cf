import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../../components/controls/Chip';
import { LiveText } from '../../../../components/feedback/LiveText';
import { useLatest } from '../../../../components/hooks/useLatest';
import { Dialogs, useDialogs } from '../../../../components/layout/Dialogs';
import { Text } from '../../../../components/text/Text';
import type { Progression } from '../../../../lib/model/schema';
import type { Overrule } from '../../../../lib/music';
import { layout, size, space } from '../../../../lib/theme';
import type { Review } from '../review';
import type { Entry } from '../useEntry';
import { BlockRow } from './BlockRow';
import { blocksOf, needsLook, type Block } from './blocks';
import { KindForm } from './KindForm';
import { Summary } from './Summary';

type Props = { song: Progression; review: Review; entry: Entry };

/** Every line of a sheet as what it was taken for. A tap on one says what it really is. */
export function Preview({ song, review, entry }: Props): ReactElement {
  const { overrules = {}, error, redo, purpose } = entry.draft!;
  const width = Math.min(useWindowDimensions().width, size.column);
  const blocks = useMemo(() => blocksOf(review.lines, review.unread), [review]);
  const [isFiltered, setIsFiltered] = useState(false);
  const [chosen, setChosen] = useState<Block>();
  const dialog = useDialogs<'kind'>();
  const onOverrule = useLatest(entry.overrule);
  const onOpen = useLatest((block: Block) => {
    setChosen(block);
    dialog.open('kind');
  });
  function onChoose(lines: number[], kind?: Overrule): void {
    dialog.close();
    onOverrule(lines, kind);
  }

  const isOverruled = ({ lines }: Block): boolean => lines.some(({ number }) => overrules[number]);
  const { length: toCheck } = blocks.filter(needsLook);
  const showsAll = !isFiltered || toCheck === 0;
  const header = (
    <>
      <Summary
        song={redo?.empty ?? song}
        name={song.name}
        review={review}
        isRewrite={purpose.kind === 'rewrite'}
        replaced={'step' in purpose && purpose.isThroughout ? purpose.step : undefined}
        onNotation={entry.readAs}
      />
      <View style={[layout.row, styles.hint]}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          Tap a line to say what it is.
        </Text>
        {toCheck > 0 && (
          <Chip
            role="switch"
            label={`${toCheck} to check`}
            aria-checked={isFiltered}
            isOn={isFiltered}
            onPress={() => setIsFiltered(!isFiltered)}
          />
        )}
      </View>
    </>
  );
  const form = chosen && <KindForm block={chosen} {...{ overrules, onChoose }} />;
  return (
    <>
      <FlatList
        testID="preview"
        // A line that was just overruled stays, so that the list does not shift under the finger.
        data={showsAll ? blocks : blocks.filter((block) => needsLook(block) || isOverruled(block))}
        keyExtractor={({ lines }) => String(lines[0].number)}
        renderItem={({ item }) => (
          <BlockRow
            block={item}
            isOverruled={isOverruled(item)}
            {...{ width, onOpen, onOverrule }}
          />
        )}
        ListHeaderComponent={header}
        initialNumToRender={8}
        windowSize={3}
        style={layout.column}
      />
      {error && (
        <LiveText role="alert" variant="caption" tone="danger" style={styles.hint}>
          {error}
        </LiveText>
      )}
      <Dialogs state={dialog} dialogs={{ kind: ['What is this?', form] }} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.xs },
});
