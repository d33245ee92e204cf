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

const isMajorSeventh = ({ kind, degree, text }: Modifier): boolean =>
  kind === 'add' && degree === '7' && text !== 'add7';

const misplaced = (token: Token): string => `Unexpected '${token.text}'`;

function suspensions({ text }: Token): Modifier[] {
  const degrees = text
    .replace('+', '#')
    .replace('-', 'b')
    .match(/[#b]?\d/g) ?? ['4'];
  return degrees.map((degree) => ({ kind: 'sus', degree, text }));
}

/** Rewrites the forms that put a mark after the number: "7M" and "(7+)" are maj7, "4" is sus4. */
function inUsualOrder(tokens: Token[]): Token[] {
  const major = (text: string): Token[] => [
    { kind: 'major', text },
    { kind: 'degree', text: '', degree: '7' },
  ];
  const isSevenM = (at: number): boolean =>
    tokens[at]?.degree === '7' && tokens[at + 1]?.text === 'M';
  return tokens.flatMap((token, at): Token[] => {
    if (isSevenM(at)) return major('7M');
    if (isSevenM(at - 1)) return [];
    if (token.degree === '#7') return major(token.text);
    if (token.degree !== '4') return [token];
    const before = tokens.slice(0, at).filter(({ kind }) => kind !== 'separator');
    const verb = before.at(-1)?.kind;
    return [verb === 'add' || verb === 'omit' ? token : { kind: 'sus', text: token.text }];
  });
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
export function readQuality(typed: Token[]): Quality | string {
  const allTokens = inUsualOrder(typed);
  const tokens = allTokens.filter((token) => token.kind !== 'separator');
  const take = (kinds: TokenKind[]): Token | undefined =>
    kinds.includes(tokens[0]?.kind) ? tokens.shift() : undefined;

  const triad = take(TRIADS);
  const raisedFifth = triad?.kind === 'minor' ? take(['aug']) : undefined;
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
  if (raisedFifth) modifiers.push({ kind: 'alter', degree: '#5', text: raisedFifth.text });
  // In Cm9(maj7) the bracket says which seventh the ninth chord has.
  const lateSeventh = hasSeventh && size > 7 && !major ? modifiers.find(isMajorSeventh) : undefined;
  return {
    triad: triad?.kind,
    majorSeventh: !!(major ?? lateSeventh) && hasSeventh,
    size,
    modifiers: modifiers.filter((modifier) => modifier !== lateSeventh),
  };
}
