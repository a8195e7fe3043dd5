import type { Change, Edit, WriteContext } from '@/domain/writing/edit';

import type { Verdict } from './problem';
import type { Records } from './Records';
import type { FieldName, FieldsByKind, Kind, RecordOf, Values } from './types';

export interface Numbering<Name = string> {
  field: Name;
  /** With a prefix the number is text such as R-012; without one it is a plain count. */
  prefix?: string;
  /** Counts apart for each value of this field. */
  within?: Name;
}

/** Everything that forms, import, backup, search, history and the server know of a record kind. */
export interface Description<K extends Kind> {
  fields: FieldsByKind[K];
  /** The id follows from the values, so two devices that add the same record conflict rather than duplicate it. */
  idOf?(record: RecordOf<K>): string;
  numbering?: Numbering<FieldName<K>>;
  titleField?: FieldName<K>;
  /** The title while `titleField` is empty. */
  defaultTitle?(record: RecordOf<K>, records: Records): string;
  /** The person whose "own" record it is. */
  ownerField?: FieldName<K>;
  /** The link to the record on whose screen this one is shown. */
  parentField?: FieldName<K>;
  /**
   * `single`: exists once, with the kind's name as its id. `frozen`: only ever added.
   * `permanent`: never deleted once something refers to it.
   */
  lifetime?: 'single' | 'frozen' | 'permanent';
  /** The record has been signed off: `rules` refuse to change it, so nobody is offered to edit, delete or undo. */
  isFinal?(record: RecordOf<K>): boolean;
  /** Values that follow from an edit. */
  settle?(change: Change<K>, context: WriteContext): Partial<Values<K>>;
  /** Edits to other records that belong to the same write. Here the context's records already hold it. */
  followUps?(change: Change<K>, context: WriteContext): Edit[];
  /** Rules that span fields or records. `records` already holds the change. */
  rules?(change: Change<K>, records: Records): Verdict[];
}
