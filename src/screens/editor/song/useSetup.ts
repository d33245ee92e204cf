import { useState } from 'react';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { pinsLost } from '../../../lib/model/song/pins';
import { applySetup, setupOf, type Setup } from '../../../lib/model/song/setup';
import { useHand } from '../../../lib/state/data';
import { tuningAccepted } from '../../../lib/state/songActions';
import { acceptSong } from '../../../lib/state/songEdits';

export type SetupVisit = {
  setup: Setup;
  /** The song as the setup would make it. */
  result: Progression;
  /** How many pins it drops, while the player has yet to agree. Until then the song is not changed. */
  dropping: number;
  change: (setup: Setup) => boolean;
  agree: () => void;
};

/**
 * One visit to a song's setup. Each change is made to the song as it was when the visit began, so
 * stepping there and back leaves it whole. `change` says whether it was made at once.
 */
export function useSetup(
  song: Progression,
  first: (setup: Setup) => Setup = (setup) => setup,
): SetupVisit {
  const hand = useHand();
  const [base] = useState(song);
  const resultOf = (setup: Setup): Progression => {
    const result = applyEdit(applySetup(setup), base, hand);
    return result.pitches === base.pitches ? result : { ...result, ...tuningAccepted() };
  };
  const [visit, setVisit] = useState(() => {
    const setup = first(setupOf(base));
    return { setup, result: resultOf(setup), agreed: 0 };
  });
  const lost = pinsLost(base, visit.result);
  return {
    ...visit,
    dropping: lost > visit.agreed ? lost : 0,
    change(setup) {
      const result = resultOf(setup);
      const isFree = pinsLost(base, result) <= visit.agreed;
      setVisit({ ...visit, setup, result });
      if (isFree) acceptSong(result, 'setup');
      return isFree;
    },
    agree() {
      setVisit({ ...visit, agreed: lost });
      acceptSong(visit.result, 'setup');
    },
  };
}
