import { spellTogether } from '../notes';
import type { Section } from '../song/body';
import { hasChord } from '../song/lines';
import { withStandIns } from './brackets';
import { CHORDPRO_VERSION, type WrittenSong } from './chart';
import { namesToList, portable } from './spellings';
import { writeStrum } from './strum';
import { writeDirective } from './writeLines';
import { writeAgain, writeText, type Dialect } from './writeText';

function writeSection({ name, lines: own }: Section, lines: string[]): string[] {
  const mark = writeDirective('x_section', name);
  if (!name) return [mark, ...lines];
  const kind = /^(chorus|bridge)/i.exec(name)?.[1].toLowerCase() ?? 'verse';
  // Without the mark, a section with no chords would take an earlier one's, and `<b>` would go.
  const opening = [
    ...(hasChord(own) && !name.includes('<') ? [] : [mark]),
    writeDirective(`start_of_${kind}`, name),
  ];
  return [...opening, ...lines, `{end_of_${kind}}`];
}

/** A song as ChordPro, with its words and a `{define}` for each shape. */
export function writeChordPro(song: WrittenSong): string {
  const names = new Map<string, string>();
  // Other programs show comments, and not the directives that they do not know.
  const tuning = song.pitches
    ? [writeDirective('comment', `Tuning: ${spellTogether(song.pitches).join(' ')}`)]
    : [];
  const strum =
    song.pattern === 'own' && song.strum
      ? [writeDirective('comment', writeStrum(song.strum, song.beatsPerBar))]
      : [];
  const dialect: Dialect = {
    isChordPro: true,
    spell: (name) => names.get(name) ?? names.set(name, portable(name)).get(name)!,
    preface: [writeDirective('x_guitar_chord_finder', CHORDPRO_VERSION), ...tuning, ...strum],
    writeSection,
    writeRepeat: (section, earlier) => [
      writeAgain(section, earlier),
      ...(section.name ? [writeDirective('comment', section.name)] : []),
    ],
  };
  const text = writeText(song, dialect);
  const typed = namesToList(names).join(' ');
  return withStandIns(typed ? `${text}${writeDirective('x_typed', typed)}\n` : text);
}
