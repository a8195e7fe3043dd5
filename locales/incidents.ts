import type { Texts } from './pair';

const jointOffice = ['Joint office of BSI and BBK', 'Gemeinsame Meldestelle von BSI und BBK'] as const;

export const incidents = {
  one: ['Incident', 'Vorfall'],
  many: ['Incidents', 'Vorfälle'],
  count_one: ['1 incident', '1 Vorfall'],
  count_other: ['{{count, number}} incidents', '{{count, number}} Vorfälle'],
  new: ['New incident', 'Neuer Vorfall'],
  search: ['Search incidents', 'Vorfälle durchsuchen'],
  empty: ['No incidents yet', 'Noch keine Vorfälle'],
  purpose: [
    'Record what happened, see which reports are due by when, and keep what you learned.',
    'Halten Sie fest, was geschehen ist, welche Meldungen bis wann fällig sind und was Sie daraus gelernt haben.',
  ],
  fields: {
    description: ['What happened', 'Hergang'],
    occurredAt: ['Happened', 'Eingetreten'],
    awareAt: ['Became aware', 'Kenntniserlangung'],
    assetIds: ['Affected assets', 'Betroffene Werte'],
    riskIds: ['Related risks', 'Zugehörige Risiken'],
    effect: ['Effect', 'Auswirkung'],
    personalData: ['Personal data affected', 'Personenbezogene Daten betroffen'],
    regimes: ['Reporting duties', 'Meldepflichten'],
    reports: ['Reports', 'Meldungen'],
    'reports.regime': ['Legal basis', 'Rechtsgrundlage'],
    'reports.stage': ['Report', 'Meldung'],
    'reports.sentAt': ['Sent', 'Gesendet'],
    'reports.reference': ['Reference', 'Aktenzeichen'],
    lessons: ['Lessons learned', 'Erkenntnisse'],
  },
  hints: {
    title: ['e.g. Ransomware on the file server', 'z. B. Ransomware auf dem Dateiserver'],
    effect: [
      'Which services, how many people, for how long?',
      'Welche Dienste, wie viele Betroffene, wie lange?',
    ],
    'reports.reference': ['e.g. the authority’s case number', 'z. B. Vorgangsnummer der Behörde'],
  },
  statuses: { open: ['Open', 'Offen'], closed: ['Closed', 'Abgeschlossen'] },
  flags: { outstanding: ['Still to send', 'Noch zu senden'], sentLate: ['Sent late', 'Verspätet gesendet'] },
  regimes: {
    bsig32: ['§ 32 BSIG', '§ 32 BSIG'],
    tkg168: ['§ 168 TKG', '§ 168 TKG'],
    enwg5d: ['§ 5d EnWG', '§ 5d EnWG'],
    kritis18: ['§ 18 KRITIS-Dachgesetz', '§ 18 KRITIS-Dachgesetz'],
    tkg169: ['§ 169 TKG (personal data)', '§ 169 TKG (Datenschutz)'],
    gdpr33: ['Art. 33 GDPR', 'Art. 33 DSGVO'],
  },
  recipients: {
    bsig32: jointOffice,
    tkg168: ['BNetzA and BSI', 'BNetzA und BSI'],
    enwg5d: jointOffice,
    kritis18: jointOffice,
    tkg169: ['BNetzA and BfDI', 'BNetzA und BfDI'],
    gdpr33: ['Data protection authority', 'Datenschutzaufsicht'],
  },
  stages: {
    early: ['Early report', 'Frühe Erstmeldung'],
    notification: ['Notification', 'Meldung'],
    final: ['Final report', 'Abschlussmeldung'],
  },
  deadlineStates: {
    sent: ['Sent', 'Gesendet'],
    sentLate: ['Sent late', 'Verspätet gesendet'],
    running: ['Due', 'Fällig'],
    overdue: ['Overdue', 'Überfällig'],
    atOnce: ['Without undue delay', 'Unverzüglich'],
    waiting: ['Not running yet', 'Frist läuft noch nicht'],
  },
} satisfies Texts;
