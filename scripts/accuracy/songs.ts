import { join } from 'node:path';
import { chordKey, parseChord, readChart, suggestCapos } from '../../src/lib/music';
import { readTable, STANDARD } from './cases';
import { share, type Figure } from './figure';
import { halves, readCapoChoices, readSheets, type Sheet } from './songData';

function keyOf(name: string | null): string {
  const parsed = parseChord(name ?? '');
  return parsed.ok ? chordKey(parsed.chord) : (name ?? 'N.C.');
}

const merged = (names: (string | null)[]): string =>
  names
    .filter(Boolean)
    .map(keyOf)
    .filter((key, at, keys) => key !== keys[at - 1])
    .join(' ');

function isReadExactly({ text, chords }: Sheet): boolean {
  const result = readChart(text);
  return (
    result.ok && merged(result.chart.steps.map(({ name }) => name)) === merged(chords.split(' '))
  );
}

/** The songs are in 4/4, with 1, 2 or 4 tokens a bar, so their beats need no reader. */
function isReadBeatForBeat(text: string): boolean {
  const expected: string[] = [];
  for (const tokens of text.split('|').map((bar) => bar.match(/\S+/g) ?? [])) {
    for (const token of tokens)
      expected.push(
        ...Array(4 / tokens.length).fill(token === '/' ? expected.at(-1) : keyOf(token)),
      );
  }
  const result = readChart(text);
  const read =
    result.ok && result.chart.steps.flatMap(({ name, beats }) => Array(beats).fill(keyOf(name)));
  return String(read) === String(expected);
}

export function songFigures(folder: string): Figure[] {
  const sheets = halves(readSheets(folder));
  const asSaved = (sheet: Sheet): Sheet => ({
    ...sheet,
    text: `\ufeff${sheet.text.replace(/\r?\n/g, '\r\n').replace(/ /g, '\u00a0')}`,
  });
  const songs = readTable(join(folder, 'songs.tsv')).map(([, text]) => text);
  const ranks = halves(readCapoChoices(folder)).heldOut.map(({ capo, sounding }) => ({
    capo,
    rank: suggestCapos(sounding, STANDARD).indexOf(capo),
  }));
  return [
    share('Sheets read exactly', 0.92, [...sheets.fitted, ...sheets.heldOut], isReadExactly),
    share('The same, of the half that was held out', 0.92, sheets.heldOut, isReadExactly),
    share(
      'The same with CRLF, a BOM and hard spaces',
      0.92,
      sheets.heldOut.map(asSaved),
      isReadExactly,
    ),
    share('Songs read beat for beat', 0.97, songs, isReadBeatForBeat),
    share("The author's capo is first, held out", 0.72, ranks, ({ rank }) => rank === 0),
    share(
      'The same, of sheets with a capo',
      0.55,
      ranks.filter(({ capo }) => capo > 0),
      ({ rank }) => rank === 0,
    ),
    share(
      "The author's capo is in the top three",
      0.96,
      ranks,
      ({ rank }) => rank >= 0 && rank < 3,
    ),
  ];
}
