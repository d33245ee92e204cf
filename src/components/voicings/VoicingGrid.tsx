import { memo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import {
  bassOf,
  describeVoicing,
  formatShape,
  pitchClass,
  soundingPitches,
  type ChordSpec,
  type Voicing,
} from '../../lib/music';
import { layout, size, space, themedStyles } from '../../lib/theme';
import { Touchable } from '../controls/Touchable';
import { Notice } from '../feedback/Notice';
import { CHORD_BOX, ChordBox } from '../fretboard/ChordBox';
import { useFollow } from '../hooks/useFollow';
import { useLatest } from '../hooks/useLatest';
import { useSize } from '../hooks/useSize';
import { byPlace } from '../layout/listKeys';

const ROW_HEIGHT = CHORD_BOX.height + space.m;

export type GridProps = {
  chord: ChordSpec;
  voicings: Voicing[] | null;
  pitches: readonly number[];
  index: number;
  onChoose: (index: number) => void;
};

type BoxProps = Omit<GridProps, 'voicings'> & {
  voicing: Voicing;
  columns: number;
  isChosen: boolean;
};

const GridBox = memo(function GridBox({
  voicing,
  chord,
  pitches,
  index,
  columns,
  isChosen,
  onChoose,
}: BoxProps): ReactElement {
  const styles = useStyles();
  const { kind, place, bass } = describeVoicing(voicing, chord, pitches);
  const isUsualBass =
    pitchClass(Math.min(...soundingPitches(voicing.frets, pitches))) === bassOf(chord);
  return (
    <Touchable
      testID="grid-box"
      aria-label={[formatShape(voicing.frets), kind, place, bass].filter(Boolean).join(', ')}
      onPress={() => onChoose(index)}
      style={[styles.box, { width: `${100 / columns}%` }, isChosen && styles.chosen]}
    >
      <ChordBox
        name={(isUsualBass && (kind ?? place)) || bass}
        tone="muted"
        isNote
        voicing={voicing}
      />
    </Touchable>
  );
});

/** Every voicing as a chord box, under a word on what it is. It opens at the one that is chosen. */
export function VoicingGrid({
  chord,
  voicings,
  pitches,
  index: chosen,
  likelyWidth = 0,
  ...props
}: GridProps & {
  /** Lets the boxes be drawn before the grid is measured. */ likelyWidth?: number;
}): ReactElement {
  const onChoose = useLatest(props.onChoose);
  const [measured, onLayout] = useSize();
  const columns = Math.floor((measured?.width ?? likelyWidth) / CHORD_BOX.width);
  const row = Math.floor(chosen / columns);
  const { list, onScroll } = useFollow<Voicing>(
    { start: voicings && columns > 0 ? row * ROW_HEIGHT : -1, length: ROW_HEIGHT },
    measured?.height ?? 0,
    { viewKey: columns },
  );
  return (
    <View onLayout={onLayout} style={layout.fill}>
      {columns > 0 && (
        <FlatList
          key={columns}
          ref={list}
          data={voicings}
          keyExtractor={byPlace}
          numColumns={columns}
          renderItem={({ item: voicing, index }) => (
            <GridBox
              {...{ voicing, chord, pitches, index, columns, onChoose }}
              isChosen={index === chosen}
            />
          )}
          ListEmptyComponent={
            voicings && (
              <Notice title="No voicings" detail="Try another family, or looser filters." />
            )
          }
          getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
          contentContainerStyle={{
            minHeight: Math.ceil((voicings?.length ?? 0) / columns) * ROW_HEIGHT,
          }}
          onScroll={onScroll}
          scrollEventThrottle={16}
          // A dialog shows its top row first. The other rows in view follow while it slides.
          initialNumToRender={measured ? Math.ceil(measured.height / ROW_HEIGHT) : 1}
          maxToRenderPerBatch={2}
          windowSize={3}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  box: {
    height: ROW_HEIGHT,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: 'transparent',
  },
  chosen: { borderColor: color.accent, backgroundColor: color.accentWash },
}));
