import { capoLabel } from '../../lib/model/capo';
import {
  differentShapes,
  songKeys,
  labelOf,
  namesOf,
  shapeKey,
} from '../../lib/model/progression/progression';
import { tempoLabel } from '../../lib/model/progression/tempo';
import type { Progression, Step, Tuning } from '../../lib/model/schema';
import { spellTuning, tuningLabel } from '../../lib/model/tunings';
import { numberShapes, timeLabel, type Passage, type Piece } from '../../lib/music';
import { dotted } from '../../lib/wording';
import { barRows, BARS_A_ROW, widthOf, type ChartCell } from '../song/barRows';
import { passagesOf } from '../song/songRows';
import { isRightToLeft, wrapWords } from '../song/wrapWords';
import { ems } from '../text/textWidth';
import { boxHtml, escaped, markedHtml, type PaperSettings } from './page';

/** The song is laid out for this many CSS pixels, which both papers have inside their margins. */
const WIDTH = 660;
const WORDS_EMS = WIDTH / 16 - 1;

type MarkOf = (step: Step) => string;

function barsHtml(bars: ChartCell[][], isLast: boolean, markOf: MarkOf): string {
  const drawn = bars.map((cells) => {
    const cellsHtml = cells.map(
      ({ step, beats, isStart, minWidth, fontSize }) =>
        `<b style="flex-grow: ${beats}; min-width: ${minWidth}px; font-size: ${fontSize}px">${isStart ? markedHtml(labelOf(step), markOf(step)) : '/'}</b>`,
    );
    return `<div class="bar" style="min-width: ${widthOf(cells)}px">${cellsHtml.join('')}</div>`;
  });
  return `<div class="row">${drawn.join('')}<div class="end" style="flex: ${isLast ? BARS_A_ROW - bars.length : 0} 1 0"></div></div>`;
}

function sungHtml(pieces: Piece<Step>[], markOf: MarkOf): string {
  const direction = isRightToLeft(pieces.map(({ text }) => text).join('')) ? 'rtl' : 'ltr';
  const pieceHtml = ({ step, hasChord, text }: Piece<Step>): string =>
    `<span>${hasChord ? `<b>${markedHtml(labelOf(step), markOf(step))}</b>` : ''}${escaped(text || ' ')}</span>`;
  return wrapWords(pieces, (step) => labelOf(step) + markOf(step), WORDS_EMS)
    .map((row) => `<div class="sung" dir="${direction}">${row.map(pieceHtml).join('')}</div>`)
    .join('');
}

/** A row is never split between pages, nor parted from its heading. */
function passageHtml(passage: Passage<Step>, beatsPerBar: number, markOf: MarkOf): string {
  const rows =
    'pieces' in passage
      ? [sungHtml(passage.pieces, markOf)]
      : barRows(passage.steps, { beatsPerBar, width: WIDTH, scale: 1 }, (step) =>
          ems(markOf(step)),
        ).map((bars, at, all) => barsHtml(bars, at === all.length - 1, markOf));
  const heading = passage.section ? `<h2>${escaped(passage.section)}</h2>` : '';
  return rows
    .map(
      (row, at) =>
        `<section${at === 0 && passage.followsGap ? ' class="gap"' : ''}>${at === 0 ? heading : ''}${row}</section>`,
    )
    .join('\n');
}

function factsOf(song: Progression, tunings: Tuning[], leftHanded: boolean): string {
  const { capo, pitches, beatsPerBar } = song;
  const [name, notes] = [tuningLabel(song, tunings), spellTuning(pitches)];
  const keys = songKeys(namesOf(song), capo);
  return dotted(
    `Tuning: ${name === notes ? notes : `${name} (${notes})`}`,
    capoLabel(capo),
    keys && `${capo === 0 ? 'key' : 'sounds in'} ${keys.sounding}`,
    tempoLabel(song),
    timeLabel(beatsPerBar),
    song.swing && 'swing',
    leftHanded && 'left-handed',
  );
}

/** The song as a sheet for paper. A chord's second shape is marked [2]. */
export function songArticle(song: Progression, settings: PaperSettings, tunings: Tuning[]): string {
  const { name, notes, steps, beatsPerBar } = song;
  const numbers = numberShapes(steps, (step) => [step.chordName, shapeKey(step)]);
  // In brackets, or it would read as part of the chord's name.
  const marks = new Map(steps.map((step, at) => [step, numbers[at] > 1 ? `[${numbers[at]}]` : '']));
  const markOf: MarkOf = (step) => marks.get(step)!;
  const boxes = differentShapes(steps).map((step) =>
    boxHtml(labelOf(step), markOf(step), step.voicing, settings),
  );
  const passages = passagesOf(steps, settings.showsWords);
  return `<h1 dir="auto">${escaped(name)}</h1><p>${escaped(factsOf(song, tunings, settings.leftHanded))}</p>
${notes && `<aside>${escaped(notes)}</aside>`}<div>${boxes.join('')}</div>
${passages.map((passage) => passageHtml(passage, beatsPerBar, markOf)).join('\n')}`;
}
