import { blankValues, describe } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { type AnyValues, type Kind, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import { type BacklinkChange, differingValues, type Draft, draftEdits } from '@/domain/writing/draft';

import { draftKey } from './drafts';
import type { Workspace } from './openWorkspace';

const noDraft: Draft = { values: {}, backlinks: [] };

/** One record's draft, as its form works on it. `key` is where the drafts store keeps it. */
export function recordDraft(
  { isms, actor, drafts }: Workspace,
  kind: Kind,
  id: string,
  key: string,
  preset: AnyValues = {},
) {
  const stored = () => isms.getState().records.stored(kind).get(id);
  const current = () => drafts.getState().drafts[key] ?? noDraft;

  /** Anyone but the officer may go on editing only what is their own, so a new record starts as theirs. */
  function startingValues(): AnyValues {
    const { ownerField } = describe(kind);
    const { id: actorId, role, mode } = actor.getState();
    if (stored()) return {};
    return ownerField && mode === 'server' && role !== 'officer'
      ? { ...preset, [ownerField]: actorId }
      : preset;
  }
  const base = (): AnyValues => ({ ...(stored() ?? blankValues(kind)), ...startingValues() });
  const shown = (draft = current()): AnyValues => ({ ...base(), ...draft.values });

  function keep({ values, backlinks, openedWith = stored() && base() }: Draft, under = key) {
    const isBlank = Object.keys(values).length === 0 && backlinks.length === 0;
    drafts.getState().keep(under, isBlank ? undefined : { values, backlinks, openedWith });
  }

  return {
    current,
    shown,
    keep,
    clear: () => keep(noDraft),
    edits: (draft: Draft, records: Records) =>
      draftEdits(kind, id, { ...draft, values: { ...startingValues(), ...draft.values } }, records),

    change: (values: AnyValues) =>
      keep({ ...current(), values: differingValues(kind, { ...shown(), ...values }, base()) }),

    relink(change: BacklinkChange) {
      const other = isms.getState().records.get(change.kind, change.id);
      const isLinked = other !== undefined && idsIn(valueAt(other, change.field)).includes(id);
      const rest = current().backlinks.filter((each) => each.id !== change.id || each.field !== change.field);
      keep({ ...current(), backlinks: change.linked === isLinked ? rest : [...rest, change] });
    },

    /** Keeps only what was typed while `saved` was being stored. From now on, a new record's draft goes by its id. */
    settle(saved: Draft) {
      const typedSince = differingValues(kind, shown(), shown(saved));
      const backlinks = current().backlinks.filter((each) => !saved.backlinks.includes(each));
      const ownKey = draftKey(kind, id);
      keep({ values: typedSince, backlinks }, ownKey);
      if (key !== ownKey) keep(noDraft);
    },
  };
}

export type RecordDraft = ReturnType<typeof recordDraft>;
