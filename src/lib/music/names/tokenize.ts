export type TokenKind =
  | 'major'
  | 'delta'
  | 'minor'
  | 'dim'
  | 'halfDim'
  | 'aug'
  | 'dominant'
  | 'sus'
  | 'add'
  | 'omit'
  | 'alt'
  | 'degree'
  | 'separator';

export type Token = {
  kind: TokenKind;
  /** As typed, in lower case except for a lone M and Δ. */
  text: string;
  /** What a degree token means: `'#5'` for the "+5" of C7+5. */
  degree?: string;
};

const SIGN_FIRST = /^([#b+-]?)(1[13]|[2-79])/;
const WORD_FIRST = /^(aug|dim)(11|[459])/;
const SIGN_LAST = /^(1[13]|[2-79])([#b+-])/;
/** In "5+9-" every sign follows its number, as the last one shows. */
const ENDS_IN_SIGN = /^(\d+[#b+-])+(?![\da-z])/;
const SIGNS: Record<string, string> = { '+': '#', aug: '#', '-': 'b', dim: 'b' };

// The first match wins. The lookaheads keep "madd9" as m, add9 and "mino3" as mi, no3.
const WORDS: [TokenKind, RegExp][] = [
  ['omit', /^(omit|no)/i],
  ['major', /^(major|maj|ma(?!dd|ug|lt))/i],
  ['minor', /^(minor|min(?!o[35])|mi)/i],
  ['major', /^M/],
  ['minor', /^[m-]/],
  ['delta', /^[Δ^]/],
  ['dim', /^(diminished|dim|[o°])/i],
  ['halfDim', /^(ø|h(?=\d))/i],
  ['aug', /^(augmented|aug|\+)/i],
  ['dominant', /^dom(?=\d)/i],
  ['sus', /^sus(24|42|[#+]?4|[b-]?2|\(([#+]?4|[b-]?2)\))?/i],
  ['add', /^add/i],
  ['alt', /^(altered|alt)/i],
  ['separator', /^[(),/.]/],
];

/** What has been read so far. `isSetApart` holds in brackets, and after a slash or "add". */
type Context = { afterNumber: boolean; isSetApart: boolean };

function degreeToken(text: string, sign: string, number: string): Token {
  return { kind: 'degree', text, degree: (SIGNS[sign] ?? sign) + number };
}

function nextDegree(rest: string, { afterNumber, isSetApart }: Context): Token | null {
  const last = isSetApart && ENDS_IN_SIGN.test(rest) && SIGN_LAST.exec(rest);
  if (last) return degreeToken(last[0], last[2], last[1]);
  const takesSign = afterNumber || isSetApart;
  const [text, sign, number] = (takesSign && WORD_FIRST.exec(rest)) || SIGN_FIRST.exec(rest) || [];
  const signIsTriad = (sign === '+' || sign === '-') && !takesSign && number !== '5';
  return text && !signIsTriad ? degreeToken(text, sign, number) : null;
}

function nextToken(rest: string, context: Context): Token | null {
  const degree = nextDegree(rest.toLowerCase(), context);
  if (degree) return degree;
  for (const [kind, pattern] of WORDS) {
    const word = pattern.exec(rest)?.[0];
    if (!word) continue;
    const spelling = word === 'M' || word === 'Δ' ? word : word.toLowerCase();
    return kind === 'aug' && context.afterNumber
      ? { kind: 'degree', text: spelling, degree: '#5' }
      : { kind, text: spelling };
  }
  return null;
}

/** `'m7-5'` is a minor mark, the degree 7 and the degree b5. Null if a part is unknown. */
export function tokenize(quality: string): Token[] | null {
  const tokens: Token[] = [];
  const context = { afterNumber: false, isSetApart: false };
  for (let rest = quality; rest;) {
    const token = nextToken(rest, context);
    if (!token) return null;
    tokens.push(token);
    context.afterNumber ||= /\d/.test(token.text);
    if (token.text === ')') context.isSetApart = false;
    else if (token.kind === 'add' || token.kind === 'separator') context.isSetApart = true;
    rest = rest.slice(token.text.length);
  }
  return tokens;
}
