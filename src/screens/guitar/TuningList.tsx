import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, RowLabel } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Touchable } from '../../components/Touchable';
import { STRING_COUNTS } from '../../lib/model/ranges';
import type { Tuning } from '../../lib/model/schema';
import { spellTuning, tuningsFor } from '../../lib/model/tunings';
import { useData } from '../../lib/state/data';
import { changeSettings } from '../../lib/state/settingsActions';
import { layout } from '../../lib/theme';

/** Chooses the number of strings and the tuning. `ownActions` go beside each of the player's own. */
export function TuningList({
  ownActions,
}: {
  ownActions?: (tuning: Tuning) => ReactNode;
}): ReactElement {
  const { stringCount, tuningId } = useData((data) => data.settings);
  const own = useData((data) => data.tunings);
  return (
    <>
      <Segmented
        label="String count"
        options={STRING_COUNTS}
        describe={(count) => `${count} strings`}
        value={stringCount}
        onChange={(count) => changeSettings({ stringCount: count })}
      />
      <View role="radiogroup" aria-label="Tuning">
        {tuningsFor(stringCount, own).map((tuning) => (
          <Row key={tuning.id}>
            <Touchable
              role="radio"
              aria-checked={tuning.id === tuningId}
              repeats
              onPress={() => changeSettings({ tuningId: tuning.id })}
              style={layout.fill}
            >
              <RowLabel
                label={tuning.name}
                detail={spellTuning(tuning.pitches) + (own.includes(tuning) ? ' · yours' : '')}
              />
              {tuning.id === tuningId && <Icon name="check" tone="accent" />}
            </Touchable>
            {own.includes(tuning) && ownActions?.(tuning)}
          </Row>
        ))}
      </View>
    </>
  );
}
