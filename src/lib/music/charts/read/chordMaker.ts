import type { Line } from '../../song/body';
import { changeLineChords } from '../../song/lines';

/** Makes the chords of one reading, and remembers what the text did not say of them. */
export type ChordMaker = {
  newId: () => string;
  /** The ids of chords that are not in the text, such as a repeat's. */
  implied: Set<string>;
  /** The ids of chords whose length is only the usual one. */
  untimed: Set<string>;
  /** The same line with chords of its own. */
  copy: (line: Line) => Line;
};

/** Without `newId` the ids count up, which will do for a song that joins no other. */
export function createChordMaker(newId?: () => string): ChordMaker {
  let count = 0;
  const maker: ChordMaker = {
    newId: newId ?? (() => String(++count)),
    implied: new Set(),
    untimed: new Set(),
    copy: (line) =>
      changeLineChords(line, (chord) => {
        const id = maker.newId();
        maker.implied.add(id);
        if (maker.untimed.has(chord.id)) maker.untimed.add(id);
        return { id };
      }),
  };
  return maker;
}
