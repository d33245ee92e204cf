import { passesOf } from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import type { Edit } from './edit';
import { withEveryShape } from './shapes';
import { withNewChordsStyled } from './solver';
import { withTopsHeld } from './tops';

/** Drops an unnamed section with no lines and any that is not played, and sorts the rest as they come. */
function withSectionsInOrder(song: Progression): Progression {
  const passes = passesOf(song).filter(({ section }) => section.name || section.lines.length > 0);
  const sections = [...new Set(passes.map(({ section }) => section))];
  const isSame =
    sections.length === song.sections.length &&
    sections.every((section, at) => section === song.sections[at]);
  if (isSame) return song;
  return {
    ...song,
    sections,
    order: passes.map(({ id, section }) => ({ id, sectionId: section.id })),
  };
}

/** Makes an edit, and voices the chords that it brings in the song's style. */
export function applyEdit(edit: Edit, before: Progression, hand: Hand): Progression {
  const edited = edit(before, hand);
  if (edited === before) return before;
  const { song, added } = withEveryShape(withSectionsInOrder(edited), hand);
  return withTopsHeld(before, withNewChordsStyled(before, song, added, hand), hand);
}
