import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { UndoBar } from '../../components/UndoBar';
import { findProgression } from '../../lib/model/appData';
import type { Progression, Step } from '../../lib/model/progressions';
import { useData } from '../../lib/state/data';
import { discardDraft, removeStep, restoreStep, UNDO_MS } from '../../lib/state/progressionActions';
import { layout } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { AddChordField, type AddChordHandle } from './AddChordField';
import { NameField } from './NameField';
import { OptimizeButton, RevoiceBanner } from './SolverControls';
import { StepActions, StepBoard } from './StepBoard';
import { StepCards } from './StepCards';
import { TransitionView } from './TransitionView';
import { Transport } from './Transport';
import { useSelection } from './useSelection';

const VIEWS = ['Voicing', 'Transition view'] as const;

/** Everything on the screen but the strings. */
const RESERVED_HEIGHT = 570;

type Props = {
  progression: Progression;
  steps: Step[];
  onBack: () => void;
  onSettings: () => void;
};

function Editor({ progression, steps, ...header }: Props): ReactElement {
  const [isAdding, setIsAdding] = useState(steps.length === 0);
  const [view, setView] = useState<(typeof VIEWS)[number]>('Voicing');
  const [removed, setRemoved] = useState<{ step: Step; position: number } | null>(null);
  const adder = useRef<AddChordHandle>(null);
  const { id } = progression;
  const { position, soundingId, select, ...playback } = useSelection(steps);
  const step = steps.at(position);
  const openStep = useCallback(
    (stepId: string) => {
      select(stepId);
      setView('Voicing');
    },
    [select],
  );
  const remove = useCallback(
    (gone: Step, from: number) => {
      void removeStep(id, gone.id);
      setRemoved({ step: gone, position: from });
    },
    [id],
  );
  useEffect(() => {
    const timer = setTimeout(() => setRemoved(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [removed]);

  function undoRemoval(): void {
    if (!removed) return;
    void restoreStep(id, removed.step, removed.position);
    select(removed.step.id);
    setRemoved(null);
  }

  return (
    <Screen
      header={
        <Header {...header}>
          <NameField progression={progression} />
        </Header>
      }
      notice={
        removed && (
          <UndoBar
            message={`Removed ${removed.step.chordName}`}
            undoLabel="Undo"
            onUndo={undoRemoval}
          />
        )
      }
      footer={<Transport id={id} isEmpty={!step} {...playback} />}
    >
      {isAdding && (
        <AddChordField
          id={progression.id}
          ref={adder}
          onAdded={() => select(useData.getState().steps[id]!.at(-1)!.id)}
          onClose={() => setIsAdding(false)}
        />
      )}
      <View style={[layout.stack, layout.grow]}>
        <RevoiceBanner progression={progression} />
        {step && (
          <StepCards
            {...{ progression, steps, position, soundingId }}
            onRemove={remove}
            onOpen={openStep}
          />
        )}
        <View style={layout.row}>
          <Button
            label="Add chord"
            icon="plus"
            variant={isAdding ? 'active' : 'outlined'}
            onPress={() => (isAdding ? adder.current?.submit() : setIsAdding(true))}
            style={layout.grow}
          />
          <OptimizeButton id={progression.id} disabled={!step} />
        </View>
        {step ? (
          <>
            <View style={layout.row}>
              <View style={layout.fill}>
                <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
              </View>
              <StepActions
                id={id}
                step={step}
                onTouch={select}
                onRemove={() => remove(step, position)}
              />
            </View>
            {view === 'Voicing' ? (
              <StepBoard
                id={progression.id}
                pitches={progression.pitches}
                step={step}
                onTouch={select}
                reservedHeight={RESERVED_HEIGHT}
              />
            ) : (
              <TransitionView
                {...{ steps, position }}
                onSelect={select}
                reservedHeight={RESERVED_HEIGHT}
              />
            )}
          </>
        ) : (
          <Notice title="No chords yet" detail="Try C, Am, F and G, one at a time." />
        )}
      </View>
    </Screen>
  );
}

export function EditorScreen({
  navigation,
  route,
}: ProgressionScreen<'ProgressionEditor'>): ReactElement | null {
  const { id } = route.params;
  const progression = useData((data) => findProgression(data, id));
  const steps = useData((data) => data.steps[id]);

  // "Clear all data" can remove the progression while its editor is open behind Settings.
  const isGone = !progression;
  useEffect(() => {
    if (isGone && navigation.getState().index > 0) navigation.popToTop();
  }, [isGone, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => void discardDraft(id)),
    [navigation, id],
  );

  if (!progression || !steps) return null;
  return (
    <Editor
      key={id}
      progression={progression}
      steps={steps}
      onBack={navigation.goBack}
      onSettings={() => navigation.navigate('Settings')}
    />
  );
}
