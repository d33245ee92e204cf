import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Row, RowLabel } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { spellTuning, tuningsFor, type Tuning } from '../../lib/model/tunings';
import { useData } from '../../lib/state/data';
import { changeSettings, deleteTuning } from '../../lib/state/settingsActions';
import { layout } from '../../lib/theme';

function DeleteTuning({ tuning: { id, name } }: { tuning: Tuning }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        label={`Delete ${name}`}
        icon="trash"
        tone="faded"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        title={`Delete ${name}?`}
        message="Progressions made in this tuning keep their shapes."
        action="Delete tuning"
        visible={isAsking}
        onConfirm={() => deleteTuning(id)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

export function TuningList(): ReactElement {
  const { stringCount, tuningId } = useData((data) => data.settings);
  const own = useData((data) => data.tunings);
  return (
    <View role="radiogroup" aria-label="Tuning">
      {tuningsFor(stringCount, own).map((tuning) => (
        <Row key={tuning.id}>
          <Touchable
            role="radio"
            aria-checked={tuning.id === tuningId}
            onPress={() => changeSettings({ tuningId: tuning.id })}
            style={layout.fill}
          >
            <RowLabel label={tuning.name} detail={spellTuning(tuning.pitches)} />
            {tuning.id === tuningId && <Icon name="check" tone="abalone" />}
          </Touchable>
          {!tuning.builtIn && <DeleteTuning tuning={tuning} />}
        </Row>
      ))}
    </View>
  );
}
