import { useEffect, useMemo, type ReactElement } from 'react';
import { useSong } from '../../components/song/useSong';
import { openProgression } from '../../lib/state/data';
import type { ProgressionScreen } from '../../navigation/routes';
import { Editor } from './Editor';

export function EditorScreen({
  navigation,
  route,
}: ProgressionScreen<'ProgressionEditor'>): ReactElement | null {
  const { id, file } = route.params;
  const song = useSong(id);

  // After a reload the song has yet to be read. After "Clear all data" it is gone.
  const isMissing = !song;
  useEffect(() => {
    if (isMissing) void openProgression(id).then((isOpen) => isOpen || navigation.popToTop());
  }, [id, isMissing, navigation]);

  const exits = useMemo(
    () => ({
      onBack: navigation.goBack,
      onSettings: () => navigation.navigate('Settings'),
      onStand: () => navigation.navigate('Stand', { songId: id }),
    }),
    [navigation, id],
  );
  return song ? <Editor key={id} song={song} file={file} exits={exits} /> : null;
}
