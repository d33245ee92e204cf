import { useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { useFollow } from '../../../components/hooks/useFollow';
import { useLatest } from '../../../components/hooks/useLatest';
import { useSize } from '../../../components/hooks/useSize';
import { steady } from '../../../components/layout/steady';
import { SongLines } from '../../../components/song/SongLines';
import {
  hasBarsView,
  placeIn,
  songRows,
  stretchOf,
  type SongRow,
} from '../../../components/song/songRows';
import type { StepLook } from '../../../components/song/stepLooks';
import type { Cursor } from '../../../components/song/useSong';
import { useTextScale } from '../../../components/text/textWidth';
import type { Progression } from '../../../lib/model/schema';
import { isMisnamed } from '../../../lib/model/song/chordNames';
import { stepOf } from '../../../lib/model/song/timeline';
import { hasWords, stepsOf } from '../../../lib/music';
import { useSetting } from '../../../lib/state/data';
import { selectStep, showStep } from '../../../lib/state/session';
import { changeSettings } from '../../../lib/state/settingsActions';
import { layout, space } from '../../../lib/theme';
import { SetupChip } from '../song/SetupChip';
import { openWords, WordsDialog } from '../words/WordsDialog';
import { ShapeBoxes } from './ShapeBoxes';

type Props = {
  song: Progression;
  cursor: Cursor;
  onOpen: (id: string) => void;
  onDialog: (dialog: 'setup' | 'revoice') => void;
  onStand: () => void;
};

/** The song's chord boxes over its words or bars, scrolled to the step at hand. */
export const ChartView = steady(function ChartView({
  song,
  cursor,
  onOpen,
  onDialog,
  onStand,
}: Props): ReactElement {
  const steps = stepsOf(song);
  const { position, selected, soundingId, comingId, isPlaying } = cursor;
  const window = useWindowDimensions();
  const [pane, onPane] = useSize();
  const [measured, onLayout] = useSize();
  const [showsWords, scale] = [useSetting('showsWords'), useTextScale()];
  const width = (pane?.width ?? window.width) - 2 * space.l;
  const rows = useMemo(
    () => songRows(song, { width, scale, showsWords }),
    [song, width, scale, showsWords],
  );
  const step = steps.at(position);
  // A song opens at its top, even if tablature or words put its first chord out of view.
  const [isAtOpening, setIsAtOpening] = useState(true);
  if (isAtOpening && (position > 0 || selected || isPlaying)) setIsAtOpening(false);
  // A player reads ahead, so playback keeps the next row in view too.
  const { list, onScroll } = useFollow<SongRow>(
    stretchOf(rows, step, step?.id === soundingId),
    measured?.height ?? 0,
    { isPaused: isAtOpening, viewKey: width + Number(showsWords) },
  );

  function lookOf(id: string): StepLook {
    if (id === soundingId) return 'sounding';
    if (id === selected?.id) return 'selected';
    const other = stepOf(song, id)!;
    return isMisnamed(other, song.pitches) || (other.chordName !== null && !other.voicing)
      ? 'faulty'
      : undefined;
  }
  const onSelect = useLatest((id: string, beat: number) =>
    id === selected?.id && beat === cursor.selectedBeat && !isPlaying
      ? showStep(id)
      : selectStep(id, beat),
  );
  const screen = useRoute().key;
  const onWord = useLatest((rowKey: string, at: number, stepId?: string) => {
    // Editing gives way while the song plays.
    if (isPlaying) return stepId ? selectStep(stepId) : undefined;
    // Or the first chord would turn the words into bars.
    if (!showsWords) changeSettings({ showsWords: true });
    openWords(screen, song, placeIn(rows, rowKey, at));
  });
  const last = rows.at(-1);

  return (
    <View style={layout.fill}>
      {!isPlaying && (
        <View style={styles.bar}>
          <SetupChip {...{ song, onDialog }} />
          <View style={layout.grow} />
          {hasBarsView(song) && (
            <Button
              label={showsWords ? 'Bars' : 'Words'}
              aria-label={showsWords ? 'Show bars' : 'Show words'}
              variant="plain"
              onPress={() => changeSettings({ showsWords: !showsWords })}
            />
          )}
          <Button label="Stand" icon="stand" variant="plain" onPress={onStand} />
        </View>
      )}
      {steps.length === 0 && hasWords(song) && (
        <View style={styles.hint}>
          <Banner message="Tap a word to put a chord on it." />
        </View>
      )}
      <View onLayout={onPane} style={layout.fill}>
        {step && (
          <ShapeBoxes
            {...{ steps, step, comingId, onOpen, width }}
            spare={(pane?.height ?? 0) - (last ? last.top + last.height : 0)}
            pane={pane?.height ?? window.height}
          />
        )}
        <View onLayout={onLayout} style={layout.fill}>
          <SongLines
            {...{ rows, scale, list, lookOf, onSelect, onWord, onScroll }}
            room={measured?.height ?? window.height / 2}
          />
        </View>
      </View>
      <WordsDialog {...{ song, screen }} />
    </View>
  );
});

const styles = StyleSheet.create({
  hint: { marginHorizontal: space.l, marginBottom: space.s },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.s },
});
