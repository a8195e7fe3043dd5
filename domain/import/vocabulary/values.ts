import type { Scale } from '@/domain/records/fields';

import { isOneOf } from '../words';

const yesWords = 'yes, ja, y, j, x, true, wahr, 1, ✓, ✔, ☑, ✅';
const noWords = 'no, nein, n, false, falsch, 0, ✗, ✘, ☐, ❌';

export const affirmations = `${yesWords}, applicable, anwendbar, zutreffend, relevant, included, in scope, active,
  aktiv, effective, wirksam`;
export const denials = `${noWords}, not applicable, nicht anwendbar, nicht zutreffend, nicht relevant, excluded,
  ausgeschlossen, out of scope, entbehrlich, inactive, inaktiv, ineffective, not effective, unwirksam,
  nicht wirksam`;

const notStarted = `open, offen, planned, geplant, in planung, new, neu, to do, not started, nicht begonnen,
  not implemented, nicht umgesetzt, pending, ausstehend, no, nein`;
const underWay = `in progress, in arbeit, in bearbeitung, in umsetzung, laufend, läuft, begonnen, started, ongoing,
  under way, wip, partial, partially, partly, partially implemented, teilweise, teilweise umgesetzt, teilw`;
const finished = `done, erledigt, completed, complete, closed, geschlossen, abgeschlossen, fertig, finished,
  implemented, fully implemented, umgesetzt, vollständig umgesetzt, implementiert, erfüllt, yes, ja`;

/** Words for the options of these names in every choice, besides their labels. */
export const optionWords: Partial<Record<string, string>> = {
  planned: notStarted,
  notStarted,
  open: `${notStarted}, ${underWay}`,
  inProgress: underWay,
  partial: underWay,
  done: finished,
  implemented: finished,
  verified: 'verifiziert, wirksamkeit geprüft',
  modify: `mitigate, mitigation, reduce, reduction, treat, reduktion, reduzierung, mindern, minderung, vermindern,
    minimieren, verringern, mitigieren, behandeln, modifizieren, risikoreduktion, risikominderung`,
  retain: `accept, accepted, acceptance, tolerate, akzeptieren, akzeptiert, akzeptanz, tragen, übernehmen,
    risikoakzeptanz, risikoübernahme`,
  avoid: 'avoidance, terminate, vermeidung, risikovermeidung',
  share: 'transfer, insure, übertragen, übertragung, transferieren, verlagern, versichern, risikotransfer',
  primary: 'primary asset, primär, primärer wert, primärwert, primäres asset',
  secondary:
    'secondary asset, supporting, supporting asset, sekundär, sekundäres asset, unterstützender wert',
  monthly: 'every month, jeden monat',
  quarterly: 'quartalsweise, quartal',
  halfYearly: 'semi-annual, semi-annually, every six months',
  yearly: 'annual, annually, every year',
  atLeast: 'min, mind, minimum, ≥, >=, >',
  atMost: 'max, maximal, maximum, ≤, <=, <',
  corrective: `corrective action, korrekturmaßnahme, nonconformity, minor nonconformity, major nonconformity,
    abweichung, nebenabweichung, hauptabweichung`,
  improvement: 'verbesserungsmaßnahme, kvp, ofi, opportunity for improvement',
  audit: 'internal audit, external audit, internes audit, externes audit',
  review: 'management review',
  incident: 'security incident, sicherheitsvorfall',
  other: 'sonstige, andere',
  officer: 'ciso, iso, informationssicherheitsbeauftragter, informationssicherheitsbeauftragte',
  auditor: 'auditorin, internal auditor',
  management: 'top management, geschäftsleitung, vorstand, gf, ceo',
  risk: 'risk assessment, risikoanalyse, risikobeurteilung',
  law: 'legal, legal requirement, gesetzlich',
  contract: 'contractual, vertraglich',
  business: 'business requirement, best practice, geschäftlich',
};

const degrees = [
  'very low, sehr gering, sehr niedrig, minimal',
  'low, gering, niedrig, klein',
  'medium, mittel, moderate, moderat, mäßig',
  'high, hoch, groß',
  'very high, sehr hoch, sehr groß',
];

const withDegrees = (...steps: string[]) => steps.map((words, index) => `${words}, ${degrees[index]}`);

/** Words from other people's scales, by the step that is proposed for them. */
export const stepWords: Record<Scale, readonly string[]> = {
  likelihood: withDegrees(
    'very unlikely, sehr unwahrscheinlich, remote',
    'unwahrscheinlich, seldom',
    'möglich, occasional',
    'wahrscheinlich, probable, oft',
    'very likely, sehr wahrscheinlich, fast sicher, certain, frequent',
  ),
  impact: withDegrees(
    'insignificant, vernachlässigbar, unwesentlich',
    'limited, begrenzt',
    'noticeable',
    'significant, serious, erheblich, schwer, schwerwiegend',
    'critical, catastrophic, extreme, kritisch, katastrophal',
  ),
  need: [
    'niedrig, public, öffentlich',
    'medium, mittel, moderate, internal, intern',
    'confidential, vertraulich',
    'critical, kritisch, restricted, secret, geheim, strictly confidential, streng vertraulich',
  ],
};

export const isDegreeWord = isOneOf(`${degrees.join(', ')}, critical, kritisch`);

const exclusions = 'n/a, not applicable, nicht anwendbar, excluded, ausgeschlossen, entfällt, entbehrlich';

export const saysNothing =
  isOneOf(`${exclusions}, -, –, —, --, /, ?, n.v., k.A., tbd, tbc, none, keine, keiner, ohne, offen, pending,
  ausstehend, undecided, undetermined, unassigned, not assessed, nicht bewertet, unknown, unbekannt`);

/** These add nothing to a status: "noch offen", "Risiko reduzieren". */
export const isFiller = isOneOf('noch, bereits, wird, ist, risiko, risk, the, yet, still, already');

export const isNotApplicable = isOneOf(exclusions);

/** The app works this out from the due date, so it says nothing of the stored status. */
export const isOverdueWord = isOneOf('overdue, überfällig, late, delayed, verspätet, verzögert, in verzug');

export const isYesOrNo = isOneOf(`${yesWords}, ${noWords}`);

export const isTotalWord = isOneOf(
  'total, totals, grand total, subtotal, sum, summe, gesamt, gesamtsumme, zwischensumme',
);

export const isWithdrawnWord = isOneOf(
  'withdrawn, deleted, deprecated, gelöscht, entfallen, zurückgezogen, gestrichen',
);

export const isOpenRiskWord =
  isOneOf(`${notStarted}, ${underWay}, active, aktiv, identified, identifiziert, assessed,
  bewertet, in treatment, in behandlung, accepted, akzeptiert, monitoring, überwacht`);

/** Asset types that ISO/IEC 27005 counts as primary: information and processes. */
export const primaryTypes = /(information(en|swerte?| assets?)?|data|daten|process(es)?|prozesse?)$/i;

const monthWords = [
  'jan, january, januar, jänner',
  'feb, february, februar',
  'mar, march, märz, mär, mrz',
  'apr, april',
  'may, mai',
  'jun, june, juni',
  'jul, july, juli',
  'aug, august',
  'sep, sept, september',
  'oct, october, okt, oktober',
  'nov, november',
  'dec, december, dez, dezember',
].map(isOneOf);

/** From 1 to 12, or 0 for any other word. */
export const monthNamed = (word: string): number => monthWords.findIndex((isMonth) => isMonth(word)) + 1;
