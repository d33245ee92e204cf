import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Footer, Page } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import type { Progression } from '../../lib/model/schema';
import type { SongFile } from '../../lib/model/songFile';
import { useData } from '../../lib/state/data';
import { layout, space } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { ChartView } from './chart/ChartView';
import { EditorHeader } from './EditorHeader';
import { EntryPanel } from './entry/EntryPanel';
import { fillsScreen, useEntry } from './entry/useEntry';
import { Transport } from './practice/Transport';
import { usePractice } from './practice/usePractice';
import { ShareButton } from './share/ShareButton';
import { OptimizeButton, RevoiceBanner } from './SolverControls';
import { SongSetup } from './SongSetup';
import { StepBar } from './StepBar';
import { StepBoard } from './StepBoard';
import { StepCards } from './StepCards';
import { StyleChoice } from './StyleChoice';
import { TransitionView } from './TransitionView';
import { useSelection } from './useSelection';

const VIEWS = ['Chart', 'Voicing', 'Transition'] as const;

type Props = { song: Progression; file?: SongFile; onBack: () => void; onSettings: () => void };

function Editor({ song, file, ...header }: Props): ReactElement {
  const { id, name, steps } = song;
  const [view, setView] = useState<(typeof VIEWS)[number]>('Chart');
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

  function content(): ReactElement {
    if (!step)
      return (
        <Notice
          title="No chords yet"
          detail={'Paste a chord sheet, or type a line:\n| Am7 D7 | Gmaj7 | % |'}
        />
      );
    if (view === 'Chart')
      return (
        <ChartView {...{ song, step, soundingId, comingId }} onSelect={select} onOpen={openShape} />
      );
    return (
      <Page>
        <StepCards {...{ song, position, soundingId, comingId }} onSelect={select} />
        {view === 'Voicing' ? (
          <StepBoard {...{ song, step, coming }} onTouch={hold} />
        ) : (
          <TransitionView {...{ song, position, coming }} onSelect={select} />
        )}
      </Page>
    );
  }

  return (
    <View style={layout.fill}>
      <EditorHeader {...{ id, name, ...header }} />
      {!draft && (
        <View style={styles.controls}>
          <View style={styles.setup}>
            <SongSetup song={song} />
            <View style={styles.optimize}>
              <OptimizeButton id={id} disabled={!step} />
              <StyleChoice song={song} />
            </View>
          </View>
          <RevoiceBanner song={song} />
          <View style={layout.row}>
            <View style={layout.fill}>
              <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
            </View>
            <IconButton
              label="Edit as text"
              icon="text"
              onPress={() => entry.open({ kind: 'rewrite' })}
            />
            <ShareButton id={id} />
          </View>
        </View>
      )}
      {!(draft && fillsScreen(draft)) && <View style={styles.content}>{content()}</View>}
      {draft && <EntryPanel song={song} entry={entry} />}
      {!draft && step && <StepBar id={id} step={step} onTouch={hold} onType={entry.open} />}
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
      {!draft && step && (
        <View style={styles.transport}>
          <Transport id={id} tempoBpm={song.tempoBpm} {...playing} />
        </View>
      )}
    </View>
  );
}

export function EditorScreen({
  navigation,
  route,
}: ProgressionScreen<'ProgressionEditor'>): ReactElement | null {
  const { id, file } = route.params;
  const song = useData((data) => data.opened[id]);

  // "Clear all data" can remove the progression while its editor is open behind Settings.
  const isGone = !song;
  useEffect(() => {
    if (isGone) navigation.popToTop();
  }, [isGone, navigation]);

  const openSettings = useCallback(() => navigation.navigate('Settings'), [navigation]);

  if (!song) return null;
  return (
    <Editor key={id} song={song} file={file} onBack={navigation.goBack} onSettings={openSettings} />
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: space.l, paddingRight: space.xs },
  setup: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.s,
    paddingTop: space.xs,
  },
  transport: { paddingVertical: space.s, paddingLeft: space.l, paddingRight: space.xs },
  optimize: { flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
});
