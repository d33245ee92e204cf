import { edited, songOf } from '../../../../jest/songs';
import { listingOf } from '../listings';
import { keyOf, offersAfter, songKeys } from './keys';
import { namesOf } from './chordNames';
import { applySetup, setupOf, transpose, withKey } from './setup';

test('the chosen key overrules the found one, in the list and in spelling', () => {
  const found = songOf('| E | A | B | E |');
  const chosen = { ...found, key: 'B' };
  expect(songKeys(listingOf(chosen)).sounding).toBe('B');
  expect(namesOf(edited(found, transpose(2)))).toEqual(['F#', 'B', 'C#', 'F#']);
  expect(namesOf(edited(chosen, transpose(2)))).toEqual(['Gb', 'B', 'Db', 'Gb']);
});

test('under a capo, the key that is chosen is the one that sounds', () => {
  const song = { ...songOf('| G | C | D | G |'), capo: 2 };
  const moved = edited(song, applySetup(withKey(setupOf(song), { tonic: 2, isMinor: false }, -7)));
  expect([songKeys(moved), namesOf(moved)[0]]).toEqual([{ written: 'C', sounding: 'D' }, 'C']);
  expect(keyOf(moved)).toEqual({ tonic: 0, isMinor: false });
});

test("the last chord and the key's borrowed ones are always among the first 18 offers", () => {
  const song = songOf('| Eb | Cm7 | Ab | Bb |');
  const names = offersAfter(song, namesOf(song)).map(({ name }) => name);
  expect(names.slice(0, 18)).toEqual(expect.arrayContaining(['Bb', 'Abm', 'Db', 'Gb']));
});
