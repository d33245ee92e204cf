import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import { Field } from '../../components/controls/Field';
import { useLeaveGuard } from '../../components/hooks/useLeaveGuard';
import { Header } from '../../components/layout/Header';
import { PushedScreen } from '../../components/layout/Screen';
import { starsAfterRetuning } from '../../lib/model/retune';
import { pitchFaults } from '../../lib/model/tuningRules';
import { spellTuning, tuningNameFault } from '../../lib/model/tunings';
import { isSameTuning, spellTogether } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { addTuning, changeTuning } from '../../lib/state/tuningActions';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';
import { counted } from '../../lib/wording';
import type { RootScreen } from '../../navigation/routes';
import { PickerHeadings, StringPicker } from './StringPicker';

/** A new one starts from the tuning in use, since most tunings are a few strings away from another. */
export function TuningEditorScreen({
  navigation,
  route,
}: RootScreen<'TuningEditor'>): ReactElement {
  const [start] = useState(useData.getState);
  const edited = start.tunings.find(({ id }) => id === route.params?.id);
  const startPitches = (edited ?? currentTuning(start)).pitches;
  const startName = edited?.name ?? '';
  const [name, setName] = useState(startName);
  const [pitches, setPitches] = useState(startPitches);
  const [stage, setStage] = useState<'editing' | 'refused' | 'done'>('editing');
  const [isAsking, setIsAsking] = useState(false);
  const [isWarning, setIsWarning] = useState(false);
  const lostStars = edited ? starsAfterRetuning(start, edited, pitches).lost : 0;
  const nameFault = tuningNameFault(name, start.tunings, edited);
  const faults = pitchFaults(pitches);

  const hasEdits = name !== startName || !isSameTuning(pitches, startPitches);
  useLeaveGuard(hasEdits && stage !== 'done', () => setIsAsking(true));
  useEffect(() => {
    if (stage === 'done') navigation.goBack();
  }, [stage, navigation]);

  function save(): void {
    if (stage === 'done') return;
    setStage('done');
    void (edited ? changeTuning(edited, name, pitches) : addTuning(name, pitches));
  }

  function check(): void {
    const fault = faults.find(Boolean) ?? nameFault;
    if (fault) {
      setStage('refused');
      // The line at fault may be scrolled out of view.
      showToast(fault);
    } else if (lostStars > 0) setIsWarning(true);
    else save();
  }

  return (
    <PushedScreen
      header={<Header title={edited ? 'Edit tuning' : 'New tuning'} onBack={navigation.goBack} />}
      footer={<Button label="Save tuning" variant="filled" onPress={check} style={layout.fill} />}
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
              setPitches(pitches.map((old, at) => (at === string ? changed : old)))
            }
          />
        ))}
      </View>
      <ConfirmDialog
        title={`Unstar ${counted(lostStars, 'shape')}?`}
        message="A shape that uses a string you changed would no longer sound its chord. To keep the stars, make a new tuning instead."
        action="Save and unstar"
        visible={isWarning}
        onConfirm={save}
        onClose={() => setIsWarning(false)}
      />
      <ConfirmDialog
        title={edited ? 'Discard these changes?' : 'Discard this tuning?'}
        message="Nothing has been saved."
        action="Discard"
        visible={isAsking}
        onConfirm={() => setStage('done')}
        onClose={() => setIsAsking(false)}
      />
    </PushedScreen>
  );
}
