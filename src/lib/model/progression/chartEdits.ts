import { hasWords, type Chart } from '../../music';
import type { Progression, Tuning } from '../schema';
import { changeStep, withFields, withSteps, type Edit } from './edit';
import { pairSteps } from './pairSteps';
import { keepChoices } from './pins';
import { fitTitle, UNTITLED } from './progression';
import { revoice } from './setup';
import { newSteps, setBeatsPerBar } from './stepEdits';
import { identityOf } from './steps';
import { tempoOf, withTempo } from './tempo';
import { sungOf } from './words';

function withDetails(song: Progression, { title, capo, tempo, beatsPerBar }: Chart): Progression {
  const timed = withFields(song, {
    name: fitTitle(title ?? '') || song.name,
    capo: capo ?? song.capo,
    beatsPerBar,
  });
  const isKept = tempo === undefined && beatsPerBar === song.beatsPerBar;
  return isKept ? timed : withTempo(timed, tempo ?? tempoOf(song));
}

const tuningOf = (
  song: Progression,
  { pitches = song.pitches }: Chart,
): Pick<Tuning, 'id' | 'pitches'> => ({ id: '', pitches });

export const withNotes = (song: Progression, more: string | undefined): Progression =>
  more ? { ...song, notes: `${song.notes}\n${more}`.trim() } : song;

/**
 * An empty song also takes the chart's tuning, capo, tempo and time, and its title if it has none.
 * So does any song, from a chart that is only details.
 */
export const appendChart =
  (chart: Chart): Edit =>
  (song, hand) => {
    const takesDetails = song.steps.length === 0 || chart.steps.length === 0;
    const title = song.name === UNTITLED || chart.steps.length === 0 ? chart.title : undefined;
    const set = takesDetails
      ? withDetails(
          setBeatsPerBar(chart.beatsPerBar)(revoice(tuningOf(song, chart))(song, hand), hand),
          { ...chart, title },
        )
      : song;
    const noted = withNotes(set, chart.notes);
    const added = newSteps(noted, hand, chart.steps);
    const last = song.steps.at(-1);
    // New words start a line of their own.
    const ended =
      last && hasWords(added) && !last.words?.endsWith('\n')
        ? changeStep(last.id, { words: `${last.words ?? ''}\n` })(noted, hand)
        : noted;
    return withSteps(ended, [...ended.steps, ...added]);
  };

/** Makes the song the chart. A chord that stays, or only moves, keeps its shape and pin. */
export const rewriteChart =
  (chart: Chart): Edit =>
  (song, hand) => {
    const tuned = revoice(tuningOf(song, chart))(song, hand);
    const set = withFields(withDetails(tuned, { ...chart, capo: chart.capo ?? 0 }), {
      notes: chart.notes ?? '',
    });
    const fresh = newSteps(set, hand, chart.steps);
    const [before, after] = [set.steps, fresh].map((steps) =>
      steps.map((step) => ({ ...step, identity: identityOf(step.chordName) })),
    );
    const partners = pairSteps(before, after, set.beatsPerBar);
    const steps = fresh.map((step, at) => {
      const old = set.steps[partners[at]];
      if (!old) return step;
      const { chordName, beats, section } = step;
      return step.pinned
        ? { ...step, id: old.id }
        : withFields(old, { chordName, beats, section, ...sungOf(step) });
    });
    return keepChoices(song, withSteps(set, steps));
  };
