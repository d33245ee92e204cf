import { PAGE_MARGIN, PAPER_SIZES } from '../../lib/device/files/shared';
import type { Paper } from '../../lib/model/ranges';
import { escaped } from './page';

/** What is never split between pages. Its height is in CSS pixels. */
export type Block = { html: string; height: number };

export const joined = (blocks: Block[]): Block => ({
  html: blocks.map(({ html }) => html).join(''),
  height: blocks.reduce((sum, { height }) => sum + height, 0),
});

/** Chromium prints 1.33 pixels to a point, and WebKit as few as 1.25. */
const PIXELS_A_POINT = 1.24;
const HEADER_HEIGHT = 28;

/**
 * Pages with `top` across their width and then `body` in columns. They are cut here because
 * WebKit's printing cannot put a title and a number on the later ones.
 */
export function cutPages(
  title: string,
  top: Block[],
  body: Block[],
  columnCount: number,
  paper: Paper,
): string[] {
  const room = (PAPER_SIZES[paper].height - 2 * PAGE_MARGIN) * PIXELS_A_POINT;
  const pages = [{ across: '', columns: [''] }];
  let [columnTop, used] = [0, 0];
  [...top, ...body].forEach(({ html, height }, at) => {
    if (used + height > room) {
      const { columns } = pages.at(-1)!;
      if (columns.length < columnCount && columnTop + height <= room) columns.push('');
      else {
        pages.push({ across: '', columns: [''] });
        columnTop = HEADER_HEIGHT;
      }
      used = columnTop;
    }
    const page = pages.at(-1)!;
    used += height;
    if (at < top.length) {
      page.across += html;
      columnTop = used;
    } else page.columns[page.columns.length - 1] += html;
  });
  return pages.map(({ across, columns }, at) => {
    const header = `<header><b dir="auto">${escaped(title)}</b>Page ${at + 1} of ${pages.length}</header>`;
    const drawn = columns.map((html) => `<div style="width: ${100 / columnCount}%">${html}</div>`);
    return `<div class="page">${at > 0 ? header : ''}${across}<div class="columns">${drawn.join('')}</div></div>`;
  });
}
