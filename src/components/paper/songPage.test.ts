import { edited, songOf } from '../../../jest/songs';
import { DEFAULT_SETTINGS } from '../../lib/model/appData';
import { setPattern } from '../../lib/model/song/edits';
import { songArticle } from './songPage';

test('a strum of your own is printed under its counts, while it is the pattern', () => {
  const printed = (song) =>
    songArticle(song, DEFAULT_SETTINGS, [])
      .replace(/<[^>]*>/g, '')
      .replaceAll('&#38;', '&');
  const song = songOf('Strum: D DU UDU\n| G |');
  expect(printed(song)).toContain('Strum1↓&·2↓&↑3·&↑4↓&↑');
  expect(printed(edited(song, setPattern('beat')))).not.toContain('Strum');
});
