import { parseChord, type ParseResult } from '../../names/parseChord';
import type { Shape } from '../../song/body';
import { BEATS_RANGE } from '../../song/limits';
import { inLetters, type Notation } from './notation';

/**
 * One piece of a line. `beats` is a length written out, as in `G:3`, and `variant` is the mark of
 * another shape for the chord, as in `G*` and `G(v2)`. `isTied` shares the last chord's beat: `C~G`.
 */
export type ChartToken = { text: string; beats?: number; variant?: string; isTied?: boolean } & (
  | { kind: 'chord'; name: string; shape?: Shape; top?: number; implied?: boolean }
  | { kind: 'times' | 'sameBars'; count: number }
  | { kind: 'unread'; error: string }
  | { kind: 'silence' | 'hold' | 'recall' | 'bar' | 'open' | 'close' | 'ending' }
  | { kind: 'words' | 'remark' }
);

export type Tokenizer = (line: string) => ChartToken[];

/** With six or seven characters it is a shape, such as x32010. */
const TIMES = /^(?!.{6,7}$)(?:[x×](\d+)|(\d+)[x×])$/i;
const SILENT = /^(n\.?c\.?|n\/c|tacet)$/i;
const FILLER = /^[-–—~_*>→=;:!^↓↑()[\]\u200e\u200f]*$/;
/** A bar line with the number of any ending, or a word, which may hold commas between its own brackets. */
const PIECE =
  /:?\|+(?::|\.$|(?: ?\[)?[1-4](?:[.,-]{1,2}[1-4])*[.>\]]{0,2}(?![^ ])| [1-4]\.(?![^ ]))?|(?:[^\s|,(:]|:(?!\|))(?:\([^\s()|]{1,24}\)|[^\s|,:]|:(?!\|)){0,200}/g;
const DASH_BEFORE_ROOT = /[-–—−]>?(?=\(?[A-H])|[-–—]{2,}|[>→]/;
/** Ways in which chords are run together: `am-f-c`, `G...C` and `C~G`. */
const JOINED_PARTS = [/[^-–—−]+/g, /[^.]+\.*/g, /~?[^~]+/g];
const IN_BRACKETS = /(?:^| )(\([^()]*\)|\*\w[^*]{0,40}\*)(?![^ |])/;
const LENGTH = /^(.+):(\d+(?:\.5)?)$/;
const VARIANT = /^([A-Za-z][^*]*)(\*{1,9}|\(v\d{1,4}\))$/;

export const isLength = (beats: number): boolean =>
  beats >= BEATS_RANGE.min && beats <= BEATS_RANGE.max && beats % BEATS_RANGE.min === 0;

function barTokens(text: string): ChartToken[] {
  const kinds = [
    text.startsWith(':') && 'close',
    text.endsWith(':') && 'open',
    /\d/.test(text) && 'ending',
  ] as const;
  const tokens = kinds.flatMap((kind): ChartToken[] => (kind ? [{ kind, text }] : []));
  return tokens.length > 0 ? tokens : [{ kind: 'bar', text }];
}

/** Takes off the brackets and stars of `(C)`, `G)` and `D7*`, but not those of `C7(b9)`. */
function unwrapped(word: string): string {
  const bare = word.replace(/^[[*~]+|[\]*~;!↓↑]{1,9}$/g, '');
  const isClosing = bare.split(')').length > bare.split('(').length;
  return isClosing ? bare.replace(/\)$/, '').replace(/\*{1,9}$/, '') : bare;
}

/** Splits chord lines. It remembers each word that it has read, as a song has few. */
export function createTokenizer(notation: Notation = 'letters'): Tokenizer {
  const known = new Map<string, ChartToken[]>();
  function wordTokens(word: string): ChartToken[] {
    if (!known.has(word)) known.set(word, readWord(word));
    return known.get(word)!;
  }

  function parse(name: string): ParseResult {
    const lettered = inLetters(name, notation);
    return lettered === null ? { ok: false, error: `'${name}' has no root` } : parseChord(lettered);
  }

  function readWord(word: string): ChartToken[] {
    if (FILLER.test(word)) return [];
    const [, plain, variant] = VARIANT.exec(word) ?? [];
    if (variant) return wordTokens(plain).map((token) => ({ ...token, variant }));
    const text = unwrapped(word);
    if (SILENT.test(text)) return [{ kind: 'silence', text }];
    if (text === '%' || text === '%%') return [{ kind: 'sameBars', text, count: text.length }];
    const times = TIMES.exec(text);
    if (times) return [{ kind: 'times', text, count: Number(times[1] ?? times[2]) }];

    const length = LENGTH.exec(text);
    const beats = Number(length?.[2]);
    if (length && isLength(beats) && !length[1].includes(':'))
      return wordTokens(length[1]).map((token) => ({ ...token, beats }));

    let end = text.length;
    while (end > 0 && '/.'.includes(text[end - 1])) end--;
    const holds = [...text.slice(end)].map((): ChartToken => ({ kind: 'hold', text: '/' }));
    if (end === 0) return holds;
    const name = text.slice(0, end);
    const result = parse(name);
    if (result.ok) return [{ kind: 'chord', text: name, name: result.chord.display }, ...holds];

    for (const pattern of JOINED_PARTS) {
      const parts = text.match(pattern) ?? [];
      if (parts.length < 2) continue;
      const tokens = parts.flatMap((part) =>
        wordTokens(part).map((token) => (part[0] === '~' ? { ...token, isTied: true } : token)),
      );
      if (tokens.every(({ kind }) => kind !== 'unread')) return tokens;
    }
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
    return isRemark ? [{ kind: 'remark', text }] : tokens;
  }

  return (line) =>
    line
      .replace(/\b[x×] (?=\d)|\b(\d{1,9}) ?times\b/gi, 'x$1')
      .replace(/\brepeat:? (?=[x×]\d|\d+[x×])/gi, '')
      .split(IN_BRACKETS)
      .flatMap((text, at) => (at % 2 === 1 ? bracketTokens(text) : plainTokens(text)));
}
