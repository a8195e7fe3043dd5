import type { Kind } from '@/domain/records/types';

import { isOneOf, phrases } from '../words';

type Synonyms = Readonly<Record<string, string>>;

export const combined = (firsts: string, seconds: string): string =>
  phrases(firsts)
    .flatMap((first) => phrases(seconds).map((second) => `${first} ${second}`))
    .join(', ');

export const numberWords = 'id, nr, no, number, nummer, ref, reference, referenz, kennung, code, ids, refs';

export const titleWords = 'title, titel, name, bezeichnung';

export const isNumberWord = isOneOf(numberWords);

export const isGoalWord = isOneOf(
  'c, i, a, v, confidentiality, integrity, availability, vertraulichkeit, integrität, verfügbarkeit',
);

export const descriptionWords = 'description, beschreibung';

/** What may follow a word for a person, as in "Responsible party". */
export const personWords = 'role, rolle, party, team, person, department, abteilung, stelle';

/** Every kind has these, so a heading above them says whose they are. */
export const isGenericWord = isOneOf(`${numberWords}, ${titleWords}, ${descriptionWords}, owner, eigentümer`);

const noteWords = `notes, note, notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, comment,
  comments, remarks`;

export const isNoteWord = isOneOf(noteWords);

/** These name a field only on their own: a "Closure date" is another date, and "Legally required" excludes nothing. */
export const isVagueWord = isOneOf('date, datum, required, necessary, relevant, erforderlich, notwendig');

/** Of the information, and not of its risk or its availability. */
export const classificationHeader =
  /^(?:(?:asset|data|daten|informations?|security|sicherheits)[\s_-]?)*(?:classification|klassifi|einstufung)|vertraulichkeit/i;

/** What people call a record of each kind, besides the app's own words. */
export const kindWords: Partial<Record<string, string>> = {
  users: 'mitarbeiter, mitarbeitende, employee, staff, ansprechpartner',
  assets: `asset, assets, zielobjekt, zielobjekte, informationswert, information asset, schutzobjekt, system,
    systeme, systems, objekt, inventar, inventory`,
  threats: 'gefährdung, gefährdungen, gefahr, threat source, threat event',
  vulnerabilities: 'weakness, verwundbarkeit',
  risks: 'risikoszenario, szenario, scenario, risk statement, risk scenario, risk event',
  measures: `action, actions, mitigation, mitigations, gegenmaßnahme, gegenmaßnahmen, treatment plan,
    mitigation plan, action plan, behandlungsplan, planned controls, additional controls, task, aufgabe, to do,
    remediation, recommended controls, recommended control, recommendation, recommendations, empfehlung,
    mitigation strategy, risikominderung, minimierung, prävention`,
  controls: `annex a, anhang a, iso 27001, anforderung, anforderungen, requirement, safeguard, normbezug,
    normreferenz, soa`,
  objectives: 'sicherheitsziel, informationssicherheitsziel, goal',
  actions: 'corrective action, action plan, maßnahme, verbesserungsmaßnahme, capa',
  findings: 'abweichung, nonconformity',
  incidents: 'sicherheitsvorfall, ereignis, event',
};

const person = `owner, responsible, verantwortlich, verantwortlicher, verantwortliche, verantwortung,
  verantwortlichkeit, eigentümer, eigner, zuständig, zuständigkeit, assignee, assigned to, accountable, inhaber,
  besitzer, bearbeiter, verantwortliche person, wer, who`;

const completion = 'completion, completion date, date, finish, termin, abschluss, umsetzung, fertigstellung';

/** Headers for fields of these names in every kind. Earlier ones are preferred. */
export const commonHeaders: Synonyms = {
  ref: `${numberWords}, identifier, kürzel, key, lfd nr, pos, #`,
  title: `${titleWords}, begriff, kurzbeschreibung, kurzbezeichnung, short description, summary, subject, betreff,
    thema, was, what`,
  description: `${descriptionWords}, definition, text, details, erläuterung, statement, inhalt, ${noteWords}`,
  note: noteWords,
  ownerId: person,
  responsibleId: person,
  due: `due, fällig, fälligkeit, fälligkeitsdatum, termin, frist, deadline, target date, zieltermin, zieldatum,
    umsetzung bis, umzusetzen bis, zu erledigen bis, bis, bis wann, wann, by when, when, end date, enddatum, ende,
    ${combined('target, planned, expected, geplant, geplante, geplanter, soll', completion)}`,
  completedOn: `completed, completed on, completion date, date closed, closed on, umgesetzt am, abgeschlossen am,
    abschlussdatum, closure date, ${combined('actual, ist, tatsächlicher', completion)}`,
  status:
    'state, stand, umsetzungsstatus, umsetzungsstand, bearbeitungsstand, progress, erledigt, umgesetzt, done',
  kind: 'type, typ, category, kategorie, klasse, class',
  type: 'kind, art, category, kategorie, klasse, class, gruppe',
  c: 'c, vertr, conf, vt',
  i: 'i, integr, int',
  a: 'a, verf, avail, vf',
};

