export const ratingSteps = [1, 2, 3, 4, 5] as const;

export const levels = ['high', 'medium', 'low'] as const;

export type Level = (typeof levels)[number];

type Step = number | null;

export const scoreFor = (likelihood: Step, impact: Step): number | null =>
  likelihood === null || impact === null ? null : likelihood * impact;

export const scoreOf = (risk: { likelihood: Step; impact: Step }) => scoreFor(risk.likelihood, risk.impact);

export const residualScoreOf = (risk: { resLikelihood: Step; resImpact: Step }) =>
  scoreFor(risk.resLikelihood, risk.resImpact);

export function levelOf(score: number): Level {
  if (score >= 15) return 'high';
  return score > 6 ? 'medium' : 'low';
}
