import type { ParseResult } from '../../names/parseChord';
import type { Shape } from '../../song/body';
import { BEATS_RANGE } from '../../song/limits';
import { inLetters, parseName, type Notation } from './notation';
import { remembering } from '../../remembering';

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
/** D.C. and D.S., which would otherwise be chords with dots. */
export const JUMP = /^D\.[CS]\.?(?![^ ])/;
/** A shape or a time signature among chords. */
const ASIDE = /^(?:[\dx]{6}|\d\d?\/[48])$/i;
/** `D7(hold)` and `C(III)`, but not `C(add9)`. */
const JOINED_REMARK =
  /(?<![^ |])([A-H][^\s(|]{0,9})(\((?!add|sus|maj|min|dim|aug|no ?\d|omit)(?=[^()]*[a-z]{3}|[IVX]+\)|[\dx]{6}\))[^()]{1,40}\))/g;
/** `C sus2` and `Eadd9 (no3)`. */
const PARTED_NAME =
  /(?<![^ |])([A-H][^\s|]{0,9}) ((?:sus|add|maj|dim|aug)\d{0,2}|\(no\d\))(?![^ |])/g;
const FILLER = /^[-–—~_*>→=;:!^↓↑()[\]\\\u200e\u200f]*$/;
/** A bar line with the number of any ending, or a word, which may hold commas between its own brackets. */
const PIECE =
  /:?\|+(?::|\.$|(?: ?\[)?[1-4](?:[.,–-]{1,2}[1-4])*[.>\]]{0,2}(?![^ ])| [1-4]\.(?![^ ]))?|(?:[^\s|,(:]|:(?!\|))(?:\([^\s()|]{1,24}\)|[^\s|,:]|:(?!\|)){0,200}/g;
const DASH_BEFORE_ROOT = /[-–—−]>?(?=\(?[A-H])|[-–—]{2,}|[>→]/;
/** Ways in which chords are run together: `am-f-c`, `G...C`, `C~G` and `G///D///`. */
const JOINED_PARTS = [/[^-–—−]+/g, /[^.]+\.*/g, /~?[^~]+/g, /(?:[^/]|\/(?!\/))+\/*/g];
const IN_BRACKETS = /(?:^| )(\([^()]*\)|\*\w[^*]{0,40}\*)(?![^ |])/;
/** The count of `(x4, last time slow)` or `(play x3)`, and any remark after it. */
const COUNTED = /^\((?:play )?([x×]\d{1,2}|\d{1,2}[x×])(?:(?:,| [-–]) (.+))?\)$/i;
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
  const bare = word.replace(/^[[*~]+|[\]*~;!↓↑]{1,9}$|(?<!_)_+$/g, '');
  const isClosing = bare.split(')').length > bare.split('(').length;
  return isClosing ? bare.replace(/\)$/, '').replace(/\*{1,9}$/, '') : bare;
}

/** Splits chord lines. It remembers each word that it has read. */
function tokenizerOf(notation: Notation): Tokenizer {
  const wordTokens: Tokenizer = remembering(readWord);
  const pieceTokens = remembering((piece) =>
    piece.includes('|') ? barTokens(piece) : piece.split(DASH_BEFORE_ROOT).flatMap(wordTokens),
  );

  function parse(name: string): ParseResult {
    // Some sheets put the fifth's sign after it: `E5+` and `Am5-`.
    const signed = name.replace(/^([A-H][#b]?)5\+$/, '$1+').replace(/(?<=[m7])5-$/, '(b5)');
    const lettered = inLetters(signed, notation);
    return lettered === null ? { ok: false, error: `'${name}' has no root` } : parseName(lettered);
  }

  const isChord = (name: string): boolean => parse(name).ok;

  function readWord(word: string): ChartToken[] {
    if (FILLER.test(word)) return [];
    if (ASIDE.test(word)) return [{ kind: 'remark', text: word }];
    if (JUMP.test(word))
      return [
        { kind: 'unread', text: word, error: 'A jump is not played, so it is kept as a cue' },
      ];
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
    // Two parts are a chord and its bass, so it takes three to be a row: `Dm/Gm/A`.
    const row = text.split('/');
    if (row.length > 2 && row.every(isChord)) return row.flatMap(wordTokens);
    if (text.endsWith('?') && isChord(text.slice(0, -1)))
      return [
        ...wordTokens(text.slice(0, -1)),
        { kind: 'unread', text, error: 'The sheet is not sure of this chord' },
      ];
    return [{ kind: 'unread', text, error: result.error }];
  }

  function plainTokens(text: string): ChartToken[] {
    return (text.match(PIECE) ?? []).flatMap(pieceTokens);
  }

  /** "(C G)" is two chords, but "(hold the G)" is a remark, with no chord to play. */
  function bracketTokens(text: string, opensLine: boolean): ChartToken[] {
    const tokens = plainTokens(text);
    if (tokens.every(({ kind }) => kind !== 'unread')) return tokens;
    // On a line of its own, it is not clear what is counted.
    const [, count, remark] = (!opensLine && COUNTED.exec(text)) || [];
    if (!count) return [{ kind: 'remark', text }];
    return remark
      ? [...wordTokens(count), { kind: 'remark', text: `(${remark})` }]
      : wordTokens(count);
  }

  return (line) =>
    line
      .replace(/\((\/+)\)/g, '$1 ')
      .replace(/\b[x×] (?=\d)|\b(\d{1,9}) ?times\b/gi, 'x$1')
      .replace(/\brepeat:? (?=[x×]\d|\d+[x×])/gi, '')
      .replace(PARTED_NAME, (whole, name, rest) => (isChord(name + rest) ? name + rest : whole))
      .replace(JOINED_REMARK, (whole, name, rest) =>
        isChord(name) && !isChord(whole) ? `${name} ${rest}` : whole,
      )
      .split(IN_BRACKETS)
      .flatMap((text, at, [first]) =>
        at % 2 === 1 ? bracketTokens(text, !first) : plainTokens(text),
      );
}

/** Sheets share most of their words. */
const tokenizers: Partial<Record<Notation, Tokenizer>> = {};

/** For one sheet, whose lines it also remembers. */
export const createTokenizer = (notation: Notation = 'letters'): Tokenizer =>
  remembering((tokenizers[notation] ??= tokenizerOf(notation)));