const likelihood = `likelihood, eintrittswahrscheinlichkeit, wahrscheinlichkeit, probability, eintrittshäufigkeit,
  häufigkeit, frequency, eintritt, auftreten, occurrence, prob, ew, ewk, w, e, l, p`;
const impact = `impact, schadensausmaß, auswirkung, auswirkungen, schadenshöhe, schadenhöhe, schaden, ausmaß,
  schadenspotenzial, consequence, consequences, folgen, severity, schwere, schweregrad, sh, sa, s, a, i`;
const untreated =
  'inherent, brutto, gross, initial, unmitigated, untreated, raw, vor, before, current, aktuell';
const residual = `residual, rest, restrisiko, netto, net, nach, after, post, res, verbleibend, verbleibende, mitigated,
  treated, revised, new, neu, neue, target, ziel, forecast`;

export const headersByKind: Partial<Record<Kind, Synonyms>> = {
  users: {
    displayName: 'full name, anzeigename, nachname, last name, surname, familienname',
    firstName: 'given name, forename',
    function: 'position, job title, stelle, tätigkeit, role, rolle, abteilung, department',
    active: 'status, inactive, inaktiv',
  },
  assets: {
    name: 'hostname, gerätename, device name, anwendung, application',
    kind: 'primary secondary, primär sekundär, primary supporting, primär unterstützend, ebene',
    primaryIds: 'primary asset, primärer wert, primäre werte, supports, unterstützt, parent, gehört zu',
    rationale: 'begründung, rationale, justification',
  },
  risks: {
    likelihood: `${likelihood}, ${combined(untreated, likelihood)}`,
    impact: `${impact}, ${combined(untreated, impact)}`,
    resLikelihood: combined(residual, likelihood),
    resImpact: combined(residual, impact),
    treatment: `risikobehandlung, treatment option, behandlungsoption, behandlungsstrategie, strategie, strategy,
      response, option, umgang`,
    existingControls: `current controls, controls in place, existing measures, bestehende maßnahmen,
      vorhandene maßnahmen, umgesetzte maßnahmen, bestehende kontrollen, bestehende controls`,
    assessedOn: `assessed, assessment date, bewertungsdatum, last reviewed, last review, letzte bewertung,
      letzte prüfung, zuletzt geprüft`,
  },
  measures: { recurrence: 'recurrence, frequency, turnus, intervall, rhythmus, häufigkeit' },
  controls: {
    ref: `control, annex a, anhang a, clause, abschnitt, kapitel, section, ${combined('maßnahme', numberWords)}`,
    title: 'maßnahme, sicherheitsmaßnahme',
    applicable: `applicability, anwendbarkeit, relevant, zutreffend, in scope, applies, angewendet, ausgewählt,
      selected, included, necessary, required, erforderlich, notwendig, not applicable, nicht anwendbar,
      nicht zutreffend, nicht relevant, excluded, ausgeschlossen, out of scope, entbehrlich`,
    justification: 'reason, rationale, grund, ausschlussgrund',
    inclusionReasons: 'reason for inclusion, reason for selection, auswahlgrund, aufnahmegrund',
    implStatus:
      'status, implemented, implementation, umgesetzt, umsetzung, umsetzungsstand, umsetzungsgrad, stand',
    section: `section name, category, kategorie, baustein, family, familie, domain, theme, themenbereich, bereich,
      group, gruppe, chapter, chapter name, kapitel, schwerpunkt`,
    catalogue: 'catalog, framework, regelwerk',
    externalId: 'uuid, guid',
  },
  objectives: {
    metric: 'kpi, messgröße, indikator, indicator, measure, measurement, messung, messkriterium',
    target: 'target, soll, sollwert, zielgröße, vorgabe',
    baseline: 'startwert, basiswert, starting value, istwert, ist, current value',
    plan: 'maßnahmen, actions',
  },
  actions: {
    source: 'herkunft, origin, auslöser, anlass',
    rootCause: 'cause, ursachenanalyse, grundursache, root cause analysis',
    correction: 'correction, korrektur, containment, immediate action',
    raisedOn:
      'raised, opened, identified, created, open date, erfassungsdatum, erfasst am, festgestellt am, datum, date',
    effective: 'wirksamkeit, effectiveness',
    note: combined(
      'nonconformity, finding, problem, issue, abweichung',
      `${descriptionWords}, description of, beschreibung der`,
    ),
  },
  incidents: {
    occurredAt:
      'date, datum, zeitpunkt, datum uhrzeit, date time, occurred, aufgetreten, incident date, vorfallsdatum',
    awareAt: 'detected, detection, discovered, discovery, entdeckt, erkannt, festgestellt',
    effect: 'impact, auswirkungen, schaden',
  },
  documents: { reviewDate: 'next review, wiedervorlage', address: 'link, url, ablageort, location' },
};
