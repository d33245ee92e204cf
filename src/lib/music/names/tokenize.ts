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

const DEGREE = /^([#b+-]?)(1[13]|[2-79])/i;

// The first match wins. The lookaheads keep "madd9" as m, add9 and "mino3" as mi, no3.
const WORDS: [TokenKind, RegExp][] = [
  ['omit', /^(omit|no)/i],
  ['major', /^(major|maj|ma(?!dd|ug|lt))/i],
  ['minor', /^(minor|min(?!o[35])|mi)/i],
  ['major', /^M/],
  ['minor', /^[m-]/],
  ['delta', /^[Δ^]/],
  ['dim', /^(diminished|dim|[o°])/i],
  ['halfDim', /^ø/],
  ['aug', /^(augmented|aug|\+)/i],
  ['dominant', /^dom(?=\d)/i],
  ['sus', /^sus(24|[24]|\([24]\))?/i],
  ['add', /^add/i],
  ['alt', /^(altered|alt)/i],
  ['separator', /^[(),/.]/],
];

function nextToken(rest: string, afterNumber: boolean): Token | null {
  const [text, sign, number] = DEGREE.exec(rest.toLowerCase()) ?? [];
  const signIsTriad = (sign === '+' || sign === '-') && !afterNumber && number !== '5';
  if (text && !signIsTriad) {
    return { kind: 'degree', text, degree: text.replace('+', '#').replace('-', 'b') };
  }
  for (const [kind, pattern] of WORDS) {
    const word = pattern.exec(rest)?.[0];
    if (!word) continue;
    const spelling = word === 'M' || word === 'Δ' ? word : word.toLowerCase();
    return kind === 'aug' && afterNumber
      ? { kind: 'degree', text: spelling, degree: '#5' }
      : { kind, text: spelling };
  }
  return null;
}

/** `'m7-5'` is a minor mark, the degree 7 and the degree b5. Null if a part is unknown. */
export function tokenize(quality: string): Token[] | null {
  const tokens: Token[] = [];
  let afterNumber = false;
  for (let rest = quality; rest;) {
    const token = nextToken(rest, afterNumber);
    if (!token) return null;
    tokens.push(token);
    afterNumber ||= /\d/.test(token.text);
    rest = rest.slice(token.text.length);
  }
  return tokens;
}
