import { parseChord } from '../names/parseChord';
import type { Line } from './line';
import { hasSmallRoot, readLine } from './lines';
import { createTokenizer, type ChartToken, type Tokenizer } from './tokens';

export function splitLines(text: string): string[] {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]|\[\/?(?:ch|tab)\]/g, '')
    .replace(/[｜│¦‖]/g, '|')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim());
}

export const hasChords = ({ tokens = [] }: Line): boolean =>
  tokens.some(({ kind }) => kind === 'chord');

/** With no sheet around it a line is meant as chords, or as one name with spaces, like "B flat". */
function readAlone(text: string, line: Line, tokenize: Tokenizer): Line {
  const tokens = hasChords(line) ? line.tokens! : tokenize(text);
  const whole = tokens.some((token) => faultOf(token, true)) && parseChord(text);
  return whole && whole.ok
    ? { tokens: [{ kind: 'chord', text, name: whole.chord.display }] }
    : { section: line.section, tokens };
}

/** Reads each line, then settles what depends on the lines around it. */
export function sortLines(texts: string[]): Line[] {
  const tokenize = createTokenizer();
  const isAlone = texts.filter(Boolean).length === 1;
  const read = texts.map((text) => (text ? readLine(text, tokenize) : {}));
  let block: Line['block'];
  const lines = read.map((line, at): Line => {
    if (isAlone && !line.detail) return readAlone(texts[at], line, tokenize);
    const isGap = !texts[at] && read[at - 1]?.block !== 'legend';
    const endsLegend = line.section || line.isWords || read[at + 1]?.isWords || isGap;
    block = line.block ?? (block === 'legend' && endsLegend ? 'end' : block);
    const isTuning =
      /tuning\W*$/i.test(texts[at - 1] || texts[at - 2] || '') &&
      /^([A-G][#b]?\W*){6,7}$/i.test(texts[at]);
    return isTuning || block === 'tab' || (block === 'legend' && !line.detail) ? {} : line;
  });

  const isBracketSheet = texts.some((text, at) => hasChords(lines[at]) && /\]\w/.test(text));
  return lines.map((line, at) => {
    // Lead sheets letter their sections, where a sheet with chords in brackets would mean a chord.
    const letter = /^\[([A-F]\d?)\]$|^([A-F]):$/.exec(texts[at]);
    const isHeading =
      letter && !isBracketSheet && hasChords(lines[at + 1] ?? {}) && !texts[at + 1].startsWith('[');
    return isHeading ? { section: letter[1] ?? letter[2] } : line;
  });
}

export function faultOf(token: ChartToken, hasCapitals: boolean): string | undefined {
  if ('error' in token) return token.error;
  if (!hasCapitals || !hasSmallRoot(token)) return undefined;
  const root = token.text[0].toUpperCase();
  return `A small letter among capitals can mean minor: type ${root} or ${root}m`;
}
