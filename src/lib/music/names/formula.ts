import { degreeNumber } from '../notes';
import type { Modifier, Quality } from './grammar';
import type { TokenKind } from './tokenize';

export type Need = 'required' | 'optional' | 'implied' | 'anyOf';

/** What a chord contains, by degree. The parser and Identify both get their chords from it. */
export type Formula = Map<string, Need>;

const TRIAD_DEGREES: Partial<Record<TokenKind, string[]>> = {
  minor: ['b3', '5'],
  dim: ['b3', 'b5'],
  halfDim: ['b3', 'b5'],
  aug: ['3', '#5'],
};
const SEVENTHS = ['bb7', 'b7', '7'];
const ALTERED = ['b5', '#5', 'b9', '#9'];

function stackThirds({ triad, majorSeventh, size }: Quality): Formula {
  const formula: Formula = new Map([['1', 'required']]);
  if (size === 5) return formula.set('5', 'required');
  for (const degree of (triad && TRIAD_DEGREES[triad]) ?? ['3', '5']) {
    formula.set(degree, degree === '5' ? 'optional' : 'required');
  }
  if (size === undefined) return formula;
  if (size === 6) return formula.set('6', 'required');

  formula.set(majorSeventh ? '7' : triad === 'dim' ? 'bb7' : 'b7', 'required');
  for (let extension = 9; extension <= size; extension += 2) {
    formula.set(String(extension), extension === size ? 'required' : 'implied');
  }
  if (size === 11 && formula.has('3')) formula.set('3', 'optional');
  return formula;
}

/** Returns false when the modifier contradicts the rest of the name. */
function modify(formula: Formula, { kind, degree, text }: Modifier, quality: Quality): boolean {
  const natural = String(degreeNumber(degree));
  const isPlainFifth = formula.get('5') === 'optional';
  const namesakes = [...formula.keys()].filter((other) => String(degreeNumber(other)) === natural);

  switch (kind) {
    case 'sus':
      if (formula.has('b3') || quality.size === 5 || formula.has(degree)) return false;
      formula.delete('3');
      break;
    case 'alter':
      if (formula.get(natural) === 'required') return false;
      if (natural === '5' && quality.triad === (degree === 'b5' ? 'aug' : 'dim')) return false;
      formula.delete(natural);
      break;
    case 'add':
      if (formula.get(degree) === 'required') return false;
      // Players take A2 as x02200, where Aadd9 keeps its third.
      if (text === '2' && formula.has('3') && !quality.size) formula.set('3', 'optional');
      if (natural === '7' && (formula.has('b7') || formula.has('7'))) return false;
      break;
    case 'omit':
      if (degree === '5' && !isPlainFifth) return false;
      namesakes.forEach((other) => formula.delete(other));
      return true;
    case 'alt':
      if (!formula.has('3') || quality.majorSeventh || (quality.size ?? 7) !== 7) return false;
      formula.delete('5');
      formula.set('b7', 'required');
      ALTERED.forEach((altered) => formula.set(altered, formula.get(altered) ?? 'anyOf'));
      return true;
  }
  formula.set(degree, 'required');
  return true;
}

// "C7add3sus" keeps its third, so suspensions go first wherever they were typed.
const ORDER: Modifier['kind'][] = ['sus', 'alter', 'alt', 'omit', 'add'];

/** Builds the degrees of a quality. A string is the fault. */
export function buildFormula(quality: Quality): Formula | string {
  const formula = stackThirds(quality);
  const modifiers = ORDER.flatMap((kind) =>
    quality.modifiers.filter((other) => other.kind === kind),
  );
  for (const modifier of modifiers) {
    const first = modifiers.find(
      (other) => other.kind === modifier.kind && other.degree === modifier.degree,
    );
    if (first !== modifier) return `'${modifier.text}' is there twice`;
    if (!modify(formula, modifier, quality)) return `'${modifier.text}' contradicts the rest`;
  }

  const numbers = [...formula.keys()].map(degreeNumber);
  if (numbers.length < 2) return 'Only the root is left';
  const hasSeventh = SEVENTHS.some((seventh) => formula.has(seventh));
  const hasNinth = ['b9', '9', '#9'].some((ninth) => (formula.get(ninth) ?? 'anyOf') !== 'anyOf');
  if (hasSeventh && hasNinth) formula.set('1', 'optional');
  // With neither a third nor a seventh it is a power chord, which is nothing without its fifth.
  const isPower = !hasSeventh && !numbers.some((number) => number >= 2 && number <= 4);
  if (isPower && formula.has('5')) formula.set('5', 'required');
  return formula;
}
