import type { LineKind } from '../../../../lib/music';

export const KIND_NAMES: Record<LineKind, string> = {
  blank: '',
  chords: 'Chords',
  words: 'Words',
  heading: 'Heading',
  title: 'Title',
  detail: 'Detail',
  note: 'Note',
  cue: 'Cue',
  tab: 'Tab',
  leftOut: 'Left out',
  unread: 'Unread',
};
