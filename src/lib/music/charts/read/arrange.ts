import { passesOf, type Body, type Line, type Section } from '../../song/body';
import { MAX_PASSES } from '../../song/limits';
import { hasChord, hasMusic, isSung, withoutLooseGaps } from '../../song/lines';
import type { ChordMaker } from './chordMaker';
import { detailOf } from './details';
import { followFlow, type Played } from './flow';
import { sectionKey } from './headings';
import { withOtherWords } from './otherWords';
import { shiftsOf } from './resolveChords';
import type { Heading, SheetLine } from './sheetLine';
import type { Item } from './writeOut';

// Cuts a song's lines into sections at its headings, and finds the order in which they are played.

/** `from` is the line of its last chords, or else of its heading. */
type Part = { heading?: Heading; lines: Line[]; from?: SheetLine };

/** What is sung before any heading is the first verse. */
const kindOf = ({ name, lines }: Section): string =>
  name ? sectionKey(name) : isSung(lines) ? 'verse' : '';

const needsModel = (lines: Line[]): boolean =>
  !hasChord(lines) && lines.every(({ kind }) => kind !== 'tab');

/** Words need a section with chords to sing them to. A bare heading takes any that has music. */
const canServe = (model: Section, lines: Line[]): boolean =>
  isSung(lines) ? hasChord(model.lines) : hasMusic(model.lines);

/** Whether a plain heading over these lines would take something from an earlier section. */
export const takesFromAny = ({ name, lines }: Section, earlier: Section[]): boolean =>
  !!name &&
  needsModel(lines) &&
  earlier.some((model) => kindOf(model) === sectionKey(name) && canServe(model, lines));

/** Whether a heading is only said twice, as `{comment: Chorus}` above `{start_of_chorus}` is. */
function isEchoed({ heading, lines }: Part, next: Heading | undefined): boolean {
  return (
    !!heading &&
    !!next &&
    !hasMusic(lines) &&
    ![heading, next].some((one) => one.isUnwritten || one.isNew || one.again) &&
    !next.isRecall &&
    sectionKey(next.name) === sectionKey(heading.name) &&
    !!(heading.memory ?? next.memory)
  );
}

function partsOf(items: Item[]): Part[] {
  const parts: Part[] = [{ lines: [] }];
  for (const item of items) {
    const last = parts[parts.length - 1];
    if (item.line && hasChord([item.line])) last.from = item.from;
    if (item.line) last.lines.push(item.line);
    else if (isEchoed(last, item.heading)) last.heading = { ...last.heading, ...item.heading };
    else parts.push({ heading: item.heading, lines: [], from: item.from });
  }
  return parts;
}

/** Equal for "Verse 1" and "VERSE-1". */
const exactKey = (name: string): string => `=${name.toLowerCase().replace(/[\s.:#-]/g, '')}`;

/** The lines of which one may give the playing order, and where its slips are reported. */
type Flow = { lines: SheetLine[]; refuse: (line: SheetLine, error: string, token: string) => void };

