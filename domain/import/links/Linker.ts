import { cached, groupBy, present, unique } from '@/domain/collections';
import { describe } from '@/domain/records/descriptions';
import type { AnyValues, Kind } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import { type Edit, edit } from '@/domain/writing/edit';

import { isRefLike } from '../identifiers';
import { type Item, type Job, labelOf, textIn } from '../job';
import { hasField, isList, kindsLinkedBy, overflowOf, type Target, targetsOf } from '../targets';
import { leaveUnanswered } from '../values/values';
import { oneLine } from '../words';
import { Directory } from './Directory';
import { namesIn } from './names';
import { canStandIn, madeUpDates, placeholderFor, revival } from './placeholders';

/** Null where nothing is linked, and undefined while a question is open. */
type Link = { name: string; id: string | null | undefined };

type Found = { kind: Kind; record: { id: string } };

const optionFor = ({ kind, record }: Found) => ({
  value: record.id,
  label: present([labelOf(kind, record), textIn(record, 'catalogue'), textIn(record, 'function')]).join(
    ' · ',
  ),
});

/** Turns the names in cells into links, and makes placeholders for records that do not exist yet. */
export class Linker {
  readonly placeholders = new Map<string, Edit>();
  private readonly directories = new Map<Kind, Directory>();
  private readonly readers = new Map<Target, (text: string) => Link[]>();
  private readonly madeUpDates = new Map<Kind, AnyValues>();
  /** By the kinds that they can lead to, and then by name. */
  private readonly resolved = new Map<string, Map<string, Link>>();

  constructor(private readonly job: Job) {}

  /** Lets rows link to other rows of the same file. */
  include(items: readonly Item[]): void {
    const { kind, records } = this.job;
    const ids = new Set(items.map((item) => item.id));
    const rows = items.map(({ id, existing, values }) => ({ ...existing, ...values, id }));
    this.directories.set(
      kind,
      new Directory(kind, [...rows, ...records.all(kind).filter(({ id }) => !ids.has(id))]),
    );
  }

  link(item: Item, target: Target): void {
    const text = textIn(item.cells, target.name);
    if (!text) return;
    const links = cached(this.readers, target, () => this.readerFor(target))(text);
    const ids: string[] = [];
    for (const { id } of links) {
      if (id === undefined) return leaveUnanswered(item, target, this.job);
      if (id) ids.push(id);
    }
    if (ids.length < links.length) this.noteUnlinked(item, target, links);

    const list = target.field.type === 'links' ? target.name : overflowOf(this.job.kind, target.name);
    const single = list === target.name ? undefined : ids[0];
    if (single) item.values[target.name] = single;
    if (!list) return;
    const listed = ids.filter((id) => id !== single);
    if (listed.length > 0) item.values[list] = unique(idsIn(item.values[list]).concat(listed));
  }

  /** The findings of one audit have no column for it, so the user names it once for all new rows. */
  askForUnnamed(items: readonly Item[]): void {
    const { kind, layout, records, inquiry, wording } = this.job;
    const added = items.filter(({ existing }) => !existing || existing.deleted);
    for (const target of added.length > 0 ? targetsOf(kind) : []) {
      const [linked] = kindsLinkedBy(target);
      if (!linked || !target.field.required || layout.columns.includes(target.name)) continue;
      const { name } = layout.table;
      const answer = inquiry.ask<string | true>(target.name, () => ({
        text: wording.t('importing.questions.forAll', { field: target.label(wording) }),
        options: [
          ...records
            .all(linked)
            .map((record) => ({ value: record.id, label: wording.label(linked, record, records) })),
          { value: true, label: wording.t('importing.createNamed', { name }) },
        ],
      }));
      const id = answer === true ? this.create(linked, name) : answer;
      if (id) for (const { values } of added) values[target.name] = id;
    }
  }

