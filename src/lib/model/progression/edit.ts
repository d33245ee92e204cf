import type { Hand } from '../hand';
import type { Progression, Step } from '../schema';

/** A pure function from one progression to the next. It returns the same one if it changes nothing. */
export type Edit = (song: Progression, hand: Hand) => Progression;

export function withSteps(song: Progression, steps: Step[]): Progression {
  const isSame =
    steps.length === song.steps.length && steps.every((step, at) => step === song.steps[at]);
  return isSame ? song : { ...song, steps };
}

/** The same value if it has these fields already. */
export function withFields<Value extends object>(value: Value, fields: Partial<Value>): Value {
  const keys = Object.keys(fields) as (keyof Value)[];
  return keys.every((key) => fields[key] === value[key]) ? value : { ...value, ...fields };
}

export const changeSong =
  (fields: Partial<Progression>): Edit =>
  (song) =>
    withFields(song, fields);

/** Changes the steps for which `change` gives fields. */
export const changeSteps = (
  song: Progression,
  change: (step: Step, at: number) => Partial<Step> | false,
): Progression =>
  withSteps(
    song,
    song.steps.map((step, at) => withFields(step, change(step, at) || {})),
  );

export const changeStep =
  (id: string, fields: Partial<Omit<Step, 'id'>>): Edit =>
  (song) =>
    changeSteps(song, (step) => step.id === id && fields);

/** An edit that is worked out once for a song, however often it is asked. */
export function remembered(edit: Edit): Edit {
  let last: [Progression, Progression] | undefined;
  return (song, hand) => (last?.[0] === song ? last : (last = [song, edit(song, hand)]))[1];
}
