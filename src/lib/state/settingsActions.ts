import type { Settings } from '../model/schema';
import { edit, useData } from './data';
import { setLabelMode } from './lookup';

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  if (change.labelMode) setLabelMode(null);
  return edit(({ settings }) => ({ settings: { ...settings, ...change } }));
}

const RECENT_CHORDS = 10;

export function rememberChord(name: string): Promise<boolean> {
  const others = useData.getState().settings.recentChords.filter((recent) => recent !== name);
  return changeSettings({ recentChords: [name, ...others].slice(0, RECENT_CHORDS) });
}
