import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSong } from '../../components/song/useSong';
import { keepAwake } from '../../lib/device/keepAwake';
import type { Listing } from '../../lib/model/schema';
import { entriesOf } from '../../lib/model/sets';
import { openProgression, useData } from '../../lib/state/data';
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
  const songs = set
    ? entriesOf(set, listings).map(({ listing }) => listing)
    : listings.filter(({ id }) => 'songId' in params && id === params.songId);
  const [listing, next] = [
    songs[index] as Listing | undefined,
    songs[index + 1] as Listing | undefined,
  ];
  const [id, nextId] = [listing?.id ?? '', next?.id];
  const song = useSong(id);

  useFocusEffect(useCallback(() => keepAwake(), []));
  useEffect(() => {
    if (!id) return navigation.popToTop();
    // The next song is read ahead, so that it shows at once.
    void openProgression(id).then(() => (nextId ? openProgression(nextId) : undefined));
  }, [id, nextId, navigation]);

  if (!listing) return null;
  return (
    <Stand
      {...{ listing, song, next }}
      place={set && `${index + 1} of ${songs.length}`}
      onNext={() => setIndex(index + 1)}
      onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
      onBack={navigation.goBack}
    />
  );
}
