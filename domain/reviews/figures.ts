import { type Action, isActionOverdue } from '@/domain/actions/action';
import { isEffective, isIneffective } from '@/domain/actions/state';
import type { Finding } from '@/domain/audits/finding';
import { findingsOf, isFindingOpen } from '@/domain/audits/state';
import { type Day, dayOf } from '@/domain/calendar';
import { deadlinesOf, wasSentLate } from '@/domain/incidents/deadlines';
import { incidentTime } from '@/domain/incidents/incident';
import { isMeasureOverdue } from '@/domain/measures/measure';
import { hasCurrentMeasurement, progressOf } from '@/domain/objectives/progress';
import type { Isms } from '@/domain/records/Records';
import type { FieldName, Kind, RecordOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { levelOf, scoreOf } from '@/domain/risks/rating';
import { acceptanceStanding, isClosed } from '@/domain/risks/state';
import type { reviews as texts } from '@/locales/reviews';

import type { ReviewInput } from './review';

export type FigureName = keyof typeof texts.figures;

/** Either the days on which something happened, or how many of something there are today for the review of a day. */
export type Figure =
  | { days: (isms: Isms) => readonly (Day | null | false)[] }
  | { counter: (isms: Isms) => (reviewDay: Day) => number };

const events = <K extends Kind>(
  kind: K,
  when: (record: RecordOf<K>, isms: Isms) => Day | null | false,
): Figure => ({
  days: (isms) => isms.records.all(kind).map((record) => when(record, isms)),
});

const standing = <K extends Kind>(kind: K, counts: (record: RecordOf<K>, isms: Isms) => boolean): Figure => ({
  counter(isms) {
    const { length } = isms.records.all(kind).filter((record) => counts(record, isms));
    return () => length;
  },
});

/** What a review decides itself is no input to it. */
const decidedEarlier = (counts: (action: Action, isms: Isms) => boolean): Figure => ({
  counter(isms) {
    const decidedOn = isms.records
      .all('actions')
      .filter((action) => action.source === 'review' && counts(action, isms))
      .map(({ sourceId }) => isms.records.get('reviews', sourceId)?.date);
    return (reviewDay) => decidedOn.filter((day) => !day || day < reviewDay).length;
  },
});

const found = (counts: (finding: Finding) => boolean): Figure => ({
  days: ({ records }) =>
    records
      .all('audits')
      .flatMap((audit) => findingsOf(audit, records).map((finding) => counts(finding) && audit.date)),
});

/** The first version sets things down, and so changes nothing. */
const scopeChanges = (...names: FieldName<'scope'>[]): Figure => ({
  days: ({ records }) =>
    [...records.all('scopeVersions')]
      .sort((one, other) => (one.version ?? 0) - (other.version ?? 0))
      .map((version, index, all) => {
        const changed = names.some((name) => !sameAt(all[index - 1] ?? version, version, name));
        return changed && version.savedAt && dayOf(version.savedAt);
      }),
});

/** What the records can say on each input. */
export const figuresByInput: Record<ReviewInput, Partial<Record<FigureName, Figure>>> = {
  earlierDecisions: {
    decisionsDone: events('actions', (action) => action.source === 'review' && action.completedOn),
    decisionsOpen: decidedEarlier((action) => action.status === 'open'),
    decisionsOverdue: decidedEarlier((action, { today }) => isActionOverdue(action, today)),
  },
  contextChanges: {
    issueChanges: scopeChanges('issuesInt', 'issuesExt', 'climateRelevant'),
    scopeChanges: scopeChanges('statement', 'interfaces', 'exclusions', 'frameworks'),
  },
  partyNeeds: { partyChanges: scopeChanges('parties') },
  deviations: {
    nonconformitiesOpen: standing(
      'findings',
      (finding, { records }) => finding.type === 'nonconformity' && isFindingOpen(finding, records),
    ),
    correctiveRaised: events('actions', (action) => action.kind === 'corrective' && action.raisedOn),
    correctiveEffective: events(
      'actions',
      (action) =>
        action.kind === 'corrective' && isEffective(action) && (action.verifiedOn ?? action.completedOn),
    ),
    correctiveIneffective: events(
      'actions',
      (action) =>
        action.kind === 'corrective' && isIneffective(action) && (action.verifiedOn ?? action.completedOn),
    ),
  },
  measurements: {
    measurements: events(
      'measurements',
      ({ objectiveId, date }, { records }) => records.get('objectives', objectiveId) !== undefined && date,
    ),
    incidents: events('incidents', (incident) => dayOf(incidentTime(incident))),
    incidentsReportable: events(
      'incidents',
      (incident) => incident.regimes.length > 0 && dayOf(incidentTime(incident)),
    ),
    incidentsReportedLate: events('incidents', (incident) => {
      const sentAt = deadlinesOf(incident).find(wasSentLate)?.sent?.sentAt;
      return sentAt ? dayOf(sentAt) : null;
    }),
  },
  auditResults: {
    auditsDone: events('audits', (audit) => audit.status === 'done' && audit.date),
    nonconformities: found((finding) => finding.type === 'nonconformity'),
    majorNonconformities: found((finding) => finding.grade === 'major'),
    observations: found((finding) => finding.type === 'observation'),
  },
  objectives: {
    objectivesMet: standing('objectives', (each, { records }) => progressOf(each, records).state === 'met'),
    objectivesNotMet: standing(
      'objectives',
      (each, { records }) => progressOf(each, records).state === 'notMet',
    ),
    objectivesUnmeasured: standing('objectives', (each, isms) => !hasCurrentMeasurement(each, isms)),
  },
  feedback: {},
  risks: {
    risks: standing('risks', (risk) => !isClosed(risk)),
    risksHigh: standing('risks', (risk) => !isClosed(risk) && levelOf(scoreOf(risk) ?? 0) === 'high'),
    risksUnaccepted: standing(
      'risks',
      (risk, isms) => !isClosed(risk) && acceptanceStanding(risk, isms) !== 'valid',
    ),
    acceptances: events('acceptances', ({ acceptedAt }) => acceptedAt && dayOf(acceptedAt)),
    measuresDone: events('measures', (measure) => measure.completedOn),
    measuresOverdue: standing('measures', (measure, { today }) => isMeasureOverdue(measure, today)),
  },
  opportunities: {
    opportunities: found((finding) => finding.type === 'opportunity'),
    improvementsRaised: events('actions', (action) => action.kind === 'improvement' && action.raisedOn),
  },
};
