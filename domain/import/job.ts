import { present } from '@/domain/collections';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';
import type { WriteContext } from '@/domain/writing/edit';

import type { Inquiry } from './Inquiry';
import type { Layout } from './layout/layout';
import type { SourceCell } from './table';
import { titleFieldOf } from './targets';
import { oneLine } from './words';

/** What every step of one import works with. */
export interface Job extends WriteContext {
  kind: Kind;
  layout: Layout;
  inquiry: Inquiry;
  wording: Wording;
}

/** One row on its way to becoming a record. Each step adds to it. */
export interface Item {
  line: number;
  /** How the preview names the row. */
  label: string;
  /** The filled cells, by the name of their target. */
  cells: Record<string, SourceCell>;
  /** What the cells mean. An empty cell has no value, so it clears nothing. */
  values: Record<string, unknown>;
  id: string;
  existing?: RecordOf;
  left?: 'skipped' | 'refused';
  /** Why it is left out, or what to look at. */
  remarks: string[];
}

export function leaveOut(item: Item, how: NonNullable<Item['left']>, reason: string): void {
  item.remarks = item.left ? [...item.remarks, reason] : [reason];
  item.left = how;
}

export const remaining = (items: readonly Item[]): Item[] => items.filter((item) => !item.left);

export const textIn = (values: object, name: string): string =>
  String((values as Record<string, SourceCell | null | undefined>)[name] ?? '');

export const labelOf = (kind: Kind, values: object): string =>
  oneLine(present([textIn(values, 'ref'), textIn(values, titleFieldOf(kind))]).join(' '));
