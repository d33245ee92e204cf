import fc from 'fast-check';
import { phone } from '../../../jest/files';
import { disk } from '../../../jest/sqlite';
import { backupText, editSong, launch, restoreAll, state, untilSaved } from '../../../jest/stored';
import { createProgression, deleteProgression } from '../state/progressionActions';

/** Two phones, and the files that they have made. Each version of a song has a tempo of its own. */
async function play(actions) {
  jest.useFakeTimers({ now: 1_900_000_000_000 });
  phone.reset();
  await disk.reset();
  const phones = { A: disk.database.export(), B: disk.database.export() };
  const files = [];
  const versions = ({ songs }) => songs.map(({ tempoBpm }) => tempoBpm);
  let tempoBpm = 100;

  for (const [name, verb, pick = 0] of actions) {
    const before = await launch(phones[name]);
    const song = before.songs.at(pick % before.songs.length);
    const file = files.at(pick % files.length);
    jest.setSystemTime(Date.now() + ++tempoBpm);
    if (verb === 'create' || (verb === 'edit' && song))
      editSong(verb === 'edit' ? song.id : createProgression(), (old) => ({ ...old, tempoBpm }));
    if (verb === 'delete' && song) await deleteProgression(song.id);
    if (verb === 'back up') files.push({ text: await backupText(), versions: versions(before) });
    if (verb === 'restore' && file) await restoreAll(file.text);
    await untilSaved();

    const ids = state().listings.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    const after = await launch();
    if (verb === 'restore' && file) {
      expect(versions(after)).toEqual(
        expect.arrayContaining([...versions(before), ...file.versions]),
      );
      expect(await restoreAll(file.text)).toMatchObject({ songs: [], versions: [] });
    }
    phones[name] = disk.database.export();
  }
}

test('a copy that goes to another phone and comes back edited is kept', () =>
  play([
    ['A', 'create'],
    ['A', 'back up'],
    ['B', 'restore', 0],
    ['A', 'edit'],
    ['A', 'restore', 0],
    ['A', 'back up'],
    ['B', 'restore', 1],
    ['B', 'edit', 1],
    ['B', 'back up'],
    ['A', 'delete', 1],
    ['A', 'restore', 2],
    ['A', 'back up'],
    ['B', 'restore', 3],
  ]));

test('between two phones ids stay unique, every backup reads back, and no version is lost', () => {
  const action = fc.tuple(
    fc.constantFrom('A', 'B'),
    fc.constantFrom('create', 'edit', 'edit', 'delete', 'back up', 'restore', 'restore'),
    fc.nat(5),
  );
  const start = [
    ['A', 'create'],
    ['A', 'back up'],
  ];
  return fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 25 }), (actions) =>
      play([...start, ...actions]),
    ),
    { numRuns: 40 },
  );
});
