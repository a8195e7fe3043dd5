import { type Day, daysLater } from '@/domain/calendar';
import { cached } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';
import { starterContent } from '@/domain/starter/content/starterContent';
import { adopt, type Offer, starterOffers } from '@/domain/starter/offers';
import type { StarterKind } from '@/domain/starter/starter';
import { wordingFor } from '@/domain/wording/wording';
import { edit, type EditValues } from '@/domain/writing/edit';

import type { Scenario } from '../../Scenario';
import { people, type Person } from './people';

/** Days from today: negative in the past. */
export type When = number;

const stepMs = 7 * 60_000;

/** Collects what happens in any order, with records named by keys, and then plays it day by day. */
export class Year {
  private readonly steps: { when: When; who: Person; run: (scenario: Scenario) => unknown }[] = [];
  private readonly ids = new Map<string, string>();

  constructor(
    private readonly scenario: Scenario,
    private readonly today: Day,
  ) {
    this.ids.set('users officer', scenario.actor.id);
  }

  readonly day = (when: When): Day => daysLater(this.today, when);

  readonly id = (kind: Kind, key: string): string => cached(this.ids, `${kind} ${key}`, this.scenario.newId);

  readonly person = (who: Person): string => this.id('users', who);

  at(when: When, who: Person, run: (scenario: Scenario) => unknown): void {
    this.steps.push({ when, who, run });
  }

  /** Creates or changes a record. */
  set<K extends Kind>(when: When, who: Person, kind: K, key: string, values: EditValues<K>): void {
    this.at(when, who, (scenario) => scenario.set(kind, this.id(kind, key), values));
  }

  /** Takes an item of the starter content. Call it before anything links to the item. */
  adopt<K extends StarterKind>(when: When, kind: K, key: string, values: EditValues<K> = {}): void {
    const offer = () =>
      starterOffers(starterContent, wordingFor('en'), this.scenario)[kind][key] as Offer<StarterKind>;
    const { id } = offer();
    this.ids.set(`${kind} ${key}`, id);
    this.at(when, 'officer', (scenario) => scenario.write([...adopt(offer()), edit(kind, id, values)]));
  }

  play(): Scenario {
    const { scenario } = this;
    const actAs = (who: Person) => scenario.as({ id: this.person(who), role: people[who].role });
    for (const { when, who, run } of this.steps.sort((one, other) => one.when - other.when)) {
      if (scenario.isms.today === this.day(when)) scenario.now = new Date(scenario.now.getTime() + stepMs);
      else scenario.on(this.day(when));
      run(actAs(who));
    }
    return actAs('officer').on(this.today);
  }
}
