import { STANDARD_TUNING } from '../notes';
import { MAX_STEPS, MAX_TEXT_LENGTH, type Chart, type ChartStep, type Unread } from './chart';
import { createDefinitions } from './definitions';
import { setDetail, type Details } from './details';
import type { Line } from './line';
import { hasSmallRoot } from './lines';
import { faultOf, hasChords, sortLines, splitLines } from './sheet';
import { createStepWriter } from './steps';
import type { ChartToken } from './tokens';

export type ChartResult =
  { ok: true; chart: Chart; unread: Unread[] } | { ok: false; error: string };

const MAX_TITLE_LENGTH = 60;
/** What a byte that is not UTF-8 is read as. */
const LOST_LETTER = '\ufffd';

/** An OnSong file starts with its title, above its "Key:" line. */
function onSongTitle(texts: string[], lines: Line[]): string | undefined {
  const isOnSong = lines[0].isWords && texts.slice(1, 5).some((text) => /^key:/i.test(text));
  return isOnSong && texts[0].length <= MAX_TITLE_LENGTH ? texts[0] : undefined;
}

function firstSong(lines: Line[], unread: Unread[]): Line[] {
  const opening = lines.findIndex(hasChords);
  const end = lines.findIndex(({ startsSong }, at) => startsSong && at > opening);
  if (end < 0) return lines;
  unread.push({ line: end + 1, token: '{new_song}', error: 'Only the first song is read' });
  return lines.slice(0, end);
}

function readDetails(texts: string[], lines: Line[], unread: Unread[]): Details {
  const details: Details = {};
  lines.forEach(({ detail }, at) => {
    const error = detail && setDetail(details, ...detail);
    if (error) unread.push({ line: at + 1, token: texts[at], error });
  });
  const title = details.title ?? onSongTitle(texts, lines);
  lines.forEach(({ section }, at) => {
    if (texts[at].includes(LOST_LETTER) && (section || (title && texts[at].includes(title))))
      unread.push({
        line: at + 1,
        token: LOST_LETTER,
        error: 'A letter is lost: save the file as UTF-8',
      });
  });
  return title ? { ...details, title } : details;
}

function readSteps(
  lines: Line[],
  beatsPerBar: number,
  pitches: readonly number[],
  unread: Unread[],
): ChartStep[] {
  const definitions = createDefinitions(
    lines.map(({ definition }) => definition),
    pitches,
    unread,
  );
  const hasCapitals = lines.some(({ tokens }) =>
    tokens?.some((token) => token.kind === 'chord' && !hasSmallRoot(token)),
  );

  function accept(token: ChartToken, at: number): ChartToken[] {
    const error = faultOf(token, hasCapitals);
    if (error) unread.push({ line: at + 1, token: token.text, error });
    if (error || token.kind !== 'chord') return error ? [] : [token];
    return [{ ...token, shape: definitions.shapeFor(token.name + (token.variant ?? '')) }];
  }

  const { steps, startSection, addLine, replay } = createStepWriter(beatsPerBar);
  let chorus = { start: 0, steps: [] as ChartStep[] };
  lines.forEach((line, at) => {
    definitions.reach(at);
    const tokens = (line.tokens ?? []).flatMap((token) => accept(token, at));
    const [first] = tokens;
    if (line.section) startSection(line.section, first?.kind === 'times' ? first.count : 1);
    if (line.chorus === 'start') chorus = { start: steps.length, steps: [] };
    if (line.chorus === 'end') chorus.steps = steps.slice(chorus.start);
    if (line.chorus === 'again') {
      replay(chorus.steps);
      startSection('Verse', 1);
    }
    addLine(tokens);
  });
  startSection(undefined, 1);
  return steps;
}

/**
 * Reads a chord, a line of them or a whole sheet: `'| Am7 D7 | G |'` is steps of 2, 2 and 4 beats.
 * `usualBeats` is the length of a bar unless the text gives one. `tuningFor` is told any tuning that
 * the text gives, and says which its shapes must fit. Never throws.
 */
export function readChart(
  text: string,
  usualBeats = 4,
  tuningFor = (given?: readonly number[]) => given ?? STANDARD_TUNING,
): ChartResult {
  if (text.length > MAX_TEXT_LENGTH)
    return { ok: false, error: `The text is over the limit of ${MAX_TEXT_LENGTH / 1000} KB` };
  const texts = splitLines(text);
  const unread: Unread[] = [];
  const lines = firstSong(sortLines(texts), unread);
  const details = readDetails(texts, lines, unread);
  const beatsPerBar = details.beatsPerBar ?? usualBeats;
  const given = lines.find(({ tuning }) => tuning)?.tuning;
  const pitches = tuningFor(given);
  const steps = readSteps(lines, beatsPerBar, pitches, unread);

  if (steps.length > MAX_STEPS)
    return {
      ok: false,
      error: `A progression can have at most ${MAX_STEPS} chords, counting repeats`,
    };
  if (steps.length === 0) return { ok: false, error: unread[0]?.error ?? 'No chords were found' };
  unread.sort((one, other) => one.line - other.line);
  const chart = { ...details, ...(pitches === given && { pitches }), beatsPerBar, steps };
  return { ok: true, chart, unread };
}
