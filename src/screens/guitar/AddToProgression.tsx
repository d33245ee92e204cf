import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { ProgressionLabel } from '../../components/ProgressionLabel';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { listed } from '../../lib/model/listings';
import { tidyName } from '../../lib/model/names';
import { titleFault, UNTITLED } from '../../lib/model/progression/progression';
import { appendShown, placeIn, type ShownChord } from '../../lib/model/progression/shownChord';
import type { Listing } from '../../lib/model/schema';
import { formatShape, type HandLimits } from '../../lib/music';
import { openProgression, useData } from '../../lib/state/data';
import { createProgression } from '../../lib/state/progressionActions';
import { editSong } from '../../lib/state/songEdits';
import { showToast } from '../../lib/state/toast';
import { layout } from '../../lib/theme';

/** Says beforehand what a progression gets, if that is not the name and shape on screen. */
function difference(listing: Listing, shown: ShownChord, limits: HandLimits): string | undefined {
  const { chordName, voicing, isSubstitute } = placeIn(listing, shown, limits);
  if (!isSubstitute && chordName === shown.name) return undefined;
  return `gets ${chordName}, ${voicing ? formatShape(voicing.frets) : 'with no shape'}`;
}

type ChoiceProps = { shown: ShownChord; onChoose: (id: string, name: string) => void };

function Choices({ shown, onChoose }: ChoiceProps): ReactElement {
  const { listings, tunings, settings } = useData();
  const rows = useMemo(() => listed(listings), [listings]);
  const [newName, setNewName] = useState<string | null>(null);

  if (newName !== null) {
    const fault = titleFault(newName);
    const create = (): unknown =>
      fault ?? onChoose(createProgression(), tidyName(newName) || UNTITLED);
    return (
      <>
        <Field
          label="New progression's name"
          placeholder="Name"
          value={newName}
          onChangeText={setNewName}
          onSubmitEditing={create}
          autoFocus
          error={fault}
          hint={`It starts with ${shown.name}`}
        />
        <Button label="Create and add" variant="filled" disabled={!!fault} onPress={create} />
      </>
    );
  }
  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <Row>
            <Touchable onPress={() => onChoose(item.id, item.name)} style={layout.fill}>
              <ProgressionLabel
                listing={item}
                tunings={tunings}
                remark={difference(item, shown, settings)}
              />
            </Touchable>
          </Row>
        )}
      />
      <Button label="New progression" icon="plus" onPress={() => setNewName('')} />
    </>
  );
}

/** The button, and the sheet that asks which progression. */
export function AddToProgression({
  shown,
  isSmall,
}: {
  shown: ShownChord | null;
  isSmall?: boolean;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function add(id: string, name: string): Promise<void> {
    setIsOpen(false);
    if (!shown || !(await openProgression(id))) return;
    const refusal = editSong(id, (song, limits) => appendShown(shown)({ ...song, name }, limits));
    showToast(refusal ?? `Added ${shown.name} to ${name}`);
  }

  const button = { label: 'Add to progression', disabled: !shown, onPress: () => setIsOpen(true) };
  return (
    <>
      {isSmall ? (
        <IconButton {...button} icon="plus" />
      ) : (
        <Button {...button} style={layout.grow} />
      )}
      <Sheet title="Add to progression" visible={isOpen} onClose={() => setIsOpen(false)}>
        {shown && <Choices shown={shown} onChoose={add} />}
      </Sheet>
    </>
  );
}
