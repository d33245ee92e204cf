import { parseArgs } from 'node:util';
import { publishedChords, publishedShapeCount } from './chordsDb';
import type { Figure } from './figure';
import { looseSheetFigures } from './looseSheets';
import { identifyFigures, publishedNameFigures } from './naming';
import { nextChordFigures } from './nextChord';
import { playedShapeFigures } from './playedShapes';
import { playedSongFigures } from './playedSongs';
import { progressionFigures } from './progressions';
import { shapeRuleFigures } from './shapeRules';
import { songFigures } from './songs';
import { fingerFigures, voicingFigures } from './voicings';

const {
  names: nameTable,
  songs: songFolder,
  sheets: sheetFolder,
} = parseArgs({
  options: { names: { type: 'string' }, songs: { type: 'string' }, sheets: { type: 'string' } },
}).values;

const readingFigures = (folder: string): Figure[] => [
  ...songFigures(folder),
  ...looseSheetFigures(folder),
];

function allFigures(): Figure[] {
  const usable = publishedChords.flatMap(({ shapes }) => shapes).length;
  console.log(
    `chords-db: ${usable} of its ${publishedShapeCount} shapes have the notes of their name`,
  );
  return [
    ...voicingFigures(),
    ...fingerFigures(),
    ...identifyFigures(),
    ...progressionFigures(),
    ...(songFolder
      ? [
          ...readingFigures(songFolder),
          ...nextChordFigures(songFolder),
          ...playedShapeFigures(songFolder),
          ...playedSongFigures(songFolder),
          ...shapeRuleFigures(songFolder),
        ]
      : []),
    ...(nameTable ? publishedNameFigures(nameTable) : []),
  ];
}

const figures = sheetFolder ? readingFigures(sheetFolder) : allFigures();
for (const { label, value, target, text } of figures) {
  console.log(`${value >= target ? 'ok    ' : 'MISSED'} ${label}: ${text}`);
  if (value < target) process.exitCode = 1;
}
