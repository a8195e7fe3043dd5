import { levelOf, scoreFor } from '@/domain/risks/rating';
import type { Wording } from '@/domain/wording/wording';
import type { TextGroup } from '@/locales';

import type { Tag, Tone } from './model';

const statusesByTone = {
  success: ['low', 'accepted', 'valid', 'implemented', 'done', 'verified', 'met', 'approved', 'sent'],
  info: ['inTreatment', 'inProgress'],
  warning: ['medium', 'renew', 'partial', 'open', 'notMet', 'changed', 'ineffective'],
  danger: ['high', 'overdue', 'needsAction', 'nonconformity', 'sentLate'],
} as const;

const tones = new Map<string, Tone>(
  (['success', 'info', 'warning', 'danger'] as const).flatMap((tone) =>
    statusesByTone[tone].map((status) => [status, tone] as const),
  ),
);

export const statusTag = (labels: TextGroup, status: string, { option }: Wording): Tag => ({
  text: option(labels, status),
  tone: tones.get(status) ?? 'neutral',
});

export function ratingTag(likelihood: number | null, impact: number | null, wording: Wording): Tag | null {
  const score = scoreFor(likelihood, impact);
  if (score === null) return null;
  const { text, tone } = statusTag('risks.levels', levelOf(score), wording);
  return { text: `${score} ${text}`, tone, note: `${likelihood} × ${impact}`, value: score };
}
