import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../components/controls/Row';
import { Text } from '../../components/text/Text';
import { FingerForm } from '../../components/voicings/FingerForm';
import type { ChordSpec, Voicing } from '../../lib/music';
import { setFingers, useGuitar } from '../../lib/state/lookup';
import { addStar, findStar, removeStar, starrableOf } from '../../lib/state/stars';

const NOT_KEPT = 'The fingers last until you leave this shape';

type Props = { named: ChordSpec | null; voicing: Voicing };

/** Sets the fingers of the shape on the board, and stars it with them unless the player says not. */
export function KeptFingerForm({ named, voicing }: Props): ReactElement {
  const guitar = useGuitar();
  const shape = named && starrableOf({ ...guitar, name: named.display, voicing });
  const [before] = useState(() => shape && findStar(shape));
  const [keeps, setKeeps] = useState(true);

  function keep(fingered: Voicing): void {
    if (shape) addStar({ ...shape, voicing: fingered }, before?.slot);
  }
  function onFingers(fingered: Voicing): void {
    setFingers(fingered);
    if (keeps) keep(fingered);
  }
  function onKeeps(isOn: boolean): void {
    setKeeps(isOn);
    if (isOn) keep(voicing);
    else if (before) addStar(before.star, before.slot);
    else if (shape) removeStar(shape);
  }

  return (
    <FingerForm name={named?.display ?? ''} voicing={voicing} onChange={onFingers}>
      {shape ? (
        <SwitchRow
          label="Keep in My shapes"
          detail={keeps ? 'Setting a finger stars this shape' : NOT_KEPT}
          value={keeps}
          onChange={onKeeps}
        />
      ) : (
        <Text variant="caption" tone="muted">
          {`A shape with no name cannot be starred. ${NOT_KEPT}.`}
        </Text>
      )}
    </FingerForm>
  );
}
