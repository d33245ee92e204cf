import type { Voicing } from '../types';

/** A voicing in a song. It is null for a chord that has none, and its frets count from the capo. */
export type Shape = {
  voicing: Voicing | null;
  /** The player chose it, or a file defined it. */
  pinned?: true;
  /** So it is with the fingers. */
  ownFingers?: true;
};

export type Chord = {
  /** Unique in its section. A copy of a section keeps the ids, so that a loop can stay on it. */
  id: string;
  /** The name of the shape, whatever a capo makes it sound. Null is a rest. */
  name: string | null;
  beats: number;
  /** Only where it does not take the song's shape for its name. */
  shape?: Shape;
  /** The wanted highest note, as a MIDI pitch with no capo. */
  top?: number;
};

/** `at` is the index in the line's words of the syllable that it is over. */
export type SungChord = Chord & { at: number };

export type SungLine = { kind: 'sung'; words: string; chords: SungChord[] };
/** A bar may be short. Bars that a chord is held across are one entry. */
export type BarsLine = { kind: 'bars'; bars: Chord[][] };
/** A cue is text that is neither sung nor played, and a tab is one row of tablature. */
export type TextLine = { kind: 'cue' | 'tab'; text: string };
export type Line = SungLine | BarsLine | TextLine | { kind: 'gap' };

/** The name may be empty. */
export type Section = { id: string; name: string; lines: Line[] };

/** One time through a section. */
export type Pass = { id: string; sectionId: string };

/** A song without its details. The reader gives this, and it is stored as it is. */
export type Body = {
  /** In the order in which they are first played. */
  sections: Section[];
  order: Pass[];
  /** By chord name. */
  shapes: Record<string, Shape>;
};

export const EMPTY_BODY: Body = { sections: [], order: [], shapes: {} };

export const bodyOf = ({ sections, order, shapes }: Body): Body => ({ sections, order, shapes });

export const shapeOf = ({ name, shape }: Chord, { shapes }: Body): Shape | undefined =>
  shape ?? (name === null ? undefined : shapes[name]);

/** Each pass with its section. `isRepeat` if that has been played before. */
export function passesOf({
  sections,
  order,
}: Body): { id: string; section: Section; isRepeat: boolean }[] {
  const byId = new Map(sections.map((section) => [section.id, section]));
  const played = new Set<string>();
  return order.map(({ id, sectionId }) => {
    const isRepeat = played.has(sectionId);
    played.add(sectionId);
    return { id, section: byId.get(sectionId)!, isRepeat };
  });
}

export const timesPlayed = ({ order }: Body, sectionId: string): number =>
  order.filter((pass) => pass.sectionId === sectionId).length;
