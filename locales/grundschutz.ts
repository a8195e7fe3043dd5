import type { Texts } from './pair';

export const grundschutz = {
  brings: [
    'Adds modules and a rationale per protection need to assets, the Grundschutz check, and the reference documents A.1 to A.6. The modules come from a catalogue that you import.',
    'Ergänzt Bausteine und eine Begründung je Schutzbedarf an den Werten, den Grundschutz-Check und die Referenzdokumente A.1 bis A.6. Die Bausteine stammen aus einem Katalog, den Sie importieren.',
  ],
  fields: {
    modules: ['Modules', 'Bausteine'],
    'modules.section': ['Module', 'Baustein'],
    'modules.catalogue': ['Catalogue', 'Katalog'],
    cRationale: ['Rationale for confidentiality', 'Begründung zur Vertraulichkeit'],
    iRationale: ['Rationale for integrity', 'Begründung zur Integrität'],
    aRationale: ['Rationale for availability', 'Begründung zur Verfügbarkeit'],
  },
  categories: { normal: ['Normal', 'Normal'], high: ['High', 'Hoch'], veryHigh: ['Very high', 'Sehr hoch'] },
  modules: {
    assign: ['Assign modules', 'Bausteine zuordnen'],
    search: ['Search modules', 'Bausteine suchen'],
    all: ['Select all shown', 'Alle angezeigten wählen'],
    remove: ['Remove {{name}}', '{{name}} entfernen'],
    none: ['No module is assigned yet', 'Noch kein Baustein zugeordnet'],
    noneHint: [
      'Assign the modules that apply to this asset. Their requirements then appear here.',
      'Ordnen Sie die Bausteine zu, die für diesen Wert gelten. Deren Anforderungen erscheinen dann hier.',
    ],
    noCatalogue: ['No catalogue with modules yet', 'Noch kein Katalog mit Bausteinen'],
    noCatalogueHint: [
      'Import the BSI’s catalogue as OSCAL, or a table with a column for the section. Each section becomes a module.',
      'Importieren Sie den Katalog des BSI als OSCAL oder eine Tabelle mit einer Spalte für den Abschnitt. Jeder Abschnitt wird ein Baustein.',
    ],
    gone: ['No longer in the catalogue', 'Nicht mehr im Katalog'],
    size_one: ['1 requirement', '1 Anforderung'],
    size_other: ['{{count}} requirements', '{{count}} Anforderungen'],
  },
  checks: {
    rationales: [
      'Every protection need that is not inherited has a rationale',
      'Jeder nicht geerbte Schutzbedarf ist begründet',
    ],
    modelled: ['Every secondary asset has a module', 'Jeder unterstützende Wert hat einen Baustein'],
    modulesExist: [
      'Every assigned module is in its catalogue',
      'Jeder zugeordnete Baustein steht in seinem Katalog',
    ],
    answered: ['Every requirement is answered', 'Jede Anforderung ist beantwortet'],
    dispensable: [
      'Requirements that are not needed have a reason',
      'Entbehrliche Anforderungen sind begründet',
    ],
    planned: [
      'Requirements that are not fully met have a measure',
      'Nicht voll erfüllte Anforderungen haben eine Maßnahme',
    ],
    analysed: [
      'Every asset with a high or very high need has a rated risk',
      'Jeder Wert mit hohem oder sehr hohem Schutzbedarf hat ein bewertetes Risiko',
    ],
  },
  target: ['Target object', 'Zielobjekt'],
  targets: ['Target objects', 'Zielobjekte'],
  requirements: ['Requirements', 'Anforderungen'],
  structure: {
    title: ['A.1 Structure analysis', 'A.1 Strukturanalyse'],
    purpose: [
      'The information domain, its target objects, and how they depend on each other.',
      'Der Informationsverbund, seine Zielobjekte und ihre Abhängigkeiten.',
    ],
    domain: ['Information domain', 'Informationsverbund'],
    primary: ['Processes and information', 'Geschäftsprozesse und Informationen'],
    secondary: ['Applications, systems, networks and sites', 'Anwendungen, Systeme, Netze und Standorte'],
    needs: ['Depends on', 'Benötigt'],
    serves: ['Supports', 'Unterstützt'],
  },
  needs: {
    title: ['A.2 Protection needs', 'A.2 Schutzbedarfsfeststellung'],
    purpose: [
      'Each target object’s need for confidentiality, integrity and availability, with its rationale.',
      'Der Schutzbedarf jedes Zielobjekts in Vertraulichkeit, Integrität und Verfügbarkeit, mit Begründung.',
    ],
    legend: [
      'Steps 1 and 2 are shown as “normal”. The totals count each target object by its highest need.',
      'Die Stufen 1 und 2 erscheinen als „normal“. Die Summen zählen jedes Zielobjekt nach seinem höchsten Schutzbedarf.',
    ],
    inherited: ['Maximum principle: {{from}}', 'Maximumprinzip: {{from}}'],
    missing: ['Rationale missing', 'Begründung fehlt'],
  },
  modelling: {
    title: ['A.3 Modelling', 'A.3 Modellierung'],
    purpose: [
      'Which modules apply to which target objects.',
      'Welche Bausteine für welche Zielobjekte gelten.',
    ],
    used: ['Modules applied', 'Angewandte Bausteine'],
    unused: ['Modules not applied', 'Nicht angewandte Bausteine'],
    bare: ['Target objects without a module', 'Zielobjekte ohne Baustein'],
  },
  check: {
    title: ['A.4 Grundschutz check', 'A.4 Grundschutz-Check'],
    purpose: [
      'How far each target object meets each of its requirements.',
      'Wie weit jedes Zielobjekt jede seiner Anforderungen erfüllt.',
    ],
  },
  analysis: {
    title: ['A.5 Risk analysis', 'A.5 Risikoanalyse'],
    purpose: [
      'The target objects with a high or very high need, and the risks with their treatment.',
      'Die Zielobjekte mit hohem oder sehr hohem Schutzbedarf und die Risiken mit ihrer Behandlung.',
    ],
    due: ['Target objects that need an analysis', 'Zielobjekte mit Analysebedarf'],
    missing: ['Analysis missing', 'Analyse fehlt'],
  },
  plan: {
    title: ['A.6 Implementation plan', 'A.6 Realisierungsplan'],
    purpose: [
      'What remains to be done after the check and the risk analysis, by whom and by when.',
      'Was nach Check und Risikoanalyse noch zu tun ist, von wem und bis wann.',
    ],
    gaps: ['Requirements not fully met', 'Nicht voll erfüllte Anforderungen'],
    unplanned: ['Of those, without a measure', 'Davon ohne Maßnahme'],
    fromRisks: ['Open measures from the risk analysis', 'Offene Maßnahmen aus der Risikoanalyse'],
  },
} satisfies Texts;

