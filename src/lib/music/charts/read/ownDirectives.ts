import { pitchOfName } from '../../notes';
import { SCROLL_RANGE } from '../../song/limits';
import { STYLES } from '../../types';
import { CHORDPRO_VERSION, KEY_NAME, PATTERNS, STRUM, type Playing } from '../chart';
import type { LineContent } from './sheetLine';
import { isLength } from './tokens';

// What our own text says that ChordPro has no word for. Other programs pass over a directive with `x_`.

const among = (choices: readonly string[]) => (value: string) =>
  choices.find((choice) => choice.toLowerCase() === value.toLowerCase());
const matching = (pattern: RegExp) => (value: string) => pattern.exec(value)?.[0];

function scrollSpeedIn(value: string): number | undefined {
  const speed = Number(value);
  return Number.isInteger(speed) && speed >= SCROLL_RANGE.min && speed <= SCROLL_RANGE.max
    ? speed
    : undefined;
}

type PlayingDirective = { field: keyof Playing; read: (value: string) => unknown; takes: string };

export const PLAYING_DIRECTIVES: Record<string, PlayingDirective> = {
  x_key: { field: 'key', read: matching(KEY_NAME), takes: 'a key, such as Eb or F#m' },
  x_style: { field: 'style', read: among(STYLES), takes: STYLES.join(', ') },
  x_pattern: { field: 'pattern', read: among(PATTERNS), takes: PATTERNS.join(', ') },
  x_strum: { field: 'strum', read: matching(STRUM), takes: 'D, U and . for a rest' },
  x_swing: {
    field: 'swing',
    read: (value) => among(['yes', 'no'])(value) && /y/i.test(value),
    takes: 'yes or no',
  },
  x_scroll: {
    field: 'scrollSpeed',
    read: scrollSpeedIn,
    takes: `a number from ${SCROLL_RANGE.min} to ${SCROLL_RANGE.max}`,
  },
};

function readPlaying({ field, read, takes }: PlayingDirective, value: string): LineContent {
  const found = read(value);
  return found === undefined
    ? { kind: 'unread', error: `This takes ${takes}` }
    : { kind: 'detail', playing: { [field]: found } };
}

/** Null if the directive is not one of ours. */
export function readOwnDirective(name: string, value: string): LineContent | null {
  if (name.startsWith('x_') && name in PLAYING_DIRECTIVES)
    return readPlaying(PLAYING_DIRECTIVES[name], value);
  const words = value.split(' ');
  switch (name) {
    case 'x_guitar_chord_finder':
      return Number(value) > CHORDPRO_VERSION
        ? { kind: 'unread', error: 'This is from a newer version. Update the app to get all of it' }
        : { kind: 'detail' };
    case 'x_sung':
      return { kind: 'detail', sungBeats: words.map(Number).filter(isLength) };
    case 'x_top':
      return { kind: 'detail', tops: words.map(pitchOfName) };
    case 'x_free_shapes':
      return { kind: 'detail', freeShapes: words };
    case 'x_free_fingers':
      return { kind: 'detail', freeFingers: words };
    case 'x_typed':
      return { kind: 'detail', typedNames: words };
    case 'x_note':
      return { kind: 'note', note: value, isAside: true };
    case 'x_cue':
      return { kind: 'cue', note: value };
    case 'x_section':
      return { kind: 'heading', heading: { name: value, isNew: true } };
    case 'x_again':
      return {
        kind: 'heading',
        heading: { name: words.slice(1).join(' '), again: Number(words[0]) || 1 },
      };
    default:
      return null;
  }
}
