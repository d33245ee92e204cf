/** "1 chord", "4 chords" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export const capitalised = (value: unknown): string =>
  String(value).replace(/^./, (first) => first.toUpperCase());

const NAMES_SHOWN = 3;

/** The first few names: "Blues, Waltz, Reel…" */
export function someOf(items: { name: string }[]): string {
  const names = items.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return names.join(', ') + (items.length > NAMES_SHOWN ? '…' : '');
}

/** Joins the parts that are there with dots. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});
