import { type Day, daysLater } from '@/domain/calendar';
import { unique } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';
import { edit, type EditValues } from '@/domain/writing/edit';

import type { Scenario } from '../../Scenario';
import type { Counts } from './sizes';
import { nth, sentences } from './words';

/** Draws values and links for a scenario. The same seed draws the same. */
export class Dice {
  constructor(
    readonly scenario: Scenario,
    readonly counts: Counts,
    private readonly today: Day,
    private state: number,
  ) {}

  /** Both ends included. A linear congruential generator, read from its high bits. */
  between(least: number, most: number): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return least + Math.floor((this.state / 2 ** 32) * (most - least + 1));
  }

  percent = (chance: number): boolean => this.between(1, 100) <= chance;

  oneOf = <const Item>(items: readonly Item[]): Item => nth(items, this.between(0, items.length - 1));

  /** In days from today. */
  day = (earliest: number, latest: number): Day => daysLater(this.today, this.between(earliest, latest));

  prose = (): string => this.several(1, 3, () => this.oneOf(sentences)).join(' ');

  several = <Item>(least: number, most: number, draw: () => Item): Item[] =>
    unique(Array.from({ length: this.between(least, most) }, draw));

  links(kind: Kind, least: number, most: number): string[] {
    const all = this.scenario.records.all(kind);
    return all.length > 0 ? this.several(least, most, () => this.oneOf(all).id) : [];
  }

  link = (kind: Kind): string | null => this.links(kind, 1, 1)[0] ?? null;

  /** Adds as many records of the kind as the size asks for, in one write. */
  fill<K extends Kind>(
    kind: K,
    draw: (index: number) => EditValues<K>,
    length: number = this.counts[kind] ?? 0,
  ): void {
    this.scenario.write(Array.from({ length }, (_, index) => edit(kind, this.scenario.newId(), draw(index))));
  }
}
