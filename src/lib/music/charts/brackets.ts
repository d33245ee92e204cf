// ChordPro's own parser takes anything in square brackets for a chord, in a comment too, and has no
// escape for them. So a file has other marks in their place, and a last line that says which.

const STAND_INS = ['«»', '‹›', '⁅⁆'];
const DIRECTIVE = new RegExp(`^\\{x_brackets: (${STAND_INS.join('|')})\\}$`, 'm');

/** So `[G]la \[x2\]` is `[G]la «x2»`. It uses marks that the song does not have. */
export function withStandIns(chordPro: string): string {
  const marks = STAND_INS.find(([open, close]) => !chordPro.match(`[${open}${close}]`));
  if (!marks) return chordPro;
  const standIn = (text: string): string =>
    text.endsWith('[') ? marks[0] : text.endsWith(']') ? marks[1] : text;
  const text = chordPro
    .replace(/^\{comment: .*/gm, (comment) => comment.replace(/[[\]]/g, standIn))
    .replace(/^[^{\n].*/gm, (words) => words.replace(/\\./g, standIn));
  return text === chordPro ? text : `${text}{x_brackets: ${marks}}\n`;
}

/** Turns the marks that a song names back into escaped brackets. */
export function withoutStandIns(song: string): string {
  const marks = DIRECTIVE.exec(song)?.[1];
  if (!marks) return song;
  return song.replace(DIRECTIVE, '').replaceAll(marks[0], '\\[').replaceAll(marks[1], '\\]');
}
