import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { fittingSize } from '../../components/textWidth';
import { useRoom } from '../../components/useRoom';
import { tidyName } from '../../lib/model/names';
import { titleFault, UNTITLED } from '../../lib/model/progression/progression';
import { editSong, travel, useHistory } from '../../lib/state/songEdits';
import { size, space, type } from '../../lib/theme';

const HEADER_BUTTONS = 4;

const nameFrom = (typed: string): string => tidyName(typed) || UNTITLED;
const textFor = (name: string): string => (name === UNTITLED ? '' : name);

/** Saves as it is typed. A name that is too long stays in the field, and the last good one is kept. */
function NameField({ id, name }: { id: string; name: string }): ReactElement {
  const [typed, setTyped] = useState({ text: textFor(name), name });
  // Undo, or a pasted sheet, can rename the song.
  if (typed.name !== name) setTyped({ text: textFor(name), name });

  const fontSize = fittingSize(
    name,
    useRoom().width - HEADER_BUTTONS * size.touch,
    type.title.fontSize,
  );

  function change(text: string): void {
    const next = titleFault(text) ? name : nameFrom(text);
    setTyped({ text, name: next });
    if (next !== name) editSong(id, (song) => ({ ...song, name: next }), 'rename');
  }

  return (
    <Field
      label="Progression name"
      placeholder={UNTITLED}
      value={typed.text}
      onChangeText={change}
      error={titleFault(typed.text)}
      style={{ fontSize: Math.max(type.body.fontSize, fontSize) }}
    />
  );
}

type Props = {
  id: string;
  name: string;
  onBack: () => void;
  onSettings: () => void;
  children: ReactNode;
};

const TravelButton = memo(function TravelButton({
  id,
  way,
}: {
  id: string;
  way: 'undo' | 'redo';
}): ReactElement {
  const canGo = useHistory((histories) => !!histories[id]?.[way].length);
  return (
    <IconButton
      label={way === 'undo' ? 'Undo' : 'Redo'}
      icon={way}
      repeats
      disabled={!canGo}
      onPress={() => travel(id, way)}
    />
  );
});

export const EditorHeader = memo(function EditorHeader({
  id,
  name,
  children,
  ...header
}: Props): ReactElement {
  return (
    <Header
      {...header}
      actions={
        <>
          {children && <View style={{ flexShrink: 1, marginLeft: space.m }}>{children}</View>}
          <TravelButton id={id} way="undo" />
          <TravelButton id={id} way="redo" />
        </>
      }
    >
      <NameField id={id} name={name} />
    </Header>
  );
});
