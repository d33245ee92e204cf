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
