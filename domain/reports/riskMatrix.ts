import { levelOf, ratingSteps } from '@/domain/risks/rating';
import type { Wording } from '@/domain/wording/wording';

import type { Matrix } from './model';

export const riskMatrix = (
  caption: Pick<Matrix, 'title' | 'note'>,
  textAt: (likelihood: number, impact: number) => string,
  { t }: Wording,
): Matrix => ({
  ...caption,
  up: t('risks.fields.likelihood'),
  across: t('risks.fields.impact'),
  rows: [...ratingSteps].reverse().map((likelihood) =>
    ratingSteps.map((impact) => {
      const level = levelOf(likelihood * impact);
      return { text: textAt(likelihood, impact), level, caption: t(`risks.levels.${level}`) };
    }),
  ),
});
