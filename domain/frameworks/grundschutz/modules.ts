import type { Asset } from '@/domain/assets/asset';
import { derived, groupBy, pick, unique } from '@/domain/collections';
import type { Control } from '@/domain/controls/control';
import { inNumberOrder, sortedBy } from '@/domain/lists/sorting';
import { holdsAll, searchPatterns } from '@/domain/lists/words';
import type { Records } from '@/domain/records/Records';

export type ModuleName = Asset['modules'][number];

/** A section of a catalogue. It has no requirements if an asset names it and the catalogue no longer does. */
export interface Module extends ModuleName {
  requirements: readonly Control[];
}

const groupedBySection = derived((controls: readonly Control[]) => {
  const modules = [...groupBy(controls, (control) => control.catalogue)].flatMap(([catalogue, held]) =>
    [...groupBy(held, (control) => control.section)].map(([section, requirements]): Module => ({
      section,
      catalogue,
      requirements,
    })),
  );
  return groupBy(
    modules.filter(({ section }) => section !== ''),
    ({ section }) => section,
  );
});

const bySection = derived((records: Records) => groupedBySection(inNumberOrder('controls', records)));

export function findModules(query: string, records: Records): Module[] {
  const patterns = searchPatterns(query);
  return [...bySection(records).values()]
    .flat()
    .filter(({ section, catalogue }) => holdsAll(patterns, `${section} ${catalogue}`));
}

/** A name without a catalogue, as a spreadsheet gives it, means the first module of that name. */
export const modulesNamed = (names: readonly ModuleName[], records: Records): Module[] =>
  unique(
    names.map((name) => {
      const alike = bySection(records).get(name.section) ?? [];
      const found =
        alike.find(({ catalogue }) => catalogue === name.catalogue) ??
        (name.catalogue ? undefined : alike[0]);
      return found ?? { ...name, requirements: [] };
    }),
  );

export const namesOf = (modules: readonly Module[]): ModuleName[] =>
  sortedBy(unique(modules), ({ section }) => section).map((module) => pick(module, ['section', 'catalogue']));

export const isGone = ({ requirements }: Module): boolean => requirements.length === 0;
