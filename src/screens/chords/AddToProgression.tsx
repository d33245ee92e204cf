import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressionLabel } from '../../components/ProgressionLabel';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { firstVoicing, isInTuning, listed, type Progression } from '../../lib/model/progressions';
import { spellTuning } from '../../lib/model/tunings';
import { formatShape, type ChordSpec, type Voicing } from '../../lib/music';
import { loadSteps, useData } from '../../lib/state/data';
import { addStep, createProgression, handLimits } from '../../lib/state/progressionActions';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';

type Shown = { chord: ChordSpec; voicing: Voicing; pitches: readonly number[] };

/** Says beforehand what a progression in another tuning gets in place of the shape on screen. */
function substitute(progression: Progression, { chord, pitches }: Shown): string | undefined {
  if (isInTuning(progression, pitches)) return undefined;
  const first = firstVoicing(chord, progression.pitches, handLimits());
  const shape = first ? `${formatShape(first.frets)} instead` : 'no shape';
  return `in ${spellTuning(progression.pitches)}, so it gets ${shape}`;
}

function Choices({
  shown,
  onChoose,
}: {
  shown: Shown;
  onChoose: (progression: Progression) => void;
}): ReactElement {
  const progressions = useData((data) => data.progressions);
  const rows = useMemo(() => listed(progressions), [progressions]);
  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <Row>
            <Touchable onPress={() => onChoose(item)} style={layout.fill}>
              <ProgressionLabel progression={item} remark={substitute(item, shown)} />
            </Touchable>
          </Row>
        )}
      />
      <Button label="New progression" icon="plus" onPress={() => onChoose(createProgression())} />
    </>
  );
}

/** The button, and the sheet that asks which progression. */
export function AddToProgression({ shown }: { shown: Shown | null }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function add(progression: Progression): Promise<void> {
    setIsOpen(false);
    if (!shown || !(await loadSteps(progression.id))) return;
    const { chord, voicing, pitches } = shown;
    const refusal = addStep(
      progression.id,
      chord,
      isInTuning(progression, pitches) ? voicing : undefined,
    );
    showToast(refusal ?? `Added ${chord.display} to ${progression.name}`);
  }

  return (
    <>
      <Button
        label="Add to progression"
        disabled={!shown}
        onPress={() => setIsOpen(true)}
        style={layout.fill}
      />
      <Sheet title="Add to progression" visible={isOpen} onClose={() => setIsOpen(false)}>
        {shown && <Choices shown={shown} onChoose={add} />}
      </Sheet>
    </>
  );
}
