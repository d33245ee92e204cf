import { pitchOfName } from '../notes';
import { DETAIL_NAMES } from './details';
import { SECTION, type Line } from './line';

// ChordPro's lines in braces.

const DIRECTIVE = /^\{\s*([a-z_]+)[:\s]*([^]*)\}$/i;
const SHORT_NAMES = new Map([
  ['soc', 'start_of_chorus'],
  ['sov', 'start_of_verse'],
  ['sob', 'start_of_bridge'],
  ['sot', 'start_of_tab'],
  ['eoc', 'end_of_chorus'],
  ['eot', 'end_of_tab'],
  ['ns', 'new_song'],
  ['chord', 'define'],
]);

const labelIn = (value: string): string => value.replace(/^label="(.*)"$/, '$1');

function read(name: string, value: string): Line {
  if (Object.hasOwn(DETAIL_NAMES, name)) return { detail: [DETAIL_NAMES[name], value] };
  if (name === 'meta') {
    const [, item = '', rest = ''] = /^(title|capo|tempo|time|tuning):? (.*)/i.exec(value) ?? [];
    return read(item.toLowerCase(), rest);
  }
  if (name === 'tuning') {
    const tuning = value.split(' ').map(pitchOfName);
    return tuning.some(Number.isNaN) ? {} : { tuning };
  }
  if (name === 'define') return value.includes(' ') ? { definition: value } : {};
  if (name === 'new_song') return { startsSong: true };
  if (name === 'start_of_tab') return { block: 'tab' };
  if (name === 'end_of_tab') return { block: 'end' };
  // What ChordPro leaves outside any part is a verse.
  if (name === 'end_of_chorus') return { section: 'Verse', chorus: 'end' };
  if (name === 'chorus') return { section: labelIn(value) || 'Chorus', chorus: 'again' };
  const kind = /^start_of_(?!grid)(.+)/.exec(name)?.[1];
  if (kind) {
    const section = labelIn(value) || kind[0].toUpperCase() + kind.slice(1);
    return { section, chorus: kind === 'chorus' ? 'start' : undefined };
  }
  const isComment = /^(c|ci|cb|comment.*)$/.test(name);
  if (isComment && /^capo\b/i.test(value)) return { detail: ['capo', value.slice(4)] };
  return isComment && SECTION.test(value) ? { section: value.replace(/:$/, '') } : {};
}

/** Null if the line is not a directive. */
export function readDirective(line: string): Line | null {
  const [, written, value] = DIRECTIVE.exec(line) ?? [];
  if (!written) return null;
  // Some files put a sung line between two directives.
  const end = line.search(/[^\\]\}/);
  if (end >= 0 && line.includes('[', end + 1)) return null;
  const name = written.toLowerCase();
  return read(SHORT_NAMES.get(name) ?? name, value.trim().replace(/\\([\\{}])/g, '$1'));
}

/** Escaped, since other readers end a directive at its first `}`. */
export function writeDirective(name: string, value: string | number): string {
  return `{${name}: ${String(value).replace(/[\\}]/g, '\\$&')}}`;
}
