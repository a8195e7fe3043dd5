import { addToGroup, present, unique } from '@/domain/collections';
import { mayBeAnnexA } from '@/domain/controls/annexA';
import type { Kind } from '@/domain/records/types';

import { annexSpelling, refKey, splitLabel } from '../identifiers';
import { labelOf, textIn } from '../job';
import { titleFieldOf } from '../targets';
import { nameKey } from '../words';

interface Listed {
  id: string;
}

/** Names a control beyond doubt, where several catalogues may have its identifier. */
export const withCatalogue = (ref: string, catalogue: string): string => `${ref} [${catalogue}]`;

/** "Beck, Anna" is Anna Beck. */
export const titleKey = (kind: Kind, title: string): string =>
  nameKey(kind === 'users' ? title.replace(/^([^,]+), ([^,]+)$/, '$2 $1') : title);

/** Finds records of one kind by number, by title, or by both. */
export class Directory {
  private readonly byRef = new Map<string, Listed[]>();
  private readonly byName = new Map<string, Listed[]>();
  private longestRef = 0;

  constructor(
    private readonly kind: Kind,
    records: readonly Listed[],
  ) {
    for (const record of records) this.add(record);
  }

  add(record: Listed): void {
    const { kind } = this;
    const [ref, catalogue] = [textIn(record, 'ref'), textIn(record, 'catalogue')];
    if (ref) addToGroup(this.byRef, refKey(ref), record);
    this.longestRef = Math.max(this.longestRef, ref.length);
    const annexRef = kind === 'controls' && annexSpelling(ref, catalogue);
    if (annexRef) addToGroup(this.byRef, annexRef, record);
    const names = [
      textIn(record, titleFieldOf(kind)),
      labelOf(kind, record),
      catalogue && withCatalogue(ref, catalogue),
    ];
    for (const key of unique(present(names).map((name) => titleKey(kind, name))))
      addToGroup(this.byName, key, record);
  }

  /** Several if the name is ambiguous. */
  find(name: string): readonly Listed[] {
    const { kind } = this;
    const found =
      this.withRef(name) ??
      this.byName.get(titleKey(kind, name)) ??
      this.withRef(splitLabel(name)?.ref ?? '') ??
      [];
    if (found.length < 2) return found;
    const likelier = found.filter((record) =>
      kind === 'controls' ? mayBeAnnexA(textIn(record, 'catalogue')) : labelOf(kind, record) === name,
    );
    return likelier.length === 1 ? likelier : found;
  }

  private withRef(ref: string): Listed[] | undefined {
    // Most names are far longer than any spelling of a number.
    if (ref.length > 3 * this.longestRef) return undefined;
    const annexRef = this.kind === 'controls' ? annexSpelling(ref) : undefined;
    return this.byRef.get(refKey(ref)) ?? this.byRef.get(annexRef ?? '');
  }
}