export const requirementChecks = {
  one: ['Checked requirement', 'Geprüfte Anforderung'],
  many: ['Grundschutz check', 'Grundschutz-Check'],
  fields: {
    assetId: ['Target object', 'Zielobjekt'],
    controlId: ['Requirement', 'Anforderung'],
    status: ['Implemented', 'Umgesetzt'],
    note: ['Implementation or reason', 'Umsetzung oder Begründung'],
    checkedOn: ['Checked on', 'Geprüft am'],
  },
  hints: {
    note: [
      'How it is met, what is missing, or why it is not needed',
      'Wie sie erfüllt wird, was fehlt oder warum sie entbehrlich ist',
    ],
  },
  statuses: {
    yes: ['Yes', 'Ja'],
    partly: ['Partly', 'Teilweise'],
    no: ['No', 'Nein'],
    dispensable: ['Not needed', 'Entbehrlich'],
    unanswered: ['Unanswered', 'Unbearbeitet'],
  },
  lacks: { reason: ['Reason missing', 'Begründung fehlt'], measure: ['No measure', 'Keine Maßnahme'] },
  progress: ['{{answered}} of {{total}} answered', '{{answered}} von {{total}} beantwortet'],
  noModule: ['no module', 'kein Baustein'],
  first: {
    scope: [
      'Choose BSI IT-Grundschutz as a framework first',
      'Wählen Sie zuerst BSI IT-Grundschutz als Regelwerk',
    ],
    assets: ['Record the assets to be checked first', 'Erfassen Sie zuerst die zu prüfenden Werte'],
  },
  chooseAsset: ['Choose an asset', 'Wählen Sie einen Wert'],
  chooseAssetHint: [
    'Assign its modules, then answer their requirements one after another.',
    'Ordnen Sie ihm Bausteine zu und beantworten Sie deren Anforderungen der Reihe nach.',
  ],
  keys: [
    'Keys 1–4: answer and move on · ↑ ↓: move · →: details',
    'Tasten 1–4: antworten und weiter · ↑ ↓: blättern · →: Details',
  ],
  details: ['Details of {{ref}}', 'Details zu {{ref}}'],
  answerRest: ['Answer the rest of this list', 'Rest dieser Liste beantworten'],
  answered_one: ['1 requirement answered', '1 Anforderung beantwortet'],
  answered_other: ['{{count}} requirements answered', '{{count}} Anforderungen beantwortet'],
  open: ['Open the Grundschutz check', 'Grundschutz-Check öffnen'],
} satisfies Texts;
