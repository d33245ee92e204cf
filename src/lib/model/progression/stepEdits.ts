import { BEATS_RANGE, hasWords, TEMPO_RANGE, type ChartStep } from '../../music';
import { filtersFor, type Hand } from '../hand';
import { newId } from '../ids';
import { clamp } from '../ranges';
import type { Progression, Step } from '../schema';
import { withFields, withSteps, type Edit } from './edit';
import { keepChoices } from './pins';
import { fitTitle } from './progression';
import { createVoicer, identityOf } from './steps';
import { tempoOf, withTempo } from './tempo';
import { timelineOf } from './timeline';
import { joined, NO_WORDS, sharedAmong, sungOf } from './words';

// A section, and the words, stay where they are when the step that has them moves or goes.

/** Steps for chords that are new to a song, each with a shape. One that the text defines is pinned. */
export function newSteps(song: Progression, hand: Hand, written: ChartStep[]): Step[] {
  const voice = createVoicer(song.pitches, filtersFor(song, hand), song.steps);
  return written.map(({ name, beats, section, words, pickup, shape, ownFingers }) => ({
    id: newId(),
    chordName: name,
    beats,
    ...(section && { section: fitTitle(section) || undefined }),
    ...(words && { words }),
    ...(pickup && { pickup }),
    voicing: shape ?? voice(name),
    pinned: !!shape,
    ...(ownFingers && { ownFingers }),
  }));
}

const opening = (section: string | undefined, step: Step): Step => withFields(step, { section });

/** Swaps one step for several. The first takes over its section, and `holder` its words. */
function swap(
  song: Progression,
  id: string,
  make: (step: Step) => Step[],
  holder = 0,
): Progression {
  const at = song.steps.findIndex((step) => step.id === id);
  if (at < 0) return song;
  const old = song.steps[at];
  const [first, ...rest] = sharedAmong(
    make(withFields(old, { section: undefined, ...NO_WORDS })),
    old,
    holder,
  );
  const steps = song.steps.toSpliced(at, 1, opening(first.section ?? old.section, first), ...rest);
  return keepChoices(song, withSteps(song, steps));
}

/** The part of a bar that it leaves goes to its neighbour there, so that later chords keep their places. */
export const removeStep =
  (id: string): Edit =>
  (song) => {
    const place = timelineOf(song).places.get(id);
    if (!place) return song;
    const { position, beat, section } = place;
    const steps = [...song.steps];
    const [gone] = steps.splice(position, 1);
    const [before, after] = [position - 1, position];
    const [hasBefore, hasAfter] = [position > section.start, position + 1 < section.end];
    const change = (at: number, fields: Partial<Step>): unknown =>
      (steps[at] = withFields(steps[at], fields));

    const heir = beat > 0 ? before : hasAfter ? after : -1;
    const beats = heir >= 0 && steps[heir].beats + (gone.beats % song.beatsPerBar);
    if (beats && beats <= BEATS_RANGE.max) change(heir, { beats });
    if (!hasBefore && hasAfter) change(after, { section: gone.section });

    if (gone.words?.trim() && steps.length === 0)
      return { ...song, steps, notes: `${song.notes}\n${gone.words}`.trim() };
    if (gone.words && steps.length > 0) {
      const joinsBefore = hasBefore || (!hasAfter && position > 0);
      if (joinsBefore) change(before, joined(steps[before], gone, 'first'));
      else if (gone.words.trim()) change(after, joined(gone, steps[after], 'second'));
    }
    return keepChoices(song, { ...song, steps });
  };

export const duplicateStep =
  (id: string): Edit =>
  (song) =>
    swap(song, id, (step) => [step, { ...step, id: newId() }]);

export const insertSteps =
  (id: string, side: 'before' | 'after', written: ChartStep[]): Edit =>
  (song, hand) => {
    const added = newSteps(song, hand, written);
    return side === 'before'
      ? swap(song, id, (step) => [...added, step], added.length)
      : swap(song, id, (step) => [step, ...added]);
  };

/** The first new chord takes the place of the old, and its length too if it is alone and gives none. */
export const replaceStep =
  (id: string, written: ChartStep[], givesLength = false): Edit =>
  (song, hand) => {
    const [first, ...rest] = newSteps(song, hand, written);
    return swap(song, id, (old) => {
      const beats = rest.length > 0 || givesLength ? first.beats : old.beats;
      // Typing the same chord again, as for a new length, is no reason to lose its shape.
      const isSame = identityOf(first.chordName) === identityOf(old.chordName) && !first.pinned;
      const { chordName, section, words, pickup } = first;
      return [
        isSame ? { ...old, chordName, beats, section, words, pickup } : { ...first, id, beats },
        ...rest,
      ];
    });
  };

export const moveStep =
  (from: number, to: number): Edit =>
  (song) => {
    const step = song.steps[from];
    if (from === to || !step || !song.steps[to]) return song;
    const moved = song.steps.toSpliced(from, 1).toSpliced(to, 0, step);
    // Under words only the chords change places, or a section would part from its first line.
    if (hasWords(song.steps))
      return withSteps(
        song,
        moved.map((other, at) =>
          withFields(other, { section: song.steps[at].section, ...sungOf(song.steps[at]) }),
        ),
      );
    const heir = song.steps[from + 1];
    const displaced = song.steps[to];
    // Dropped on the first step of a section, from behind it, the step opens that section.
    const taken = to < from ? displaced.section : undefined;
    const left = heir && !heir.section ? step.section : undefined;
    return withSteps(
      song,
      moved.map((other) => {
        if (other === step) return opening(taken ?? (left ? undefined : step.section), other);
        if (other === heir && left) return opening(left, other);
        return other === displaced && taken ? opening(undefined, other) : other;
      }),
    );
  };

/** Keeps each chord in its bar, and as near to its place in the bar as the new beats allow. */
export const setBeatsPerBar =
  (beatsPerBar: number): Edit =>
  (song) => {
    if (beatsPerBar === song.beatsPerBar) return song;
    let [before, after] = [0, 0];
    const steps = song.steps.map((step) => {
      if (step.section) before = after = 0;
      before += step.beats;
      const exact = (before * beatsPerBar) / song.beatsPerBar;
      const barEnd = Math.ceil(before / song.beatsPerBar) * beatsPerBar;
      // A chord that ended inside its bar leaves room there for the next.
      const end = exact === barEnd ? exact : Math.min(Math.round(exact), barEnd - BEATS_RANGE.min);
      const beats = clamp(end - after, BEATS_RANGE);
      after += beats;
      return { ...step, beats };
    });
    return withTempo(
      { ...song, beatsPerBar, steps },
      clamp(Math.round(tempoOf(song)), TEMPO_RANGE),
    );
  };
