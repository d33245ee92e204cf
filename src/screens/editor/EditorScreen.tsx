import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { findProgression } from '../../lib/model/appData';
import type { Progression, Step } from '../../lib/model/progressions';
import { useData } from '../../lib/state/data';
import { layout } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { AddChordField } from './AddChordField';
import { NameField } from './NameField';
import { OptimizeButton, RevoiceBanner } from './SolverControls';
import { StepActions, StepBoard } from './StepBoard';
import { StepCards } from './StepCards';
import { TransitionView } from './TransitionView';
import { Transport } from './Transport';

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
  const [chosen, setChosen] = useState(0);
  const [sounding, setSounding] = useState<number | null>(null);
  const position = Math.min(sounding ?? chosen, steps.length - 1);
  const step = steps.at(position);
  const openStep = useCallback((opened: number) => {
    setChosen(opened);
    setView('Voicing');
  }, []);

  return (
    <Screen
      header={
        <Header {...header}>
          <NameField progression={progression} />
        </Header>
      }
      footer={<Transport id={progression.id} isEmpty={!step} onSounding={setSounding} />}
    >
      {isAdding && (
        <AddChordField
          id={progression.id}
          onAdded={() => setChosen(steps.length)}
          onClose={() => setIsAdding(false)}
        />
      )}
      <View style={[layout.stack, layout.grow]}>
        <RevoiceBanner progression={progression} />
        {step && (
          <StepCards
            {...{ progression, steps, position }}
            isSounding={sounding !== null}
            onOpen={openStep}
          />
        )}
        <View style={layout.row}>
          <Button
            label="Add chord"
            icon="plus"
            variant={isAdding ? 'active' : 'outlined'}
            onPress={() => setIsAdding(!isAdding)}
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
              <StepActions id={progression.id} step={step} />
            </View>
            {view === 'Voicing' ? (
              <StepBoard
                id={progression.id}
                pitches={progression.pitches}
                step={step}
                reservedHeight={RESERVED_HEIGHT}
              />
            ) : (
              <TransitionView
                pitches={progression.pitches}
                {...{ steps, position }}
                onMove={setChosen}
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
    if (isGone) navigation.popToTop();
  }, [isGone, navigation]);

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
