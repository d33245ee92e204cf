import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_TEXT_SCALE } from '../../lib/theme';

const LETTER_EMS: [letters: string, ems: number][] = [
  ['mMΔ', 0.92],
  ['ABCDEFGN', 0.76],
  ['ijl/()-,.', 0.38],
];

/** The width of a chord's name at one point of bold type, erring wide, before it is drawn. */
export function ems(text: string): number {
  let sum = 0;
  for (const letter of text)
    sum += LETTER_EMS.find(([letters]) => letters.includes(letter))?.[1] ?? 0.62;
  return sum;
}

/** The largest type, up to `largest`, at which a name stays on one line of `width`. */
export function fittingSize(name: string, width: number, largest: number): number {
  return Math.min(largest, Math.floor(width / ems(name)));
}

const WORD_EMS = new Map<string, number>(
  Object.entries({
    0.3: " iljI.,'’!:;|",
    0.4: 'ftr-()[]/"',
    0.92: 'mwMW@%—…&',
    0.74: 'ABCDEFGHKNOPQRSUVXYZ',
  }).flatMap(([width, letters]) => [...letters].map((letter) => [letter, Number(width)] as const)),
);

/** The width of words at one point of plain type, erring wide, before they are drawn. */
export function wordEms(text: string): number {
  let sum = 0;
  for (const letter of text) {
    const code = letter.codePointAt(0)!;
    // Latin, then accents, other alphabets, and at last signs, ideographs and emoji.
    sum +=
      WORD_EMS.get(letter) ?? (code < 0x300 ? 0.58 : code < 0x370 ? 0 : code < 0x2100 ? 0.72 : 1.3);
  }
  return sum;
}

/** The width of any character at one point of monospace type, erring wide. */
export const MONO_EMS = 0.62;

/** How much larger than usual the text of controls is. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_CONTROL_TEXT_SCALE);
}
