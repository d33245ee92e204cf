import type { Token, TokenKind } from './tokenize';

/** An addition, alteration, omission or suspension, with the text to blame if it does not fit. */
export type Modifier = {
  kind: 'add' | 'alter' | 'omit' | 'sus' | 'alt';
  degree: string;
  text: string;
};

export type Quality = {
  triad: TokenKind | undefined;
  majorSeventh: boolean;
  /** The number that the name is built on: 5, 6, 7, 9, 11 or 13. */
  size: number | undefined;
  modifiers: Modifier[];
};

const TRIADS: TokenKind[] = ['minor', 'dim', 'halfDim', 'aug', 'dominant'];
const MAJOR_MARKS: TokenKind[] = ['major', 'delta'];
const SIZE = /^(5|6|7|9|11|13)$/;
const BARE_ADDITION = /^(2|9|11|13)$/;
const ALTERATION = /^(#4|b5|#5|b6|b9|#9|#11|b13)$/;

const misplaced = (token: Token): string => `Unexpected '${token.text}'`;

function suspensions({ text }: Token): Modifier[] {
  return [...(text.replace(/\D/g, '') || '4')].map((degree) => ({ kind: 'sus', degree, text }));
}

function readModifiers(tokens: Token[]): Modifier[] | string {
  const modifiers: Modifier[] = [];
  // "no3,5" omits both degrees.
  let omitting = false;
  for (let at = 0; at < tokens.length; at++) {
    const first = tokens[at];
    const verb = first.kind === 'add' || first.kind === 'omit' ? first.kind : null;
    if (verb && ++at === tokens.length) return `'${first.text}' needs a degree after it`;
    const token = tokens[at];
    const degree = token.degree ?? '';
    const text = (verb ? first.text : '') + token.text;
    omitting = verb ? verb === 'omit' : omitting && (degree === '3' || degree === '5');

    if (omitting) {
      if (degree !== '3' && degree !== '5') return `Only 3 or 5 can follow '${first.text}'`;
      modifiers.push({ kind: 'omit', degree, text });
    } else if (MAJOR_MARKS.includes(token.kind) && tokens[at + 1]?.degree === '7') {
      modifiers.push({ kind: 'add', degree: '7', text: text + tokens[++at].text });
    } else if (verb ? degree : BARE_ADDITION.test(degree)) {
      modifiers.push({ kind: 'add', degree: verb || degree !== '2' ? degree : '9', text });
    } else if (verb) {
      return `'${first.text}' needs a degree after it`;
    } else if (ALTERATION.test(degree)) {
      modifiers.push({ kind: 'alter', degree, text });
    } else if (token.kind === 'sus') {
      modifiers.push(...suspensions(token));
    } else if (token.kind === 'alt') {
      modifiers.push({ kind: 'alt', degree, text });
    } else {
      return misplaced(token);
    }
  }
  return modifiers;
}

/** Reads triad, seventh or extension, then modifiers in any order. A string is the fault. */
export function readQuality(allTokens: Token[]): Quality | string {
  const tokens = allTokens.filter((token) => token.kind !== 'separator');
  const take = (kinds: TokenKind[]): Token | undefined =>
    kinds.includes(tokens[0]?.kind) ? tokens.shift() : undefined;

  const triad = take(TRIADS);
  const earlySus = take(['sus']);
  const major = take(MAJOR_MARKS);
  const number = tokens[0]?.degree ?? '';
  // C(9) and Cm/9 add a ninth, where C9 and Cm(maj9) have a seventh too.
  const setApart = allTokens[allTokens.indexOf(tokens[0]) - 1]?.kind === 'separator';
  const isAddition = setApart && !major && BARE_ADDITION.test(number);
  const sizeToken = SIZE.test(number) && !isAddition ? tokens.shift() : undefined;
  const impliesSeventh = major?.kind === 'delta' || triad?.kind === 'halfDim';
  const size = sizeToken ? Number(number) : impliesSeventh ? 7 : undefined;
  const hasSeventh = size !== undefined && size >= 7;

  if (sizeToken && !hasSeventh && impliesSeventh) return misplaced(sizeToken);
  if (sizeToken && size === 5 && (triad || major || earlySus)) return misplaced(sizeToken);
  if (triad && major && (!hasSeventh || triad.kind === 'halfDim')) return misplaced(major);

  const modifiers = readModifiers(earlySus ? [earlySus, ...tokens] : tokens);
  if (typeof modifiers === 'string') return modifiers;
  return { triad: triad?.kind, majorSeventh: !!major && hasSeventh, size, modifiers };
}
