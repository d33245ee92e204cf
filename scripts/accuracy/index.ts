import { parseArgs } from 'node:util';
import { publishedChords, publishedShapeCount } from './chordsDb';
import { identifyFigures, publishedNameFigures } from './naming';
import { playedShapeFigures } from './playedShapes';
import { playedSongFigures } from './playedSongs';
import { progressionFigures } from './progressions';
import { songFigures } from './songs';
import { fingerFigures, voicingFigures } from './voicings';

const { names: nameTable, songs: songFolder } = parseArgs({
  options: { names: { type: 'string' }, songs: { type: 'string' } },
}).values;
const figures = [
  ...voicingFigures(),
  ...fingerFigures(),
  ...identifyFigures(),
  ...progressionFigures(),
  ...(songFolder
    ? [
        ...songFigures(songFolder),
        ...playedShapeFigures(songFolder),
        ...playedSongFigures(songFolder),
      ]
    : []),
  ...(nameTable ? publishedNameFigures(nameTable) : []),
];

const usable = publishedChords.flatMap(({ shapes }) => shapes).length;
console.log(
  `chords-db: ${usable} of its ${publishedShapeCount} shapes have the notes of their name`,
);
for (const { label, value, target, text } of figures) {
  console.log(`${value >= target ? 'ok    ' : 'MISSED'} ${label}: ${text}`);
  if (value < target) process.exitCode = 1;
}
