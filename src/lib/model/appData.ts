import { DEFAULT_FILTERS } from '../music';
import { listingOf } from './listings';
import type { Listing, Progression, Settings, SongSet, Star, Tuning } from './schema';

/** Everything that is stored. It is never changed in place: saving finds edits by identity. */
export type AppData = {
  settings: Settings;
  /** The user's own. */
  tunings: Tuning[];
  /** Oldest first. */
  stars: Star[];
  sets: SongSet[];
  listings: Listing[];
  /**
   * The progressions that have been opened, so that launch need not read every body. A new one has
   * no listing, and so is neither listed nor stored, until its first edit.
   */
  opened: Record<string, Progression | undefined>;
  /** Counts "Clear all data", which must also remove rows that could not be read. */
  clearings: number;
};

const LETTER_COUNTRIES = /-(US|CA|MX|PH|CL|CO|VE)\b/;

export const DEFAULT_SETTINGS: Settings = {
  tuningId: 'standard',
  earlierTuningIds: [],
  leftHanded: false,
  labelMode: 'notes',
  strumMs: 30,
  arpMs: 180,
  haptics: true,
  countIn: false,
  click: false,
  guitarPart: 'all',
  thumb: false,
  showsWords: true,
  standTextSize: 24,
  largeBoxes: false,
  theme: 'system',
  paper: LETTER_COUNTRIES.test(new Intl.DateTimeFormat().resolvedOptions().locale)
    ? 'letter'
    : 'a4',
  maxFret: DEFAULT_FILTERS.maxFret,
  maxStretch: DEFAULT_FILTERS.maxStretch,
  recentChords: [],
};

export const EMPTY_DATA: AppData = {
  settings: DEFAULT_SETTINGS,
  tunings: [],
  stars: [],
  sets: [],
  listings: [],
  opened: {},
  clearings: 0,
};

/** What a backup or some files bring. Nothing that is here is replaced, but for the settings named. */
export type Additions = Pick<AppData, 'tunings' | 'stars' | 'sets'> & {
  songs: Progression[];
  settings: Partial<Settings>;
};

export const NO_ADDITIONS: Additions = {
  songs: [],
  tunings: [],
  stars: [],
  sets: [],
  settings: {},
};

/** The songs are only listed. Their bodies are read when they are opened. */
export function withAdditions(data: AppData, additions: Additions): AppData {
  return {
    ...data,
    tunings: [...data.tunings, ...additions.tunings],
    settings: { ...data.settings, ...additions.settings },
    // The player's own stars stay the latest, so that they still lead.
    stars: [...additions.stars, ...data.stars],
    sets: [...data.sets, ...additions.sets],
    listings: [...data.listings, ...additions.songs.map(listingOf)],
  };
}

/** Takes songs out for good, and out of every set. */
export function withoutSongs(data: AppData, isGone: (listing: Listing) => boolean): AppData {
  const gone = new Set(data.listings.filter(isGone).map(({ id }) => id));
  const isKept = (id: string): boolean => !gone.has(id);
  return {
    ...data,
    listings: data.listings.filter(({ id }) => isKept(id)),
    opened: Object.fromEntries(Object.entries(data.opened).filter(([id]) => isKept(id))),
    sets: data.sets.map((set) => {
      const entries = set.entries.filter(({ songId }) => isKept(songId));
      return entries.length === set.entries.length ? set : { ...set, entries };
    }),
  };
}
