import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';
import { phone } from '../../../jest/files';

let showTheme, files;

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  ({ showTheme } = jest.requireActual('./appearance'));
  files = jest.requireActual('./files');
});

test("the navigation bar's buttons follow the theme", () => {
  showTheme('dark', true);
  showTheme('system', false);
  expect(NavigationBar.setStyle.mock.calls).toEqual([['light'], ['dark']]);
});

test('a backup can be saved to a folder, and cancelling saves nothing', async () => {
  const save = () => files.saveToFolder('backup.json', '{}', 'application/json');
  expect([await save(), phone.files.size]).toEqual([false, 0]);
  phone.chosen = { name: 'content://downloads' };
  expect([await save(), String(phone.files.get('content://downloads/backup.json'))]).toEqual([
    true,
    '{}',
  ]);
});

test('a picked file is read where it lies, and one that is too large is not read', async () => {
  phone.chosen = { name: 'song.txt', content: 'C G Am F' };
  const read = async (limit) => (await files.pickTexts(limit, 'one'))[0].read();
  expect([await read(8), await read(7)]).toEqual(['C G Am F', null]);
  expect([...phone.files.keys()].filter((uri) => uri.endsWith('song.txt'))).toEqual([
    'content://documents/song.txt',
  ]);
});

test('the margin is in the page, where Android looks for it', async () => {
  await files.print({ title: 'Song', html: '<p>G C</p>', paper: 'a4' });
  expect(phone.printed.at(-1).html).toMatch(/<p>G C<\/p>.*@page {.* margin: 40pt }/);
});
