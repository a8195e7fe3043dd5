import { useEffect, useMemo, useState } from 'react';

import type { Filters, ListSpec } from '@/domain/lists/list';
import type { Kind } from '@/domain/records/types';
import { useParams } from '@/hooks/useParams';

/** Browsers limit how often the address may change, so it follows the typing a moment later. */
const addressDelayMs = 400;

/** The list's search, filters and sort, kept in the address. */
export function useSelection<K extends Kind>(list: ListSpec<K>) {
  const [params, setParams] = useParams();
  const [typed, setTyped] = useState<string>();

  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => {
      setParams({ q: typed || undefined });
      setTyped(undefined);
    }, addressDelayMs);
    return () => clearTimeout(timer);
  }, [typed, setParams]);

  // As text, so that selecting a record, which changes the address too, does not filter the list again.
  const wanted = JSON.stringify({ ...params, q: typed ?? params.q }, [
    'q',
    'sort',
    ...Object.keys(list.facets),
  ]);
  const selection = useMemo(() => ({ list, filters: JSON.parse(wanted) as Filters }), [list, wanted]);
  return { selection, setFilters: setParams, setQuery: setTyped };
}
