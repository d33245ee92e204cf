/** What comes before a string's first bar line or dash: `e` in `e|--3--`. It may be empty. */
const LABEL = /^ *(?:[\p{L}\d#♯♭]{0,4} *(?=[|:])|(?:[A-Ha-h][#b♯♭]? *)?(?=[-–—]))/u;
const DASHES = /[-–—].*[-–—]/;
const DIGIT = /\d/;
const WORD = /[\p{L}\d#/]/u;
/** Beside the labels, however narrow the screen. */
const FEWEST_COLUMNS = 4;

/** Null for a row that is not a string, such as chord names over the staff. */
const labelIn = (row: string): string | null =>
  DASHES.test(row) ? (LABEL.exec(row)?.[0].trim() ?? null) : null;

/**
 * Breaks a staff of tablature into staves of at most `most` columns, at bar lines where it can.
 * Each has every row, and those after the first repeat the strings' labels.
 */
export function breakStaff(staff: string[], most: number): string[][] {
  const rows = staff.map((row) => [...row.trimEnd()]);
  const labels = staff.map(labelIn);
  const strings = rows.filter((_, at) => labels[at] !== null);
  const length = Math.max(...rows.map((row) => row.length));
  const labelWidth = Math.max(...labels.map((label) => label?.length ?? 0));

  // Tablature is typed by hand, so one string may be shorter than the rest, or a column out.
  function isBarLine(column: number): boolean {
    const marks = strings.flatMap((row) => row[column] ?? []);
    return 2 * marks.filter((mark) => mark === '|').length > marks.length;
  }
  const opening = Math.max(0, ...strings.map((row) => row.findIndex((mark) => /[-–—]/.test(mark))));
  const endsBar = (cut: number): boolean => cut > opening && isBarLine(cut - 1) && !isBarLine(cut);
  const splits = (kind: RegExp, cut: number): boolean =>
    rows.some((row) => kind.test(row[cut - 1] ?? '') && kind.test(row[cut] ?? ''));
  const bestCutsFirst: ((cut: number) => boolean)[] = [
    (cut) => endsBar(cut) && !splits(WORD, cut),
    (cut) => endsBar(cut) && !splits(DIGIT, cut),
    // A bar's closing line is not left alone on the next staff.
    (cut) => cut > opening && !splits(WORD, cut) && !isBarLine(cut),
    (cut) => !splits(DIGIT, cut),
  ];
  function cutWithin(start: number, limit: number): number {
    if (limit >= length) return length;
    for (const isGood of bestCutsFirst)
      for (let cut = limit; cut > start; cut--) if (isGood(cut)) return cut;
    return limit;
  }

  /** Whether all that is left is the end of a bar, with nothing to play in it. */
  const isEmptyEnd = (start: number): boolean =>
    (!endsBar(start) || length - start <= 2) &&
    rows.every((row) => /^[-–— ]*\|*$/.test(row.slice(start).join('')));

  const staves: string[][] = [];
  for (let start = 0; start < length;) {
    const edge = endsBar(start) ? '|' : ' ';
    const leads = labels.map((label) =>
      start === 0 ? '' : (label ?? '').padEnd(labelWidth) + (label === null ? ' ' : edge),
    );
    const end = cutWithin(start, start + Math.max(FEWEST_COLUMNS, most - leads[0].length));
    if (start > 0 && end === length && isEmptyEnd(start)) break;
    staves.push(rows.map((row, at) => leads[at] + row.slice(start, end).join('')));
    start = end;
  }
  return staves;
}
