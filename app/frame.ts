import { measureRegister } from '@/components/measures/measureRegister';
import { riskRegister } from '@/components/risks/riskRegister';
import type { Frame } from '@/components/workbench/register';

/** Every register, and what features add to all of them. */
export const frame: Frame = {
  registers: {
    risks: riskRegister,
    measures: measureRegister,
  },
  tabs: [],
  listMenus: [],
  recordMenus: [],
  emptyActions: [],
  formSections: [],
};
