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

    async function inBrowser(use) {
      const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
        ...launchOptions,
        ...phone,
        serviceWorkers: 'allow',
      });
      const app = new App(context.pages()[0], `http://127.0.0.1:${port}${path}/`);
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
    stop(server);

    await inBrowser(async (app, page) => {
      await listen(page);
      await app.type('C');
      await app.tap('Play Strum');
      await expect.poll(() => startedCount(page)).toBe(5);
      await app.pasteSong('Title: Offline\n[G]la [C]la');
      await expect((await app.print('A4')).paper.locator('h1')).toHaveText('Offline');
    });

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

test("the browser's Back goes back inside the app", async ({ app, page }) => {
  await app.pasteSong('Title: Song\nG C');
  await app.tap('Stand');
  await expect(app.button('Scroll')).toBeVisible();
  for (const place of [app.button('Song menu'), app.row('Song'), app.field('Chord name')]) {
    await page.goBack();
    await expect(place).toBeVisible();
  }
});

test("the browser's Back asks before typed text goes", async ({ app, page }) => {
  await app.createProgression('Song', ['C']);
  await app.tap('Add chords');
  await app.field('Chords to add').fill('Dsus4');
  for (let time = 0; time < 3; time++) {
    await page.evaluate(() => history.back());
    await app.tap('Cancel');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(app.field('Chords to add')).toHaveValue('Dsus4');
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
