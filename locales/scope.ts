import type { Texts } from './pair';

export const scope = {
  one: ['Context & scope', 'Kontext & Geltungsbereich'],
  many: ['Context & scope', 'Kontext & Geltungsbereich'],
  fields: {
    parties: ['Interested parties', 'Interessierte Parteien'],
    'parties.requirement': ['Requirement', 'Anforderung'],
    issuesInt: ['Internal issues', 'Interne Themen'],
    issuesExt: ['External issues', 'Externe Themen'],
    climateRelevant: ['Climate change is a relevant issue', 'Der Klimawandel ist ein relevantes Thema'],
    statement: ['Scope statement', 'Geltungsbereich'],
    interfaces: ['Interfaces and dependencies', 'Schnittstellen und Abhängigkeiten'],
    exclusions: ['Exclusions', 'Ausschlüsse'],
    exclusionReason: ['Justification of the exclusions', 'Begründung der Ausschlüsse'],
    frameworks: ['Frameworks', 'Regelwerke'],
  },
  frameworks: {
    iso27001: ['ISO/IEC 27001', 'ISO/IEC 27001'],
    iso27005: ['ISO/IEC 27005', 'ISO/IEC 27005'],
    iso31000: ['ISO 31000', 'ISO 31000'],
    iso27019: ['ISO/IEC 27019', 'ISO/IEC 27019'],
    grundschutz: ['BSI IT-Grundschutz', 'BSI IT-Grundschutz'],
    tkg: ['§ 167 TKG (formerly § 109(6))', '§ 167 TKG (früher § 109 Abs. 6)'],
  },
} satisfies Texts;

export const scopeVersions = {
  one: ['Scope version', 'Version des Geltungsbereichs'],
  many: ['Scope versions', 'Versionen des Geltungsbereichs'],
  fields: { ...scope.fields, savedAt: ['Saved', 'Gespeichert am'] },
} satisfies Texts;
