const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]|\[\/?(?:ch|tab)\]/g;
/** These steer right-to-left words, so they go only from the ends of a line. */
const DIRECTION_MARKS = /^[\u200e\u200f]+|[\u200e\u200f]$/g;
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const NEW_SONG = /^[^\S\n]*\{[^\S\n]*(?:ns|new_song)\b[^}\n]{0,40}\}/gim;
const TAB_STOP = 8;

function withoutTabs(line: string): string {
  let column = 0;
  return line.replace(/([^\t]*)(\t?)/g, (_, text: string, tab: string) => {
    column += text.length;
    const spaces = tab ? TAB_STOP - (column % TAB_STOP) : 0;
    column += spaces;
    return text + ' '.repeat(spaces);
  });
}

/** Lines with plain spaces, each still in its column. */
export function splitLines(text: string): string[] {
  const lines = text
    .replace(INVISIBLE, '')
    .replace(/[｜│¦‖]/g, '|')
    .split(LINE_END)
    .map((line) =>
      (line.includes('\t') ? withoutTabs(line) : line)
        .replace(DIRECTION_MARKS, '')
        .replace(/\u3000/g, '  ')
        .replace(/[^\S ]/g, ' ')
        .trimEnd(),
    );
  // ChordPro carries a line on after a backslash. The line that it joins is left empty.
  for (let at = 0, first = 0; at < lines.length; at++) {
    const goesOn = /(?:^|[^\\])\\$/.test(lines[at].slice(-2)) && !/--|\|-/.test(lines[at]);
    const part = goesOn ? lines[at].slice(0, -1) : lines[at];
    lines[at] = '';
    lines[first] += first === at ? part : part.trimStart();
    if (!goesOn) first = at + 1;
  }
  return lines;
}

export const squeezed = (text: string): string => text.replace(/ {2,}/g, ' ');

/** The songs of a file, which ChordPro parts with `{new_song}`. */
export function splitSongs(text: string): string[] {
  const songs = text
    .replace(/\r\n?/g, '\n')
    .split(NEW_SONG)
    .filter((song) => song.trim());
  return songs.length > 0 ? songs : [''];
}

export const unescaped = (text: string): string =>
  text.replace(/\\(?:u([\da-f]{4})|([\\[\]{}#]))/gi, (_, code: string, plain: string) =>
    code ? String.fromCharCode(parseInt(code, 16)) : plain,
  );
