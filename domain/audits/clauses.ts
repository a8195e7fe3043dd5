import { groupBy } from '@/domain/collections';
import { choices } from '@/domain/records/fields';
import type { Wording } from '@/domain/wording/wording';

/** The auditable clauses of ISO/IEC 27001:2022, by number alone. */
// prettier-ignore
export const clauseNumbers = [
  '4.1', '4.2', '4.3', '4.4', '5.1', '5.2', '5.3', '6.1', '6.2', '6.3', '7.1', '7.2', '7.3', '7.4', '7.5',
  '8.1', '8.2', '8.3', '9.1', '9.2', '9.3', '10.1', '10.2', 'A.5', 'A.6', 'A.7', 'A.8',
] as const;

export const clauses = () => choices('clauses', clauseNumbers);

export type Clause = (typeof clauseNumbers)[number];

/** Clauses 4 to 10, and A for the annex. */
export const clausesByChapter = groupBy(clauseNumbers, (clause) => clause.slice(0, clause.indexOf('.')));

/** Such as "4, 6.1, Annex A": a chapter that is chosen whole goes by its own name. */
export const clausesInShort = (chosen: readonly string[], { t }: Wording): string =>
  [...clausesByChapter]
    .flatMap(([chapter, all]) => {
      const some = all.filter((clause) => chosen.includes(clause));
      return some.length === all.length ? [chapter === 'A' ? t('audits.annex') : chapter] : some;
    })
    .join(', ');
