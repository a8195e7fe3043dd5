import { type Day, dayOf, daysLater } from '@/domain/calendar';

import { Scenario } from '../Scenario';
import { assets } from './utility/assets';
import { audits } from './utility/audits';
import { context } from './utility/context';
import { controls } from './utility/controls';
import { documents } from './utility/documents';
import { frameworks } from './utility/frameworks';
import { incidents } from './utility/incidents';
import { measures } from './utility/measures';
import { objectives } from './utility/objectives';
import { people } from './utility/people';
import { reviews } from './utility/reviews';
import { risks } from './utility/risks';
import { Year } from './utility/Year';

const chapters = [
  context,
  assets,
  controls,
  measures,
  risks,
  objectives,
  audits,
  reviews,
  incidents,
  documents,
  frameworks,
];

/** The first year of an ISMS at a small fictional utility, up to the morning of `today`. Model-written. */
export async function demoScenario(today: Day = dayOf(new Date())): Promise<Scenario> {
  const founding = {
    today: daysLater(today, -365),
    organisation: 'Musterau Utilities',
    user: people.officer.displayName,
  };
  const year = new Year(new Scenario(founding), today);
  for (const chapter of chapters) await chapter(year);
  return year.play();
}
