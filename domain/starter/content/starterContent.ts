import type { StarterContent } from '../starter';
import { assetTemplates } from './assetTemplates';
import { measures } from './measures';
import { threats, threatsByType } from './threats';
import { vulnerabilities } from './vulnerabilities';

/** Model-written. It quotes no standard: only the numbers of Annex A and of BSI's elementary threats appear. */
export const starterContent: StarterContent = {
  threats,
  vulnerabilities,
  measures,
  assetTemplates,
  threatsByType,
};
