import { parseChord } from '../names/parseChord';
import { MAX_STEPS, MAX_TEXT_LENGTH, type Chart, type Unread } from './chart';
import { setDetail, type Details } from './details';
import { hasSmallRoot, readLine, type Line } from './lines';
import { createStepWriter } from './steps';
import { createTokenizer, type ChartToken, type Tokenizer } from './tokens';

export type ChartResult =
  { ok: true; chart: Chart; unread: Unread[] } | { ok: false; error: string };

const MAX_TITLE_LENGTH = 60;

function splitLines(text: string): string[] {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]|\[\/?(?:ch|tab)\]/g, '')
    .replace(/[｜│¦‖]/g, '|')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim());
}

const hasChords = ({ tokens = [] }: Line): boolean => tokens.some(({ kind }) => kind === 'chord');

/** With no sheet around it a line is meant as chords, or as one name with spaces, like "B flat". */
function readAlone(text: string, line: Line, tokenize: Tokenizer): Line {
  const tokens = hasChords(line) ? line.tokens! : tokenize(text);
  const whole = tokens.some((token) => faultOf(token, true)) && parseChord(text);
  return whole && whole.ok
    ? { tokens: [{ kind: 'chord', text, name: whole.chord.display }] }
    : { section: line.section, tokens };
}

/** Reads each line, then settles what depends on the lines around it. */
function sortLines(texts: string[]): Line[] {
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

/** An OnSong file starts with its title, above its "Key:" line. */
function onSongTitle(texts: string[], lines: Line[]): string | undefined {
  const isOnSong = lines[0].isWords && texts.slice(1, 5).some((text) => /^key:/i.test(text));
  return isOnSong && texts[0].length <= MAX_TITLE_LENGTH ? texts[0] : undefined;
}

function faultOf(token: ChartToken, hasCapitals: boolean): string | undefined {
  if ('error' in token) return token.error;
  if (!hasCapitals || !hasSmallRoot(token)) return undefined;
  const root = token.text[0].toUpperCase();
  return `A small letter among capitals can mean minor: type ${root} or ${root}m`;
}

/**
 * Reads a chord, a line of them or a whole sheet: `'| Am7 D7 | G |'` is steps of 2, 2 and 4 beats.
 * `usualBeats` is the length of a bar unless the text gives one. Never throws.
 */
export function readChart(text: string, usualBeats = 4): ChartResult {
  if (text.length > MAX_TEXT_LENGTH)
    return { ok: false, error: `The text is over the limit of ${MAX_TEXT_LENGTH / 1000} KB` };
  const texts = splitLines(text);
  const lines = sortLines(texts);
  const unread: Unread[] = [];

  const details: Details = {};
  lines.forEach(({ detail }, at) => {
    const error = detail && setDetail(details, ...detail);
    if (error) unread.push({ line: at + 1, token: texts[at], error });
  });
  const title = details.title ?? onSongTitle(texts, lines);
  const beatsPerBar = details.beatsPerBar ?? usualBeats;

  const hasCapitals = lines.some(({ tokens }) =>
    tokens?.some((token) => token.kind === 'chord' && !hasSmallRoot(token)),
  );
  const { steps, startSection, addLine } = createStepWriter(beatsPerBar);
  lines.forEach((line, at) => {
    const tokens = (line.tokens ?? []).flatMap((token): ChartToken[] => {
      const error = faultOf(token, hasCapitals);
      if (error) unread.push({ line: at + 1, token: token.text, error });
      return error ? [] : [token];
    });
    const [first] = tokens;
    if (line.section) startSection(line.section, first?.kind === 'times' ? first.count : 1);
    addLine(tokens);
  });
  startSection(undefined, 1);

  if (steps.length > MAX_STEPS)
    return {
      ok: false,
      error: `A progression can have at most ${MAX_STEPS} chords, counting repeats`,
    };
  if (steps.length === 0) return { ok: false, error: unread[0]?.error ?? 'No chords were found' };
  unread.sort((one, other) => one.line - other.line);
  return { ok: true, chart: { ...details, ...(title && { title }), beatsPerBar, steps }, unread };
}
