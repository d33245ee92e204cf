import { hasDoubt, readSheet, type WrittenSong } from '../../src/lib/music';
import { share, type Figure } from './figure';
import { halves, readSheets, type SheetSample } from './songData';
import { isReadExactly } from './songs';

export type LooseSheet = SheetSample & {
  kind: string;
  title: string | null;
  capo: number | null;
  tabLines: number;
};

/** The listed chords are in written order, so the playing order is taken out. */
const inWrittenOrder = (sheet: LooseSheet): LooseSheet => ({
  ...sheet,
  text: sheet.text.replace(/^Flow:.*$|<presentation>[^<]*<\/presentation>/gim, ''),
});

function chartOf({ text }: LooseSheet): WrittenSong | undefined {
  const result = readSheet(text);
  return result.ok ? result.chart : undefined;
}

const squeezed = (text: string): string => text.replace(/\s+/g, ' ').trim();
export const hasRightTitle = (sheet: LooseSheet): boolean =>
  squeezed(chartOf(sheet)?.title ?? '').includes(squeezed(sheet.title!));

/** A guitar that is tuned down has a capo below 0, which the list does not count. */
export const hasRightCapo = (sheet: LooseSheet): boolean =>
  Math.max(0, chartOf(sheet)?.capo ?? 0) === sheet.capo;

export function keepsTablature(sheet: LooseSheet): boolean {
  const lines = chartOf(sheet)?.sections.flatMap((section) => section.lines) ?? [];
  return lines.filter(({ kind }) => kind === 'tab').length >= sheet.tabLines;
}

/** A refusal is not silent either. */
export function raisesDoubt({ text }: LooseSheet): boolean {
  const result = readSheet(text);
  return !result.ok || hasDoubt(result);
}

export const readLooseSheets = (folder: string): LooseSheet[] =>
  (readSheets(folder, 'loose-sheets.jsonl') as LooseSheet[]).map(inWrittenOrder);

type Test = (sheet: LooseSheet) => unknown;
/** `baseline` is what release 0.3.0 scored on all rows. */
type Measure = [label: string, target: number, baseline: string, counts: Test, passes: Test];

const ofKind =
  (wanted: string): Test =>
  ({ kind }) =>
    kind === wanted;
const MEASURES: Measure[] = [
  ['Plain sheets read exactly', 0.97, '94%', ofKind('plain'), isReadExactly],
  ['OnSong files read exactly', 0.97, '92%', ofKind('onsong'), isReadExactly],
  ['OpenSong files read exactly', 0.95, '87%', ofKind('opensong'), isReadExactly],
  ['Old tablature files read exactly', 0.85, '67%', ofKind('tab'), isReadExactly],
  ['Right title', 0.9, '32%', ({ title }) => title, hasRightTitle],
  ['Right capo', 0.99, '98%', ({ capo }) => capo !== null, hasRightCapo],
  ['Files that keep all their tablature', 0.95, '0%', ({ tabLines }) => tabLines, keepsTablature],
  [
    'Right, or with a doubt raised',
    0.99,
    '',
    () => true,
    (sheet) => isReadExactly(sheet) || raisesDoubt(sheet),
  ],
  [
    'Of those read exactly, with no doubt raised',
    0.85,
    '',
    isReadExactly,
    (sheet) => !raisesDoubt(sheet),
  ],
];

export function looseSheetFigures(folder: string): Figure[] {
  const sheets = readLooseSheets(folder);
  return MEASURES.flatMap(([label, target, baseline, counts, passes]) => {
    const measure = (name: string, rows: LooseSheet[]): Figure =>
      share(name, target, rows.filter(counts), (sheet) => !!passes(sheet));
    const all = measure(label, sheets);
    return [
      baseline ? { ...all, text: `${all.text}; 0.3.0 got ${baseline}` } : all,
      measure('The same, of the half that was held out', halves(sheets).heldOut),
    ];
  });
}
