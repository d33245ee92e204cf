import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { PlayingLine } from '../../components/song/PlayingLine';
import type { Cursor } from '../../components/song/useSong';
import { useTask } from '../../components/hooks/useTask';
import type { Purpose } from '../../lib/model/progression/entry';
import { labelOf } from '../../lib/model/progression/progression';
import { timelineOf } from '../../lib/model/progression/timeline';
import type { Progression, Step } from '../../lib/model/schema';
import { coach, playFrom, selectStep } from '../../lib/state/session';
import { optimizeSong, togglePin } from '../../lib/state/songActions';
import { layout, space } from '../../lib/theme';
import type { EditorView } from './parts';
import { ScopeQuestion } from './step/ScopeQuestion';
import type { ShapeChoice } from './step/useShapeChoice';

type Props = {
  song: Progression;
  view: EditorView;
  step: Step | undefined;
  cursor: Cursor;
  choice: ShapeChoice;
  onType: (purpose: Purpose) => void;
  onMore: (dialog: 'step') => void;
};

const OptimizeButton = memo(function OptimizeButton({ id }: { id: string }): ReactElement {
  const press = useTask(() => optimizeSong(id), "Couldn't optimize");
  return <Button label="Optimize" aria-label="Optimize voicings" isTight {...press} />;
});

function toolsFor({ song, view, step, cursor, choice, onType, onMore }: Props): ReactNode {
  const add = (
    <Button
      label={step ? 'Add' : 'Add chords'}
      aria-label="Add chords"
      icon="plus"
      variant={step ? 'outlined' : 'filled'}
      isTight
      onPress={() => onType({ kind: 'append' })}
    />
  );
  if (!step) return add;
  if (view === 'Voicing' && choice.question) return <ScopeQuestion {...{ song, step, choice }} />;
  const isEditing = view !== 'Transition' && step === cursor.selected;
  // While it plays, tools come only for a chord that is tapped.
  if (cursor.isPlaying && !(isEditing && cursor.isHeld)) return <PlayingLine song={song} />;

  const name = labelOf(step);
  const optimize = <OptimizeButton id={song.id} />;
  const more = (
    <IconButton
      label={`More for ${name}`}
      icon="more"
      onPress={() => onMore('step')}
      style={{ marginLeft: -space.xs, marginRight: -space.m }}
    />
  );
  if (view === 'Chart' && isEditing)
    return (
      <>
        {!cursor.isPlaying && optimize}
        <Button
          label="Replace"
          aria-label={`Replace ${name}`}
          isTight
          onPress={() => onType({ kind: 'replace', step })}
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
  const pinLabel = step.pinned ? 'Unpin' : 'Pin';
  return (
    <>
      {add}
      {optimize}
      {view === 'Voicing' && (
        <>
          <Button
            label={pinLabel}
            aria-label={`${pinLabel} ${name}`}
            variant={step.pinned ? 'active' : 'outlined'}
            isTight
            disabled={!step.voicing}
            onPress={() => togglePin(song.id, step)}
          />
          {more}
        </>
      )}
      {view === 'Transition' && (
        <Button
          label="Coach"
          aria-label="Coach this change"
          icon="loop"
          isTight
          disabled={timelineOf(song).changes.length === 0}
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
