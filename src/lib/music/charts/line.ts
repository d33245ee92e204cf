import type { DetailName } from './details';
import type { ChartToken } from './tokens';

/** What one line of a sheet holds. Words, tablature and diagram legends hold nothing. */
export type Line = {
  detail?: [name: DetailName, value: string];
  section?: string;
  tokens?: ChartToken[];
  /** Opens or closes a block that is passed over. */
  block?: 'tab' | 'legend' | 'end';
  isWords?: boolean;
  /** What follows `{define:`. */
  definition?: string;
  /** The pitches of `{meta: tuning E2 A2 D3 G3 B3 E4}`. */
  tuning?: number[];
  /** ChordPro marks where the chorus starts and ends, so that `{chorus}` can repeat it. */
  chorus?: 'start' | 'end' | 'again';
  startsSong?: boolean;
};

const SECTION_WORDS =
  'intro|verse|chorus|pre[- ]?chorus|post[- ]?chorus|bridge|outro|solo|interlude|instrumental|refrain|ending|coda|tag|break|riff|turnaround|hook';
export const SECTION = new RegExp(`^(?:${SECTION_WORDS})(?: ?\\d+)?(?![\\w'’])`, 'i');
