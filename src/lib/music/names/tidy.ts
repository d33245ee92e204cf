const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0e|\ufe0f/g;

// The flat sign is left for later: a typed "b" after a space may be the note B, and it cannot.
const LOOK_ALIKES: [RegExp, string][] = [
  [/[♯⌗⋕]/g, '#'],
  [/[º˚⁰ᵒ∘○◦]/g, '°'],
  [/[Ø∅⌀]/g, 'ø'],
  [/[∆δ△▵▲]/g, 'Δ'],
  [/[\u2010-\u2015−﹘⁻]/g, '-'],
  [/[⁄∕\\]/g, '/'],
  // Cyrillic letters that cannot be told from note names.
  [/[Аа]/g, 'A'],
  [/В/g, 'B'],
  [/[Сс]/g, 'C'],
  [/[Ее]/g, 'E'],
];

/** Counts the characters that a reader would, so spaces cost nothing. */
export function typedLength(text: string): number {
  return text.replace(INVISIBLE, '').replace(/\s/g, '').length;
}

/** Splits text at its spaces, with look-alike symbols replaced: `' A –7'` is `['A', '-7']`. */
export function tidyWords(text: string): string[] {
  return LOOK_ALIKES.reduce((tidy, [like, symbol]) => tidy.replace(like, symbol), text)
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/-?sharp/gi, '#')
    .replace(/-?flat/gi, '♭')
    .trim()
    .replace(/^[([{]([^]*)[)\]}]$/, '$1')
    .split(/\s+/)
    .filter(Boolean);
}
