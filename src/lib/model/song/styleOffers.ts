import { isSameShape, ringingName, stepsOf, type Step } from '../../music';
import type { Hand } from '../hand';
import type { Progression } from '../schema';
import { applyEdit } from './applyEdit';
import { capoOffers } from './capoOffers';
import { chordOf, identityOf } from './chordNames';
import { keyOf } from './keys';
import { choicesLost } from './losses';
import { applySetup, setupOf, withCapoAt } from './setup';
import {
  breaksPromise,
  differentChords,
  renameChords,
  simplifications,
  simplify,
  type Renaming,
} from './simplify';
import { optimize } from './solver';

/** A change beyond shapes that helps a style, with the song that it makes. */
export type StyleOffer = { song: Progression } & (
  { kind: 'ringing' | 'plainer'; renamings: Renaming[] } | { kind: 'capo'; names: string[] }
);

/** The chords for which the song's style has no shape. One that the player pinned or starred is their choice. */
export const beyondStyle = (song: Progression, { stars }: Hand): Step[] =>
  differentChords(stepsOf(song).filter(({ pinned }) => !pinned)).filter(
    ({ chordName, voicing }) =>
      breaksPromise(song, chordName, voicing) &&
      !stars.some((star) => isSameShape(star.voicing.frets, voicing?.frets)),
  );

/** A chord that is pinned anywhere keeps its name. */
function unpinned<T extends Renaming>(song: Progression, renamings: T[]): T[] {
  const pins = stepsOf(song).flatMap((step) => (step.pinned ? identityOf(step.chordName) : []));
  return renamings.filter(({ from }) => !pins.includes(identityOf(from.chordName)));
}

/** How many changes leave the top two strings sounding as they were. */
function topsHeld(song: Progression): number {
  const tops = stepsOf(song).map(({ voicing }) => voicing?.frets.slice(-2) ?? [null]);
  return tops.slice(1).filter((top, at) => !top.includes(null) && isSameShape(top, tops[at]))
    .length;
}

function ringingOffer(song: Progression, hand: Hand): StyleOffer | null {
  const key = keyOf(song);
  const renamings = unpinned(
    song,
    differentChords(stepsOf(song)).flatMap((from) => {
      const chord = chordOf(from.chordName);
      const name = key && chord && ringingName(chord, key);
      return name ? { from, to: { name } } : [];
    }),
  );
  if (renamings.length === 0) return null;
  const renamed = applyEdit(() => renameChords(song, renamings), song, hand);
  const ringing = applyEdit(optimize(), renamed, hand);
  return topsHeld(ringing) > topsHeld(song) ? { kind: 'ringing', renamings, song: ringing } : null;
}

/** The song under each of its best capos that keeps the player's choices. */
const underCapos = (song: Progression, hand: Hand): StyleOffer[] =>
  capoOffers(song, hand)
    .map(({ capo, names }): StyleOffer => {
      const move = applySetup(withCapoAt(setupOf(song), capo, 'sound'));
      return { kind: 'capo', names, song: applyEdit(move, song, hand) };
    })
    .filter((offer) => choicesLost(song, offer.song).length === 0);

const closedChords = (song: Progression): number =>
  differentChords(stepsOf(song)).filter(({ voicing }) => voicing && !voicing.frets.includes(0))
    .length;

/** A beginner would sooner play G D Em C with a capo than small grips of Bb F Gm Eb. */
function openOffer(song: Progression, hand: Hand): StyleOffer | null {
  if (song.style !== 'first' && song.style !== 'easy') return null;
  const closed = closedChords(song);
  if (closed < 2) return null;
  const helps = (offer: StyleOffer): boolean =>
    2 * closedChords(offer.song) <= closed && beyondStyle(offer.song, hand).length === 0;
  return underCapos(song, hand).find(helps) ?? null;
}

/** Plainer chords or a capo, whichever leaves fewer chords beyond the style. */
function beginnerOffer(song: Progression, hand: Hand): StyleOffer | null {
  const beyond = beyondStyle(song, hand);
  if (beyond.length === 0) return openOffer(song, hand);
  const renamings = unpinned(
    song,
    beyond.flatMap((step) => simplifications(song, hand, step).slice(0, 1)),
  );
  const plainer: StyleOffer = {
    kind: 'plainer',
    renamings,
    song: applyEdit(simplify(renamings), song, hand),
  };
  const left = (offer: StyleOffer): number => beyondStyle(offer.song, hand).length;
  if (left(plainer) === 0) return plainer;
  const [best] = [plainer, ...underCapos(song, hand)].sort((one, other) => left(one) - left(other));
  return left(best) < beyond.length ? best : null;
}

/** For a song whose shapes are in its style already. */
export const styleOffer = (song: Progression, hand: Hand): StyleOffer | null =>
  (song.style === 'ringing' ? ringingOffer : beginnerOffer)(song, hand);
