export const roles = ['officer', 'riskOwner', 'auditor', 'management'] as const;

export type Role = (typeof roles)[number];

export type Mode = 'standalone' | 'server';

/** Who is writing. In standalone mode one person plays every role, so there it matters only for signing. */
export interface Actor {
  /** The id of their record in `users`. */
  id: string;
  role: Role;
  mode: Mode;
  /** The trial is over and no licence holds. */
  readOnly: boolean;
}
