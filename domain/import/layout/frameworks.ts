import { present, unique } from '@/domain/collections';
import { isShown } from '@/domain/frameworks/chosen';
import type { FrameworkId } from '@/domain/frameworks/fields';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';

import { columnsOf, type Target, targetsOf } from '../targets';
import { shareOf, wordKey } from '../words';
import { isNameOf } from './headerNames';
import type { Header } from './headerRow';
import type { ShownColumn } from './layout';

/** Nothing of a framework that is not chosen, except for the app's own exports, which must arrive whole. */
export function offeredTargets(kind: Kind, headers: readonly Header[], records: Records): Target[] {
  const keys = new Set(headers.map(({ text }) => wordKey(text)));
  const hasColumn = (target: Target) =>
    languages.some((language) => keys.has(wordKey(target.label(wordingFor(language)))));
  const common = columnsOf(kind).filter(({ field }) => !field.framework);
  const isExport = shareOf(common, hasColumn) > 0.75;
  return targetsOf(kind).filter(
    (target) => isShown(target.field, records) || (isExport && hasColumn(target)),
  );
}

/** Frameworks that are not chosen, by what becomes of their columns. */
export type UnchosenFrameworks = Record<'imported' | 'ignored', FrameworkId[]>;

export function unchosenFrameworks(
  kind: Kind,
  columns: readonly ShownColumn[],
  records: Records,
): UnchosenFrameworks {
  const hidden = targetsOf(kind).filter(({ field }) => !isShown(field, records));
  const frameworksOf = (targets: Target[]) => unique(present(targets.map(({ field }) => field.framework)));
  const ignored = columns.filter(({ target }) => !target);
  return {
    imported: frameworksOf(hidden.filter(({ name }) => columns.some(({ target }) => target === name))),
    ignored: frameworksOf(
      hidden.filter((target) => ignored.some(({ name }) => isNameOf(kind, target, name))),
    ),
  };
}
