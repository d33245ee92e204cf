import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/layout/Header';
import { Segmented } from '../../components/controls/Segmented';
import type { SongFile } from '../../lib/model/songFile';
import { openProgression, useData } from '../../lib/state/data';
import { raiseShield } from '../../lib/state/shield';
import { layout, space } from '../../lib/theme';
import type { ProgressionScreen } from '../../navigation/routes';
import { SetList } from '../sets/SetList';
import { SongList } from './SongList';

const LISTS = ['Songs', 'Sets'] as const;

export function ProgressionsScreen({
  navigation,
}: ProgressionScreen<'ProgressionList'>): ReactElement {
  const [list, setList] = useState<(typeof LISTS)[number]>('Songs');
  const hasAny = useData(({ listings, sets }) => listings.length + sets.length > 0);
  const openSong = useCallback(
    async (id: string, file?: SongFile) => {
      raiseShield('screen');
      if (await openProgression(id)) navigation.navigate('ProgressionEditor', { id, file });
    },
    [navigation],
  );
  return (
    <View style={layout.column}>
      <Header title="Progressions" onSettings={() => navigation.navigate('Settings')} />
      {hasAny && (
        <View style={{ paddingHorizontal: space.l }}>
          <Segmented label="List" options={LISTS} value={list} onChange={setList} />
        </View>
      )}
      {list === 'Sets' && hasAny ? (
        <SetList onOpen={(id) => navigation.navigate('Set', { id })} />
      ) : (
        <SongList onOpen={openSong} />
      )}
    </View>
  );
}
