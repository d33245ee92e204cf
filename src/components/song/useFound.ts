import { useEffect, useMemo } from 'react';
import { listed } from '../../lib/model/listings';
import type { Listing } from '../../lib/model/schema';
import { byName, findSongs, lacksText, type Found } from '../../lib/model/search';
import { readForSearch, useSearch } from '../../lib/state/search';

/** What a search finds. Words are read once something is typed, or sooner if `isAwaited`. */
export function useFound(
  listings: Listing[],
  search: string,
  isAwaited = false,
): Found & { isReading: boolean } {
  const isByName = useSearch((state) => state.isByName);
  const reads = useSearch((state) => state.reads);
  const sorted = useMemo(
    () => (isByName ? byName(listed(listings)) : listed(listings)),
    [listings, isByName],
  );
  const isUsed = isAwaited || search !== '';
  useEffect(() => {
    if (isUsed) void readForSearch(sorted);
  }, [isUsed, sorted]);
  return useMemo(
    () => ({ ...findSongs(sorted, search), isReading: sorted.some(lacksText), reads }),
    [sorted, search, reads],
  );
}
