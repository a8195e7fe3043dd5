import type { EditValues } from '@/domain/writing/edit';

export const people = {
  officer: { displayName: 'Security Officer', function: 'Information security', role: 'officer' },
  director: { displayName: 'Managing Director', function: 'Management', role: 'management' },
  it: { displayName: 'IT Manager', function: 'Office IT and data centre', role: 'riskOwner' },
  grid: { displayName: 'Grid Manager', function: 'Power, water and fibre networks', role: 'riskOwner' },
  sales: { displayName: 'Customer Manager', function: 'Customer service and billing', role: 'riskOwner' },
  finance: { displayName: 'Finance Manager', function: 'Finance and purchasing', role: 'riskOwner' },
  staff: { displayName: 'Personnel Manager', function: 'Personnel and training', role: 'riskOwner' },
  sites: { displayName: 'Site Manager', function: 'Buildings and vehicles', role: 'riskOwner' },
  auditor: { displayName: 'Internal Auditor', function: 'Internal audit', role: 'auditor' },
  consultant: { displayName: 'Project Consultant', function: 'Setting up the ISMS', role: 'riskOwner' },
} as const satisfies Record<string, EditValues<'users'>>;

export type Person = keyof typeof people;
