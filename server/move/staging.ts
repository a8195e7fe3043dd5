import { asciiJson } from '@/domain/api/json';
import type { MovePart } from '@/domain/api/move';
import { addToGroup } from '@/domain/collections';
import { isKind } from '@/domain/records/descriptions';
import type { Kind, RecordOf } from '@/domain/records/types';

// A part waits as lines of kind, id and JSON, so that the log takes that JSON without writing it anew.
// None of the three can hold a tab or a line break. A line without a kind is an entry of the history.

export interface Staged {
  records: { kind: Kind; id: string; json: string }[];
  /** By record, oldest first, as JSON. */
  histories: Map<string, string[]>;
}

const lineOf = (kind: string, item: { id: string }) => `${kind}\t${item.id}\t${asciiJson(item)}`;

export const linesOf = ({ records, history }: MovePart): string =>
  [
    ...records.map(({ kind, record }) => lineOf(kind, record)),
    ...history.map((entry) => lineOf('', entry)),
  ].join('\n');

export function stagedIn(parts: readonly string[]): Staged {
  const staged: Staged = { records: [], histories: new Map() };
  for (const lines of parts) {
    for (const line of lines.split('\n')) {
      const [kind, id, json] = line.split('\t');
      if (!id || !json) continue;
      if (isKind(kind)) staged.records.push({ kind, id, json });
      else addToGroup(staged.histories, id, json);
    }
  }
  return staged;
}

/** A parsed record ends with its stamp, so the last such key is its own and not that of a nested value. */
export function restamped(json: string, { updatedAt }: RecordOf): string {
  const key = '"updatedAt":"';
  const start = json.lastIndexOf(key) + key.length;
  return json.slice(0, start) + updatedAt + json.slice(json.indexOf('"', start));
}
