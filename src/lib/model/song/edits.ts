// Every way to change a song. The editor's actions are made from this list, and so is the test that
// each changes only what it is aimed at.

export { duplicateChord, moveChord, removeChord, setBeats } from './chordEdits';
export { rename, setPattern, setScrollSpeed, setStrum, setSwing, setTempo } from './detailEdits';
export { enterText } from './entry';
export { chooseShape, pin, setFingers, setScope, unpin } from './pins';
export {
  detachPass,
  movePass,
  nameSectionAt,
  removePass,
  renameSection,
  repeatPass,
} from './sectionEdits';
export { applySetup } from './setup';
export { appendShown } from './shownChord';
export { simplify } from './simplify';
export { optimize, restyle } from './solver';
export { setTop } from './tops';
export { moveToSyllable, placeChord, renameChord } from './wordEdits';
