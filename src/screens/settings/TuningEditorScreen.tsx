import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { PushedScreen } from '../../components/Screen';
import { pitchFaults, spellTuning, tuningNameFault } from '../../lib/model/tunings';
import { spellTogether } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { addTuning } from '../../lib/state/settingsActions';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';
import type { RootScreen } from '../../navigation/routes';
import { PickerHeadings, StringPicker } from './StringPicker';

/** Starts from the tuning in use, since most tunings are a few strings away from another. */
export function TuningEditorScreen({ navigation }: RootScreen<'TuningEditor'>): ReactElement {
  const [start] = useState(useData.getState);
  const startPitches = currentTuning(start).pitches;
  const [name, setName] = useState('');
  const [pitches, setPitches] = useState(startPitches);
  const [stage, setStage] = useState<'editing' | 'refused' | 'done'>('editing');
  const [isAsking, setIsAsking] = useState(false);
  const nameFault = tuningNameFault(name, start.tunings);
  const faults = pitchFaults(pitches);

  const hasEdits = name !== '' || pitches.join() !== startPitches.join();
  usePreventRemove(hasEdits && stage !== 'done', () => setIsAsking(true));
  useEffect(() => {
    if (stage === 'done') navigation.goBack();
  }, [stage, navigation]);

  function save(): void {
    if (stage === 'done') return;
    const fault = faults.find(Boolean) ?? nameFault;
    setStage(fault ? 'refused' : 'done');
    // The line at fault may be scrolled out of view.
    if (fault) showToast(fault);
    else void addTuning(name, pitches);
  }

  return (
    <PushedScreen
      header={<Header title="New tuning" onBack={navigation.goBack} />}
      footer={<Button label="Save tuning" variant="filled" onPress={save} style={layout.fill} />}
    >
      <Field
        label="Tuning name"
        placeholder="Name"
        value={name}
        onChangeText={setName}
        error={stage === 'refused' || name.trim() ? nameFault : null}
        hint={`${spellTuning(pitches)}, from low to high`}
      />
      <View>
        <PickerHeadings />
        {pitches.map((pitch, string) => (
          <StringPicker
            key={string}
            {...{ string, pitch }}
            stringCount={pitches.length}
            note={spellTogether(pitches)[string]}
            fault={faults[string]}
            onChange={(changed) =>
              setPitches(pitches.map((own, at) => (at === string ? changed : own)))
            }
          />
        ))}
      </View>
      <ConfirmSheet
        title="Discard this tuning?"
        message="It has not been saved."
        action="Discard"
        visible={isAsking}
        onConfirm={() => setStage('done')}
        onClose={() => setIsAsking(false)}
      />
    </PushedScreen>
  );
}
