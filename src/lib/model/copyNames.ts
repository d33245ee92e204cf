import { nameKey } from './names';
import { fitTitle } from './song/titles';

/** "2027-01-05", by the player's clock. */
export function isoDate(time: number): string {
  const local = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return local.toISOString().slice(0, 10);
}

/** Earlier releases ended a copy's name with "(backup)". */
const COPY_ENDINGS = /( \((backup|\d{4}-\d\d-\d\d(, \d+)?)\))+$/;
const LONGEST_ENDING = ' (2027-01-05, 9999)';
const ENDINGS = [
  'backup',
  ...['', ', 9', ', 99', ', 999', ', 9999'].map((n) => `2027-01-05${n}`),
].map((text) => ` (${text})`);

/** Equal for a name and those of its copies, which may have been cut to fit their endings. */
export const familyOf = (name: string): string => fitTitle(stemOf(name), LONGEST_ENDING);

export const stemOf = (name: string): string => name.replace(COPY_ENDINGS, '');

/** A name without its date, and then each length that a copy's ending may have cut it to. */
export function stemsOf(name: string): string[] {
  const stem = stemOf(name);
  return [...new Set([stem, ...ENDINGS.map((ending) => stemOf(fitTitle(stem, ending)))])];
}

export type Namer = {
  isTaken: (name: string) => boolean;
  take: (name: string) => void;
  /** Takes and gives a name that is free: "Blues (2027-01-05)", then "Blues (2027-01-05, 2)". */
  copy: (name: string, time: number) => string;
};

/** No copy gets a name that is `coming`, as those may keep theirs. */
export function createNamer(here: { name: string }[], coming: { name: string }[] = []): Namer {
  const reserved = new Set(coming.map(({ name }) => nameKey(name)));
  const taken = new Set(here.map(({ name }) => nameKey(name)));
  // Each name goes on from its last number, so that a thousand namesakes are not counted again.
  const counts = new Map<string, number>();
  const isTaken = (name: string): boolean => taken.has(nameKey(name));
  const take = (name: string): void => void taken.add(nameKey(name));
  function copy(name: string, time: number): string {
    const [stem, date] = [stemOf(name), isoDate(time)];
    let dated: string;
    do {
      const count = (counts.get(stem + date) ?? 0) + 1;
      counts.set(stem + date, count);
      dated = fitTitle(stem, count > 1 ? ` (${date}, ${count})` : ` (${date})`);
    } while (isTaken(dated) || reserved.has(nameKey(dated)));
    take(dated);
    return dated;
  }
  return { isTaken, take, copy };
}
