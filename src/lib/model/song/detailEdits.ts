import { withFields } from '../../music';
import type { Progression } from '../schema';
import type { Edit } from './edit';
import { withTempo } from './tempo';

const setting =
  <Field extends keyof Progression>(field: Field) =>
  (value: Progression[Field]): Edit =>
  (song) =>
    withFields(song, { [field]: value });

export const rename = setting('name');
export const setPattern = setting('pattern');
export const setSwing = setting('swing');
export const setScrollSpeed = setting('scrollSpeed');

export const setStrum =
  (strum: string): Edit =>
  (song) =>
    withFields(song, { pattern: 'own', strum });

export const setTempo =
  (tempo: number): Edit =>
  (song) =>
    withTempo(song, tempo);
