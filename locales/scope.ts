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
  hints: {
    statement: [
      'e.g. Operation of the power grid and its control room at the head office, with the IT that supports them.',
      'z. B. Betrieb des Stromnetzes und der Leitstelle am Hauptsitz, einschließlich der unterstützenden IT.',
    ],
    interfaces: [
      'e.g. The data centre is run by a provider. The parent company handles personnel.',
      'z. B. Das Rechenzentrum betreibt ein Dienstleister. Das Personalwesen liegt bei der Muttergesellschaft.',
    ],
    exclusions: ['e.g. The public swimming pools', 'z. B. Die Bäderbetriebe'],
    exclusionReason: [
      'e.g. They have their own network and staff.',
      'z. B. Sie haben ein eigenes Netz und eigenes Personal.',
    ],
    issuesInt: [
      'e.g. A small IT team, ageing systems, much work from home',
      'z. B. Kleines IT-Team, alternde Systeme, viel Homeoffice',
    ],
    issuesExt: [
      'e.g. New laws, more ransomware, few suppliers',
      'z. B. Neue Gesetze, mehr Ransomware, wenige Lieferanten',
    ],
    parties: [
      'Add a row for each, such as customers, authorities, owners and staff.',
      'Fügen Sie je eine Zeile hinzu, etwa für Kunden, Behörden, Eigentümer und Beschäftigte.',
    ],
    'parties.name': ['e.g. Customers', 'z. B. Kunden'],
    'parties.requirement': ['e.g. Their data stays confidential.', 'z. B. Ihre Daten bleiben vertraulich.'],
  },
  parts: {
    scope: {
      title: ['What the ISMS covers', 'Was das ISMS umfasst'],
      help: [
        'Name the services, sites and units, and where they rely on others. The statement goes on your certificate (clause 4.3).',
        'Nennen Sie Leistungen, Standorte und Bereiche, und wo diese von anderen abhängen. Der Geltungsbereich steht später auf Ihrem Zertifikat (Abschnitt 4.3).',
      ],
    },
    context: {
      title: ['What shapes your security', 'Was Ihre Sicherheit prägt'],
      help: [
        'What inside and around the organisation helps or hinders it? A few points each are enough. Auditors also ask whether you have considered climate change (clause 4.1).',
        'Was in der Organisation und um sie herum hilft oder hindert? Wenige Stichpunkte genügen. Im Audit wird auch gefragt, ob Sie den Klimawandel betrachtet haben (Abschnitt 4.1).',
      ],
    },
    parties: {
      title: ['Who expects what', 'Wer was erwartet'],
      help: [
        'Everyone with a stake in your information security, and what they require, by law, contract or expectation (clause 4.2).',
        'Alle, die ein Interesse an Ihrer Informationssicherheit haben, und was sie per Gesetz, Vertrag oder Erwartung verlangen (Abschnitt 4.2).',
      ],
    },
    frameworks: {
      title: ['What you follow', 'Wonach Sie sich richten'],
      help: [
        'If in doubt, start with ISO/IEC 27001. Deselecting a framework deletes nothing.',
        'Beginnen Sie im Zweifel mit ISO/IEC 27001. Wenn Sie ein Regelwerk abwählen, wird nichts gelöscht.',
      ],
    },
  },
  exclusionNeedsReason: [
    'An auditor will ask why this is left out. Add a justification.',
    'Im Audit wird gefragt, warum das ausgeschlossen ist. Ergänzen Sie eine Begründung.',
  ],
  empty: ['No scope yet', 'Noch kein Geltungsbereich'],
  why: [
    'The scope says what your ISMS covers, what shapes it, and who expects what of it.',
    'Der Geltungsbereich hält fest, was Ihr ISMS umfasst, was es prägt und wer was von ihm erwartet.',
  ],
  define: ['Define the scope', 'Geltungsbereich festlegen'],
  current: ['Current scope', 'Aktueller Stand'],
  saved: ['Saved versions', 'Gespeicherte Versionen'],
  versions_zero: ['Each save adds a version', 'Jedes Speichern legt eine Version an'],
  versions_one: ['1 saved version', '1 gespeicherte Version'],
  versions_other: ['{{count, number}} saved versions', '{{count, number}} gespeicherte Versionen'],
  read: ['Content', 'Inhalt'],
  compare: ['Compare', 'Vergleichen'],
  compareWith: ['Compare with', 'Vergleichen mit'],
  fromTo: ['From version {{from}} to version {{to}}', 'Von Version {{from}} zu Version {{to}}'],
  noDifference: ['The two versions say the same.', 'Die beiden Versionen sind inhaltlich gleich.'],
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
