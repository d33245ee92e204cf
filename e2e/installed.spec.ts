import { execFileSync } from 'node:child_process';
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, chromium } from '@playwright/test';
import sirv from 'sirv';
import { App, expect, test } from './support/app';
import { listen, startedCount } from './support/audio';
import { launchOptions, phone } from './support/browser';

function serve(folder, port = 0) {
  const server = createServer(sirv(folder, { dev: true }));
  return new Promise((resolve) => server.listen(port, '127.0.0.1', () => resolve(server)));
}

function stop(server) {
  server.close();
  server.closeAllConnections();
}

for (const path of ['', '/guitar/chords']) {
  base(`at ${path}/ it installs, works with no server, and takes a new build`, async () => {
    base.setTimeout(400_000);
    const folder = mkdtempSync(join(tmpdir(), 'chord-finder-'));
    const [site, built] = [join(folder, 'site'), join(folder, 'site', path)];
    if (path)
      execFileSync('npm', ['run', 'build:web', '--', 'dist/sub-path'], {
        env: { ...process.env, BASE_PATH: path },
      });
    cpSync(path ? 'dist/sub-path' : 'dist/web', built, { recursive: true });
    let server = await serve(site);
    const { port } = server.address();

    async function inBrowser(use, ending = '/') {
      const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
        ...launchOptions,
        ...phone,
        serviceWorkers: 'allow',
      });
      const app = new App(context.pages()[0], `http://127.0.0.1:${port}${path}${ending}`);
      await app.launch();
      await use(app, app.page);
      await app.page.waitForTimeout(500);
      await context.close();
    }

    await inBrowser(async (app, page) => {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      const session = await page.context().newCDPSession(page);
      expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
    });
    // This host serves a sub-path without its last slash as it is, where others redirect.
    await inBrowser(async (app, page) => {
      stop(server);
      await page.reload();
      await expect(app.field('Chord name')).toBeVisible();
    }, '');

    await inBrowser(async (app, page) => {
      await listen(page);
      await app.type('C');
      await app.tap('Play Strum');
      await expect.poll(() => startedCount(page)).toBe(5);
      await app.pasteSong('Title: Offline\n[G]la [C]la');
      await expect((await app.print('A4')).paper.locator('h1')).toHaveText('Offline');
    }, '/?ref=club');

    // A build that differs in its page, with the new revision that Workbox would give that.
    appendFileSync(join(built, 'index.html'), '<meta name="build" content="new">');
    const worker = join(built, 'sw.js');
    writeFileSync(
      worker,
      readFileSync(worker, 'utf8').replace(/(url:"index.html",revision:")/, '$1new'),
    );
    server = await serve(site, port);
    await inBrowser((app, page) =>
      page.evaluate(
        () =>
          new Promise((resolve) =>
            navigator.serviceWorker.addEventListener('controllerchange', resolve),
          ),
      ),
    );
    stop(server);
    await inBrowser(async (app, page) => {
      await expect(page.locator('meta[name=build]')).toHaveCount(1);
      await app.openProgression('Offline');
      expect(await app.cards()).toHaveLength(2);
    });
    rmSync(folder, { recursive: true });
  });
}

/** The browser's Back, and the moment that a player needs to see what it did. */
async function back(page) {
  await page.evaluate(() => history.back());
  await page.waitForTimeout(400);
}

async function reload(page) {
  await page.waitForTimeout(500);
  await page.reload();
}

test('Back closes a dialog, then goes back inside the app, and leaves from Chords', async ({
  app,
  page,
}) => {
  await app.pasteSong('Title: Song\nG C');
  for (const tab of ['Identify', 'Chords', 'Progressions']) await app.tab(tab);
  await app.tap('Stand');
  await app.tap('View and speed');
  // Once a page adds to the history without a tap, Chrome's Back skips all of its entries.
  await page.evaluate(() => (history.pushState = () => console.error('pushed without a tap')));
  for (const place of [app.button('Scroll'), app.button('Song menu'), app.row('Song')]) {
    await back(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(place).toBeVisible();
  }
  await back(page);
  await expect(app.field('Chord name')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back from another tab leaves the editor open, and a dialog on Chords closes', async ({
  app,
  page,
}) => {
  await app.pasteSong('Title: Song\nG C');
  await app.tab('Identify');
  await back(page);
  await app.guitar().tap();
  await back(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('tab', { name: 'Chords' })).toHaveAttribute('aria-selected', 'true');
  await app.tab('Progressions');
  await expect(app.button('Song menu')).toBeVisible();
  await app.tab('Chords');
  await page.waitForTimeout(400);
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back asks before typed text goes, and a second Back keeps it', async ({ app, page }) => {
  await app.createProgression('Song', ['C']);
  await app.tap('Add chords');
  await app.field('Chords to add').fill('Dsus4');
  for (const dialogs of [1, 0, 1, 0]) {
    await back(page);
    await expect(page.getByRole('dialog')).toHaveCount(dialogs);
  }
  await expect(app.field('Chords to add')).toHaveValue('Dsus4');
});

test('Reload returns to the song, the set and its place on the stand', async ({ app, page }) => {
  await app.tab('Progressions');
  await app.upload(
    'Open files',
    Buffer.from('{title: One}\n[C]first\n{new_song}\n{title: Two}\n[G]second'),
  );
  await app.closeSheet();
  await app.row('Two').tap();
  await reload(page);
  await expect(app.field('Progression name')).toHaveValue('Two');
  await back(page);
  await app.option('Sets').tap();
  await app.tap('New set');
  await app.field('Set name').fill('Friday');
  await app.tap('Add songs');
  for (const name of ['One', 'Two']) await app.starting(name).last().tap();
  await app.closeSheet();
  await app.tap('Stand');
  await app.tap('Next song');
  await reload(page);
  await expect(app.part('stand')).toContainText('second');
  await back(page);
  await reload(page);
  await expect(app.field('Set name')).toHaveValue('Friday');
});

test('a second Reload, while the songs are being read, returns to the song too', async ({
  app,
  page,
}) => {
  await app.pasteSong('Title: Mine\nG C');
  // The songs never arrive on the first of the two, so it cannot be too late.
  await page.addInitScript(() => {
    if (sessionStorage.wasHeld) return;
    sessionStorage.wasHeld = true;
    const send = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      if (!document.body.textContent.includes('Reading your songs')) send.apply(this, message);
    };
  });
  await reload(page);
  await expect(app.text('Reading your songs')).toBeVisible();
  await reload(page);
  await expect(app.field('Progression name')).toHaveValue('Mine');
});

