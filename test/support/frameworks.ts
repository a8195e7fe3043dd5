import { Scenario } from '@/dev/Scenario';
import { frameworkIds } from '@/domain/frameworks/fields';

export function withAllFrameworks(scenario = new Scenario()): Scenario {
  scenario.set('scope', 'scope', { frameworks: frameworkIds });
  return scenario;
}
