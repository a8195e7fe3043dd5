import { type AnyValues, type Kind, type RecordOf } from '@/domain/records/types';
import { differingValues, type Draft } from '@/domain/writing/draft';
import type { Change } from '@/domain/writing/edit';

import { differencesOf, type Versions } from './merge';

/** A form follows what is written on this device, so that whatever else differs came with a pull. */
export function following(draft: Draft, { kind, before, after }: Change): Draft {
  const written = { ...differingValues(kind, after, before ?? {}), deleted: after.deleted };
  return { ...draft, openedWith: { ...draft.openedWith, ...written } };
}

/** The form's version and the stored one, if a pull changed the record after typing began. */
export function overtaken(kind: Kind, draft: Draft, stored: RecordOf): Versions | undefined {
  const base = { deleted: false, ...(draft.openedWith ?? stored) };
  const versions = { kind, base, mine: { ...base, ...draft.values }, theirs: stored };
  const changedThere = differencesOf(versions).some(
    (each) => each.contested || each.preselected === 'theirs',
  );
  return changedThere ? versions : undefined;
}

/** The draft once its user has chosen: the chosen values, on top of the stored record. */
export function rebased(kind: Kind, draft: Draft, stored: RecordOf, chosen: AnyValues): Draft {
  return {
    ...draft,
    values: differingValues(kind, { ...stored, ...chosen }, stored),
    openedWith: { ...stored },
  };
}
