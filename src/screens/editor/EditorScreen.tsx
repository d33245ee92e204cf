import { useCallback, useEffect, type ReactElement } from 'react';
import { useData } from '../../lib/state/data';
import type { ProgressionScreen } from '../../navigation/routes';
import { Editor } from './Editor';

export function EditorScreen({
  navigation,
  route,
}: ProgressionScreen<'ProgressionEditor'>): ReactElement | null {
  const { id, file } = route.params;
  const song = useData((data) => data.opened[id]);

  // "Clear all data" can remove the progression while its editor is open behind Settings.
  const isGone = !song;
  useEffect(() => {
    if (isGone) navigation.popToTop();
  }, [isGone, navigation]);

  const openSettings = useCallback(() => navigation.navigate('Settings'), [navigation]);

  if (!song) return null;
  return (
    <Editor key={id} song={song} file={file} onBack={navigation.goBack} onSettings={openSettings} />
  );
}
