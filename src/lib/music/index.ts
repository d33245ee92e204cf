export { fingerShape } from './fingers';
export { bassOf, soundsChord, spelledLike, toneAt, withPlainNotes } from './names/chord';
export { parseChord } from './names/parseChord';
export { octaveOf, pitchClass, pitchName, plainNoteName, spellTogether } from './notes';
export {
  bassString,
  formatShape,
  isPlayable,
  isSameShape,
  MAX_SPAN,
  soundingPitches,
  voicingOf,
} from './shapes';
export * from './types';
export { bestVoicings, DEFAULT_FILTERS, findVoicings } from './voicings/findVoicings';
export { identifyShape, type IdentifyMatch } from './identify/identifyShape';
export { optimizeVoicings } from './optimize/optimizeVoicings';
export { effortOf, hardestChanges, type Effort } from './optimize/effort';
export { countLine, describeTransition, fingerLine, gripOf, type Transition } from './transition';
export { relaxLimits, type HandLimits } from './voicings/relax';
export { chordKey } from './names/print';
export { intoBars, type Cell, type ChartBar } from './charts/bars';
export * from './charts/chart';
export { readChart, type ChartResult } from './charts/readChart';
export { writeChart } from './charts/writeChart';
export { numberShapes, writeChordPro } from './charts/writeChordPro';
export { CAPO_RANGE, suggestCapos } from './key/capo';
export { findKey, keyName, moveKey, type Key } from './key/findKey';
export { transposeNames } from './key/transpose';
export { describeVoicing } from './voicings/describe';
export { familiesOf, familyFor, isInFamily } from './voicings/families';
