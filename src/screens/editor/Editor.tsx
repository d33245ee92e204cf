import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../components/controls/Segmented';
import { useDialogs } from '../../components/layout/Dialogs';
import { Layout, usePosture } from '../../components/layout/Layout';
import { useCursor } from '../../components/song/useSong';
import type { Progression } from '../../lib/model/schema';
import type { Purpose } from '../../lib/model/song/entry';
import type { SongFile } from '../../lib/model/songFile';
import { stepsOf } from '../../lib/music';
import { holdFocus, selectStep } from '../../lib/state/session';
import { layout } from '../../lib/theme';
import { ChangeBoard, ChangePager } from './changes/TransitionView';
import { Behind } from './chart/Behind';
import { ChartView } from './chart/ChartView';
import { EditorDialogs } from './EditorDialogs';
import { EditorHeader } from './EditorHeader';
import { EntryPanel } from './entry/EntryPanel';
import { fillsScreen, useEntry } from './entry/useEntry';
import { VIEWS, type EditorDialog, type EditorView } from './parts';
import { Transport } from './practice/Transport';
import { RepeatNote } from './sections/RepeatNote';
import { EmptySong } from './song/EmptySong';
import { RevoiceBanner } from './song/RevoiceBanner';
import { StepBoard } from './step/StepBoard';
import { StepPager } from './step/StepPager';
import { useShapeChoice } from './step/useShapeChoice';
import { Tools } from './Tools';

export type Exits = Record<'onBack' | 'onSettings' | 'onStand', () => void>;

type Props = { song: Progression; file?: SongFile; exits: Exits };

const BOARD_VIEWS: readonly EditorView[] = VIEWS.slice(1);
/** These show their own edits, and hide most of the chart. */
const COVER_CHART: (EditorDialog | null)[] = ['sections', 'practice', 'top'];

/** The view, the open dialog and typed text all live here, so that turning the phone keeps them. */
export function Editor({ song, file, exits }: Props): ReactElement {
  const { posture } = usePosture();
  // A tablet always shows the chart, so it chooses only what is beside that.
  const views = posture === 'wide' ? BOARD_VIEWS : VIEWS;
  const [chosenView, setView] = useState<EditorView>('Chart');
  const view = views.includes(chosenView) ? chosenView : views[0];
  const cursor = useCursor(song);
  const dialog = useDialogs<EditorDialog>();
  const entry = useEntry(song, file);
  const { draft } = entry;
  // The chart's tools are for the chord that was tapped, and the board's are for the one on it.
  const step = (view === 'Chart' && cursor.selected) || stepsOf(song).at(cursor.position);
  const choice = useShapeChoice(song, step, view === 'Voicing');

  const isAtWork =
    !!draft || choice.question === 'scope' || (dialog.isOpen && dialog.name !== 'practice');
  useEffect(() => (isAtWork ? holdFocus() : undefined), [isAtWork]);
  function openForStep(name: EditorDialog): void {
    if (step?.id !== cursor.selected?.id) selectStep(step!.id);
    dialog.open(name);
  }
  function openShape(stepId: string): void {
    selectStep(stepId);
    setView('Voicing');
  }
  // A dialog holds the keyboard's focus until it has gone, but the song's text need not wait for that.
  const [canFocus, setCanFocus] = useState(true);
  function type(purpose: Purpose): void {
    if (purpose.kind !== 'rewrite') return dialog.closeThen(() => entry.open(purpose));
    entry.open(purpose);
    setCanFocus(false);
    dialog.closeThen(() => setCanFocus(true));
  }

  const isCovered = !!draft && fillsScreen(draft);
  const showsControls = !draft || isCovered;
  const chart = (
    <Behind isBehind={dialog.isOpen && COVER_CHART.includes(dialog.name)}>
      <ChartView
        {...{ song, cursor }}
        onOpen={openShape}
        onDialog={dialog.open}
        onStand={exits.onStand}
      />
    </Behind>
  );
  const chartPane = { stage: chart, scrolls: true };
  const emptyPane = { stage: <EmptySong song={song} onDialog={dialog.open} /> };
  const boards = step && {
    Chart: chartPane,
    Voicing: {
      stage: (
        <StepBoard {...{ song, step, cursor, choice }} onHold={() => openForStep('fingers')} />
      ),
      details: <StepPager {...{ song, step, choice }} onOpen={() => openForStep('grid')} />,
    },
    Transition: {
      stage: <ChangeBoard {...{ song, cursor }} />,
      details: <ChangePager {...{ song, cursor }} onOpen={() => dialog.open('changes')} />,
    },
  };

  return (
    <View style={layout.fill}>
      {/* Sideways, a keyboard leaves a page of text no room for the header. */}
      {!(isCovered && !draft.review && posture === 'sideways') && (
        <EditorHeader
          id={song.id}
          name={song.name}
          purpose={draft?.purpose.kind}
          isCovered={isCovered}
          onBack={exits.onBack}
          onDialog={dialog.open}
        />
      )}
      {/* Hidden and not removed, so that the song comes back at once, scrolled as it was. */}
      <View style={isCovered ? layout.hidden : layout.fill}>
        {showsControls && <RevoiceBanner song={song} onDialog={dialog.open} />}
        <Layout
          lead={
            step &&
            showsControls && (
              <Segmented label="View" options={views} value={view} onChange={setView} />
            )
          }
          {...(boards?.[view] ?? (song.order.length === 0 ? emptyPane : chartPane))}
          aside={step && chart}
          actions={
            showsControls && (
              <>
                {view === 'Chart' && (!cursor.isPlaying || cursor.isHeld) && (
                  <RepeatNote song={song} step={cursor.selected} />
                )}
                <Tools
                  {...{ song, view, step, cursor, choice }}
                  onType={entry.open}
                  onMore={openForStep}
                  onDialog={dialog.open}
                />
                {step && <Transport song={song} onDialog={dialog.open} />}
              </>
            )
          }
        />
      </View>
      {draft && <EntryPanel {...{ song, entry, canFocus }} />}
      <EditorDialogs
        {...{ song, step, cursor, choice, dialog }}
        onType={type}
        onSettings={exits.onSettings}
      />
    </View>
  );
}
