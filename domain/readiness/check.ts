import type { TextKey } from '@/locales';

import type { Rule } from './rule';

/** One question that an auditor would put to the records. */
export interface Check {
  /** Unique across frameworks, and never changed: an answer that is kept outside the app names it. */
  id: string;
  /** The heading that it stands under. */
  clause: TextKey;
  /** Says what holds when it is met. */
  text: TextKey;
  rule: Rule;
}
