import type { Control } from 'react-hook-form';

import { requiredContext } from '@/context/requiredContext';
import type { AnyValues, Kind } from '@/domain/records/types';
import type { BacklinkChange } from '@/domain/writing/draft';

export type FormValues = Record<string, unknown>;

/** The form that a field stands in. */
export interface Editor {
  kind: Kind;
  /** The record's id, or the one that a new record will get. */
  id: string;
  draftKey: string;
  isNew: boolean;
  readOnly: boolean;
  control: Control<FormValues>;
  change: (values: AnyValues) => void;
  relink: (change: BacklinkChange) => void;
  /** Answers whether the record is now stored as the form shows it. */
  save: () => Promise<boolean>;
  discard: () => void;
}

export const [EditorContext, useEditor] = requiredContext<Editor>('record form');
