import type { Printable } from '../../lib/device/files/shared';
import type { Settings } from '../../lib/model/schema';
import type { Voicing } from '../../lib/music';
import { MONO_FONTS } from '../../lib/theme';
import { BOX, boxNameSize, drawBox, NUMBER_STROKE } from '../fretboard/boxDrawing';
import { TEXT_SIZES } from '../song/lineLayout';

const STYLE = `
  body, :host { margin: 0; color: #000; background: #fff; font: 14px -apple-system, Roboto, Arial, sans-serif }
  article + article { break-before: page; page-break-before: always }
  h1 { margin: 0 0 4px; font-size: 28px; overflow-wrap: anywhere }
  p { margin: 0 0 12px; padding-bottom: 10px; border-bottom: 1.5px solid }
  h2 { margin: 0; padding: 10px 0 0; font-size: 14px; overflow-wrap: anywhere }
  aside { margin: 0 0 12px; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext }
  address { margin: 0 0 6px; font-size: 16px; font-style: normal; overflow-wrap: anywhere }
  pre { margin: 6px 0 10px; font: ${TEXT_SIZES.tab}px/15px ${MONO_FONTS} }
  .strum { display: flex; margin: 0 0 12px; text-align: center }
  .strum h2 { padding: 20px 8px 0 0 }
  .strum span { width: 24px }
  .strum b { display: block; font-size: 20px }
  .cue { font-style: italic; line-height: 22px; color: #444 }
  sup { font-size: 0.65em; line-height: 0 }
  figure { display: inline-block; margin: 0 4px 10px 0; text-align: center; vertical-align: top }
  figcaption { font-weight: 700; line-height: 1.35; white-space: nowrap }
  .numbers { fill: none; stroke: #000; stroke-width: ${NUMBER_STROKE}; stroke-linecap: round; stroke-linejoin: round }
  figure, section { break-inside: avoid; page-break-inside: avoid }
  .gap { margin-top: 12px }
  .row { display: flex; padding: 6px 0 }
  .bar { display: flex; flex: 1 1 0; box-sizing: border-box; border-left: 1px solid }
  .end { border-left: 1px solid }
  .bar b { flex-basis: 0; box-sizing: border-box; padding-left: 6px; line-height: 28px; white-space: nowrap }
  .sung { display: flex; align-items: flex-end; font-size: 16px; line-height: 20px; white-space: pre }
  .sung span { min-height: 20px }
  .sung b { display: block; padding: 4px 8px 0 0; direction: ltr }
  .sung[dir=rtl] b { padding: 4px 0 0 8px; text-align: right }
  .sung + .sung { padding-inline-start: 16px }`;

export const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export type PaperSettings = Pick<Settings, 'leftHanded' | 'paper' | 'largeBoxes' | 'showsWords'>;

/** Large boxes can be read from a pupil's stand, and still go four to a row. */
const LARGE = 1.85;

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
