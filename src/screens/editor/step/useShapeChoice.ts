import { useMemo, useState } from 'react';
import type { Paging } from '../../../components/controls/Pager';
import { useVoicingList, type VoicingList } from '../../../components/voicings/useVoicingList';
import { filtersFor, type HandFilters } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, nameOfShape } from '../../../lib/model/song/chordNames';
import { othersLike } from '../../../lib/model/song/pins';
import {
  familyFor,
  type ChordSpec,
  type Family,
  type Step,
  type Voicing,
} from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { selectStep } from '../../../lib/state/session';
import { songActions } from '../../../lib/state/songActions';
import { soundShape } from '../../../lib/state/soundShape';

export type ShapeChoice = {
  /** The chord that the list and the ghosts are for. */
  chord: ChordSpec | null;
  filters: HandFilters & { family: Family | null };
  list: VoicingList;
  paging: Paging;
  setFamily: (family: Family | null) => void;
  choose: (voicing: Voicing) => void;
  /** What is still to be asked of a shape that was just chosen. */
  question: 'scope' | 'star' | null;
  ask: (question: 'star' | null) => void;
};

/** The last choice. Tapping can rename a step, but its list stays that of the chord that it began as. */
type Last = { id: string; from: string; to: string; question: ShapeChoice['question'] };

/** Choosing a step's shape. Nothing is searched unless it `isShown`. */
export function useShapeChoice(
  song: Progression,
  step: Step | undefined,
  isShown: boolean,
): ShapeChoice {
  const { pitches, capo } = song;
  const hand = useHand();
  const [latest, setLast] = useState<Last>();
  const last = latest?.id === step?.id && latest?.to === step?.chordName ? latest : undefined;
  const name = last?.from ?? step?.chordName ?? null;
  const chord = isShown ? chordOf(name) : null;
  const [chosenFamily, setFamily] = useState<Family | null>(null);
  const family = familyFor(chord, chosenFamily);
  const filters = useMemo(
    () => ({ ...filtersFor({ pitches, capo }, hand), family }),
    [pitches, capo, hand, family],
  );
  const list = useVoicingList(chord, pitches, filters);

  function choose(voicing: Voicing): void {
    if (!chord || !name || !step) return;
    const named = nameOfShape(voicing.frets, pitches, chord) ?? chord;
    const to = named === chord ? name : named.display;
    soundShape(song, voicing);
    selectStep(step.id);
    setLast({ id: step.id, from: name, to, question: 'scope' });
    songActions.chooseShape(song.id, step.id, to, voicing);
  }

  const isOpen =
    step?.pinned &&
    (last?.question !== 'scope' || (step.onlyHere && othersLike(song, step).length > 0));
  return {
    ...{ chord, filters, list, setFamily, choose },
    paging: list.pagingFor(step?.voicing, choose),
    question: (isShown && isOpen && last?.question) || null,
    ask: (question) => setLast(last && { ...last, question }),
  };
}