  private noteUnlinked(item: Item, target: Target, links: readonly Link[]): void {
    const { wording } = this.job;
    const unlinked = links.flatMap(({ name, id }) => (id ? [] : name));
    for (const [reason, names] of groupBy(unlinked, (name) => this.whyUnlinked(name, target))) {
      if (reason === 'awaited') item.values.awaitedLinks = names.join('\n');
      item.remarks.push(
        wording.t(`importing.remarks.${reason}`, { field: target.label(wording), names: names.join(', ') }),
      );
    }
  }

  private whyUnlinked(name: string, target: Target) {
    const linked = kindsLinkedBy(target);
    const canWait = linked.length > 1 && hasField(this.job.kind, 'awaitedLinks');
    return canWait && this.find(linked, name).length === 0 ? 'awaited' : 'unlinked';
  }

  /** A column repeats its cells, their lines and their names, so each is worked out once. */
  private readerFor(target: Target): (text: string) => Link[] {
    const linked = kindsLinkedBy(target);
    const [takesList, arePeople] = [isList(this.job.kind, target), linked.join() === 'users'];
    const isKnown = (name: string) => this.find(linked, name).length > 0;
    // "Beck, Anna" is one person, and "Plan, test and record" one measure.
    const standsAlone = (part: string) =>
      takesList && (arePeople ? part.includes(' ') : /^[^\s()]+( [^\s()]+)?$/.test(part));
    const resolved = cached(this.resolved, linked.join(), () => new Map<string, Link>());
    const resolve = (name: string) => cached(resolved, name, () => ({ name, id: this.idFor(name, target) }));

    function linksIn(text: string): Link[] {
      const names = namesIn(text, { isKnown, standsAlone });
      if (takesList || names.length < 2) return names.map(resolve);
      if (!arePeople && !names.every((name) => isRefLike(name) || isKnown(name)))
        return [resolve(oneLine(text))];
      return names.map((name, index) => (index === 0 ? resolve(name) : { name, id: null }));
    }
    const known = new Map<string, Link[]>();
    const read = (text: string) => cached(known, text, linksIn);
    return (text) => (takesList && text.includes('\n') ? text.split('\n').flatMap(read) : read(text));
  }

  private idFor(name: string, target: Target): Link['id'] {
    const { inquiry, wording } = this.job;
    const [kind, ...others] = kindsLinkedBy(target);
    const found = this.find(kindsLinkedBy(target), name);
    if (found.length === 1) return found[0]?.record.id;
    if (found.length === 0)
      return kind && others.length === 0 && canStandIn(kind) && inquiry.creates(kind, name)
        ? this.create(kind, name)
        : null;
    return inquiry.ask(`${kind}=${name}`, () => ({
      text: wording.t('importing.questions.which', { field: target.label(wording), value: name }),
      options: [
        ...found.slice(0, 50).map(optionFor),
        { value: null, label: wording.t('importing.leaveEmpty') },
      ],
    }));
  }

  private find(linked: readonly Kind[], name: string): Found[] {
    return linked.flatMap((kind) =>
      this.directoryOf(kind)
        .find(name)
        .map((record) => ({ kind, record })),
    );
  }

  private create(kind: Kind, name: string): string {
    const { records, newId, today } = this.job;
    const dates = cached(this.madeUpDates, kind, () => madeUpDates(kind, today));
    const values = Object.assign(placeholderFor(kind, name, records), dates);
    const holders = describe(kind).numbering ? records.stored(kind).where('ref', textIn(values, 'ref')) : [];
    const deleted = holders.find((holder) => holder.deleted);
    const id = deleted?.id ?? newId();
    this.placeholders.set(id, edit(kind, id, deleted ? { ...revival(kind), ...values } : values));
    this.directoryOf(kind).add(Object.assign({ id }, values));
    return id;
  }

  private directoryOf(kind: Kind): Directory {
    return cached(this.directories, kind, () => new Directory(kind, this.job.records.all(kind)));
  }
}
