import { parseChord } from '../names/parseChord';
import { chordKey } from '../names/print';
import { spellTogether } from '../notes';
import { withStandIns } from './brackets';
import { SILENCE, type Chart, type ChartStep } from './chart';
import { defineShapes } from './defineShapes';
import { writeDirective, writeText } from './writeText';

/** The same chord without the signs that other programs refuse in a name, if it can be. */
function portable(name: string): string {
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

function writeSection(name: string, lines: string[]): string[] {
  const kind = /^(chorus|bridge)/i.exec(name)?.[1].toLowerCase() ?? 'verse';
  return [writeDirective(`start_of_${kind}`, name), ...lines, `{end_of_${kind}}`];
}

/** A chart as ChordPro, with its words and a `{define}` for each shape. */
export function writeChordPro(chart: Chart): string {
  const { steps, pitches } = chart;
  const names = new Map(
    [...new Set(steps.map(({ name }) => name))].map((name) => [
      name,
      name ? portable(name) : SILENCE,
    ]),
  );
  const { labels, definitions } = defineShapes(steps, ({ name }) => names.get(name)!);
  // Other programs show comments, and not metadata that they do not know.
  const tuning = pitches
    ? [writeDirective('comment', `Tuning: ${spellTogether(pitches).join(' ')}`)]
    : [];
  const dialect = {
    labelOf: (step: ChartStep) => labels.get(step)!,
    isChordPro: true,
    writeSection,
  };
  return withStandIns(writeText(chart, dialect, [...tuning, ...definitions]));
}
