import {
  changeLineChords,
  chordsIn,
  cutAtBarLines,
  withFields,
  type Body,
  type Chord,
  type Line,
  type Pass,
  type Section,
} from '../../music';
import type { Progression } from '../schema';
import { identityOf } from './chordNames';
import { withUniqueChords } from './edit';
import { pairByKey, pairChords, pairEqual } from './pairing';
import { topAs } from './tops';

// Edit as text gives a whole new body. This finds the old sections, lines and chords in it, so that
// they keep their ids, and with them their pins, the loop and the start.

/** An object for each line, since one line may stand in several sections. */
type Slot = { line: Line; key: string };
type Part = { section: Section; slots: Slot[]; text: string };

function keyOf(line: Line): string {
  const written = (chord: Chord & { at?: number }): string =>
    `${chord.name}:${chord.beats}@${chord.at}`;
  if (line.kind === 'bars') return `|${line.bars.map((bar) => bar.map(written)).join('|')}`;
  if (line.kind === 'sung') return `${line.chords.map(written)}~${line.words}`;
  return line.kind === 'gap' ? '' : `${line.kind} ${line.text}`;
}

/** `written` has the same lines as the text had them. */
function partOf(section: Section, written = section): Part {
  const slots = section.lines.map((line, at) => ({
    line,
    key: keyOf(written.lines[at] ?? line),
  }));
  return { section, slots, text: slots.map(({ key }) => key).join('\n') };
}

function pairSections(old: Part[], fresh: Part[]): Map<Part, Part> {
  const pairs = new Map<Part, Part>();
  const whole = ({ section, text }: Part): string => `${section.name}\n${text}`;
  const name = ({ section }: Part): string => section.name.toLowerCase();
  pairByKey(old, fresh, pairs, whole, true);
  // Two choruses are still the first and the last, whatever changed in them or moved between them.
  pairByKey(old, fresh, pairs, name, true);
  pairEqual(old, fresh, pairs, whole);
  pairEqual(old, fresh, pairs, ({ text }) => text);
  pairByKey(old, fresh, pairs, name);
  return pairs;
}

/** Unchanged lines: first within their sections, and then wherever they moved. */
function pairLines(old: Part[], fresh: Part[], sections: Map<Part, Part>): Map<Slot, Slot> {
  const pairs = new Map<Slot, Slot>();
  const key = (slot: Slot): string => slot.key;
  for (const [now, was] of sections) {
    const own = new Map<Slot, Slot>();
    // In `A A` to `A' A`, the A that is left is still the second.
    if (was.slots.length === now.slots.length && was.text !== now.text && !isReordered(was, now))
      now.slots.forEach(
        (slot, at) => slot.key === was.slots[at].key && own.set(slot, was.slots[at]),
      );
    pairEqual(was.slots, now.slots, own, key);
    own.forEach((partner, slot) => pairs.set(slot, partner));
  }
  const all = (parts: Part[]): Slot[] => parts.flatMap(({ slots }) => slots);
  pairEqual(all(old), all(fresh), pairs, key);
  return pairs;
}

function isReordered(was: Part, now: Part): boolean {
  const sorted = ({ slots }: Part): string => String(slots.map(({ key }) => key).sort());
  return sorted(was) === sorted(now);
}

/** The chords of the lines that changed: first within their sections, and then over the whole song. */
function pairChanged(
  old: Part[],
  fresh: Part[],
  sections: Map<Part, Part>,
  lines: Map<Slot, Slot>,
): Map<Chord, Chord> {
  const pairs = new Map<Chord, Chord>();
  const same = new Set([...lines].flat());
  const changed = (parts: Part[]): Chord[] =>
    parts.flatMap(({ slots }) =>
      slots.flatMap((slot) => (same.has(slot) ? [] : chordsIn(slot.line))),
    );
  const taken = new Set<Chord>();
  function pair(was: Chord[], now: Chord[]): void {
    const own = new Map<Chord, Chord>();
    pairChords(was, now, own);
    own.forEach((partner, chord) => pairs.set(chord, partner) && taken.add(partner));
  }
  // A sheet that is pasted over a song with no sections is compared whole.
  if (old.length > 1) for (const [now, was] of sections) pair(changed([was]), changed([now]));
  pair(
    changed(old).filter((chord) => !taken.has(chord)),
    changed(fresh).filter((chord) => !pairs.has(chord)),
  );
  return pairs;
}

