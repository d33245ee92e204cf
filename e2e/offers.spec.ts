import { expect, test } from './support/app';
import { listen, startedCount } from './support/audio';

const offer = (app, name) => app.starting(`Add ${name},`);

test('eight bars in Eb with a borrowed chord take at most 14 taps, and no keyboard', async ({
  app,
  page,
}) => {
  await listen(page);
  await app.tab('Progressions');
  await page.evaluate(() => {
    Object.assign(window, { taps: 0, keyboards: 0 });
    addEventListener('pointerup', () => window.taps++, true);
    addEventListener('focusin', ({ target }) => {
      if (target.matches('input, textarea')) window.keyboards++;
    });
  });
  await app.tap('Create');
  await app.starting('Key, capo').tap();
  await app.option(/^Key of Eb$/).tap();
  await app.closeSheet();
  await expect(offer(app, 'Abm')).toHaveAccessibleName('Add Abm, iv');

  const bars = ['Eb', 'Gm', 'Cm', 'Bb', 'Ab', 'Abm', 'Eb', 'Eb'];
  for (const name of bars) {
    const before = await startedCount(page);
    await expect(offer(app, name)).toBeInViewport({ ratio: 0.9 });
    await offer(app, name).tap();
    await expect.poll(() => startedCount(page)).toBeGreaterThan(before);
  }
  await app.tap('Stop typing');
  expect(await app.chart()).toEqual(bars);
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(14);
  expect(await page.evaluate(() => window.keyboards)).toBe(0);
});

test('a double tap adds one chord, and an offer joins text that is being typed', async ({
  app,
}) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await app.doubleTap(offer(app, 'G'));
  expect(await app.chart()).toEqual(['G']);
  await app.field('Chords to add').fill('Em');
  await app.starting('Type C,').tap();
  await expect(app.field('Chords to add')).toHaveValue('Em C ');
  expect(await app.chart()).toEqual(['G']);
});

test('a key transposes in one tap, or corrects the guess, and the list shows it', async ({
  app,
}) => {
  await app.pasteSong('C G\nAm F');
  await app.starting('Key, capo').tap();
  await app.option(/^Key of Eb$/).tap();
  await app.option('Minor').tap();
  await expect(app.option(/^Key of Cm$/)).toBeChecked();
  await app.toggle('Transpose').tap();
  await app.option(/^Key of Fm$/).tap();
  await app.closeSheet();
  expect(await app.chart()).toEqual(['Eb', 'Bb', 'Cm', 'Ab']);
  await expect(app.starting('Key, capo')).toHaveText('Key Fm');
  await app.relaunch();
  await app.tab('Progressions');
  await expect(app.row('Untitled')).toContainText('Key Fm');
});
