import type { ComponentType } from 'react';

import type { RouteName } from '@/constants/routes';
import { requiredContext } from '@/context/requiredContext';
import type { ListSpec, Selection } from '@/domain/lists/list';
import type { Records } from '@/domain/records/Records';
import type { Entry, Kind, RecordOf, Values } from '@/domain/records/types';
import type { TextKey } from '@/locales';

import type { Ticks } from './list/ticks';

/** The kinds that have a list of their own, and the texts that go with one. */
export type RegisterKind = { [K in Kind & RouteName]: `${K}.purpose` extends TextKey ? K : never }[Kind &
  RouteName];

export interface RecordProps<K extends Kind> {
  record: RecordOf<K>;
}

export interface ListProps<K extends RegisterKind> {
  register: Register<K>;
  selection: Selection<K>;
  /** Searched, filtered and sorted. */
  shown: readonly RecordOf<K>[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** What a module gives the frame. Only the first four are needed. */
export interface Register<K extends RegisterKind> {
  list: ListSpec<K>;
  Row: ComponentType<RecordProps<K>>;
  rowHeight: number;
  /** The fields. `record` is absent until a new one is saved. */
  Form: ComponentType<Partial<RecordProps<K>>>;

  /** A tag for the detail's header, and for wherever another record links this one. */
  Status?: ComponentType<RecordProps<K>>;
  /** Buttons beside Save. */
  FormActions?: ComponentType<Partial<RecordProps<K>>>;
  RecordMenu?: ComponentType<RecordProps<K>>;
  DeleteWarning?: ComponentType<RecordProps<K>>;
  /** How a link picker makes a record from the typed words, where setting the title field is not enough. */
  fromTitle?: (title: string) => Partial<Values<K>>;

  title?: TextKey;
  /** Screens that share this one's drawer entry, shown as tabs above the list. */
  siblings?: readonly RouteName[];
  /** The list takes the larger share of the width, as a table needs. */
  wide?: boolean;
  /** Instead of the plain list of rows, such as a tree. */
  List?: ComponentType<ListProps<K>>;
  /** Buttons beside New. */
  ListActions?: ComponentType<{ selection: Selection<K> }>;
  ListMenu?: ComponentType<{ selection: Selection<K> }>;
  /** Between the title and the search. */
  Summary?: ComponentType<{ selection: Selection<K> }>;
  /** Further ways to start, below the button that creates the first record. */
  EmptyActions?: ComponentType;
}

export interface DetailTab {
  name: string;
  label: TextKey;
  count?: (entry: Entry, records: Records) => number;
  Content: ComponentType<{ entry: Entry }>;
}

export interface BulkBarProps {
  kind: RegisterKind;
  shown: readonly RecordOf[];
  ticks: Ticks;
}

/** The registers, and what features add to every one of them. Listed once, in `app/`. */
export interface Frame {
  registers: { [K in RegisterKind]: Register<K> };
  tabs: readonly DetailTab[];
  listMenus: readonly ComponentType<{ selection: Selection }>[];
  recordMenus: readonly ComponentType<{ entry: Entry }>[];
  BulkBar: ComponentType<BulkBarProps>;
  emptyActions: readonly ComponentType<{ kind: RegisterKind }>[];
  /** Below each register's own fields. */
  formSections: readonly ComponentType[];
}

export const [FrameContext, useFrame] = requiredContext<Frame>('frame');

/** For code that holds a record of any kind, and hands it back to that kind's own components. */
export function useRegister(kind: Kind) {
  const registers: Partial<Record<Kind, unknown>> = useFrame().registers;
  return registers[kind] as
    | {
        Status?: ComponentType<RecordProps<Kind>>;
        RecordMenu?: ComponentType<RecordProps<Kind>>;
        DeleteWarning?: ComponentType<RecordProps<Kind>>;
        fromTitle?: (title: string) => object;
      }
    | undefined;
}
