import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { SongFile } from '../lib/model/songFile';

export type RootRoutes = {
  Tabs: undefined;
  Settings: undefined;
  MyShapes: undefined;
  TuningEditor: { id: string } | undefined;
};
export type TabRoutes = { Chords: undefined; Progressions: undefined; Identify: undefined };
export type ProgressionRoutes = {
  ProgressionList: undefined;
  ProgressionEditor: { id: string; file?: SongFile };
  Set: { id: string };
  Stand: { songId: string } | { setId: string; index: number };
};

export type RootScreen<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

export type TabScreen<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  RootScreen<'Tabs'>
>;

export type ProgressionScreen<Name extends keyof ProgressionRoutes> = CompositeScreenProps<
  StackScreenProps<ProgressionRoutes, Name>,
  TabScreen<'Progressions'>
>;
