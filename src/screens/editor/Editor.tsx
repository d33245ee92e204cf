import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footer, Page } from '../../components/Screen';
import { Toast } from '../../components/Toast';
import { useLatest } from '../../components/useLatest';
import { useRoom } from '../../components/useRoom';
import type { Progression } from '../../lib/model/schema';
import type { SongFile } from '../../lib/model/songFile';
import { layout, space, themedStyles } from '../../lib/theme';
import { ChartView } from './chart/ChartView';
import { EditorHeader } from './EditorHeader';
import { EntryPanel } from './entry/EntryPanel';
import { fillsScreen, useEntry } from './entry/useEntry';
import { Transport } from './practice/Transport';
import { usePractice } from './practice/usePractice';
import { RevoiceBanner } from './SolverControls';
import { SongControls } from './SongControls';
import { StepBar } from './StepBar';
import { StepBoard } from './StepBoard';
import { StepCards } from './StepCards';
import { TransitionView } from './TransitionView';
import { useSelection } from './useSelection';
import { CHART_PANE, ViewBar, type EditorView } from './ViewBar';

type Props = { song: Progression; file?: SongFile; onBack: () => void; onSettings: () => void };

/** The view, selection, typed text and playback all live here, so that turning the phone keeps them. */
export function Editor({ song, file, ...header }: Props): ReactElement {
  const styles = useStyles();
  const { id, name, steps } = song;
  const { isSideways, isWide } = useRoom();
  const [chosenView, setView] = useState<EditorView>('Chart');
  const view = isWide && chosenView === 'Chart' ? 'Voicing' : chosenView;
  const selection = useSelection(steps);
  const { position, soundingId, comingId, coming, select, hold } = selection;
  const playing = usePractice(song, selection);
  const entry = useEntry(song, hold, file);
  const { draft } = entry;
  const step = steps.at(position);
  const openShape = useCallback(
    (stepId: string) => {
      hold(stepId);
      setView('Voicing');
    },
    [hold],
  );

  const openText = useLatest(() => entry.open({ kind: 'rewrite' }));

  const controls = <SongControls song={song} />;
  const cards = step && view !== 'Chart' && (
    <StepCards {...{ song, position, soundingId, comingId }} onSelect={select} />
  );
  const panes = step ? (
    <>
      {(isWide || view === 'Chart') && (
        <View style={isWide ? styles.chartPane : layout.fill}>
          <ChartView
            {...{ song, step, soundingId, comingId }}
            onSelect={select}
            onOpen={openShape}
          />
        </View>
      )}
      {view !== 'Chart' && (
        <Page>
          {view === 'Voicing' ? (
            <StepBoard {...{ song, step, coming }} cards={!isSideways && cards} onTouch={hold} />
          ) : (
            <>
              {!isSideways && cards}
              <TransitionView {...{ song, position, coming }} onSelect={select} />
            </>
          )}
        </Page>
      )}
    </>
  ) : (
    <Page>
      <Notice
        title="No chords yet"
        detail={'Paste a chord sheet, or type a line:\n| Am7 D7 | Gmaj7 | % |'}
      />
    </Page>
  );

  return (
    <View style={layout.fill}>
      {!(isSideways && draft && fillsScreen(draft) && !draft.review) && (
        <EditorHeader {...{ id, name, ...header }}>{isSideways && !draft && controls}</EditorHeader>
      )}
      {/* Hidden and not removed, so that the song comes back at once, scrolled as it was. */}
      <View style={!!draft && styles.hidden}>
        {!isSideways && !isWide && <View style={styles.inset}>{controls}</View>}
        <RevoiceBanner song={song} />
        <ViewBar {...{ id, view }} onView={setView} onText={openText}>
          {isWide ? controls : isSideways && cards}
        </ViewBar>
      </View>
      <View style={[styles.panes, draft && fillsScreen(draft) && styles.hidden]}>{panes}</View>
      <Toast />
      {draft && <EntryPanel song={song} entry={entry} />}
      {!draft && step && (
        <View style={[styles.inset, styles.foot, (isSideways || isWide) && styles.footLine]}>
          <StepBar id={id} step={step} onTouch={hold} onType={entry.open} />
          <Transport id={id} tempoBpm={song.tempoBpm} {...playing} />
        </View>
      )}
      {!draft && !step && (
        <Footer>
          <Button
            label="Add chords"
            icon="plus"
            variant="filled"
            onPress={() => entry.open({ kind: 'append' })}
            style={layout.fill}
          />
        </Footer>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  inset: { paddingTop: space.xs, paddingLeft: space.l, paddingRight: space.xs },
  hidden: { display: 'none' },
  panes: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  chartPane: { width: CHART_PANE, borderRightWidth: 1, borderColor: color.divider },
  foot: { gap: space.s, paddingBottom: space.s },
  footLine: { flexDirection: 'row' },
}));
