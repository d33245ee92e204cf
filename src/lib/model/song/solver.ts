import {
  allChords,
  changeChords,
  chordsIn,
  isSameShape,
  leadsVoices,
  optimizeVoicings,
  shapeOf,
  startsFromFirst,
  stepsOf,
  withFields,
  type Shape,
  type Step,
  type Style,
  type Voicing,
} from '../../music';
import { filtersFor, type Hand } from '../hand';
import type { Progression } from '../schema';
import { chordOf, identityOf, isMisnamed, namesOf } from './chordNames';
import type { Edit } from './edit';
import { isSameVoicing } from './shapes';

export const chordKeyOf = (sectionId: string, chordId: string): string => `${sectionId}/${chordId}`;

/** Stores what the solver found. A name's first voicing becomes the song's, unless a chord that stays follows that. */
function withVoicings(song: Progression, found: Map<string, Voicing>): Progression {
  const shapes = { ...song.shapes };
  const decided = new Set<string | null>();
  for (const { id, lines } of song.sections)
    for (const chord of lines.flatMap(chordsIn))
      if (!chord.shape && !found.has(chordKeyOf(id, chord.id))) decided.add(chord.name);

  const voiced = changeChords(song, ({ id, name, shape, top }, section) => {
    const voicing = found.get(chordKeyOf(section.id, id));
    if (!voicing || name === null) return false;
    if (shape?.pinned)
      return !isSameVoicing(shape.voicing, voicing) && { shape: { ...shape, voicing } };
    // A shape that was made for one chord's top note does not become the song's.
    const decides = top === undefined && !decided.has(name);
    if (decides && !isSameVoicing(shapes[name].voicing, voicing))
      shapes[name] = { ...shapes[name], voicing };
    if (decides) decided.add(name);
    if (shapes[name].pinned || isSameVoicing(shapes[name].voicing, voicing))
      return { shape: undefined };
    return !isSameVoicing(shape?.voicing, voicing) && { shape: { voicing } };
  });
  const isSame = Object.keys(shapes).every((name) => shapes[name] === song.shapes[name]);
  return isSame ? voiced : { ...voiced, shapes };
}

/**
 * Runs the solver in the song's style, and keeps its answer for the steps that `takes` allows. Steps
 * that are fixed or misnamed keep their frets, and so does one for which no shape fits the limits.
 */
function solve(
  song: Progression,
  hand: Hand,
  isFixed: (step: Step) => boolean,
  takes: (step: Step) => boolean = () => true,
): Progression {
  const { pitches, style } = song;
  // A chord has one shape however often it is played, so Closest leads the voices only the first time.
  const steps = stepsOf(song).filter(({ isRepeat }) => !isRepeat || !leadsVoices(style));
  const solvable = steps.flatMap((step) => {
    const { chordName, voicing, ownFingers, top } = step;
    const chord = chordOf(chordName);
    if (!chord || isMisnamed(step, pitches)) return [];
    const pinned = (isFixed(step) && voicing) || undefined;
    const onlyHere = step.onlyHere || (top !== undefined && !step.pinned);
    return { step, chord, pinned, onlyHere, ownFingers, top };
  });
  const voicings = optimizeVoicings(solvable, pitches, filtersFor(song, hand), style);
  const found = new Map<string, Voicing>();
  solvable.forEach(({ step }, at) => {
    if (voicings[at] && !step.isRepeat && takes(step))
      found.set(chordKeyOf(step.sectionId, step.chordId), voicings[at]);
  });
  return withVoicings(song, found);
}

/** Chooses every shape that is not pinned. A chord takes the song's pin for its name, if there is one. */
export const optimize = (): Edit => (song, hand) =>
  solve(
    changeChords(
      song,
      ({ name, shape }) =>
        !!shape && !shape.pinned && !!song.shapes[name!].pinned && { shape: undefined },
    ),
    hand,
    ({ pinned }) => pinned,
  );

