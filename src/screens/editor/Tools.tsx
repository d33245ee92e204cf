import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { useTask } from '../../components/hooks/useTask';
import { PlayingLine } from '../../components/song/PlayingLine';
import type { Cursor } from '../../components/song/useSong';
import { Text } from '../../components/text/Text';
import type { Progression } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import type { Purpose } from '../../lib/model/song/entry';
import { changesOf } from '../../lib/model/song/timeline';
import type { Step } from '../../lib/music';
import { coach, playFrom, selectStep } from '../../lib/state/session';
import { optimizeSong } from '../../lib/state/songActions';
import { layout, space } from '../../lib/theme';
import type { EditorView } from './parts';
import { isRepeated, OnlyThisTime } from './sections/RepeatNote';
import { STYLE_WORDS } from './song/StyleForm';
import { ScopeQuestion } from './step/ScopeQuestion';
import type { ShapeChoice } from './step/useShapeChoice';

type Props = {
  song: Progression;
  view: EditorView;
  step: Step | undefined;
  cursor: Cursor;
  choice: ShapeChoice;
  onType: (purpose: Purpose) => void;
  onMore: (dialog: 'step' | 'instead') => void;
  onDialog: (dialog: 'style') => void;
};

function OptimizeButton({ id }: { id: string }): ReactElement {
  const press = useTask(() => optimizeSong(id), "Couldn't optimize");
  return <Button label="Optimize" aria-label="Optimize voicings" isTight {...press} />;
}

function toolsFor(props: Props): ReactNode {
  const { song, view, step, cursor, choice, onType, onMore, onDialog } = props;
  const add = (
    <Button
      label={step ? 'Add' : 'Add chords'}
      aria-label="Add chords"
      icon={step ? undefined : 'plus'}
      variant={step ? 'outlined' : 'filled'}
      isTight
      onPress={() => onType({ kind: 'append' })}
    />
  );
  if (!step) return add;
  if (view === 'Voicing' && choice.question) return <ScopeQuestion {...{ song, step, choice }} />;
  const isEditing = view !== 'Transition' && step.id === cursor.selected?.id;
  // While it plays, tools come only for a chord that is tapped.
  if (cursor.isPlaying && !(isEditing && cursor.isHeld)) return <PlayingLine song={song} />;

  const name = labelOf(step);
  // Only this time takes the place of the tools for the whole song, so that the screen stays as calm.
  const repeats = isRepeated(song, step);
  const optimize = <OptimizeButton id={song.id} />;
  const more = (
    <IconButton
      label={`More for ${name}`}
      icon="more"
      onPress={() => onMore('step')}
      style={styles.more}
    />
  );
  if (view === 'Chart' && isEditing)
    return (
      <>
        {!cursor.isPlaying && !repeats && optimize}
        <Button
          label="Instead"
          aria-label={`Instead of ${name}`}
          isTight
          onPress={() => onMore('instead')}
        />
        <Button
          label="From here"
          aria-label="Play from here"
          isTight
          onPress={() => playFrom(step.id, cursor.selectedBeat)}
        />
        {more}
      </>
    );
  const [styleName] = STYLE_WORDS[song.style];
  return (
    <>
      {view === 'Voicing' && repeats ? (
        <>
          <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={1} style={styles.repeat}>
            Changes every time through
          </Text>
          <OnlyThisTime songId={song.id} passId={step.passId} style={styles.snug} />
        </>
      ) : (
        <>
          {view !== 'Transition' && add}
          {optimize}
          <Button
            label={styleName}
            aria-label={`Style: ${styleName}`}
            icon="down"
            isTight
            onPress={() => onDialog('style')}
          />
        </>
      )}
      {view === 'Voicing' && more}
      {view === 'Transition' && (
        <Button
          label="Coach"
          aria-label="Coach this change"
          icon="loop"
          isTight
          disabled={changesOf(song).length === 0}
          onPress={() => coach(cursor.position)}
        />
      )}
    </>
  );
}

/** One row, which holds what there is to do just now. */
export function Tools(props: Props): ReactElement {
  const { step, cursor } = props;
  return (
    // A touch here keeps the chord from being taken away by the music before the press ends.
    <View
      onTouchStart={() => cursor.isHeld && step && selectStep(step.id, cursor.selectedBeat)}
      style={[layout.row, { gap: 6 }]}
    >
      {toolsFor(props)}
    </View>
  );
}

// The board has no height to spare for a band, so the words share the row.
const styles = StyleSheet.create({
  repeat: { flex: 1, lineHeight: 14 },
  more: { marginLeft: -space.xs, marginRight: -space.m },
  snug: { flexGrow: 0, flexShrink: 0 },
});
