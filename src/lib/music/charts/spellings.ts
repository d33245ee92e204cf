import { parseChord } from '../names/parseChord';
import { chordKey } from '../names/print';

// Other programs refuse some signs in a name. So a file spells such a chord without them, and lists
// the name as it was typed.

/** The same chord without those signs, if it can be. */
export function portable(name: string): string {
  const keyOf = (text: string): string | false => {
    const parsed = parseChord(text);
    return parsed.ok && chordKey(parsed.chord);
  };
  const plain = name
    .replace('°', 'dim')
    .replace('^', 'Δ')
    .replace(/,([#b])/g, '$1')
    .replace(/,/g, ')(');
  return plain === name || keyOf(plain) === keyOf(name) ? plain : name;
}

/** The typed names that can be told from their portable ones. `spelled` gives each name's portable one. */
export function namesToList(spelled: Map<string, string>): string[] {
  const written = [...spelled.values()];
  return [...spelled].flatMap(([name, plain]) =>
    name !== plain && written.indexOf(plain) === written.lastIndexOf(plain) ? name : [],
  );
}
