import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Hand } from '../../../lib/model/hand';
import type { Progression } from '../../../lib/model/schema';
import { applyEdit } from '../../../lib/model/song/applyEdit';
import { choicesLost, type Loss } from '../../../lib/model/song/losses';
import { applySetup, setupOf, type Setup } from '../../../lib/model/song/setup';
import { useData, useHand } from '../../../lib/state/data';
import { tuningAccepted } from '../../../lib/state/songActions';
import { acceptSong } from '../../../lib/state/songEdits';

export type SetupVisit = {
  base: Progression;
  setup: Setup;
  /** The song as the setup would make it. */
  result: Progression;
  /** What it takes, while the player has yet to agree. Until then the song is not changed. */
  losses: Loss[];
  change: (setup: Setup) => boolean;
  agree: () => void;
};

/** `base` is the song that each change is made to, and `agreed` what the player has let go of it. */
type Visit = { base: Progression; setup: Setup; result: Progression; agreed: Loss[]; hand: Hand };

/** The visit that made each stored song, so that it can go on until the song is edited again. */
const visits = new WeakMap<Progression, Visit>();

function unagreed({ base, result, agreed }: Visit): Loss[] {
  const ids = new Set(agreed.map(({ id }) => id));
  return choicesLost(base, result).filter(({ id }) => !ids.has(id));
}

function accept(visit: Visit): void {
  const { base, result } = visit;
  acceptSong(result, 'setup');
  visits.set(useData.getState().opened[base.id]!, { ...visit, agreed: choicesLost(base, result) });
}

/**
 * One visit to a song's setup. Each change is made to the song as it was when the visit began, so
 * going there and back leaves it whole. `change` says whether it was made at once.
 */
export function useSetup(song: Progression, first?: (setup: Setup) => Setup): SetupVisit {
  const hand = useHand();
  function withSetup(visit: Visit, setup: Setup): Visit {
    const result = applyEdit(applySetup(setup), visit.base, hand);
    const isRetuned = result.pitches !== visit.base.pitches;
    return { ...visit, setup, result: isRetuned ? { ...result, ...tuningAccepted() } : result };
  }
  const [visit, setVisit] = useState(() => {
    const earlier = visits.get(song);
    // With other stars or limits, redoing its changes would give the song other shapes.
    const begun =
      earlier && shallow(earlier.hand, hand)
        ? earlier
        : { base: song, setup: setupOf(song), result: song, agreed: [], hand };
    return first ? withSetup(begun, first(begun.setup)) : begun;
  });
  const losses = unagreed(visit);
  return {
    ...visit,
    losses,
    change(setup) {
      const next = withSetup(visit, setup);
      const isFree = unagreed(next).length === 0;
      setVisit(next);
      if (isFree) accept(next);
      return isFree;
    },
    agree() {
      const next = { ...visit, agreed: [...visit.agreed, ...losses] };
      setVisit(next);
      accept(next);
    },
  };
}