test('Reload gives the list if the song is gone', async ({ app, page }) => {
  await app.tab('Progressions');
  await app.tap('Create');
  await reload(page);
  await expect(app.text('No progressions yet')).toBeVisible();
});

test('Reload asks first when there is typed text, and only then', async ({ app, page }) => {
  const asked = [];
  page.on('dialog', (dialog) => (asked.push(dialog.type()), dialog.dismiss()));
  async function expectKept(field) {
    await field.fill('Dsus4');
    await page.evaluate(() => location.reload());
    await expect.poll(() => asked.splice(0)).toEqual(['beforeunload']);
    await expect(field).toHaveValue('Dsus4');
    await field.fill('');
  }
  await app.createProgression('Song', ['C']);
  await app.tap('Add chords');
  await expectKept(app.field('Chords to add'));
  await reload(page);
  await app.inMenu('Settings');
  await app.tap('New tuning');
  await expectKept(app.field('Tuning name'));
});

test("the browser's own Print does not give the last document", async ({ app, page }) => {
  await app.pasteSong('Title: Song\nG C');
  await app.print('A4');
  await page.emulateMedia({ media: 'print' });
  await expect(app.button('Song menu')).toBeVisible();
});

test('a double tap on Print leaves the page for a phone to read', async ({ app, page }) => {
  await app.pasteSong('Title: Song\nG C');
  await page.evaluate(() => (window.print = () => {}));
  await app.inMenu('Print or share');
  await app.doubleTap(app.button('Print or save as PDF'));
  await expect(page.locator('#printed')).toHaveCount(1);
  await app.closeSheet();
  await expect(page.locator('#printed')).toHaveCount(0);
});

test('the stand asks for the wake lock again when the page comes back', async ({ app, page }) => {
  await app.pasteSong('Title: Song\nG C');
  await page.evaluate(() => {
    window.locks = new Set();
    navigator.wakeLock.request = async () => {
      const lock = { release: () => window.locks.delete(lock) };
      window.locks.add(lock);
      return lock;
    };
  });
  const locks = () => page.evaluate(() => window.locks.size);
  const hideAndShow = () =>
    page.evaluate(() => {
      window.locks.clear();
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  await app.tap('Stand');
  await expect.poll(locks).toBe(1);
  await hideAndShow();
  await expect.poll(locks).toBe(1);
  await app.tap('Back');
  await expect.poll(locks).toBe(0);
  await hideAndShow();
  expect(await locks()).toBe(0);
});

test('on an iPhone Home Screen, a backup goes to the share sheet, at a second tap if it was slow', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    const refusals = ['NotAllowedError', 'AbortError'];
    navigator.standalone = true;
    navigator.share = async ({ files }) => {
      if (refusals.length > 0) throw new DOMException('', refusals.shift());
      window.shared = JSON.parse(await files[0].text());
    };
  });
  await app.tap('Settings');
  await app.tap('Back up');
  await app.tap('Save or send the file');
  await app.tap('The file is ready: save it', 2);
  await expect.poll(() => page.evaluate(() => window.shared?.format)).toMatch(/backup$/);
  await expect(app.part('toast')).toHaveCount(0);
});

for (const isKept of [true, false]) {
  test(`a browser that ${isKept ? 'keeps the data gets no' : 'may clear the data gets a'} warning`, async ({
    app,
    page,
  }) => {
    await page.evaluate(
      (answer) => (navigator.storage.persist = async () => ((window.wasAsked = true), answer)),
      isKept,
    );
    await app.pasteSong('G\nC');
    await app.tap('Back');
    await page.waitForFunction(() => window.wasAsked);
    await expect(page.getByText('This browser may clear your songs')).toHaveCount(Number(!isKept));
  });
}
