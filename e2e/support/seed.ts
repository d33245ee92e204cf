import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { chord, ROOTS, STANDARD } from '../../scripts/accuracy/cases';
import { findVoicings } from '../../src/lib/music';
import { MIGRATIONS } from '../../src/lib/storage/migrations';

export const FORMAT_1 = readFileSync('src/lib/storage/fixtures/format-1.db');

/** expo-sqlite keeps each database in a browser file, after a header that holds its name. */
const HEADER_BYTES = 4096;

/** Relaunches the app on the given database. */
export async function launchWith(app, bytes) {
  await app.page.goto('/metadata.json');
  await app.page.route('/seed.db', (route) => route.fulfill({ body: Buffer.from(bytes) }), {
    times: 1,
  });
  await app.page.evaluate(async (position) => {
    const data = await (await fetch('/seed.db')).arrayBuffer();
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const header = await (await handle.getFile()).slice(0, position).text();
      if (!header.includes('.db\0')) continue;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.truncate(position);
      await file.write({ type: 'write', position, data });
      await file.close();
    }
  }, HEADER_BYTES);
  await app.launch();
}

/** A database of progressions named "Song 0" and so on, each of `length` different chords. */
export async function songbook(lengths, format = MIGRATIONS.length) {
  const database = new (await initSqlJs()).Database(Uint8Array.from(FORMAT_1));
  const names = ['', 'm7', '7', 'maj7', '9', 'm', 'sus4'].flatMap((quality) =>
    ROOTS.map((root) => root + quality),
  );
  const voicings = names.map((name) => JSON.stringify(findVoicings(chord(name), STANDARD)[0]));
  database.exec(
    'BEGIN; DELETE FROM settings; DELETE FROM progression_steps; DELETE FROM progressions',
  );
  lengths.forEach((length, song) => {
    const time = Date.now() - song * 3_600_000;
    database.run("INSERT INTO progressions VALUES (?, ?, 'standard', 6, ?, ?, ?, NULL)", [
      song,
      `Song ${song}`,
      JSON.stringify(STANDARD),
      time,
      time,
    ]);
    for (let step = 0; step < length; step++) {
      const pick = (song + step * 17) % names.length;
      database.run('INSERT INTO progression_steps VALUES (?, ?, ?, ?, ?, 0)', [
        `${song}-${step}`,
        song,
        step,
        names[pick],
        voicings[pick],
      ]);
    }
  });
  for (const statement of MIGRATIONS.slice(1, format).flat()) database.exec(statement);
  database.exec(`PRAGMA user_version = ${format}; COMMIT`);
  return database.export();
}
