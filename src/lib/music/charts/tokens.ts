import { parseChord, type ParseResult } from '../names/parseChord';
import type { Voicing } from '../types';
import { BEATS_RANGE } from './chart';

/**
 * One piece of a chord line. `beats` is a length written out, as in `G:3`, and `variant` is the mark
 * of another shape for the chord, as in `G*` and `G(v2)`.
 */
export type ChartToken = { text: string; beats?: number; variant?: string } & (
  | { kind: 'chord'; name: string; shape?: Voicing }
  | { kind: 'times'; count: number }
  | { kind: 'unread' | 'remark'; error: string }
  | { kind: 'silence' | 'hold' | 'sameBar' | 'bar' | 'open' | 'close' }
);

export type Tokenizer = (line: string) => ChartToken[];

/** With six or seven characters it is a shape, such as x32010. */
const TIMES = /^(?!.{6,7}$)(?:[x×](\d+)|(\d+)[x×])$/i;
const SILENT = /^(n\.?c\.?|n\/c|tacet)$/i;
const FILLER = /^[-–—~_*>→=;:!^↓↑()[\]]*$/;
/** A bar line, or a word, which may hold commas between its own brackets. */
const PIECE = /:?\|+:?|(?:[^\s|,(:]|:(?!\|))(?:\([^\s()|]{1,24}\)|[^\s|,:]|:(?!\|))*/g;
const DASH_BEFORE_ROOT = /[-–—−]+>?(?=\(?[A-G])|[-–—]{2,}|[>→]/;
const DASH_BEFORE_SMALL_ROOT = /[-–—−](?=[a-g])/;
const IN_BRACKETS = /(?:^| )(\([^()]*\)|\*\w[^*]{0,40}\*)(?![^ |])/;
const LENGTH = /^(.+):(\d+(?:\.5)?)$/;
export const VARIANT = /^([A-G][^*]*)(\*{1,9}|\(v\d{1,4}\))$/;

function barTokens(text: string): ChartToken[] {
  const tokens: ChartToken[] = [{ kind: text.startsWith(':') ? 'close' : 'bar', text }];
  return text.endsWith(':') ? [...tokens, { kind: 'open', text }] : tokens;
}

/** Takes off the brackets and stars of `(C)`, `G)` and `D7*`, but not those of `C7(b9)`. */
function unwrapped(word: string): string {
  const bare = word.replace(/^[[*]+|[\]*~;!↓↑]{1,9}$/g, '');
  const isClosing = bare.split(')').length > bare.split('(').length;
  return isClosing ? bare.replace(/\)$/, '').replace(/\*{1,9}$/, '') : bare;
}

/** Splits chord lines. It remembers each name that it has parsed, as a song has few. */
export function createTokenizer(): Tokenizer {
  const parsed = new Map<string, ParseResult>();
  function parse(name: string): ParseResult {
    if (!parsed.has(name)) parsed.set(name, parseChord(name));
    return parsed.get(name)!;
  }

  function wordTokens(word: string): ChartToken[] {
    if (FILLER.test(word)) return [];
    const [, plain, variant] = VARIANT.exec(word) ?? [];
    if (variant) return wordTokens(plain).map((token) => ({ ...token, variant }));
    const text = unwrapped(word);
    if (SILENT.test(text)) return [{ kind: 'silence', text }];
    if (text === '%') return [{ kind: 'sameBar', text }];
    const times = TIMES.exec(text);
    if (times) return [{ kind: 'times', text, count: Number(times[1] ?? times[2]) }];

    const length = LENGTH.exec(text);
    const beats = Number(length?.[2]);
    if (length && beats >= BEATS_RANGE.min && beats <= BEATS_RANGE.max && !length[1].includes(':'))
      return wordTokens(length[1]).map((token) => ({ ...token, beats }));

    let end = text.length;
    while (end > 0 && '/.'.includes(text[end - 1])) end--;
    const holds = [...text.slice(end)].map((): ChartToken => ({ kind: 'hold', text: '/' }));
    if (end === 0) return holds;
    const name = text.slice(0, end);
    const result = parse(name);
    if (result.ok) return [{ kind: 'chord', text: name, name: result.chord.display }, ...holds];

    const parts = name.split(DASH_BEFORE_SMALL_ROOT);
    if (parts.length > 1 && parts.every((part) => parse(part).ok)) return parts.flatMap(wordTokens);
    return [{ kind: 'unread', text, error: result.error }];
  }

  function plainTokens(text: string): ChartToken[] {
    return (text.match(PIECE) ?? []).flatMap((piece) =>
      piece.includes('|') ? barTokens(piece) : piece.split(DASH_BEFORE_ROOT).flatMap(wordTokens),
    );
  }

  /** "(C G)" is two chords, but "(hold the G)" is a remark, with no chord to play. */
  function bracketTokens(text: string): ChartToken[] {
    const tokens = plainTokens(text);
    const isRemark = tokens.some(({ kind }) => kind === 'unread');
    return isRemark ? [{ kind: 'remark', text, error: 'This is not a chord' }] : tokens;
  }

  return (line) =>
    line
      .replace(/\b[x×] (?=\d)|\b(\d+) ?times\b/gi, 'x$1')
      .replace(/\brepeat:? (?=[x×]\d|\d+[x×])/gi, '')
      .split(IN_BRACKETS)
      .flatMap((text, at) => (at % 2 === 1 ? bracketTokens(text) : plainTokens(text)));
}
