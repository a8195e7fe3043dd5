import type { Day, Instant } from '@/domain/calendar';
import { present } from '@/domain/collections';
import { instantCell } from '@/domain/export/sheet';
import { isFilled } from '@/domain/records/values';

import type { Block, Cell, Column, Fact, Table } from './model';

export const orDash = (text: string): string => (isFilled(text) ? text : '–');

export const heading = (text: string): Block => ({ type: 'heading', text });

export const subheading = (text: string): Block => ({ type: 'subheading', text });

export const paragraph = (text: string): Block => ({ type: 'paragraph', text: orDash(text) });

export const remark = (text: string): Block => ({ type: 'remark', text });

export const facts = (given: readonly (Fact | false)[]): Block => ({
  type: 'facts',
  facts: present(given).map(([label, value]) => [label, orDash(value)]),
});

export const figures = (given: readonly Fact[]): Block => ({ type: 'figures', figures: given });

export type ColumnOf<Item> = readonly [label: string, place: Column['place'], cell: (item: Item) => Cell];

export const table = <Item>(
  name: string,
  items: readonly Item[],
  columns: readonly ColumnOf<Item>[],
): Table => ({
  type: 'table',
  name,
  columns: columns.map(([label, place]) => ({ label, place })),
  rows: items.map((item) => columns.map(([, , cell]) => cell(item))),
});

export const dayCell = (day: Day | null): Cell => (day ? { day } : null);

export const momentCell = (instant: Instant | null): Cell => (instant ? instantCell(instant) : null);

/** Columns about something that each item has, or may have. */
export const columnsOfPart = <Item, Part>(
  partOf: (item: Item) => Part | undefined,
  columns: readonly ColumnOf<NoInfer<Part>>[],
): ColumnOf<Item>[] =>
  columns.map(([label, place, cell]) => [
    label,
    place,
    (item) => {
      const part = partOf(item);
      return part === undefined ? null : cell(part);
    },
  ]);
