import { useEffect, useMemo, type ReactElement } from 'react';
import { useSong } from '../../components/song/useSong';
import type { ProgressionScreen } from '../../navigation/routes';
import { Editor } from './Editor';

export function EditorScreen({
  navigation,
  route,
}: ProgressionScreen<'ProgressionEditor'>): ReactElement | null {
  const { id, file } = route.params;
  const song = useSong(id);

  // "Clear all data" can remove the progression while its editor is open behind Settings.
  const isGone = !song;
  useEffect(() => {
    if (isGone) navigation.popToTop();
  }, [isGone, navigation]);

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
