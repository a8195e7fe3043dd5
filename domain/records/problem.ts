import type { problems } from '@/locales/problems';

export type ProblemCode = keyof typeof problems;

export interface Problem {
  code: ProblemCode;
  /** Absent when the record as a whole is refused. */
  field?: string;
  values?: Readonly<Record<string, string | number>>;
}

/** What `condition && problem` gives. */
export type Verdict = Problem | false;
