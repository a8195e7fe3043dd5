import type { Texts } from './pair';

export const assets = {
  one: ['Asset', 'Wert'],
  many: ['Assets', 'Werte'],
  count_one: ['1 asset', '1 Wert'],
  count_other: ['{{count, number}} assets', '{{count, number}} Werte'],
  new: ['New asset', 'Neuer Wert'],
  search: ['Search assets', 'Werte durchsuchen'],
  empty: ['No assets yet', 'Noch keine Werte'],
  purpose: [
    'List the information that you protect, and the systems, sites, people and suppliers that it depends on.',
    'Erfassen Sie die Informationen, die Sie schützen, und die Systeme, Standorte, Personen und Lieferanten, von denen sie abhängen.',
  ],
  fields: {
    primaryIds: ['Primary assets', 'Informationswerte'],
    c: ['Confidentiality', 'Vertraulichkeit'],
    i: ['Integrity', 'Integrität'],
    a: ['Availability', 'Verfügbarkeit'],
    cOverride: ['Confidentiality override', 'Abweichende Vertraulichkeit'],
    iOverride: ['Integrity override', 'Abweichende Integrität'],
    aOverride: ['Availability override', 'Abweichende Verfügbarkeit'],
    cOverrideReason: ['Reason for the override (C)', 'Grund der Abweichung (C)'],
    iOverrideReason: ['Reason for the override (I)', 'Grund der Abweichung (I)'],
    aOverrideReason: ['Reason for the override (A)', 'Grund der Abweichung (A)'],
    rationale: ['Rationale for the protection need', 'Begründung des Schutzbedarfs'],
    fields: ['Further details', 'Weitere Angaben'],
  },
  kinds: { primary: ['Primary', 'Informationswert'], secondary: ['Secondary', 'Unterstützend'] },
  owner: ['Owner', 'Zuständig'],
  need: ['Protection need', 'Schutzbedarf'],
  needs: {
    1: ['Low', 'Gering'],
    2: ['Normal', 'Normal'],
    3: ['High', 'Hoch'],
    4: ['Very high', 'Sehr hoch'],
  },
  flags: { orphaned: ['Not linked', 'Nicht verknüpft'] },
  sorts: {
    own: ['in your order', 'eigene Reihenfolge'],
    need: ['highest need first', 'höchster Schutzbedarf zuerst'],
  },
  overrideReasons: {
    cumulation: ['Cumulation', 'Kumulation'],
    distribution: ['Distribution', 'Verteilung'],
    other: ['Other', 'Sonstiges'],
  },
} satisfies Texts;

export const assetTemplates = {
  one: ['Template', 'Vorlage'],
  many: ['Templates', 'Vorlagen'],
  count_one: ['1 template', '1 Vorlage'],
  count_other: ['{{count, number}} templates', '{{count, number}} Vorlagen'],
  new: ['New template', 'Neue Vorlage'],
  search: ['Search templates', 'Vorlagen durchsuchen'],
  empty: ['No templates yet', 'Noch keine Vorlagen'],
  purpose: [
    'A template gives new assets their type and protection needs.',
    'Eine Vorlage gibt neuen Werten Typ und Schutzbedarf vor.',
  ],
  fields: assets.fields,
} satisfies Texts;
