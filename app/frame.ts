import { assetRegister, assetTemplateRegister } from '@/components/assets/assetRegisters';
import { documentRegister } from '@/components/documents/documentRegister';
import { evidenceTab } from '@/components/evidence/evidenceTab';
import { measureRegister } from '@/components/measures/measureRegister';
import { riskRegister } from '@/components/risks/riskRegister';
import { controlRegister } from '@/components/soa/controlRegister';
import { threatRegister, vulnerabilityRegister } from '@/components/threats/threatRegisters';
import type { Frame } from '@/components/workbench/register';

/** Every register, and what features add to all of them. */
export const frame: Frame = {
  registers: {
    assets: assetRegister,
    assetTemplates: assetTemplateRegister,
    threats: threatRegister,
    vulnerabilities: vulnerabilityRegister,
    risks: riskRegister,
    measures: measureRegister,
    controls: controlRegister,
    documents: documentRegister,
  },
  tabs: [evidenceTab],
  listMenus: [],
  recordMenus: [],
  emptyActions: [],
  formSections: [],
};