/** The song `before`, with the items after it. The first of them are its last section's lines. */
export function arrange(
  items: Item[],
  before: Body,
  beatsPerBar: number,
  maker: ChordMaker,
  flow: Flow,
): Pick<Body, 'sections' | 'order'> {
  const [sections, order] = [[...before.sections], [...before.order]];
  /** By `=name`, by kind and by ChordPro's `#memory`, the latest last. */
  const known = new Map<string, Section[]>();
  const namesOf = ({ name, memory }: Heading): string[] => [
    exactKey(name),
    sectionKey(name),
    ...(memory ? [`#${memory}`] : []),
  ];
  function remember(section: Section, memory?: string): void {
    const { name, lines } = section;
    const names = name ? namesOf({ name, memory }) : [kindOf(section)];
    // The first of a kind is its number 1, though it may not say so.
    const first = exactKey(`${kindOf(section)}1`);
    if (!/\d/.test(name) && !known.has(first)) names.push(first);
    // Only the last with chords, and the last with any music, can be asked for.
    for (const key of hasMusic(lines) ? names : [])
      known.set(key, [
        ...(known.get(key) ?? []).filter((model) => hasChord(model.lines)).slice(-1),
        section,
      ]);
  }

  const shifts = new Map(shiftsOf(flow.lines).map((shift, at) => [flow.lines[at].number, shift]));
  /** How far `{transpose}` had moved each section's chords, by its id. */
  const moved = new Map<string, number>();
  const shiftAt = (from?: SheetLine): number => shifts.get(from?.number ?? 0) ?? 0;

  function play({ id: sectionId }: Pick<Section, 'id'>, times = 1): void {
    for (let pass = 0; pass < Math.max(1, times) && order.length <= MAX_PASSES; pass++)
      order.push({ id: maker.newId(), sectionId });
  }
  function add(name: string, written: Line[], { memory, times }: Partial<Heading> = {}): void {
    const section = { id: maker.newId(), name, lines: withoutLooseGaps(written) };
    if (!name && section.lines.length === 0) return;
    sections.push(section);
    remember(section, memory);
    play(section, times);
  }

  /** A pass holds no text, so one with a remark is a copy, which has the remark in its name. */
  function playAgain(section: Section, { remark, times }: Heading, lines: Line[]): void {
    if (remark) {
      const name = `${section.name} ${remark}`;
      sections.push({ id: maker.newId(), name, lines: section.lines.map(maker.copy) });
    }
    play(remark ? sections.at(-1)! : section, times);
    add('', lines.slice(remark ? 1 : 0));
  }

  /** Gives the earlier section that it takes its chords from, if it does. */
  function addPart(heading: Heading, lines: Line[]): Section | void {
    const { name, again, isNew, isUnwritten } = heading;
    const repeated =
      again && sections.filter((section) => section.name === name).at(again - Number(again > 0));
    if (repeated) {
      playAgain(repeated, heading, lines);
      return repeated;
    }
    if (isUnwritten && !isSung(lines) && !hasChord(lines)) return add('', lines);
    const model =
      name && !isNew && needsModel(lines)
        ? namesOf(heading)
            .map((key) => known.get(key)?.findLast((section) => canServe(section, lines)))
            .find(Boolean)
        : undefined;
    if (!model) return add(name, lines, heading);
    const copies = (): Line[] => model.lines.map(maker.copy);
    // "Chorus" plays "Chorus 1" again, but "Chorus 2" keeps its own name, and so is a copy.
    const isSame =
      exactKey(name) === exactKey(model.name) ||
      (!!model.name &&
        !/\d/.test(name) &&
        (name === 'Chorus' || kindOf(model) === sectionKey(name)));
    const lead = heading.remark ? 1 : 0;
    if (isSung(lines)) add(name, withOtherWords(copies(), lines, beatsPerBar), heading);
    else if (isSame) playAgain(model, heading, lines);
    else add(name, [...lines.slice(0, lead), ...copies(), ...lines.slice(lead)], heading);
    return model;
  }

  const [opening, ...parts] = partsOf(items);
  const last = passesOf(before).at(-1);
  // New lines would otherwise change the earlier times that the last section is played.
  const goesOn = last && !last.isRepeat;
  if (goesOn) {
    const [had, lines] = [last.section.lines, withoutLooseGaps(opening.lines)];
    // A text that is only details must leave the very same section, which is how it is known.
    if (lines.length !== had.length || lines.some((line, at) => line !== had[at]))
      sections[sections.indexOf(last.section)] = { ...last.section, lines };
  }
  sections.forEach((section) => remember(section));
  const fresh = new Set(items.flatMap(({ from, line }) => (from && line) || []));
  if (!goesOn)
    add(
      '',
      opening.lines.filter((line) => fresh.has(line)),
    );
  const start = order.length;
  for (const { id } of sections.slice(before.sections.length)) moved.set(id, shiftAt(opening.from));
  const written = parts.map(({ heading, lines, from: line }): Played => {
    const [from, had] = [order.length, sections.length];
    const model = from <= MAX_PASSES && addPart(heading!, lines);
    const shift = model ? (moved.get(model.id) ?? 0) : shiftAt(line);
    for (const { id } of sections.slice(had)) moved.set(id, shift);
    if (model && shift !== shiftAt(line) && hasChord(model.lines))
      flow.refuse(
        line!,
        'A repeat stays in its key. Write the section out to transpose it',
        heading!.name,
      );
    return { name: heading!.name, sectionIds: order.slice(from).map(({ sectionId }) => sectionId) };
  });
  const flowLine = flow.lines.find((line) => detailOf(line, 'flow'));
  const entries = flowLine && detailOf(flowLine, 'flow');
  if (!entries || order.length > MAX_PASSES) return { sections, order };

  const flowing = followFlow(entries, written, (error, token) =>
    flow.refuse(flowLine, error, token),
  );
  order.splice(start);
  flowing.forEach((id) => play({ id }));
  const byId = new Map(sections.map((section) => [section.id, section]));
  return { sections: [...new Set(order.map(({ sectionId }) => byId.get(sectionId)!))], order };
}
