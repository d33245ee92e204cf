import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressionLabel } from '../../components/ProgressionLabel';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { listed, type Progression } from '../../lib/model/progressions';
import type { ChordSpec, Voicing } from '../../lib/music';
import { loadSteps, useData } from '../../lib/state/data';
import { addStep, createProgression } from '../../lib/state/progressionActions';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';

function Choices({ onChoose }: { onChoose: (progression: Progression) => void }): ReactElement {
  const progressions = useData((data) => data.progressions);
  const rows = useMemo(() => listed(progressions), [progressions]);
  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <Row>
            <Touchable onPress={() => onChoose(item)} style={layout.fill}>
              <ProgressionLabel progression={item} />
            </Touchable>
          </Row>
        )}
      />
      <Button label="New progression" icon="plus" onPress={() => onChoose(createProgression())} />
    </>
  );
}

type Props = { chord: ChordSpec | null; voicing: Voicing | undefined; pinned: boolean };

/** The button, and the sheet that asks which progression. */
export function AddToProgression({ chord, voicing, pinned }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function add({ id, name }: Progression): Promise<void> {
    setIsOpen(false);
    if (!chord || !(await loadSteps(id))) return;
    const refusal = addStep(id, chord, voicing && { voicing, pinned });
    showToast(refusal ?? `Added ${chord.display} to ${name}`);
  }

  return (
    <>
      <Button
        label="Add to progression"
        disabled={!chord}
        onPress={() => setIsOpen(true)}
        style={layout.fill}
      />
      <Sheet title="Add to progression" visible={isOpen} onClose={() => setIsOpen(false)}>
        <Choices onChoose={add} />
      </Sheet>
    </>
  );
}
