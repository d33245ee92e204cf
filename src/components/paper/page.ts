import type { Printable } from '../../lib/device/files/shared';
import type { Settings } from '../../lib/model/schema';
import type { Voicing } from '../../lib/music';
import { MONO_FONTS } from '../../lib/theme';
import { BOX, boxNameSize, drawBox, NUMBER_STROKE } from '../fretboard/boxDrawing';
import { INDENT, TEXT_SIZES } from '../song/lineLayout';

/** A song is laid out for this many CSS pixels, which both papers have inside their margins. */
export const WIDTH = 660;

// Pages are cut by the heights in songPage.ts, which follow these.
const STYLE = `
  body, :host { margin: 0; color: #000; background: #fff; font: 14px -apple-system, Roboto, Arial, sans-serif }
  article + article, .page + .page { break-before: page; page-break-before: always }
  .page { width: ${WIDTH}px }
  header { display: flex; gap: 16px; height: 28px; white-space: nowrap }
  header b { flex: 1; overflow: hidden; text-overflow: ellipsis; text-align: left }
  .columns { display: flex }
  .columns > div { box-sizing: border-box }
  .columns > div + div { padding-left: 10px }
  .columns > div:not(:last-child) { padding-right: 10px }
  h1, h2, address { margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 26px; line-height: 32px }
  p { margin: 0 0 8px; padding: 2px 0 4px; line-height: 18px; border-bottom: 2px solid }
  h2 { padding: 8px 0 0; font-size: 14px; line-height: 18px }
  aside { font-size: ${TEXT_SIZES.note}px; line-height: 18px; min-height: 18px; white-space: pre }
  address { font-size: 16px; line-height: 20px; font-style: normal }
  pre { margin: 6px 0 10px; font: ${TEXT_SIZES.tab}px/15px ${MONO_FONTS} }
  .strum { display: flex; height: 48px; text-align: center }
  .strum h2 { padding: 20px 8px 0 0 }
  .strum span { width: 24px }
  .strum b { display: block; font-size: 20px }
  .cue { white-space: pre; font-style: italic; line-height: 22px; color: #444 }
  sup { font-size: 0.65em; line-height: 0 }
  svg { display: block }
  figure { display: inline-block; margin: 0 4px 10px 0; text-align: center; vertical-align: top }
  figcaption { font-weight: 700; line-height: 1.35; white-space: nowrap }
  .numbers { fill: none; stroke: #000; stroke-width: ${NUMBER_STROKE}; stroke-linecap: round; stroke-linejoin: round }
  figure, section { break-inside: avoid; page-break-inside: avoid }
  .gap { padding-top: 12px }
  .row { display: flex; height: 36px; padding: 4px 0 }
  .bar { display: flex; flex: 1 1 0; box-sizing: border-box; border-left: 1px solid }
  .end { border-left: 1px solid }
  .bar div { flex-basis: 0; box-sizing: border-box; padding-left: 6px }
  .bar b { display: block; height: 22px; line-height: 22px; white-space: nowrap }
  .beats { display: flex; font-size: 12px; line-height: 14px }
  .beats i { flex: 1 }
  .sung { display: flex; align-items: flex-end; line-height: 1.17; white-space: pre }
  .sung b { display: block; padding: 0 8px 0 0; direction: ltr }
  .sung[dir=rtl] b { padding: 0 0 0 8px; text-align: right }
  .indented { padding-inline-start: ${INDENT}em }`;

export const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export const READERS = ['guitar', 'band', 'singer'] as const;
export type Reader = (typeof READERS)[number];

export type PaperSettings = Pick<Settings, 'leftHanded' | 'paper' | 'largeBoxes' | 'showsWords'> & {
  reader: Reader;
};

/** Large boxes can be read from a pupil's stand, and still go four to a row. */
const LARGE = 1.85;

/** The room that a box takes, with its name and margins. */
export function boxRoom({ largeBoxes }: PaperSettings): { width: number; height: number } {
  const scale = largeBoxes ? LARGE : 1;
  return { width: scale * BOX.width + 4, height: scale * (BOX.height + 20) + 10 };
}

/** A chord box under its name. `mark` is raised after the name. */
export function boxHtml(
  name: string,
  mark: string,
  voicing: Voicing | null,
  { leftHanded, largeBoxes }: PaperSettings,
): string {
  const scale = largeBoxes ? LARGE : 1;
  const box = voicing && drawBox(voicing, leftHanded);
  const drawing = box
    ? `<svg width="${scale * BOX.width}" height="${scale * BOX.height}" viewBox="${box.viewBox}">
    <path d="${box.grid}" stroke="#000" stroke-width="0.7"/>
    <path d="${box.marks}" fill="none" stroke="#000"/><path d="${box.solids}"/>
    <path class="numbers" d="${box.fingers}${box.fret}"/></svg>`
    : 'No voicing';
  const caption = `<figcaption style="font-size: ${scale * boxNameSize(name + mark)}px; line-height: ${scale * 20}px">${markedHtml(name, mark)}</figcaption>`;
  return `<figure style="width: ${scale * BOX.width}px">${caption}${drawing}</figure>`;
}

export const markedHtml = (name: string, mark: string): string =>
  escaped(name) + (mark && `<sup>${mark}</sup>`);

/** Each article starts a new page. The margins are left to each platform's printing. */
export function pageOf(title: string, articles: string[], { paper }: PaperSettings): Printable {
  const html = `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escaped(title)}</title>
<style>${STYLE}</style>
${articles.map((article) => `<article>${article}</article>`).join('\n')}`;
  return { title, html, paper };
}
