import { strokeMarks, strokesOf } from '../../lib/audio/patterns';
import { capoLabel } from '../../lib/model/capo';
import type { Progression, Tuning } from '../../lib/model/schema';
import { labelOf } from '../../lib/model/song/chordNames';
import { songKeys } from '../../lib/model/song/keys';
import { notesUnderKey } from '../../lib/model/song/movedNotes';
import { differentShapes, shapeKey } from '../../lib/model/song/shapes';
import { tempoLabel } from '../../lib/model/song/tempo';
import { spellTuning, tuningLabel } from '../../lib/model/tunings';
import { countAt, hasWords, stepsOf, timeLabel } from '../../lib/music';
import { dotted } from '../../lib/wording';
import { widthOf, type BarsRow } from '../song/barRows';
import { TEXT_SIZES, textRows, type Content, type SungPiece } from '../song/lineLayout';
import { markerOf, shapeMarks } from '../song/shapeMarks';
import { passRows, shownNotes, type PlacedRow } from '../song/songRows';
import { nameOf } from '../song/stepLooks';
import { WORD_SIZE } from '../song/wrapWords';
import { ems } from '../text/textWidth';
import { cutPages, joined, type Block } from './cutPages';
import { forReader } from './forReader';
import { boxHtml, boxRoom, escaped, markedHtml, WIDTH, type PaperSettings } from './page';

/** After a column, where it also takes up a printer's wider font. */
const GUTTER = 20;
/** A singer reads from further away. */
const SINGER_SCALE = 1.25;
/** Still 11 points for the words. */
const SMALLER = 0.85;
/** A verse up to this height is kept in one column. */
const TALLEST_KEPT = 260;

/** A slash for each beat that starts in a cell, which itself starts `from` beats into its bar. */
function slashesHtml(from: number, beats: number): string {
  const end = from + beats;
  let html = from % 1 ? '<i style="flex: 0.5"></i>' : '';
  for (let beat = Math.ceil(from); beat < end; beat++)
    html += end - beat < 1 ? '<i style="flex: 0.5">/</i>' : '<i>/</i>';
  return html;
}

function barsHtml({ bars, blanks }: BarsRow): string {
  const drawn = bars.map((cells) => {
    let used = 0;
    const cellsHtml = cells.map(({ text, mark, beats, offset, minWidth, fontSize }) => {
      const slashes = slashesHtml(used, beats);
      used += beats;
      return `<div style="flex-grow: ${beats}; min-width: ${minWidth}px"><b style="font-size: ${fontSize}px">${offset === 0 ? markedHtml(text, mark) : ''}</b><span class="beats">${slashes}</span></div>`;
    });
    return `<div class="bar" style="min-width: ${widthOf(cells)}px">${cellsHtml.join('')}</div>`;
  });
  return `<div class="row">${drawn.join('')}<div class="end" style="flex: ${blanks} 1 0"></div></div>`;
}

const pieceHtml = ({ chord, text, mark, hyphen }: SungPiece): string =>
  `<span>${chord ? `<b>${markedHtml(nameOf(chord), mark)}</b>` : ''}${escaped(text + hyphen || ' ')}</span>`;

function contentBlock(content: Content, scale: number): Block {
  switch (content.kind) {
    case 'bars':
      return { html: barsHtml(content), height: 44 };
    case 'sung': {
      const height = Math.ceil((content.hasChords ? 40 : 21) * scale);
      const pieces = content.pieces.map(pieceHtml);
      return {
        html: `<div class="sung${content.isIndented ? ' indented' : ''}" dir="${content.isRightToLeft ? 'rtl' : 'ltr'}" style="height: ${height}px; font-size: ${WORD_SIZE * scale}px">${pieces.join('')}</div>`,
        height,
      };
    }
    case 'tab':
      return {
        // HTML drops a line end that opens a <pre>, so a blank first row needs this one before it.
        html: `<pre dir="ltr" style="font-size: ${TEXT_SIZES.tab * scale}px">\n${escaped(content.staff.join('\n'))}</pre>`,
        height: 15 * content.staff.length + 16,
      };
    case 'empty':
      return joined([]);
    case 'note':
      return { html: `<aside dir="auto">${escaped(content.text)}</aside>`, height: 18 };
    default:
      return {
        html: `<div class="cue" dir="auto" style="font-size: ${TEXT_SIZES.cue * scale}px">${escaped(content.text)}</div>`,
        height: 22,
      };
  }
}

/** Type size, line height and the room around, for the text that the printer wraps. */
const TEXTS = { h1: [26, 32, 0], address: [16, 20, 0], p: [14, 18, 16], h2: [14, 18, 8] };

function textBlock(
  tag: keyof typeof TEXTS,
  text: string,
  width = WIDTH,
  size = TEXTS[tag][0],
): Block {
  const [usual, usualLine, around] = TEXTS[tag];
  const line = Math.ceil((usualLine * size) / usual);
  // A tenth of each line is allowed for the word that does not fit on it.
  const lines = Math.ceil((ems(text) * size) / (0.9 * width));
  const style = size === usual ? '' : ` style="font-size: ${size}px; line-height: ${line}px"`;
  return {
    html: `<${tag} dir="auto"${style}>${escaped(text)}</${tag}>`,
    height: lines * line + around,
  };
}

