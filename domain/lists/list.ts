import type { FrameworkId } from '@/domain/frameworks/fields';
import type { Field } from '@/domain/records/fields';
import type { Isms } from '@/domain/records/Records';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { TextGroup, TextKey } from '@/locales';

/** One way to narrow a list. Its name is its parameter in the address. */
export interface Facet<K extends Kind> {
  label: TextKey;
  /** Fixed words, records of a kind, or whatever texts the records hold. */
  values: { labels: TextGroup; options: readonly string[] } | Kind | 'text';
  of(record: RecordOf<K>, isms: Isms): string | readonly string[] | null;
  /** Waits under "More" until it is set. */
  rare?: boolean;
  /** Offered only while this framework is chosen. */
  framework?: FrameworkId;
}

export interface Sort<K extends Kind> {
  label: TextKey;
  /** Equal keys keep the order of their numbers, and records without a key come last. */
  key?(record: RecordOf<K>, isms: Isms): number | string | null;
  descending?: boolean;
}

export interface ListSpec<K extends Kind> {
  kind: K;
  facets: Readonly<Record<string, Facet<K>>>;
  /** The first is the default. */
  sorts: Readonly<Record<string, Sort<K>>>;
}

/** As in the address: `q` searches, `sort` names a sort, and each facet lists the values that it lets through. */
export type Filters = Readonly<Record<string, string | undefined>>;

/** A filtered list. A figure counts one and opens the same, so the two cannot differ. */
export interface Selection<K extends Kind = Kind> {
  list: ListSpec<K>;
  filters: Filters;
}

export const selection = <K extends Kind>(list: ListSpec<K>, filters: Filters = {}): Selection<K> => ({
  list,
  filters,
});

/** Stands for records on which a facet finds nothing. */
export const noValue = 'none';

export const joinValues = (values: readonly string[]) =>
  values.map((value) => value.replaceAll(',', '%2C')).join(',') || undefined;

export const splitValues = (text: string | undefined) =>
  text ? text.split(',').map((value) => value.replaceAll('%2C', ',')) : [];

/** A facet with the values `yes` and `no`, which waits under "More". */
export const yesOrNo = <K extends Kind>(
  label: TextKey,
  holds: (record: RecordOf<K>, isms: Isms) => boolean,
): Facet<K> => ({
  label,
  values: { labels: 'answers', options: ['yes', 'no'] },
  of: (record, isms) => (holds(record, isms) ? 'yes' : 'no'),
  rare: true,
});

export function optionsOf(field: Field): { labels: TextGroup; options: readonly string[] } {
  if (!('options' in field)) throw new Error('The field offers no choice');
  return field;
}
