import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSong } from '../../components/song/useSong';
import { stopPlayback } from '../../lib/audio/player';
import { keepAwake } from '../../lib/device/keepAwake';
import { entryListing, entrySong } from '../../lib/model/entryKey';
import { entriesOf, plainEntry, type SetPlace } from '../../lib/model/sets';
import { songKeys } from '../../lib/model/song/keys';
import { loadProgression, useData, useHand } from '../../lib/state/data';
import { beginTrial } from '../../lib/state/session';
import type { ProgressionScreen } from '../../navigation/routes';
import { Stand } from './Stand';

/** A song, or a set from one of its songs on. */
export function StandScreen({
  navigation,
  route: { params },
}: ProgressionScreen<'Stand'>): ReactElement | null {
  const { sets, listings } = useData(useShallow(({ sets, listings }) => ({ sets, listings })));
  const set = 'setId' in params ? sets.find(({ id }) => id === params.setId) : undefined;
  // It is kept in the route, so that a reload returns to this song.
  const index = 'index' in params ? params.index : 0;
  const setIndex = (to: number): void => navigation.setParams({ index: to });
  const songId = 'songId' in params ? params.songId : '';
  const places = useMemo(
    () => entriesOf(set ?? { entries: [plainEntry(songId)] }, listings),
    [set, songId, listings],
  );
  const [place, coming]: (SetPlace | undefined)[] = places.slice(index);
  const [listing, next] = useMemo(
    () => [place, coming].map((one) => one && entryListing(one.listing, one.entry)),
    [place, coming],
  );
  const [id, nextId] = [listing?.id ?? '', next?.id];
  const [stored, entry, hand] = [useSong(id), place?.entry, useHand()];
  const song = useMemo(
    () => stored && entry && entrySong(stored, entry, hand),
    [stored, entry, hand],
  );

  // Play sounds the song as the entry has it.
  useLayoutEffect(() => stored && song && beginTrial(stored, song), [stored, song]);
  // The next entry may be the same song, which would otherwise play on.
  useLayoutEffect(() => stopPlayback, [index]);
  useFocusEffect(useCallback(() => keepAwake(), []));
  const [unreadableId, setUnreadableId] = useState('');
  useEffect(() => {
    if (!id) return navigation.popToTop();
    // The next song is read ahead, so that it shows at once.
    void loadProgression(id).then((isRead) => {
      if (!isRead) setUnreadableId(id);
      if (nextId) void loadProgression(nextId);
    });
  }, [id, nextId, navigation]);

  if (!listing) return null;
  const nextKey = next && coming?.entry.shift ? songKeys(next)?.sounding : undefined;
  return (
    <Stand
      {...{ listing, song }}
      isUnreadable={!song && unreadableId === id}
      next={next && nextKey ? { ...next, name: `${next.name} in ${nextKey}` } : next}
      place={set && `${index + 1} of ${places.length}`}
      onNext={() => setIndex(index + 1)}
      onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
      onBack={navigation.goBack}
    />
  );
}
