import { useEffect, useState } from 'react';

import { useServices } from '@/context/app';
import type { Instant } from '@/domain/calendar';

/** The time, renewed each minute and on return to the foreground. */
export function useNow(): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.onTick(() => setNow(clock.now())), [clock]);
  return now.toISOString();
}
