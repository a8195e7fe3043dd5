import type { ReactNode } from 'react';

import { useHasPainted } from '@/hooks/useHasPainted';

/** For the foot of a long page, which is out of view at first and so need not hold up the rest. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useHasPainted() ? children : null;
}
