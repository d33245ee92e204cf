import { useMemo } from 'react';
import type { Paging } from '../../components/controls/Pager';
import { useVoicingList, type VoicingList } from '../../components/voicings/useVoicingList';
import { aboveCapo } from '../../lib/model/capo';
import { answerTo, checkRequest, filtersOf, type Answer, type Fault } from '../../lib/model/lookup';
import type { ChordSpec, Filters } from '../../lib/music';
import { useHand } from '../../lib/state/data';
import { pageTo, useGuitar, useLookup } from '../../lib/state/lookup';

export type OnBoard = Answer & {
  /** The chord whose voicings are listed. */
  chord: ChordSpec | null;
  fault: Fault | null;
  filters: Filters;
  /** The frets that lie above the capo. */
  neckLength: number;
  list: VoicingList;
  paging: Paging;
};

/** The name, the board, the count and what Add stores, all from one request so that they agree. */
export function useShownChord(): OnBoard {
  const { request, narrowing } = useLookup();
  const guitar = useGuitar();
  const hand = useHand();
  const checked = useMemo(
    () => checkRequest(request, guitar.openStrings, hand),
    [request, guitar, hand],
  );
  const { chord, fault } = checked;
  const filters = useMemo(
    () => filtersOf(narrowing, chord, guitar, hand),
    [narrowing, chord, guitar, hand],
  );
  const list = useVoicingList(chord, guitar.openStrings, filters);
  const answer = answerTo(checked, guitar, filters, list.first);
  return {
    ...answer,
    ...{ chord, fault, filters, list },
    neckLength: aboveCapo(hand, guitar.capo).maxFret,
    paging: list.pagingFor(answer.voicing, pageTo),
  };
}
