import type { Control } from './control';

/** Where a control stands, in one word. */
export function standingOf({ applicable, implStatus }: Control) {
  if (applicable === null) return 'undecided';
  return applicable ? implStatus : 'excluded';
}

export type ControlStanding = ReturnType<typeof standingOf>;

export function tallyControls(controls: readonly Control[]): Record<ControlStanding, number> {
  const tally = { implemented: 0, partial: 0, notStarted: 0, undecided: 0, excluded: 0 };
  for (const control of controls) tally[standingOf(control)] += 1;
  return tally;
}
