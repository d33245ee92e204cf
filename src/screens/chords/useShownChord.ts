import type { Paging } from '../../components/controls/Pager';
import { useVoicingList, type VoicingList } from '../../components/voicings/useVoicingList';
import type { ShownChord } from '../../lib/model/progression/shownChord';
import { nameOfShape } from '../../lib/model/progression/steps';
import { isSameShape, isSameTuning, type ChordSpec, type Voicing } from '../../lib/music';
import { currentTuning, useData } from '../../lib/state/data';
import { pageTo, useFilters, useLookup } from '../../lib/state/lookup';

export type OnBoard = {
  list: VoicingList;
  voicing: Voicing | undefined;
  /** The chord that the shape is, which an edit can change. Null if it has no name. */
  named: ChordSpec | null;
  paging: Paging;
  /** The shape as it can be starred or added to a song. */
  shown: ShownChord | null;
};

/** The shape on the board. The player's own is shown even if the search lacks it. */
export function useShownChord(pitches: readonly number[]): OnBoard {
  const { chord, chosen, error, capo } = useLookup();
  const tuning = useData(currentTuning);
  const list = useVoicingList(chord, pitches, useFilters());
  const choice =
    chosen && chosen.chord === chord?.display && isSameTuning(chosen.pitches, pitches)
      ? chosen
      : null;
  const listed = list.voicings?.find(({ frets }) => isSameShape(frets, choice?.voicing.frets));
  const kept =
    choice?.ownFingers && (choice.isOwn || listed)
      ? choice.voicing
      : (listed ?? (choice?.isOwn || !list.voicings ? choice?.voicing : undefined));
  const voicing = kept ?? list.first;
  const named = kept && chord ? nameOfShape(kept.frets, pitches, chord) : chord;
  return {
    list,
    voicing,
    named,
    paging: list.pagingFor(voicing, pageTo),
    shown:
      named && voicing && !error
        ? {
            name: named.display,
            voicing,
            pitches: tuning.pitches,
            capo,
            isChosen: !!kept,
            ownFingers: !!kept && !!choice?.ownFingers,
          }
        : null,
  };
}
