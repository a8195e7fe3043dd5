import { cached } from '@/domain/collections';
import type { SourceCell, Table } from '@/domain/import/table';
import { inSteps, type Steps } from '@/domain/steps';

/** A table on its way from a worker. The page could not take in a clone of every cell between two frames. */
interface PackedTable {
  name: string;
  /** Each distinct cell once, as JSON. */
  cells: string;
  /** For each row as JSON: its line, and then the place of each of its cells. */
  rows: string[];
}

export function packTable({ name, rows }: Table): PackedTable {
  const places = new Map<SourceCell, number>();
  const nextPlace = () => places.size;
  return {
    name,
    rows: rows.map(({ line, cells }) =>
      JSON.stringify([line, cells.map((cell) => cached(places, cell, nextPlace))]),
    ),
    cells: JSON.stringify([...places.keys()]),
  };
}

export function* unpackTable(packed: PackedTable): Steps<Table> {
  const cells = JSON.parse(packed.cells) as SourceCell[];
  const rows = yield* inSteps(packed.rows, [0, 1], (row) => {
    const [line, places] = JSON.parse(row) as [number, number[]];
    return { line, cells: places.map((place) => cells[place] ?? '') };
  });
  return { name: packed.name, rows };
}
