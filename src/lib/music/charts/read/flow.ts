import { MAX_PASSES } from '../../song/limits';

// The playing order that OnSong's `Flow:` and OpenSong's `<presentation>` give.

/** A heading as it was written, with the sections that it plays. */
export type Played = { name: string; sectionIds: string[] };

const TIMES = / ?\(?[x×](\d+)\)?$/i;

type Name = { letters: string; number: string; initials: string };

const nameOf = (text: string): Name => ({
  letters: text.toLowerCase().replace(/[^\p{L}]/gu, ''),
  number: /\d+/.exec(text)?.[0] ?? '',
  initials: (text.toLowerCase().match(/(?<!\p{L})\p{L}/gu) ?? []).join(''),
});
const keyOf = ({ letters, number }: Name): string => letters + number;

/** The heading that "Verse 1", "V1" or "PC" stands for. "C" and "C1" each do for the other. */
function headingFor({ letters, number }: Name, names: Name[]): Name | undefined {
  const whole = names.filter((name) => name.letters === letters);
  const shortened = names.filter(
    (name) => letters && (name.letters.startsWith(letters) || name.initials === letters),
  );
  // "C" is the chorus, even where there is a coda.
  const choruses = shortened.filter((name) => name.letters === 'chorus');
  const fitting = [...whole, ...choruses, ...shortened];
  return (
    fitting.find((name) => name.number === number) ??
    fitting.find((name) => (name.number || '1') === (number || '1'))
  );
}

/**
 * The sections in the order of `flow`. Where a heading is written several times, each use takes
 * the next. A section that the flow leaves out goes last. `report` is told of both kinds of slip.
 */
export function followFlow(
  flow: string,
  written: Played[],
  report: (error: string, token: string) => void,
): string[] {
  const idsOf = (parts: Played[]): string[] => parts.flatMap(({ sectionIds }) => sectionIds);
  const names = written.map(({ name }) => nameOf(name));
  const waiting = new Map(names.map((name): [string, Played[]] => [keyOf(name), []]));
  written.forEach((part, at) => waiting.get(keyOf(names[at]))!.push(part));

  const order: Played[] = [];
  const entries = flow.split(flow.includes(',') ? /, ?/ : / (?!\(?[x×]?\d)/i).filter(Boolean);
  for (const entry of entries.slice(0, MAX_PASSES + 1)) {
    const name = headingFor(nameOf(entry.replace(TIMES, '')), names);
    const parts = name && waiting.get(keyOf(name));
    if (!parts) report('No section has this name, so it is not played', entry);
    const times = Number(TIMES.exec(entry)?.[1] ?? 1);
    for (let pass = 0; parts && pass < times && order.length <= MAX_PASSES; pass++)
      order.push(parts.length > 1 ? parts.shift()! : parts[0]);
  }
  if (order.length === 0) return idsOf(written);

  const played = new Set(idsOf(order));
  const leftOut = written.filter(({ sectionIds }) => {
    const isNew = sectionIds.some((id) => !played.has(id));
    sectionIds.forEach((id) => played.add(id));
    return isNew;
  });
  for (const { name } of leftOut)
    if (name) report('The order leaves this section out, so it is put last', name);
  return idsOf([...order, ...leftOut]);
}