/** A block for each verse, or for each line of a tall one. A heading stays with its first line. */
function rowBlocks(rows: PlacedRow[], width: number, scale: number): Block[] {
  // In the singer's larger type, a heading is as large as the words.
  const headingSize = scale > 1 ? WORD_SIZE * scale : undefined;
  const verses: Block[][] = [];
  for (const { content, heading, followsGap } of rows) {
    if (heading || followsGap || verses.length === 0) verses.push([]);
    const lines = verses.at(-1)!;
    const before: Block[] = [];
    if (heading) before.push(textBlock('h2', heading, width, headingSize));
    else if (followsGap) before.push({ html: '<div class="gap"></div>', height: 12 });
    else if (content.kind === 'sung' && content.isIndented) before.push(lines.pop()!);
    lines.push(joined([...before, contentBlock(content, scale)]));
  }
  return verses
    .flatMap((lines) => (joined(lines).height > TALLEST_KEPT ? lines : joined(lines)))
    .map(({ html, height }) => ({ html: `<section>${html}</section>`, height }));
}

function factsOf(song: Progression, tunings: Tuning[], settings: PaperSettings): string {
  if (settings.reader === 'singer') return hasWords(song) ? '' : 'No words to sing';
  const { capo, pitches, beatsPerBar } = song;
  const keys = songKeys(song);
  const time = dotted(tempoLabel(song), timeLabel(beatsPerBar), song.swing && 'swing');
  if (settings.reader === 'band')
    return dotted('Concert pitch', keys && `key ${keys.sounding}`, time);
  const [name, notes] = [tuningLabel(song, tunings), spellTuning(pitches)];
  return dotted(
    `Tuning: ${name === notes ? notes : `${name} (${notes})`}`,
    capoLabel(capo),
    keys && `${capo === 0 ? 'key' : 'sounds in'} ${keys.sounding}`,
    time,
    settings.leftHanded && 'left-handed',
  );
}

/** The strum or picking pattern, under its counts. */
function strumBlocks(song: Progression): Block[] {
  if (song.pattern === 'chord') return [];
  const strokes = strokeMarks(strokesOf(song)).map(
    (mark, pulse) => `<span>${escaped(countAt(pulse))}<b>${mark}</b></span>`,
  );
  const name = song.pattern === 'picking' ? 'Picking' : 'Strum';
  return [{ html: `<div class="strum"><h2>${name}</h2>${strokes.join('')}</div>`, height: 48 }];
}

/** Rows of boxes, one for each different shape. */
function boxBlocks(
  song: Progression,
  marks: Map<string, string>,
  settings: PaperSettings,
): Block[] {
  const drawn = differentShapes(stepsOf(song)).map((step) =>
    boxHtml(labelOf(step), marks.get(shapeKey(step)) ?? '', step.voicing, settings),
  );
  const { width, height } = boxRoom(settings);
  const across = Math.floor(WIDTH / width);
  return drawn.flatMap((_, at) =>
    at % across ? [] : { html: `<div>${drawn.slice(at, at + across).join('')}</div>`, height },
  );
}

/** The song's pages for one reader. They have two columns, or smaller type, where that saves a page. */
export function songArticle(song: Progression, settings: PaperSettings, tunings: Tuning[]): string {
  const { name, artist, beatsPerBar } = song;
  const { reader, paper, showsWords } = settings;
  const scale = reader === 'singer' ? SINGER_SCALE : 1;
  const marks = shapeMarks(song);
  const markOf = reader === 'guitar' ? markerOf(song, marks) : undefined;
  const shown = reader === 'singer' ? '' : shownNotes({ ...song, notes: notesUnderKey(song) });
  const notes = shown.match(/.+/g) ?? [];
  const top = [
    textBlock('h1', name),
    ...(artist ? [textBlock('address', artist)] : []),
    textBlock('p', factsOf(song, tunings, settings)),
    ...(reader === 'guitar' ? strumBlocks(song) : []),
    ...notes
      .flatMap((line) => textRows('note', line, { width: WIDTH - GUTTER, scale, beatsPerBar }))
      .map((content) => contentBlock(content, scale)),
    ...(reader === 'guitar' ? boxBlocks(song, marks, settings) : []),
  ];
  const printed = forReader(song, reader);
  function pagesIn(columns: number, size: number): string[] {
    const width = WIDTH / columns - GUTTER;
    const rows = passRows(printed, { width, scale: size, showsWords, markOf, hasSlashes: true });
    return cutPages(name, top, rowBlocks(rows, width, size), columns, paper);
  }
  let fewest = pagesIn(1, scale);
  for (const [columns, size] of [
    [1, SMALLER],
    [2, 1],
    [2, SMALLER],
  ]) {
    const pages = fewest.length > 1 ? pagesIn(columns, size * scale) : fewest;
    if (pages.length < fewest.length) fewest = pages;
  }
  return fewest.join('\n');
}
