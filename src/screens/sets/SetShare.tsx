import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { useTask } from '../../components/hooks/useTask';
import { escaped, type PaperSettings } from '../../components/paper/page';
import { ShareForm } from '../../components/paper/ShareForm';
import { songArticle } from '../../components/paper/songPage';
import { shareText } from '../../lib/device/files';
import { entrySong } from '../../lib/model/entryKey';
import { fileName } from '../../lib/model/names';
import type { Tuning } from '../../lib/model/schema';
import { writeSetFile, writeSetSong } from '../../lib/model/setFile';
import type { SetPlace } from '../../lib/model/sets';
import { mapSongs, useHand } from '../../lib/state/data';

export function SetShare({ name, places }: { name: string; places: SetPlace[] }): ReactElement {
  const hand = useHand();
  const listings = places.map(({ listing }) => listing);
  const entries = places.map(({ entry }) => entry);

  function articles(settings: PaperSettings, tunings: Tuning[]): Promise<string[]> {
    // The songs come in order, and one may come twice.
    const waiting = [...entries];
    return mapSongs(listings, (song, listing) => {
      const entry = waiting.shift()!;
      if (!song) return `<h1>${escaped(listing.name)}</h1>This song could not be read.`;
      return songArticle(entrySong(song, entry, hand), settings, tunings);
    });
  }
  const chordPro = useTask(async () => {
    const songs = await mapSongs([...new Set(listings)], (song, listing) => {
      if (!song) throw new Error(`${listing.name} could not be read`);
      return writeSetSong(song, entries);
    });
    await shareText(fileName(name, 'cho'), writeSetFile(name, songs), 'application/x-chordpro');
  }, "Couldn't share the file");

  return (
    <ShareForm {...{ name, articles }} hasWords>
      <Button label="Share as ChordPro" icon="file" {...chordPro} />
    </ShareForm>
  );
}
