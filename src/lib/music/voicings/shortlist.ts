import type { ChordSpec, Voicing } from '../types';
import type { Candidate } from './score';

/** How many voicings to keep, and how many of those places each zone and inversion is sure of. */
export type Places = { cap: number; zone: number; inversion: number };

const PAGER_PLACES: Places = { cap: 60, zone: 4, inversion: 3 };

/** Frets 0 to 3, 4 to 7, 8 to 11, and 12 up. */
const zoneOf = (baseFret: number): number => (baseFret >= 12 ? 3 : baseFret >> 2);

export type Shortlist = {
  /** Whether a voicing from here could still get a place. Once false, it stays false. */
  wants: (baseFret: number, bass: number) => boolean;
  /** Candidates must come best first. */
  offer: (candidate: Candidate) => void;
  result: () => Voicing[];
};

/** Cheapest first. A tie goes to the lower fret on the lowest string that differs. */
export function byRank(one: Candidate, other: Candidate): number {
  if (one.cost !== other.cost) return one.cost - other.cost;
  const rankedFret = ({ voicing }: Candidate, string: number): number =>
    voicing.frets[string] ?? 99;
  const string = one.voicing.frets.findIndex((fret, at) => fret !== other.voicing.frets[at]);
  return rankedFret(one, string) - rankedFret(other, string);
}

/** Whether `shape` is only `better` with outer strings muted. Dropping a barre is a new idea. */
function isTrimmedFrom({ frets, barres }: Voicing, better: Voicing): boolean {
  let first = 0;
  let last = frets.length - 1;
  while (frets[first] === null) first++;
  while (frets[last] === null) last--;
  for (let string = first; string <= last; string++) {
    if (frets[string] !== better.frets[string]) return false;
  }
  return barres.length > 0 || better.barres.length === 0;
}

/** Keeps the best different ideas, with places reserved for each part of the neck and inversion. */
export function createShortlist(chord: ChordSpec, places = PAGER_PLACES): Shortlist {
  const kept: Voicing[] = [];
  const unreserved: Voicing[] = [];
  const byBass: Voicing[][] = [];
  const zoneRoom = new Array<number>(4).fill(places.zone);
  const bassRoom = new Array<number>(12).fill(0);
  for (const interval of chord.intervals) {
    if (!chord.implied.includes(interval))
      bassRoom[(chord.root + interval) % 12] = places.inversion;
  }

  const wants = (baseFret: number, bass: number): boolean =>
    kept.length < places.cap || zoneRoom[zoneOf(baseFret)] > 0 || bassRoom[bass % 12] > 0;

  return {
    wants,
    offer({ voicing, bass }) {
      if (!wants(voicing.baseFret, bass)) return;
      const sameBass = (byBass[bass] ??= []);
      if (sameBass.some((better) => isTrimmedFrom(voicing, better))) return;
      sameBass.push(voicing);
      kept.push(voicing);
      const room = Math.max(zoneRoom[zoneOf(voicing.baseFret)]--, bassRoom[bass % 12]--);
      if (room <= 0) unreserved.push(voicing);
    },
    result() {
      const excess = Math.max(0, kept.length - places.cap);
      const dropped = unreserved.slice(unreserved.length - excess);
      return kept.filter((voicing) => !dropped.includes(voicing));
    },
  };
}
