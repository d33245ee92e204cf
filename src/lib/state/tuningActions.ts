import type { AppData } from '../model/appData';
import { newId } from '../model/ids';
import { tidyName } from '../model/names';
import { starsAfterRetuning } from '../model/retune';
import type { Settings, Tuning } from '../model/schema';
import { tuningsFor } from '../model/tunings';
import { edit } from './data';

function withTuning(settings: Settings, tuningId: string): Settings {
  const earlier = new Set([settings.tuningId, ...settings.earlierTuningIds]);
  earlier.delete(tuningId);
  return { ...settings, tuningId, earlierTuningIds: [...earlier] };
}

export const chooseTuning = (id: string): Promise<boolean> =>
  edit(({ settings }) => ({ settings: withTuning(settings, id) }));

/** The tuning last used with this many strings, or else their Standard. */
function lastTuningWith(count: number, { settings, tunings }: AppData): string {
  const ids = tuningsFor(count, tunings).map(({ id }) => id);
  return [settings.tuningId, ...settings.earlierTuningIds].find((id) => ids.includes(id)) ?? ids[0];
}

export const chooseStringCount = (count: number): Promise<boolean> =>
  edit((data) => ({ settings: withTuning(data.settings, lastTuningWith(count, data)) }));

/** Adds a tuning and switches to it. */
export function addTuning(name: string, pitches: readonly number[]): Promise<boolean> {
  const tuning = { id: newId(), name: tidyName(name), pitches };
  return edit(({ settings, tunings }) => ({
    tunings: [...tunings, tuning],
    settings: withTuning(settings, tuning.id),
  }));
}

export function changeTuning(
  old: Tuning,
  name: string,
  pitches: readonly number[],
): Promise<boolean> {
  const changed = { id: old.id, name: tidyName(name), pitches };
  return edit((data) => ({
    tunings: data.tunings.map((tuning) => (tuning.id === old.id ? changed : tuning)),
    stars: starsAfterRetuning(data, old, pitches).stars,
  }));
}

/** If it is in use, the guitar goes back to the Standard for its strings. */
export function deleteTuning(gone: Tuning): Promise<boolean> {
  const [standard] = tuningsFor(gone.pitches.length, []);
  return edit(({ settings, tunings, stars }) => ({
    tunings: tunings.filter(({ id }) => id !== gone.id),
    stars: starsAfterRetuning({ stars, tunings }, gone).stars,
    settings: settings.tuningId === gone.id ? withTuning(settings, standard.id) : settings,
  }));
}
