import { useRef } from 'react';

import { useShortcut } from './useShortcut';

/** ↑ and ↓ open the record above and below. `idOf` gives nothing for a line that is no record. */
export function useListKeys<Line>(
  lines: readonly Line[],
  idOf: (line: Line) => string | null,
  selectedId: string | undefined,
  onSelect: (id: string) => void,
): void {
  // A tree may show a record several times, so its id alone does not say where the keys have got to.
  const reached = useRef(-1);

  function move(step: number) {
    const idAt = (index: number) => (lines[index] === undefined ? undefined : idOf(lines[index]));
    const isStillThere = selectedId !== undefined && idAt(reached.current) === selectedId;
    let index = isStillThere ? reached.current : lines.findIndex((line) => idOf(line) === selectedId);
    do index += step;
    while (idAt(index) === null);
    const id = idAt(index);
    if (!id) return;
    reached.current = index;
    onSelect(id);
  }
  useShortcut('ArrowUp', () => move(-1));
  useShortcut('ArrowDown', () => move(1));
}
