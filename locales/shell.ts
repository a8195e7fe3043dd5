import type { Texts } from './pair';

export const shell = {
  openMenu: ['Open menu', 'Menü öffnen'],
  closeMenu: ['Close menu', 'Menü schließen'],
  modules: ['Modules', 'Module'],
  actingAs: ['Acting as {{role}}', 'Handelt als {{role}}'],
  chooseRole: ['Acting as', 'Handeln als'],
  loading: ['Opening your workspace', 'Ihr Arbeitsbereich wird geöffnet'],
  cannotOpen: ['The workspace could not be opened', 'Der Arbeitsbereich konnte nicht geöffnet werden'],
  needsHttps: [
    'This page came over plain HTTP. Open Bergfried at an https:// address, or at localhost.',
    'Diese Seite wurde über unverschlüsseltes HTTP geladen. Öffnen Sie Bergfried über eine https://-Adresse oder über localhost.',
  ],
  elsewhere: ['Bergfried is open in another tab', 'Bergfried ist in einem anderen Tab geöffnet'],
  elsewhereHint: [
    'Only one tab works on your records at a time, so that no edit overwrites another.',
    'Es arbeitet immer nur ein Tab mit Ihren Daten, damit keine Änderung eine andere überschreibt.',
  ],
  takeOver: ['Use it here', 'Hier weiterarbeiten'],
  crashed: ['This screen ran into a problem', 'In dieser Ansicht ist ein Fehler aufgetreten'],
  crashedHint: [
    'Your records are safe, and the other modules still work.\nCause: {{cause}}',
    'Ihre Daten sind sicher, und die anderen Module funktionieren weiter.\nUrsache: {{cause}}',
  ],
} satisfies Texts;

export const phases = {
  plan: ['Plan', 'Plan'],
  do: ['Do', 'Do'],
  check: ['Check', 'Check'],
  act: ['Act', 'Act'],
} satisfies Texts;

/** The name of each screen, in the drawer and in the window's title. */
export const routes = {
  dashboard: ['Dashboard', 'Übersicht'],
  workflow: ['Guided workflow', 'Geführter Ablauf'],
  myWork: ['My work', 'Meine Aufgaben'],
  scope: ['Context & scope', 'Kontext & Geltungsbereich'],
  assets: ['Assets', 'Werte'],
  assetTemplates: ['Templates', 'Vorlagen'],
  threats: ['Threats & vulnerabilities', 'Bedrohungen & Schwachstellen'],
  vulnerabilities: ['Vulnerabilities', 'Schwachstellen'],
  risks: ['Risks', 'Risiken'],
  workshop: ['Risk workshop', 'Risiko-Workshop'],
  controls: ['SoA', 'SoA'],
  requirementChecks: ['Grundschutz check', 'Grundschutz-Check'],
  objectives: ['Objectives', 'Ziele'],
  measures: ['Measures', 'Maßnahmen'],
  documents: ['Documents & evidence', 'Dokumente & Nachweise'],
  incidents: ['Incidents', 'Vorfälle'],
  audits: ['Audits', 'Audits'],
  findings: ['Findings', 'Feststellungen'],
  reviews: ['Management reviews', 'Managementbewertungen'],
  readiness: ['Readiness & reports', 'Auditreife & Berichte'],
  actions: ['Actions', 'Korrektur & Verbesserung'],
  settings: ['Settings', 'Einstellungen'],
  users: ['People', 'Personen'],
  criteria: ['Risk criteria', 'Risikokriterien'],
} satisfies Texts;

export const launch = {
  tagline: [
    'Run your information security management system, from scope to certification audit.',
    'Betreiben Sie Ihr Informationssicherheitsmanagement, vom Geltungsbereich bis zum Zertifizierungsaudit.',
  ],
  organisation: ['Organisation', 'Organisation'],
  yourName: ['Your name', 'Ihr Name'],
  start: ['Create workspace', 'Arbeitsbereich anlegen'],
  staysHere: [
    'Everything stays on this device. Nothing is sent anywhere unless you export it.',
    'Alles bleibt auf diesem Gerät. Nichts wird gesendet, solange Sie es nicht exportieren.',
  ],
} satisfies Texts;
