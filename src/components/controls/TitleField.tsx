import { useState, type ReactElement } from 'react';
import { tidyName } from '../../lib/model/names';
import { titleFault, UNTITLED } from '../../lib/model/song/titles';
import { steady } from '../layout/steady';
import { Field } from './Field';

const nameFrom = (typed: string): string => tidyName(typed) || UNTITLED;
const textFor = (name: string): string => (name === UNTITLED ? '' : name);

type Props = { label: string; name: string; onRename: (name: string) => void };

/** Saves as it is typed. A name that is too long stays in the field, and the last good one is kept. */
export const TitleField = steady(function TitleField({
  label,
  name,
  onRename,
}: Props): ReactElement {
  const [typed, setTyped] = useState({ text: textFor(name), name });
  // Undo, or a pasted sheet, can change the name.
  if (typed.name !== name) setTyped({ text: textFor(name), name });

  function change(text: string): void {
    const next = titleFault(text) ? name : nameFrom(text);
    setTyped({ text, name: next });
    if (next !== name) onRename(next);
  }

  return (
    <Field
      label={label}
      placeholder={UNTITLED}
      fits
      value={typed.text}
      onChangeText={change}
      error={titleFault(typed.text)}
    />
  );
});
