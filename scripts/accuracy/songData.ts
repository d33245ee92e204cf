import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chordKey, parseChord, transposeNames, type ChordSpec } from '../../src/lib/music';
import { chord, readTable } from './cases';

/** Even rows are for fitting and for mending faults. Figures are reported on the odd ones. */
export function halves<T>(rows: T[]): { fitted: T[]; heldOut: T[] } {
  return {
    fitted: rows.filter((_, at) => at % 2 === 0),
    heldOut: rows.filter((_, at) => at % 2 === 1),
  };
}

export type SheetSample = { text: string; chords: string; notation?: string };

export function readSheets(folder: string, file = 'sheets.jsonl'): SheetSample[] {
  const lines = readFileSync(join(folder, file), 'utf8').trim().split('\n');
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

export type Use = { chord: ChordSpec; shape: string };
export type Change = { track: number; from: Use; to: Use };

/** Tracks with an even number are for fitting, and figures are reported on the others. */
export function byTrack<T extends { track: number }>(rows: T[]): { fitted: T[]; heldOut: T[] } {
  return {
    fitted: rows.filter(({ track }) => track % 2 === 0),
    heldOut: rows.filter(({ track }) => track % 2 === 1),
  };
}

export function readChanges(folder: string): Change[] {
  return readTable(join(folder, 'changes.tsv')).map(([track, from, fromShape, to, toShape]) => ({
    track: Number(track),
    from: { chord: chord(from), shape: fromShape },
    to: { chord: chord(to), shape: toShape },
  }));
}

export type Usage = { chord: ChordSpec; count: number; shapes: Map<string, number> };

/** How often each chord was played, and with each shape. */
export function usageOf(uses: Use[]): Usage[] {
  const usages = new Map<string, Usage>();
  for (const { chord, shape } of uses) {
    const usage = usages.get(chordKey(chord)) ?? { chord, count: 0, shapes: new Map() };
    usage.count++;
    usage.shapes.set(shape, (usage.shapes.get(shape) ?? 0) + 1);
    usages.set(chordKey(chord), usage);
  }
  return [...usages.values()];
}

export function readTracks(folder: string): { track: number; uses: Use[] }[] {
  return readTable(join(folder, 'tracks.tsv')).map(([track, names, shapes]) => ({
    track: Number(track),
    uses: names
      .split(' ')
      .map((name, at) => ({ chord: chord(name), shape: shapes.split(' ')[at] })),
  }));
}
