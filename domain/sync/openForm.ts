import type { AnyValues, Kind, RecordOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { differingValues, type Draft } from '@/domain/writing/draft';
import type { Change } from '@/domain/writing/edit';

import { blankVersion, differencesOf, type Versions } from './merge';

const changedValues = (kind: Kind, after: RecordOf, before: object): AnyValues => ({
  ...differingValues(kind, after, before),
  ...(!sameAt(after, before, 'deleted') && { deleted: after.deleted }),
});

/** A form follows what is written on this device, so that whatever else differs came with a pull. */
export const following = (draft: Draft, { kind, before, after }: Change): Draft => ({
  ...draft,
  openedWith: { ...blankVersion(kind), ...draft.openedWith, ...changedValues(kind, after, before ?? {}) },
});

/** The form's version and the stored one, if a pull changed the record after typing began. */
export function overtaken(kind: Kind, draft: Draft, stored: RecordOf | undefined): Versions | undefined {
  if (!stored || Object.keys(draft.values).length === 0) return undefined;
  const base = { ...blankVersion(kind), ...draft.openedWith };
  const versions = { kind, base, mine: { ...base, ...draft.values }, theirs: stored };
  return differencesOf(versions).some(({ name }) => !sameAt(base, stored, name)) ? versions : undefined;
}

/** The draft once its user has chosen: the chosen values, on top of the stored record. */
export const rebased = (kind: Kind, draft: Draft, stored: RecordOf, chosen: AnyValues): Draft => ({
  ...draft,
  values: changedValues(kind, { ...stored, ...chosen }, stored),
  openedWith: { ...stored },
});

/** Whether the form still takes its record to exist. */
export const holdsOnTo = (draft: Draft | undefined): boolean =>
  ({ ...draft?.openedWith, ...draft?.values }).deleted === false;
