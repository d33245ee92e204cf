import Haptics from 'react-native-haptic-feedback';
import { useData } from '../state/data';

export function tapFeedback(): void {
  if (useData.getState().settings.haptics) Haptics.trigger('impactLight');
}

/** Only Android reports its ringer. On iOS the ambient audio session obeys the silent switch. */
export async function isRingerSilenced(): Promise<boolean> {
  const { ringerMode } = await Haptics.getSystemHapticStatus();
  return ringerMode === 'silent' || ringerMode === 'vibrate';
}
