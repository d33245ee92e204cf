import type { ReactElement } from 'react';
import { Dialogs, type DialogState } from '../../components/layout/Dialogs';
import type { Cursor } from '../../components/song/useSong';
import { Text } from '../../components/text/Text';
import { FingerForm } from '../../components/voicings/FingerForm';
import type { Progression } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import type { Purpose } from '../../lib/model/song/entry';
import type { Step } from '../../lib/music';
import { songActions } from '../../lib/state/songActions';
import { ChangeList } from './changes/ChangeList';
import type { EditorDialog } from './parts';
import { PracticeForm } from './practice/PracticeForm';
import { RepeatNote } from './sections/RepeatNote';
import { SectionsForm } from './sections/SectionsForm';
import { RevoiceForm, SetupForm } from './song/SetupForm';
import { SimplifyForm } from './song/SimplifyForm';
import { SongMenu } from './song/SongMenu';
import { SongShare } from './song/SongShare';
import { StyleForm } from './song/StyleForm';
import { InsteadForm } from './step/InsteadForm';
import { StepForm } from './step/StepForm';
import { StepGrid } from './step/StepPager';
import { TopNoteForm } from './step/TopNoteForm';
import type { ShapeChoice } from './step/useShapeChoice';
import { MoveChordForm } from './words/MoveChordForm';

type Props = {
  song: Progression;
  step: Step | undefined;
  cursor: Cursor;
  choice: ShapeChoice;
  dialog: DialogState<EditorDialog>;
  /** Closes the dialog, too. */
  onType: (purpose: Purpose) => void;
  onSettings: () => void;
};

export function EditorDialogs({
  song,
  step,
  cursor,
  choice,
  dialog,
  onType,
  onSettings,
}: Props): ReactElement {
  const { close: onDone, open: onDialog } = dialog;
  const name = step ? labelOf(step) : '';
  return (
    <Dialogs
      state={dialog}
      dialogs={{
        menu: ['Song', <SongMenu {...{ song, onDialog, onType, onSettings, onDone }} />],
        sections: ['Sections', <SectionsForm {...{ song, step }} />],
        setup: ['Key, capo and tuning', <SetupForm {...{ song, onDone }} />],
        revoice: ['Re-voice', <RevoiceForm {...{ song, onDone }} />],
        style: ['Style of shapes', <StyleForm {...{ song, onDone }} />],
        simplify: ['Simplify', <SimplifyForm {...{ song, onDone }} />],
        share: ['Print or share', <SongShare song={song} />],
        practice: ['Practice', <PracticeForm {...{ song, onDone }} position={cursor.position} />],
        changes: ['Changes', <ChangeList {...{ song, onDone }} />],
        step: [
          name,
          step && (
            <StepForm {...{ song, step, onDialog, onType, onDone }} beat={cursor.selectedBeat} />
          ),
        ],
        instead: [
          `Instead of ${name}`,
          step && <InsteadForm {...{ song, step, onType, onDone }} />,
        ],
        top: [`Top note of ${name}`, step && <TopNoteForm {...{ song, step, onDone }} />],
        move: [`Move ${name}`, step && <MoveChordForm {...{ song, step, onDone }} />],
        grid: [
          name,
          <>
            <RepeatNote {...{ song, step }} />
            <StepGrid {...{ song, choice, onDone }} />
          </>,
        ],
        fingers: [
          'Fingers',
          step?.voicing && (
            <>
              <RepeatNote {...{ song, step }} />
              <FingerForm
                name={name}
                voicing={step.voicing}
                onChange={(voicing) => songActions.setFingers(song.id, step.id, voicing)}
              >
                <Text variant="caption" tone="muted">
                  Setting a finger pins the shape. Your fingers last as long as the pin.
                </Text>
              </FingerForm>
            </>
          ),
        ],
      }}
    />
  );
}
