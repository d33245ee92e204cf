import { publishedChords, publishedShapeCount } from './chordsDb';
import { identifyFigures, publishedNameFigures } from './naming';
import { progressionFigures } from './progressions';
import { fingerFigures, voicingFigures } from './voicings';

const nameTable = process.argv.at(2);
const figures = [
  ...voicingFigures(),
  ...fingerFigures(),
  ...identifyFigures(),
  ...progressionFigures(),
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
