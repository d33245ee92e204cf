import type { ChartStep } from '../chart';
import { createBarWriter } from './barWriter';
import { UNWRITTEN_VERSE } from './directives';
import { sectionKey } from './headings';
import { withOtherWords } from './otherWords';
import type { Heading, SheetLine } from './sheetLine';
import { finishSteps, type ReadStep } from './timing';

type Section = { heading?: Heading; line?: SheetLine; start: number };

export type Form = {
  steps: ChartStep[];
  /** Headings that have nothing under them, and nothing to repeat. */
  idle: SheetLine[];
};

const recallNames = ({ name, memory }: Heading): string[] => [
  sectionKey(name),
  ...(memory ? [`#${memory}`] : []),
];

/** Whether a heading is only said twice, as `{comment: Chorus}` above `{start_of_chorus}` is. */
function isEchoed(heading: Heading, next: SheetLine | undefined): boolean {
  return (
    !!next?.heading &&
    !next.isChorusAgain &&
    !next.heading.isUnwritten &&
    sectionKey(next.heading.name) === sectionKey(heading.name) &&
    !!(heading.memory ?? next.heading.memory)
  );
}

/** Plays a sheet's lines in order. A heading with no chords under it plays the last section of its name. */
export function writeForm(lines: SheetLine[], beatsPerBar: number, before: ChartStep[]): Form {
  const writer = createBarWriter(beatsPerBar, before);
  const { drafts } = writer;
  const played = new Map<string, ReadStep[]>();
  const idle: SheetLine[] = [];
  let latest: ReadStep[] = [];
  for (const step of drafts) {
    if (step.section) played.set(sectionKey(step.section), (latest = []));
    latest.push(step);
  }
  let section: Section = { start: drafts.length };

  function recall(heading: Heading): void {
    const words = writer.takeWaiting();
    if (!words && heading.isUnwritten) return;
    const model = recallNames(heading)
      .map((key) => played.get(key))
      .find(Boolean);
    if (model) writer.replay(words ? withOtherWords(model, words) : model);
    // Words need a step to hold them, and no chord is known.
    else if (words) writer.replay([{ name: null, beats: beatsPerBar, words, opensSungLine: true }]);
    else idle.push(section.line!);
  }

  function close(next?: SheetLine): void {
    const { heading, start } = section;
    const hasChords = drafts.length > start;
    if (heading && !hasChords && !isEchoed(heading, next)) recall(heading);
    const steps = drafts.slice(start).map((step) => ({ ...step, section: undefined }));
    // What is sung before any heading is the first verse.
    const keys = heading ? recallNames(heading) : steps.some(({ words }) => words) ? ['verse'] : [];
    if (hasChords) keys.forEach((key) => played.set(key, steps));
    writer.replay(steps, (heading?.times ?? 1) - 1);
  }

  function open(heading: Heading, line: SheetLine): void {
    close(line);
    writer.open(heading.name);
    section = { heading, line, start: drafts.length };
  }

  for (const line of lines) {
    if (writer.isFull()) break;
    if (line.heading) open(line.heading, line);
    if (line.isChorusAgain) open(UNWRITTEN_VERSE, line);
    if (line.kind === 'blank') writer.addGap();
    else if (line.tokens) writer.addLine(line.tokens);
  }
  close();
  return { steps: finishSteps(drafts.slice(before.length)), idle };
}