/** `[Repeat Chorus] (softly)` is read as a copy of the chorus's text, which has no pins or top notes. */
function withChoicesOfOriginal(copy: Section, others: Section[]): Section {
  const original =
    copy.name.endsWith(')') && others.findLast(({ name }) => copy.name.startsWith(`${name} (`));
  if (!original) return copy;
  const [own, theirs] = [copy, original].map(({ lines }) => lines.flatMap(chordsIn));
  const models = new Map(own.map((chord, at) => [chord, theirs[at]]));
  if (own.some((chord) => chord.name !== models.get(chord)?.name)) return copy;
  const lines = copy.lines.map((line) =>
    changeLineChords(line, (chord) => {
      const { shape, top } = models.get(chord)!;
      return { shape: chord.shape ?? shape, top: chord.top ?? top };
    }),
  );
  return { ...copy, lines };
}

/**
 * The song's sections and order as `chart` has them. `written` holds the sections as the old text had
 * them, and `untimed` the chords that the new text gives no length.
 */
export function mergeText(
  song: Progression,
  written: Section[],
  chart: Body,
  untimed: ReadonlySet<string>,
): Pick<Body, 'sections' | 'order'> {
  const old = song.sections.map((section, at) => partOf(section, written[at]));
  const fresh = chart.sections.map((section) => partOf(section));
  const sections = pairSections(old, fresh);
  const lines = pairLines(old, fresh, sections);
  const chords = pairChanged(old, fresh, sections, lines);
  const homes = new Map(
    old.flatMap((part) =>
      part.slots.flatMap(({ line }) =>
        chordsIn(line).map((chord) => [chord, { part, line }] as const),
      ),
    ),
  );

  function carriedOver(line: Line): Line {
    const merged = changeLineChords(line, (chord) => {
      const was = chords.get(chord);
      if (!was) return false;
      const isSame = identityOf(was.name) === identityOf(chord.name);
      const home = homes.get(was)!.line;
      // Taking the length off a chord that is otherwise the same asks for a whole bar.
      const isLengthGone =
        isSame && home.kind === 'sung' && line.kind === 'sung' && home.words === line.words;
      return {
        id: was.id,
        beats: untimed.has(chord.id) && !isLengthGone ? was.beats : chord.beats,
        shape: chord.shape ?? (isSame && !chart.shapes[chord.name!] ? was.shape : undefined),
        top: chord.top ?? topAs(was, chord.name),
      };
    });
    if (merged.kind !== 'bars') return merged;
    // Chords that were typed with no bar lines share bars again, once they have their old beats.
    const runs = chordsIn(line).some(({ id }) => untimed.has(id))
      ? [merged.bars.flat()]
      : merged.bars;
    return { ...merged, bars: runs.flatMap((run) => cutAtBarLines(run, song.beatsPerBar)) };
  }

  // A section that was renamed and changed is the one that its first chord came from.
  const claimed = new Set(sections.values());
  for (const part of fresh.filter((other) => !sections.has(other))) {
    const origin = part.slots
      .flatMap((slot) => chordsIn(lines.get(slot)?.line ?? slot.line))
      .map((chord) => homes.get(chords.get(chord) ?? chord)?.part)
      .find((home) => home && !claimed.has(home));
    if (origin) claimed.add(sections.set(part, origin).get(part)!);
  }

  const paired = fresh.map((part) => {
    const { section, slots } = part;
    const was = sections.get(part)?.section ?? section;
    const now = withUniqueChords(
      slots.map((slot) => lines.get(slot)?.line ?? carriedOver(slot.line)),
      was.lines,
    );
    return withFields(was, { name: section.name, lines: keptIfSame(was.lines, now) });
  });
  const merged = paired.map((section, at) =>
    sections.has(fresh[at]) ? section : withChoicesOfOriginal(section, paired),
  );
  const ids = new Map(fresh.map(({ section }, at) => [section.id, merged[at].id]));
  const order = chart.order.map((pass) => ({ ...pass, sectionId: ids.get(pass.sectionId)! }));
  const passes = new Map<Pass, Pass>();
  pairEqual(song.order, order, passes, ({ sectionId }) => sectionId);
  return {
    sections: keptIfSame(song.sections, merged),
    order: keptIfSame(
      song.order,
      order.map((pass) => passes.get(pass) ?? pass),
    ),
  };
}

const keptIfSame = <Item>(old: Item[], fresh: Item[]): Item[] =>
  old.length === fresh.length && fresh.every((item, at) => item === old[at]) ? old : fresh;
