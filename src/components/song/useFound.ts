import { useEffect, useMemo } from 'react';
import { afterPaint } from '../../lib/device/afterPaint';
import { listed } from '../../lib/model/listings';
import type { Listing } from '../../lib/model/schema';
import { byName, findSongs, lacksText, type Found } from '../../lib/model/search';
import { readForSearch, useSearch } from '../../lib/state/search';

/** What a search finds. The words are read once the list is on screen, to be ready for the first key. */
export function useFound(listings: Listing[], search: string): Found & { isReading: boolean } {
  const isByName = useSearch((state) => state.isByName);
  const reads = useSearch((state) => state.reads);
  const sorted = useMemo(
    () => (isByName ? byName(listed(listings)) : listed(listings)),
    [listings, isByName],
  );
  useEffect(() => {
    void afterPaint().then(() => readForSearch(sorted));
  }, [sorted]);
  return useMemo(
    () => ({ ...findSongs(sorted, search), isReading: sorted.some(lacksText), reads }),
    [sorted, search, reads],
  );
}
