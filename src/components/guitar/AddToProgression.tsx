import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { listed } from '../../lib/model/listings';
import { tidyName } from '../../lib/model/names';
import { substituteIn, type ShownChord } from '../../lib/model/song/shownChord';
import { titleFault, UNTITLED } from '../../lib/model/song/titles';
import { useData, useHand } from '../../lib/state/data';
import { addShownChord } from '../../lib/state/songActions';
import { layout } from '../../lib/theme';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';
import { Row } from '../controls/Row';
import { Touchable } from '../controls/Touchable';
import { byId } from '../layout/listKeys';
import { ProgressionLabel } from '../song/ProgressionLabel';
import { ReadingSongs } from '../song/ReadingSongs';

/** Asks which progression, and says beforehand what one gets if that is not the shape on screen. */
export function AddToProgression({
  shown,
  onDone,
}: {
  shown: ShownChord;
  onDone: () => void;
}): ReactElement {
  const { listings, tunings, isListing } = useData();
  const hand = useHand();
  const rows = useMemo(() => listed(listings), [listings]);
  const [newName, setNewName] = useState<string | null>(null);

  function add(song: { id?: string; name: string }): void {
    onDone();
    void addShownChord(shown, song);
  }

  if (isListing) return <ReadingSongs />;
  if (newName !== null) {
    const fault = titleFault(newName);
    const create = (): unknown => fault ?? add({ name: tidyName(newName) || UNTITLED });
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
        keyExtractor={byId}
        renderItem={({ item }) => {
          const substitute = substituteIn(item, shown, hand);
          return (
            <Row>
              <Touchable onPress={() => add(item)} style={layout.fill}>
                <ProgressionLabel
                  listing={item}
                  tunings={tunings}
                  remark={substitute ? `gets ${substitute}` : undefined}
                />
              </Touchable>
            </Row>
          );
        }}
      />
      <Button label="New progression" icon="plus" onPress={() => setNewName('')} />
    </>
  );
}