/** The same shapes, with no pin. */
function withoutPins(song: Progression): Progression {
  const free = (shape: Shape): Shape => (shape.pinned ? { voicing: shape.voicing } : shape);
  return {
    ...changeChords(song, ({ shape }) => !!shape && { shape: free(shape) }),
    shapes: Object.fromEntries(
      Object.entries(song.shapes).map(([name, shape]) => [name, free(shape)]),
    ),
  };
}

export const restyle =
  (style: Style, liftsPins = false): Edit =>
  (song, hand) =>
    optimize()(withFields(liftsPins ? withoutPins(song) : song, { style }), hand);

/** Whether voicing 1 is all that the song's style asks of a chord, so that the solver need not run. */
export const takesFirstVoicings = (song: Progression): boolean =>
  !Object.values(song.shapes).some(({ pinned }) => pinned) &&
  startsFromFirst(
    song.style,
    [...new Set(namesOf(song))].flatMap((name) => chordOf(name) ?? []),
    song.pitches,
  );

/** Voices some steps in the song's style, and leaves the others alone. They have their usual shapes already. */
export function styled(
  song: Progression,
  hand: Hand,
  isFree: (step: Step) => boolean,
): Progression {
  const steps = stepsOf(song);
  const free = steps.filter(isFree);
  const isPlain = free.length < steps.length && free.every(({ top }) => top === undefined);
  if (free.length === 0 || (isPlain && takesFirstVoicings(song))) return song;
  return solve(song, hand, (step) => !isFree(step), isFree);
}

/** `added` names the chords that the song had no shape for. In Closest, any new chord is led afresh. */
export function withNewChordsStyled(
  before: Progression,
  song: Progression,
  added: Set<string>,
  hand: Hand,
): Progression {
  const leads = leadsVoices(song.style) && song.sections !== before.sections;
  if (added.size === 0 && !leads) return song;
  const old = new Set(leads ? allChords(before).map(({ id, name }) => `${id} ${name}`) : []);
  const own = new Set(
    song.sections.flatMap(({ id, lines }) =>
      lines.flatMap(chordsIn).flatMap((chord) => (chord.shape ? chordKeyOf(id, chord.id) : [])),
    ),
  );
  const isOwn = (sectionId: string, chordId: string): boolean =>
    own.size > 0 && own.has(chordKeyOf(sectionId, chordId));
  const isFree = ({ sectionId, chordId, chordName, pinned }: Step): boolean =>
    chordName !== null &&
    !pinned &&
    (added.has(chordName) ||
      (leads && chordName in before.shapes && !old.has(`${chordId} ${chordName}`))) &&
    !isOwn(sectionId, chordId);
  if (!stepsOf(song).some(isFree)) return song;
  // A shape that a file defines does not lead: its author meant the other chords to be as usual.
  const apart = changeChords(song, (chord) => {
    const shape = shapeOf(chord, song);
    return !!shape?.pinned && !(chord.name! in before.shapes) && { shape };
  });
  return changeChords(
    styled(apart, hand, isFree),
    ({ id, shape }, section) => !!shape?.pinned && !isOwn(section.id, id) && { shape: undefined },
  );
}

/** How many of the song's pins have a shape that the style would not choose. */
export function pinsAgainstStyle(song: Progression, hand: Hand): number {
  const steps = stepsOf(song);
  if (!steps.some(({ pinned }) => pinned)) return 0;
  const freed = stepsOf(optimize()(withoutPins(song), hand));
  return countPins(
    steps.filter(({ voicing }, at) => !isSameShape(voicing?.frets, freed[at].voicing?.frets)),
  );
}

/** A choice for the whole song is one pin, however many chords follow it. */
export const pinKeyOf = (step: Step): string =>
  step.onlyHere ? chordKeyOf(step.sectionId, step.chordId) : identityOf(step.chordName);

export const countPins = (steps: Step[]): number =>
  new Set(steps.filter(({ pinned }) => pinned).map(pinKeyOf)).size;
