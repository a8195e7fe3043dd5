import type { Day } from '@/domain/calendar';
import { cached } from '@/domain/collections';
import { atOnce, itemsPerStep, type Steps } from '@/domain/steps';

import type { Consulted, Records } from './Records';
import type { Kind, RecordOf } from './types';

/** All that the work may depend on. Work that needs no day is given none. */
interface Source {
  readonly records: Records;
  readonly today?: Day;
}

interface Memory<From, State> {
  /** Whatever the work reads through this is noted in `consulted`. */
  watched: From;
  consulted: Consulted;
  state: State;
}

/** Gives each snapshot a state. It is handed the last one, unless a table that went into that has changed. */
function memories<From extends Source, State>(begin: (watched: From, last?: State) => State) {
  const bySnapshot = new WeakMap<Records, Memory<From, State>>();
  const latest = new WeakMap<object, Memory<From, State>>();

  return (source: From): Memory<From, State> => {
    const { records, today } = source;
    const known = bySnapshot.get(records);
    if (known && known.watched.today === today) return known;

    const last = latest.get(records.lineage);
    const kept = last && last.watched.today === today && records.stillHas(last.consulted) ? last : undefined;
    const consulted: Consulted = new Map(kept?.consulted);
    const watched = { ...source, records: records.noting(consulted) };
    const memory = { watched, consulted, state: begin(watched, kept?.state) };
    bySnapshot.set(records, memory);
    latest.set(records.lineage, memory);
    return memory;
  };
}

/** Computes again only after a change to a kind that it read. */
export function remembered<From extends Source, Value>(compute: (source: From) => Value) {
  const memoryOf = memories<From, { value: Value }>((watched, last) => last ?? { value: compute(watched) });
  return (source: From): Value => memoryOf(source).state.value;
}

interface Cells<Value> {
  rows: readonly RecordOf[];
  /** Filled from the start, and perhaps not yet to the end. */
  values: Value[];
  haveChanged?: boolean;
}

/**
 * A value for each record of a kind, in the order of `records.all`. A save computes only those of the saved records,
 * unless `compute` read their kind itself. The array stays the same for as long as its values do.
 */
export function perRecord<K extends Kind, From extends Source, Value>(
  kind: K,
  compute: (record: RecordOf<K>, source: From) => Value,
) {
  const memoryOf = memories<From, { last: Cells<Value>; unfinished?: Cells<Value> }>((_watched, before) => ({
    // A copy, since unfinished work may yet go on and read further kinds.
    last: before?.unfinished
      ? { ...before.unfinished, values: [...before.unfinished.values] }
      : (before?.last ?? { rows: [], values: [] }),
  }));

  function* inSteps(source: From): Steps<readonly Value[]> {
    const rows = source.records.all(kind);
    const { watched, state } = memoryOf(source);
    const { last } = state;
    const isDone = last.rows === rows && last.values.length === rows.length;
    if (isDone) return last.values;

    const cells = (state.unfinished ??= { rows, values: [] });
    const { values } = cells;
    while (values.length < rows.length) {
      const at = values.length;
      // Unlike `===`, this compares two records without fetching them from memory.
      if (Object.is(last.rows[at], rows[at]) && at < last.values.length) {
        values.push(last.values[at] as Value);
        continue;
      }
      values.push(compute(rows[at] as RecordOf<K>, watched));
      cells.haveChanged ||= values[at] !== last.values[at];
      if (values.length % itemsPerStep === 0) yield at / rows.length;
    }
    const isSame = !cells.haveChanged && values.length === last.values.length;
    state.last = { rows, values: isSame ? last.values : values };
    state.unfinished = undefined;
    return state.last.values;
  }

  return Object.assign((source: From) => atOnce(inSteps(source)), { inSteps });
}

/** The same for any kind, from work that needs no day. */
export function perRecordOfAnyKind<Value>(
  compute: (kind: Kind, record: RecordOf, records: Records) => Value,
) {
  const create = (kind: Kind) => perRecord(kind, (record, { records }) => compute(kind, record, records));
  const byKind = new Map<Kind, ReturnType<typeof create>>();
  const inSteps = (kind: Kind, records: Records) => cached(byKind, kind, create).inSteps({ records });
  return Object.assign((kind: Kind, records: Records) => atOnce(inSteps(kind, records)), { inSteps });
}
