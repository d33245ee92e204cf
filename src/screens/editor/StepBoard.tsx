import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Fretboard } from '../../components/fretboard/Fretboard';
import { BoardWith } from '../../components/Screen';
import { useRoom } from '../../components/useRoom';
import { VoicingPager } from '../../components/VoicingPager';
import { strum } from '../../lib/audio/phrases';
import { audition } from '../../lib/audio/player';
import { aboveCapo, withCapo } from '../../lib/model/capo';
import { othersLike, spreadShape, type Reach } from '../../lib/model/progression/shapeEdits';
import { changeStep } from '../../lib/model/progression/stepEdits';
import { chordOf, firstVoicing, isMisnamed, nameOfShape } from '../../lib/model/progression/steps';
import type { Progression, Step } from '../../lib/model/schema';
import {
  familyFor,
  findVoicings,
  isSameShape,
  soundingPitches,
  transposeNames,
  voicingOf,
  type Family,
  type Voicing,
} from '../../lib/music';
import { useData } from '../../lib/state/data';
import { useLookup } from '../../lib/state/lookup';
import { editSong } from '../../lib/state/songEdits';
import { CARDS_PADDING } from './StepCards';
import { StepPrompt } from './StepPrompt';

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

type Props = {
  song: Progression;
  step: Step;
  coming?: Step;
  cards: ReactNode;
  onTouch: (stepId: string) => void;
};

/** A step on the full fretboard. Paging or tapping overrides it, and pins any shape but voicing 1. */
export function StepBoard({ song, step, coming, cards, onTouch }: Props): ReactElement {
  const { id, pitches, capo } = song;
  const { isSideways, isCramped } = useRoom();
  const [chosenId, setChosenId] = useState<string>();
  const settings = useData((data) => data.settings);
  const labelGhosts = useLookup((lookup) => lookup.labelGhosts);
  const { leftHanded, labelMode } = settings;
  const { maxFret, maxStretch } = aboveCapo(settings, capo);
  const { chordName, voicing } = step;

  // Tapping can rename the step, but the ghosts stay those of the chord that it began as.
  const [renamed, setRenamed] = useState<{ id: string; from: string; to: string }>();
  const usualName = renamed?.id === step.id && renamed.to === chordName ? renamed.from : chordName;
  const chord = useMemo(() => chordOf(usualName), [usualName]);
  const [chosenFamily, onFamily] = useState<Family | null>(null);
  const family = familyFor(chord, chosenFamily);
  const voicings = useMemo(
    () => (chord ? findVoicings(chord, pitches, { maxFret, maxStretch, family }) : []),
    [chord, pitches, maxFret, maxStretch, family],
  );

  function choose(chosen: Voicing): void {
    if (!chord || !usualName) return;
    const named = nameOfShape(chosen.frets, pitches, chord) ?? chord;
    const name = named === chord ? usualName : named.display;
    const pinned = !isSameShape(
      chosen.frets,
      firstVoicing(name, pitches, { maxFret, maxStretch })?.frets,
    );
    audition(strum(soundingPitches(chosen.frets, withCapo(pitches, capo)), settings.strumMs));
    onTouch(step.id);
    setChosenId(step.id);
    setRenamed({ id: step.id, from: usualName, to: name });
    editSong(
      id,
      changeStep(step.id, { chordName: name, voicing: chosen, pinned }),
      `shape ${step.id}`,
    );
  }

  function spread(reach: Reach): void {
    editSong(id, spreadShape(step.id, reach));
    setChosenId(undefined);
  }

  const paging = {
    index: voicings.findIndex(({ frets }) => isSameShape(frets, voicing?.frets)),
    count: voicings.length,
    onChange: (page: number) => choose(voicings[page]),
  };
  const named = isMisnamed(step, pitches) ? null : chordOf(chordName);
  const trouble = troubleWith(step, pitches, voicings.length > 0);

  const isAsking = !coming && chosenId === step.id && othersLike(song, step).length > 0;
  const prompt = <StepPrompt {...{ step, coming }} onSpread={isAsking ? spread : undefined} />;
  // The prompt's room is kept from the start, or the pager would move from under the finger. A small
  // phone has none to keep, so there it takes the place of the cards.
  const lacksRoom = isCramped && !isSideways;

  return (
    <>
      {lacksRoom && isAsking ? (
        <View style={{ paddingVertical: CARDS_PADDING }}>{prompt}</View>
      ) : (
        cards
      )}
      <BoardWith
        board={
          <Fretboard
            {...{ pitches, leftHanded, maxFret, capo, labelMode, paging }}
            shape={voicing}
            chord={named ?? chord}
            tones={chord}
            isCrowded
            coming={coming?.voicing}
            ghosts={coming ? undefined : labelGhosts ? 'labelled' : 'plain'}
            onEdit={chord ? (frets) => choose(voicingOf(frets)) : undefined}
          />
        }
      >
        {trouble && <Banner message={trouble} />}
        {chord && voicing && (
          <VoicingPager
            {...{ chord, voicings, voicing, named, pitches, leftHanded, paging, family, onFamily }}
            isBeside={isSideways}
            underCapo={
              named && capo !== 0
                ? `sounds as ${transposeNames([named.display], capo)[0]}`
                : undefined
            }
          />
        )}
        {!lacksRoom && prompt}
      </BoardWith>
    </>
  );
}
