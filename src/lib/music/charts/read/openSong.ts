import { parseXml, XmlElement } from '@rgrove/parse-xml';
import type { SheetLine } from './sheetLine';

// OpenSong's XML, turned into a sheet that the rest of the reader knows.

const SECTIONS: Record<string, string> = {
  V: 'Verse',
  C: 'Chorus',
  P: 'Pre-Chorus',
  B: 'Bridge',
  T: 'Tag',
  I: 'Intro',
  E: 'Ending',
};
const DIRECTIVES = new Map([
  ['author', 'artist'],
  ['time_sig', 'time'],
]);
/** These are not details: the song itself, and how its slides look. */
const SETTINGS = /^(?:lyrics|style|backgrounds|linked_songs)$/;

/** "V2" is "Verse 2". */
function sectionName(code: string): string {
  const [, letter, number, rest] = /^([a-z]?)(\d*)(?:_(.*))?$/i.exec(code) ?? [];
  const name = letter === '' && number ? 'Verse' : SECTIONS[letter?.toUpperCase()];
  return name ? [name, number, rest].filter(Boolean).join(' ') : code;
}

const directive = (name: string, value: string): string =>
  `{${name}: ${value.replace(/\s+/g, ' ').replace(/[\\}]/g, '\\$&')}}`;

/** `_` only makes room for a chord, and `|` breaks a slide. */
const asWords = (text: string): string => text.replace(/[_|]/g, '').replace(/[\\[\]{}#]/g, '\\$&');

function withChords(words: string, chords: string): string {
  const found = [...chords.matchAll(/\S+/g)];
  const pieces = found.map(
    ({ 0: chord, index }, at) => `[${chord}]${asWords(words.slice(index, found[at + 1]?.index))}`,
  );
  return asWords(words.slice(0, found[0]?.index)) + pieces.join('');
}

/** `isImplied` if its chords were written only once, for an earlier verse. */
type Row = { text: string; isImplied?: boolean };

/** A line's first character says what it is. Verses that share chords each start with their number. */
function sectionLines(code: string, lines: string[]): Row[] {
  const numberOf = (line = ''): string => /^\d?/.exec(line)![0];
  const numbers = [...new Set(lines.map(numberOf))].filter(Boolean).sort();
  return (numbers.length > 0 ? numbers : ['']).flatMap((number, verse) => {
    const own = lines.filter((line) => [number, ''].includes(numberOf(line)));
    const isWords = (line = ''): boolean => /^[^.;]/.test(line) && !!line.slice(1).trim();
    const body = own.flatMap((line, at) => {
      if (line[0] === ';') return directive('comment', line.slice(1).trim());
      if (line[0] === '.') return isWords(own[at + 1]) ? [] : line.slice(1);
      const chords = isWords(line) && own[at - 1]?.[0] === '.' ? own[at - 1].slice(1) : '';
      return withChords(line.replace(/^[\d ]/, ''), chords);
    });
    const name = sectionName(/\d/.test(code) ? code : code + number);
    return (name ? [`[${name}]`, ...body] : body).map((text) => ({ text, isImplied: verse > 0 }));
  });
}

function lyricsLines(lyrics: string): Row[] {
  const parts = `[]\n${lyrics}`.split(/^ ?\[([^\]\n]*)\] */m);
  return parts.flatMap((code, at) =>
    at % 2 === 1 ? sectionLines(code.trim(), parts[at + 1].replace(/^\n/, '').split('\n')) : [],
  );
}

function detailLines({ name, text }: XmlElement): string[] {
  const value = text.trim();
  if (!value || SETTINGS.test(name)) return [];
  if (name === 'presentation')
    return [
      `Flow: ${value
        .split(/[\s,]+/)
        .map(sectionName)
        .join(', ')}`,
    ];
  // OpenSong's tempo may be a word, such as "Moderate".
  if (name === 'tempo' && !/\d/.test(value)) return [directive('x_note', `Tempo: ${value}`)];
  return [directive(DIRECTIVES.get(name) ?? name.replace(/[^a-z_]/gi, ''), value)];
}

/** Marks the chords of the lines that `asSheet` says have none of their own. */
export const withImplied = (lines: SheetLine[], implied: boolean[] = []): SheetLine[] =>
  lines.map((line) =>
    implied[line.number - 1]
      ? { ...line, tokens: line.tokens?.map((token) => ({ ...token, implied: true })) }
      : line,
  );

/** The text as a sheet, which it is already unless it is OpenSong's. Other markup is refused. */
export function asSheet(text: string): { sheet: string; implied?: boolean[] } | { error: string } {
  const refusal = (format: string): { error: string } => ({
    error: `This is ${format}, which cannot be read. Save the song as ChordPro or plain text`,
  });
  if (/\\begin(?:song|verse|\{(?:song|document)\})/.test(text)) return refusal('LaTeX');
  const xml = text.trim().replace(/\u00a0/g, ' ');
  if (!/^<(?:\?xml|song[\s>])/.test(xml)) return { sheet: text };
  if (xml.includes('openlyrics.info')) return refusal('an OpenLyrics file');
  try {
    const { root } = parseXml(xml, { ignoreUndefinedEntities: true });
    const elements = root!.children.filter((child) => child instanceof XmlElement);
    const lyrics = elements.find(({ name }) => name === 'lyrics');
    if (!lyrics) return refusal('XML of an unknown kind');
    const details = elements.flatMap(detailLines).map((text): Row => ({ text }));
    const rows = [...details, ...lyricsLines(lyrics.text)];
    return {
      sheet: rows.map(({ text }) => text).join('\n'),
      implied: rows.map(({ isImplied }) => !!isImplied),
    };
  } catch (error) {
    return { error: `This OpenSong file is damaged: ${(error as Error).message.split('\n')[0]}` };
  }
}
