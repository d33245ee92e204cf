import { isSameShape, pitchClass, stepsOf, type Step } from '../../music';
import { counted } from '../../wording';
import type { Progression } from '../schema';
import { chordOf, identityOf } from './chordNames';
import { chordKeyOf, pinKeyOf } from './solver';
import { stepOf, traceStep } from './timeline';
import { missesTop } from './tops';

// What an edit takes of the player's choices: their pins, their own fingers and their top notes.

/** A top note may go, stay in the song but be `hidden` by its chord's shape, or change `octave`. */
export type LossKind = 'pin' | 'fingers' | 'top' | 'hidden' | 'octave';

/** `id` is the same for one loss in any edit of a song, and `step` is where the choice was first played. */
export type Loss = { kind: LossKind; id: string; step: Step };

export const hasChoice = ({ pinned, top }: Step): boolean => pinned || top !== undefined;
export const hasChoices = (song: Progression): boolean => stepsOf(song).some(hasChoice);

/** Without the muted bass strings, so that it is the same on six strings and on seven. */
const fromBass = <Value>(strings: readonly (Value | null)[] = []): (Value | null)[] =>
  strings.slice(strings.findIndex((value) => value !== null));

/** The same for a shape wherever it has slid to. */
function gripOf({ voicing }: Step): string {
  const frets = fromBass(voicing?.frets);
  return frets.map((fret) => (fret === null ? 'x' : fret - frets[0]!)).join();
}

const choicesOf = ({ chordName, pinned, voicing, top }: Step): string =>
  `${identityOf(chordName)} ${pinned && voicing?.frets} ${top}`;
const follows = ({ pinned, onlyHere }: Step): boolean => pinned && !onlyHere;
const rootOf = ({ chordName }: Step): number => chordOf(chordName)?.root ?? 0;

/** All that `before` has and `after` has not. A choice lasts while any chord that had it still does. */
export function choicesLost(before: Progression, after: Progression): Loss[] {
  const [old, fresh] = [stepsOf(before), stepsOf(after)];
  if (old === fresh || !hasChoices(before)) return [];
  // A chord that moves to another section may get a new id.
  const arrivals = new Map(
    fresh.filter(({ id }) => !stepOf(before, id)).map((step) => [choicesOf(step), step]),
  );
  const followers = new Map(fresh.filter(follows).map((one) => [identityOf(one.chordName), one]));
  const lost = new Map<string, Loss>();
  const kept = new Set<string>();
  function note(kind: LossKind, key: string, step: Step, lasts: boolean): void {
    const id = `${kind} ${key}`;
    if (lasts) kept.add(id);
    else if (!lost.has(id)) lost.set(id, { kind, id, step });
  }

  for (const was of old.filter(hasChoice)) {
    const now = traceStep(after, old, was) ?? arrivals.get(choicesOf(was));
    if (was.pinned) {
      const follower = follows(was) ? followers.get(identityOf(was.chordName)) : undefined;
      const heirs = [now, follower].filter((one) => one?.pinned && gripOf(one) === gripOf(was));
      const hasFingers = (one?: Step): boolean =>
        !!one?.ownFingers &&
        isSameShape(fromBass(one.voicing?.fingers), fromBass(was.voicing?.fingers));
      note('pin', pinKeyOf(was), was, heirs.length > 0);
      if (was.ownFingers) note('fingers', pinKeyOf(was), was, heirs.some(hasFingers));
    }
    if (was.top === undefined) continue;
    const key = chordKeyOf(was.sectionId, was.chordId);
    const moved = (now?.top ?? NaN) - was.top;
    const lasts = !!now && (moved === 0 || pitchClass(moved + rootOf(was) - rootOf(now)) === 0);
    note('top', key, was, lasts);
    if (!lasts) continue;
    // No key is more than six semitones from another.
    note('octave', key, was, moved === 0 || Math.abs(moved + after.capo - before.capo) <= 6);
    note('hidden', key, was, missesTop(was, before) || !missesTop(now, after));
  }
  return [...lost.values()].filter(({ id }) => !kept.has(id));
}

/** The losses in a sentence or two, before the edit or once it is made. Empty if there are none. */
export function lossWords(losses: Loss[], verb: 'This takes' | 'That took' = 'This takes'): string {
  const ofKind = (kind: LossKind): Loss[] => losses.filter((loss) => loss.kind === kind);
  const count = (kind: LossKind, noun: string, lead = ''): string[] =>
    ofKind(kind).length > 0 ? [lead + counted(ofKind(kind).length, noun)] : [];
  const taken = [
    ...count('pin', 'pin'),
    ...count('fingers', 'chord', 'your fingers for '),
    ...count('top', 'top note'),
  ];
  const [hidden, ...more] = ofKind('hidden');
  return [
    taken.length > 0 && `${verb} ${taken.join(', ').replace(/, (?!.*,)/, ' and ')}.`,
    hidden &&
      `The top note in bar ${hidden.step.bar + 1}${more.length > 0 ? `, and ${more.length} more,` : ''} will not be on top.`,
    ofKind('octave').length > 0 && 'The top notes move to another octave.',
  ]
    .filter(Boolean)
    .join(' ');
}
