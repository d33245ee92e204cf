import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { FAMILY_NAMES, FamilyGrid } from '../../../components/voicings/FamilyGrid';
import { VoicingPager } from '../../../components/voicings/VoicingPager';
import type { Progression } from '../../../lib/model/schema';
import { chordOf, isMisnamed } from '../../../lib/model/song/chordNames';
import { soundingName } from '../../../lib/model/song/tops';
import { transposeNames, type Step } from '../../../lib/music';
import { useHand } from '../../../lib/state/data';
import { dotted } from '../../../lib/wording';
import { everywhereWarning } from './everywhereWarning';
import { topTrouble } from './topWords';
import type { ShapeChoice } from './useShapeChoice';

type Props = { song: Progression; choice: ShapeChoice };

function troubleWith(step: Step, pitches: readonly number[], canBeVoiced: boolean): string | null {
  const { chordName, voicing } = step;
  if (chordName === null) return 'N.C. is a rest, with no chord to play.';
  if (!voicing) {
    const advice = canBeVoiced
      ? 'Optimize will give it one.'
      : 'A wider stretch or a longer neck in the Filter on Chords may give it one.';
    return `${chordName} has no voicing, so it is silent. ${advice}`;
  }
  if (!isMisnamed(step, pitches)) return null;
  const fault = chordOf(chordName)
    ? `This shape is not ${chordName}`
    : `${chordName} cannot be read as a chord`;
  return `${fault}. It still plays, and Optimize leaves it alone.`;
}

export function StepPager({
  song,
  step,
  choice,
  onOpen,
}: Props & { step: Step; onOpen: () => void }): ReactElement {
  const { pitches, capo } = song;
  const hand = useHand();
  const { chord, list, paging, filters } = choice;
  const { voicing, pinned, onlyHere } = step;
  const named = isMisnamed(step, pitches) ? null : chordOf(step.chordName);
  const trouble = troubleWith(step, pitches, !!list.first) ?? topTrouble(song, step, hand);
  const warning = choice.question === 'scope' && everywhereWarning(song, step, hand);
  const message = [trouble, warning].filter(Boolean).join(' ');
  const sound =
    named && capo !== 0 ? `sounds as ${transposeNames([named.display], capo)[0]}` : undefined;
  return (
    <>
      {chord && voicing && (
        <VoicingPager
          {...{ voicing, named, pitches, paging, onOpen }}
          underCapo={{ sound }}
          remark={dotted(
            filters.family && `among ${FAMILY_NAMES[filters.family]}`,
            pinned && onlyHere && 'only here',
            step.top !== undefined &&
              !trouble &&
              `${soundingName(step.chordName!, step.top, capo)} on top`,
          )}
        />
      )}
      {!!message && <Banner message={message} />}
    </>
  );
}

export function StepGrid({
  song,
  choice,
  onDone,
}: Props & { onDone: () => void }): ReactElement | null {
  const { chord, list, paging, filters, setFamily } = choice;
  function choose(page: number): void {
    paging.onChange(page);
    onDone();
  }
  return (
    chord && (
      <FamilyGrid
        chord={chord}
        pitches={song.pitches}
        voicings={list.voicings}
        index={paging.index}
        onChoose={choose}
        limits={filters}
        family={filters.family}
        onFamily={setFamily}
      />
    )
  );
}
