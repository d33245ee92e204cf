import { strokeMarks, strokesOf } from '../../lib/audio/patterns';
import { capoLabel } from '../../lib/model/capo';
import type { Progression, Tuning } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import { songKeys } from '../../lib/model/song/keys';
import { differentShapes, shapeKey } from '../../lib/model/song/shapes';
import { tempoLabel } from '../../lib/model/song/tempo';
import { spellTuning, tuningLabel } from '../../lib/model/tunings';
import {
  chordsIn,
  countAt,
  numberShapes,
  passesOf,
  stepsOf,
  timeLabel,
  type Chord,
  type Piece,
} from '../../lib/music';
import { dotted } from '../../lib/wording';
import { BARS_A_ROW, widthOf, type ChartCell } from '../song/barRows';
import type { Content } from '../song/lineLayout';
import { passRows, shownNotes, type PlacedRow } from '../song/songRows';
import { nameOf } from '../song/stepLooks';
import { boxHtml, escaped, markedHtml, type PaperSettings } from './page';

/** The song is laid out for this many CSS pixels, which both papers have inside their margins. */
const WIDTH = 660;

type MarkOf = (chord: Chord) => string;

function barsHtml(bars: ChartCell[][], isLast: boolean, markOf: MarkOf): string {
  const drawn = bars.map((cells) => {
    const cellsHtml = cells.map(
      ({ chord, text, beats, offset, minWidth, fontSize }) =>
        `<b style="flex-grow: ${beats}; min-width: ${minWidth}px; font-size: ${fontSize}px">${markedHtml(text, offset === 0 ? markOf(chord) : '')}</b>`,
    );
    return `<div class="bar" style="min-width: ${widthOf(cells)}px">${cellsHtml.join('')}</div>`;
  });
  return `<div class="row">${drawn.join('')}<div class="end" style="flex: ${isLast ? BARS_A_ROW - bars.length : 0} 1 0"></div></div>`;
}

const pieceHtml = ({ chord, text }: Piece, markOf: MarkOf): string =>
  `<span>${chord ? `<b>${markedHtml(nameOf(chord), markOf(chord))}</b>` : ''}${escaped(text || ' ')}</span>`;

function contentHtml(content: Content, markOf: MarkOf): string {
  switch (content.kind) {
    case 'bars':
      return barsHtml(content.bars, content.isLast, markOf);
    case 'sung':
      return `<div class="sung" dir="${content.isRightToLeft ? 'rtl' : 'ltr'}">${content.pieces.map((piece) => pieceHtml(piece, markOf)).join('')}</div>`;
    case 'tab':
      // HTML drops a line end that opens a <pre>, so a blank first row needs this one before it.
      return `<pre dir="ltr">\n${escaped(content.staff.join('\n'))}</pre>`;
    case 'empty':
      return '';
    default:
      return `<div class="cue" dir="auto">${escaped(content.text)}</div>`;
  }
}

/** A row or a sung line is never split between pages, nor parted from its heading. */
function rowsHtml(rows: PlacedRow[], markOf: MarkOf): string {
  const parts: string[] = [];
  for (const { content, heading, followsGap } of rows) {
    const html = contentHtml(content, markOf);
    if (content.kind === 'sung' && content.isIndented) parts[parts.length - 1] += html;
    else if (heading) parts.push(`<section><h2>${escaped(heading)}</h2>${html}`);
    else parts.push(`<section${followsGap ? ' class="gap"' : ''}>${html}`);
  }
  return parts.map((part) => `${part}</section>`).join('\n');
}

function factsOf(song: Progression, tunings: Tuning[], leftHanded: boolean): string {
  const { capo, pitches, beatsPerBar } = song;
  const [name, notes] = [tuningLabel(song, tunings), spellTuning(pitches)];
  const keys = songKeys(song);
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

/** The player's own strum, under its counts. */
function strumHtml(song: Progression): string {
  if (song.pattern !== 'own') return '';
  const strokes = strokeMarks(strokesOf(song)).map(
    (mark, pulse) => `<span>${escaped(countAt(pulse))}<b>${mark}</b></span>`,
  );
  return `<div class="strum"><h2>Strum</h2>${strokes.join('')}</div>`;
}

/** The song as a sheet for paper. A chord's second shape is marked [2]. */
export function songArticle(song: Progression, settings: PaperSettings, tunings: Tuning[]): string {
  const { name, artist } = song;
  const notes = shownNotes(song);
  const steps = stepsOf(song);
  const numbers = numberShapes(steps, (step) => [step.chordName, shapeKey(step)]);
  // In brackets, or it would read as part of the chord's name.
  const marks = numbers.map((number) => (number > 1 ? `[${number}]` : ''));
  const played = passesOf(song).flatMap(({ section }) => section.lines.flatMap(chordsIn));
  const positions = new Map(played.map((chord, position) => [chord, position]));
  const markOf: MarkOf = (chord) => marks[positions.get(chord)!];
  const boxes = differentShapes(steps).map((step) =>
    boxHtml(labelOf(step), marks[step.position], step.voicing, settings),
  );
  const rows = passRows(song, { width: WIDTH, scale: 1, showsWords: settings.showsWords, markOf });
  return `<h1 dir="auto">${escaped(name)}</h1>${artist && `<address dir="auto">${escaped(artist)}</address>`}
<p>${escaped(factsOf(song, tunings, settings.leftHanded))}</p>
${strumHtml(song)}${notes && `<aside>${escaped(notes)}</aside>`}<div>${boxes.join('')}</div>
${rowsHtml(rows, markOf)}`;
}
