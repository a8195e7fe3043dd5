import { mayEdit } from '@/domain/permissions/grants';
import { entryOf } from '@/domain/records/types';
import { type Edit, edit } from '@/domain/writing/edit';

import { controlIdsFor, type StarterOffers } from './offers';

/** For starter measures that were added before their controls. One that links any control is left as it is. */
export const lateControlLinks = ({ measures, records, actor }: StarterOffers): Edit[] =>
  Object.values(measures).flatMap(({ id, item }) => {
    const measure = records.get('measures', id);
    if (!measure || records.getMany('controls', measure.controlIds).length > 0) return [];
    const controlIds = controlIdsFor(item.annexA, records);
    return controlIds.length > 0 && mayEdit(actor, entryOf('measures', measure), records)
      ? [edit('measures', id, { controlIds })]
      : [];
  });
