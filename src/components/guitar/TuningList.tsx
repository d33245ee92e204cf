import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../controls/Icon';
import { Row, RowLabel } from '../controls/Row';
import { Segmented } from '../controls/Segmented';
import { Touchable } from '../controls/Touchable';
import type { Tuning } from '../../lib/model/schema';
import { STRING_COUNTS } from '../../lib/model/tuningRules';
import { spellTuning, tuningsFor } from '../../lib/model/tunings';
import { currentTuning, useData } from '../../lib/state/data';
import { chooseStringCount, chooseTuning } from '../../lib/state/tuningActions';
import { layout } from '../../lib/theme';

type Props = {
  stringCount: number;
  tuningId: string | undefined;
  onCount: (count: number) => void;
  onChoose: (tuning: Tuning) => void;
  /** Go beside each of the player's own. */
  ownActions?: (tuning: Tuning) => ReactNode;
};

/** The tuning of Chords, Identify and new songs. */
export function MyTuningList({ ownActions }: Pick<Props, 'ownActions'>): ReactElement {
  const { id: tuningId, pitches } = useData(currentTuning);
  return (
    <TuningList
      {...{ tuningId, ownActions }}
      stringCount={pitches.length}
      onCount={chooseStringCount}
      onChoose={({ id }) => chooseTuning(id)}
    />
  );
}

/** Chooses the number of strings and the tuning. */
export function TuningList({
  stringCount,
  tuningId,
  onCount,
  onChoose,
  ownActions,
}: Props): ReactElement {
  const custom = useData((data) => data.tunings);
  return (
    <>
      <Segmented
        label="String count"
        options={STRING_COUNTS}
        describe={(count) => `${count} strings`}
        value={stringCount}
        onChange={onCount}
      />
      <View role="radiogroup" aria-label="Tuning">
        {tuningsFor(stringCount, custom).map((tuning) => (
          <Row key={tuning.id}>
            <Touchable
              role="radio"
              aria-checked={tuning.id === tuningId}
              repeats
              onPress={() => onChoose(tuning)}
              style={layout.fill}
            >
              <RowLabel
                label={tuning.name}
                detail={spellTuning(tuning.pitches) + (custom.includes(tuning) ? ' · yours' : '')}
              />
              {tuning.id === tuningId && <Icon name="check" tone="accent" />}
            </Touchable>
            {custom.includes(tuning) && ownActions?.(tuning)}
          </Row>
        ))}
      </View>
    </>
  );
}
