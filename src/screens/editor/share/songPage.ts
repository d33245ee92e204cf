import { BOX, boxNameSize, drawBox, NUMBER_STROKE } from '../../../components/fretboard/boxDrawing';
import { PAGE_MARGIN, PAPER_SIZES, type Printable } from '../../../lib/files/shared';
import { capoLabel } from '../../../lib/model/capo';
import { differentShapes, keysOf, labelOf } from '../../../lib/model/progression/progression';
import type { Progression, Settings, Step, Tuning } from '../../../lib/model/schema';
import { spellTuning, tuningLabel } from '../../../lib/model/tunings';
import { numberShapes, type Voicing } from '../../../lib/music';
import { BARS_A_ROW, chartRows, widthOf, type ChartRow } from '../chart/chartRows';

/** The chart is laid out for this many CSS pixels, which both papers have inside their margins. */
const WIDTH = 660;

const STYLE = `
  body { margin: 0; color: #000; background: #fff; font: 14px -apple-system, Roboto, Arial, sans-serif }
  h1 { margin: 0 0 4px; font-size: 28px; overflow-wrap: anywhere }
  p { margin: 0 0 12px; padding-bottom: 10px; border-bottom: 1.5px solid }
  h2 { margin: 0; padding: 8px 0 0; font-size: 14px; overflow-wrap: anywhere }
  sup { font-size: 0.65em; line-height: 0 }
  figure { display: inline-block; width: ${BOX.width}px; margin: 0 0 10px; text-align: center; vertical-align: top }
  figcaption { font-weight: 700; line-height: 20px; white-space: nowrap }
  .numbers { fill: none; stroke: #000; stroke-width: ${NUMBER_STROKE}; stroke-linecap: round; stroke-linejoin: round }
  figure, section { break-inside: avoid; page-break-inside: avoid }
  .row { display: flex; padding: 6px 0 }
  .bar { display: flex; flex: 1 1 0; box-sizing: border-box; border-left: 1px solid }
  .end { border-left: 1px solid }
  .bar b { flex-basis: 0; box-sizing: border-box; padding-left: 6px; line-height: 28px; white-space: nowrap }`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function boxSvg(voicing: Voicing, leftHanded: boolean): string {
  const { viewBox, grid, marks, solids, fingers, fret } = drawBox(voicing, leftHanded);
  return `<svg width="${BOX.width}" height="${BOX.height}" viewBox="${viewBox}">
    <path d="${grid}" stroke="#000" stroke-width="0.7"/>
    <path d="${marks}" fill="none" stroke="#000"/><path d="${solids}"/>
    <path class="numbers" d="${fingers}${fret}"/></svg>`;
}

function rowHtml(
  { section, bars }: ChartRow,
  isLast: boolean,
  nameOf: (step: Step) => string,
): string {
  const barsHtml = bars.map((cells) => {
    const cellsHtml = cells.map(
      ({ step, beats, isStart, minWidth, fontSize }) =>
        `<b style="flex-grow: ${beats}; min-width: ${minWidth}px; font-size: ${fontSize}px">${isStart ? nameOf(step) : '/'}</b>`,
    );
    return `<div class="bar" style="min-width: ${widthOf(cells)}px">${cellsHtml.join('')}</div>`;
  });
  const end = `<div class="end" style="flex: ${isLast ? BARS_A_ROW - bars.length : 0} 1 0"></div>`;
  const heading = section ? `<h2>${escaped(section)}</h2>` : '';
  return `<section>${heading}<div class="row">${barsHtml.join('')}${end}</div></section>`;
}

function factsOf(song: Progression, tunings: Tuning[], leftHanded: boolean): string {
  const { capo, pitches, tempoBpm, beatsPerBar } = song;
  const [name, notes] = [tuningLabel(song, tunings), spellTuning(pitches)];
  const keys = keysOf(song);
  const facts = [
    `Tuning: ${name === notes ? notes : `${name} (${notes})`}`,
    capoLabel(capo),
    keys && `${capo === 0 ? 'key' : 'sounds in'} ${keys.sounding}`,
    `${tempoBpm} BPM`,
    `${beatsPerBar} beats a bar`,
    leftHanded && 'left-handed',
  ];
  return facts.filter(Boolean).join(' · ');
}

/** The song as a sheet for paper. A chord's second shape is marked [2]. */
export function songPage(
  song: Progression,
  { leftHanded, paper }: Pick<Settings, 'leftHanded' | 'paper'>,
  tunings: Tuning[],
): Printable {
  const { name, steps, beatsPerBar } = song;
  const numbers = numberShapes(steps, (step) => [step.chordName, step.voicing?.frets.join()]);
  const numberOf = new Map(steps.map((step, at) => [step, numbers[at]]));
  // In brackets, or it would read as part of the chord's name.
  const nameOf = (step: Step): string =>
    escaped(labelOf(step)) + (numberOf.get(step)! > 1 ? `<sup>[${numberOf.get(step)}]</sup>` : '');

  const boxes = differentShapes(steps).map((step) => {
    const fontSize = boxNameSize(labelOf(step));
    const drawing = step.voicing ? boxSvg(step.voicing, leftHanded) : 'No voicing';
    return `<figure><figcaption style="font-size: ${fontSize}px">${nameOf(step)}</figcaption>${drawing}</figure>`;
  });
  const rows = chartRows(steps, beatsPerBar, WIDTH, 1).map((row, at, all) =>
    rowHtml(row, !all[at + 1] || !!all[at + 1].section, nameOf),
  );
  const { width, height } = PAPER_SIZES[paper];
  const html = `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escaped(name)}</title>
<style>@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN}pt }${STYLE}</style>
<h1>${escaped(name)}</h1><p>${escaped(factsOf(song, tunings, leftHanded))}</p>
<div>${boxes.join('')}</div>${rows.join('\n')}</html>`;
  return { html, paper };
}
