import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

interface Identified {
  ref: string;
  catalogue: string;
}

export const annexACatalogue = 'ISO/IEC 27001';

const controlsPerTheme = { 5: 37, 6: 8, 7: 14, 8: 34 };

/** The 93 identifiers of Annex A (2022). Their titles are licensed text, which the user imports. */
export const annexARefs: readonly string[] = Object.entries(controlsPerTheme).flatMap(([theme, length]) =>
  Array.from({ length }, (_, index) => `A.${theme}.${index + 1}`),
);

const known = new Set(annexARefs);

/** Other catalogues have a 5.1 of their own, so a bare number counts only in one that may be Annex A. */
export const mayBeAnnexA = (catalogue: string): boolean =>
  /^$|2700[12]|ann?ex|anhang|\bsoa\b/i.test(catalogue);

/** The control's identifier as Annex A spells it, if it is one of the 93. */
export function annexARefOf({ ref, catalogue }: Identified): string | undefined {
  if (known.has(ref)) return ref;
  return known.has(`A.${ref}`) && mayBeAnnexA(catalogue) ? `A.${ref}` : undefined;
}

/** Every way to write the identifier. Within Annex A, "5.1" and "A.5.1" are the same. */
export function spellingsOf(control: Identified): string[] {
  const ref = annexARefOf(control);
  return ref && mayBeAnnexA(control.catalogue) ? [ref, ref.slice('A.'.length)] : [control.ref];
}

export function missingAnnexARefs(records: Records): string[] {
  const held = new Set(present(records.all('controls').map(annexARefOf)));
  return annexARefs.filter((ref) => !held.has(ref));
}

/** Adds the identifiers that are missing, to the catalogue that holds the others. */
export function completeAnnexA({ records, newId }: WriteContext): Edit[] {
  const catalogue = records.all('controls').find(annexARefOf)?.catalogue ?? annexACatalogue;
  return missingAnnexARefs(records).map((ref) => edit('controls', newId(), { ref, catalogue }));
}
