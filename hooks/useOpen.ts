import { useMemo } from 'react';

import { isRouteName, type RouteName, type RouteParams } from '@/constants/routes';
import { useNavigator } from '@/context/navigator';
import { useWorkspace } from '@/context/workspace';
import type { Filters } from '@/domain/lists/list';
import { describe } from '@/domain/records/descriptions';
import { parentOf } from '@/domain/records/links';
import type { Entry, Kind, Values } from '@/domain/records/types';
import { draftKey, unsavedId } from '@/store/drafts';

/** The ways to get from anywhere to a screen, a record or a filtered list. */
export function useOpen() {
  const navigator = useNavigator();
  const { isms, drafts } = useWorkspace();

  return useMemo(() => {
    const screen = (name: RouteName, params: RouteParams = {}) => navigator.navigate(name, params);

    function record(entry: Entry): void {
      const { kind } = entry;
      if (isRouteName(kind))
        return screen(kind, describe(kind).lifetime === 'single' ? {} : { id: entry.record.id });
      const parent = parentOf(entry, isms.getState().records);
      if (parent) record(parent);
    }

    return {
      screen,
      record,
      list({ list: { kind }, filters }: { list: { kind: Kind }; filters: Filters }) {
        if (isRouteName(kind)) screen(kind, filters);
      },
      /** Opens the form for a new record with some fields filled in. */
      newRecord<K extends Kind & RouteName>(kind: K, values: Partial<Values<K>>) {
        const key = draftKey(kind, unsavedId);
        const { drafts: kept, keep } = drafts.getState();
        keep(key, { backlinks: [], ...kept[key], values: { ...kept[key]?.values, ...values } });
        screen(kind, { id: unsavedId });
      },
    };
  }, [navigator, isms, drafts]);
}
