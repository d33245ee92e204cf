import { expect, test } from './support/app';

test('a strum is typed, tapped, kept and shown as it plays', async ({ app, page }) => {
  await app.pasteSong('Strum: D DU UDU\n| G | C | D | G |');
  await page.getByRole('button', { name: /^Practice/ }).tap();
  await app.tap('After beat 1: rest');
  await app.button('Beat 3: rest').dblclick();
  await page.getByRole('radio', { name: 'Once' }).tap();
  await page.waitForTimeout(500);
  // The bar opens under the finger, and must not take the second tap.
  await page.getByRole('radio', { name: 'Your own' }).dblclick();
  await page.waitForTimeout(500);
  await expect(app.button('Beat 3: up')).toBeVisible();
  await app.tap('Play from the top');
  await expect(app.part('strokes')).toHaveText('↓↑↓↑↑↑↓↑');
  // The stroke that is playing is a filled block, so it does not rest on colour alone.
  const filled = (strokes) =>
    [...strokes.children].filter(
      (stroke) => getComputedStyle(stroke).backgroundColor !== 'rgba(0, 0, 0, 0)',
    ).length;
  await expect.poll(() => app.part('strokes').evaluate(filled)).toBe(1);
});

for (const time of ['4/4', '7/4', '12/8'])
  test(`every stroke of ${time} is a thumb wide at 320 pt`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.pasteSong(`Time: ${time}\n| G | C |`);
    await page.getByRole('button', { name: /^Practice/ }).tap();
    await page.getByRole('radio', { name: 'Your own' }).tap();
    const cells = app.part('strum-bar').getByRole('button');
    await expect(cells).toHaveCount(2 * parseInt(time));
    for (const cell of await cells.all()) {
      const { x, width, height } = await cell.boundingBox();
      expect([width >= 44, height >= 44, x + width <= 320]).toEqual([true, true, true]);
    }
    await app.tap('Play from the top');
    const line = app.part('strokes');
    expect(await line.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  });
