import { type Day, dayOf, daysLater, monthsLater } from '@/domain/calendar';
import { frameworkIds } from '@/domain/frameworks/fields';

import { Scenario } from '../Scenario';
import { checking } from './generated/checking';
import { quarterlyReview, requirementChecks, signatures } from './generated/decisions';
import { Dice } from './generated/Dice';
import { planning } from './generated/planning';
import { type Size, sizes } from './generated/sizes';
import { attachedPdf, smallPdf } from './smallPdf';

export interface Recipe {
  size: Size;
  seed?: number;
  today?: Day;
  /** Of history: in each quarter of them, every risk and measure was changed. */
  years?: number;
}

/** A workspace of a given size, written through the real rules, with the starter content's words. */
export async function generatedScenario({
  size,
  seed = 1,
  today = dayOf(new Date()),
  years = 0,
}: Recipe): Promise<Scenario> {
  const quartersAgo = (quarters: number) => monthsLater(daysLater(today, -1), -3 * quarters);
  const scenario = new Scenario({
    today: quartersAgo(years * 4),
    organisation: 'Example Utility Group',
    user: 'Security Officer',
  });
  const dice = new Dice(scenario, sizes[size], today, seed);
  const pdf = await smallPdf('Evidence', dice.prose());

  scenario.set('scope', 'scope', {
    statement: dice.prose(),
    issuesInt: dice.prose(),
    issuesExt: dice.prose(),
    frameworks: frameworkIds,
  });
  planning(dice);
  checking(dice, () => attachedPdf(scenario, 'Evidence', pdf));
  for (let quarter = years * 4 - 1; quarter >= 0; quarter--) {
    scenario.on(quartersAgo(quarter));
    quarterlyReview(dice);
  }
  requirementChecks(dice);
  signatures(dice);
  return scenario.on(today);
}
