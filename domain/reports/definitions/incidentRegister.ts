import { dateOf } from '@/domain/calendar';
import {
  type Deadline,
  deadlinesOf,
  deadlineState,
  outstandingOf,
  wasSentLate,
} from '@/domain/incidents/deadlines';
import { incidentList } from '@/domain/incidents/list';
import { statutesAsOf } from '@/domain/incidents/regimes';
import type { Wording } from '@/domain/wording/wording';

import { heading, momentCell, remark, table } from '../blocks';
import { counts, fieldsFor, listed } from '../fromRecords';
import type { Cell, Tag } from '../model';
import type { ReportDefinition, ReportSource } from '../report';
import { statusTag } from '../tags';

const dueCell = ({ dueAt, limit }: Deadline, { t }: Wording): Cell =>
  momentCell(dueAt) ?? t(limit ? 'incidents.deadlineStates.waiting' : 'incidents.deadlineStates.atOnce');

/** A report has a day and no time, so a deadline of that day is not yet missed in it. */
function sendingTag(deadline: Deadline, { isms, wording }: ReportSource): Tag {
  const state = deadlineState(deadline, dateOf(isms.today).toISOString());
  return deadline.sent || state === 'overdue'
    ? statusTag('incidents.deadlineStates', state, wording)
    : { text: wording.t('incidents.flags.outstanding'), tone: 'warning' };
}

export const incidentRegisterReport: ReportDefinition = {
  title: 'reports.incidents.title',
  purpose: 'reports.incidents.purpose',
  form: 'table',
  list: incidentList,
  clauses: ['9.1', 'A.5'],
  body(source) {
    const { wording } = source;
    const { t } = wording;
    const { label, column } = fieldsFor('incidents', source);
    const part = (name: string) => wording.field('incidents', `reports.${name}`);
    const incidents = listed(incidentList, source);
    const duties = incidents.flatMap((incident) =>
      deadlinesOf(incident).map((duty) => ({ ...duty, incident })),
    );

    return [
      counts(incidents, source, [
        ['incidents.many'],
        ['incidents.statuses.open', (incident) => incident.status === 'open'],
        ['incidents.flags.outstanding', (incident) => outstandingOf(incident).length > 0],
        ['incidents.flags.sentLate', (incident) => deadlinesOf(incident).some(wasSentLate)],
      ]),
      table(t('incidents.many'), incidents, [
        column('ref', 0),
        column('title', 4),
        column('description', 'beneath'),
        column('occurredAt', 0),
        column('awareAt', 0),
        column('effect', 4),
        column('assetIds', 'labelled'),
        column('personalData', 'labelled'),
        column('lessons', 3),
        column('ownerId', 0),
        [label('status'), 0, (incident) => statusTag('incidents.statuses', incident.status, wording)],
      ]),
      heading(label('regimes')),
      table(label('regimes'), duties, [
        [t('incidents.one'), 0, (duty) => duty.incident.ref],
        [part('regime'), 2, (duty) => t(`incidents.regimes.${duty.regime}`)],
        [t('reports.incidents.recipient'), 3, (duty) => t(`incidents.recipients.${duty.regime}`)],
        [part('stage'), 0, (duty) => t(`incidents.stages.${duty.stage}`)],
        [t('incidents.deadlineStates.running'), 0, (duty) => dueCell(duty, wording)],
        [part('sentAt'), 0, (duty) => momentCell(duty.sent?.sentAt ?? null)],
        [part('reference'), 1, (duty) => duty.sent?.reference ?? null],
        [label('status'), 0, (duty) => sendingTag(duty, source)],
      ]),
      remark(t('reports.incidents.legend', { date: wording.date(statutesAsOf) })),
    ];
  },
};
