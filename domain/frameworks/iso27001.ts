import { iso27001Checks } from '@/domain/readiness/iso27001';

import type { Framework } from './framework';

export const iso27001: Framework = {
  checks: iso27001Checks,
  reports: [],
  offers: ['annexA', 'clausePicker'],
};
