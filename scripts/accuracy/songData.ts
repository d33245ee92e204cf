import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseChord, transposeNames, type ChordSpec } from '../../src/lib/music';
import { readTable } from './cases';

/** Even rows are for fitting and for mending faults. Figures are reported on the odd ones. */
export function halves<T>(rows: T[]): { fitted: T[]; heldOut: T[] } {
  return {
    fitted: rows.filter((_, at) => at % 2 === 0),
    heldOut: rows.filter((_, at) => at % 2 === 1),
  };
}

export type Sheet = { text: string; chords: string };

export function readSheets(folder: string): Sheet[] {
  const lines = readFileSync(join(folder, 'sheets.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

export type CapoChoice = { capo: number; sounding: ChordSpec[] };

/** Each sheet's capo, and its chords as they sound, one for each use. */
export function readCapoChoices(folder: string): CapoChoice[] {
  return readTable(join(folder, 'capos.tsv')).map(([capo, shapes]) => {
    const uses = shapes.split(' ').map((use) => use.split(':'));
    const names = transposeNames(
      uses.map(([name]) => name),
      Number(capo),
    );
    const sounding = names.flatMap((name, at) => {
      const parsed = parseChord(name);
      return parsed.ok ? Array<ChordSpec>(Number(uses[at][1])).fill(parsed.chord) : [];
    });
    return { capo: Number(capo), sounding };
  });
}
