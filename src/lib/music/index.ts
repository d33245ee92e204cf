export { fingerName, FINGERS, fingerShape, THUMB } from './fingers';
export { bassOf, soundsChord, spelledLike, toneAt, withPlainNotes } from './names/chord';
export { parseChord } from './names/parseChord';
export { octaveOf, pitchClass, pitchName, plainNoteName, spellTogether } from './notes';
export {
  bassString,
  fingeringRemark,
  formatShape,
  hasWideBarre,
  spanOf,
  isSameShape,
  MAX_SPAN,
  parseShape,
  slid,
  soundingPitches,
  voicingOf,
  withFingers,
} from './shapes';
export * from './types';
export { bestVoicings, familiesOf, findVoicings } from './voicings/findVoicings';
export { DEFAULT_FILTERS } from './voicings/query';
export { identifyShape, type IdentifyMatch } from './identify/identifyShape';
export { optimizeVoicings } from './optimize/optimizeVoicings';
export { hardestChanges } from './optimize/effort';
export { countLine, describeTransition, fingerLine, placeOf, type Transition } from './transition';
export { relaxLimits, type HandLimits } from './voicings/relax';
export { chordKey } from './names/print';
export * from './song/bars';
export * from './song/body';
export * from './song/limits';
export * from './song/lines';
export * from './song/steps';
export * from './charts/chart';
export { numberShapes } from './charts/defineShapes';
export type { ListedLine } from './charts/read/listLines';
export { NOTATIONS, type Notation } from './charts/read/notation';
export {
  hasDoubt,
  needsBrackets,
  readChart,
  readSheet,
  type ChartResult,
  type ReadSheet,
  type SheetResult,
} from './charts/read/readSheet';
export { OVERRULES, type LineKind, type LineMemory, type Overrule } from './charts/read/sheetLine';
export { splitSongs, unescaped } from './charts/read/text';
export { writeDirective } from './charts/writeLines';
export { BUILT_IN_TUNINGS, isSameTuning, soundsSameIn } from './tunings';
export { countAt, fitStrum, writeStrum } from './charts/strum';
export { asCopied } from './charts/copiedText';
export { writeChart } from './charts/writeChart';
export { writeChordPro } from './charts/writeChordPro';
export { CAPO_RANGE, suggestCapos } from './key/capo';
export { HARDNESS, hardnessOf, ringingName, standIns } from './key/simplify';
export { cellOf, FIRST_KEY, numeralOf, offerChords } from './key/offerChords';
export {
  borrowedChords,
  chordsOfKey,
  findKey,
  keyAsWritten,
  keyName,
  moveKey,
  scaleOf,
  tonicName,
  type Key,
} from './key/findKey';
export { chordsInstead, type Reason } from './key/instead';
export { fitterFor, fitToKnown, reduceChords, type Fit, type Reduced } from './key/fitToKnown';
export { transposeNames } from './key/transpose';
export { fitsFilters, starredVoicing } from './voicings/mine';
export { chordWithNote, hasNote, pitchNameIn, richerChords, topOf } from './voicings/topNotes';
export { describeVoicing } from './voicings/describe';
export { familyFor, isInFamily } from './voicings/families';
export { fitsStyle, leadsVoices, startsFromFirst } from './optimize/styles';
