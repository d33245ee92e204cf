import { Asset } from 'expo-asset';
import note38 from '../../../assets/samples/38.mp3';
import note41 from '../../../assets/samples/41.mp3';
import note45 from '../../../assets/samples/45.mp3';
import note48 from '../../../assets/samples/48.mp3';
import note52 from '../../../assets/samples/52.mp3';
import note57 from '../../../assets/samples/57.mp3';
import note60 from '../../../assets/samples/60.mp3';
import note62 from '../../../assets/samples/62.mp3';
import note67 from '../../../assets/samples/67.mp3';
import note72 from '../../../assets/samples/72.mp3';
import note74 from '../../../assets/samples/74.mp3';

const FILES = {
  38: note38,
  41: note41,
  45: note45,
  48: note48,
  52: note52,
  57: note57,
  60: note60,
  62: note62,
  67: note67,
  72: note72,
  74: note74,
};

/** Each bundled recording's MIDI pitch and local file. */
export function locateRecordings(): Promise<{ pitch: number; uri: string }[]> {
  return Promise.all(
    Object.entries(FILES).map(async ([pitch, file]) => {
      const asset = await Asset.fromModule(file).downloadAsync();
      return { pitch: Number(pitch), uri: asset.localUri ?? asset.uri };
    }),
  );
}
