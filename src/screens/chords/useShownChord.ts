import { useMemo } from 'react';
import type { Paging } from '../../components/controls/Pager';
import { useVoicingList, type VoicingList } from '../../components/voicings/useVoicingList';
import { aboveCapo } from '../../lib/model/capo';
import {
  answerTo,
  checkRequest,
  filtersOf,
  type Answer,
  type Fault,
  type Narrowing,
} from '../../lib/model/lookup';
import type { ChordSpec, Filters } from '../../lib/music';
import { useHand } from '../../lib/state/data';
import { pageTo, useGuitar, useLookup } from '../../lib/state/lookup';

/** What was asked for, and the shape that answers it. It stays the same when the list arrives. */
export type Asked = Answer & {
  /** The chord whose voicings are listed. */
  chord: ChordSpec | null;
  fault: Fault | null;
  narrowing: Narrowing;
  filters: Filters;
  /** The frets that lie above the capo. */
  neckLength: number;
};

export type OnBoard = Asked & { asked: Asked; list: VoicingList; paging: Paging };

/** The name, the board, the count and what Add stores, all from one request so that they agree. */
export function useShownChord(): OnBoard {
  const request = useLookup((lookup) => lookup.request);
  const narrowing = useLookup((lookup) => lookup.narrowing);
  const guitar = useGuitar();
  const hand = useHand();
  const checked = useMemo(
    () => checkRequest(request, guitar.openStrings, hand),
    [request, guitar, hand],
  );
  const { chord } = checked;
  const filters = useMemo(
    () => filtersOf(narrowing, chord, guitar, hand),
    [narrowing, chord, guitar, hand],
  );
  const list = useVoicingList(chord, guitar.openStrings, filters);
  const asked = useMemo(
    () => ({
      ...answerTo(checked, guitar, filters, list.first),
      ...{ chord: checked.chord, fault: checked.fault, narrowing, filters },
      neckLength: aboveCapo(hand, guitar.capo).maxFret,
    }),
    [checked, guitar, hand, narrowing, filters, list.first],
  );
  return useMemo(
    () => ({ ...asked, asked, list, paging: list.pagingFor(asked.voicing, pageTo) }),
    [asked, list],
  );
}
