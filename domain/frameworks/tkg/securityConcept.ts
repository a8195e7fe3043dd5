import type { Control } from '@/domain/controls/control';
import { organisationName } from '@/domain/organisation/organisation';
import { facts, heading, paragraph, remark, subheading, table } from '@/domain/reports/blocks';
import { progressColumns } from '@/domain/reports/definitions/treatmentPlan';
import { fieldsFor, refsOf } from '@/domain/reports/fromRecords';
import type { Block } from '@/domain/reports/model';
import type { ReportDefinition, ReportSource } from '@/domain/reports/report';
import { statusTag } from '@/domain/reports/tags';
import { isClosed } from '@/domain/risks/state';
import { scopeOf } from '@/domain/scope/scope';

import { openRisksOf, riskColumns } from '../risks';
import { conceptContents } from './contents';

const texts = 'frameworks.tkg.report';

function operator(source: ReportSource): Block[] {
  const { records } = source.isms;
  const { t } = source.wording;
  const { fact } = fieldsFor('scope', source);
  const names = ['securityOfficerId', 'euContact', 'catalogueEdition', 'submittedOn', 'statement'] as const;
  return [
    heading(t(`${texts}.operator`)),
    facts([
      [t('organisation.one'), organisationName(records)],
      ...names.map((name) => fact(scopeOf(records), name)),
    ]),
  ];
}

function networks(source: ReportSource): Block[] {
  const { records } = source.isms;
  const { t, field } = source.wording;
  const { column } = fieldsFor('assets', source);
  return [
    heading(t(`${texts}.networks`)),
    ...(['networks', 'services'] as const).flatMap((name) => [
      subheading(field('scope', name)),
      paragraph(scopeOf(records)[name]),
    ]),
    subheading(t(`${texts}.components`)),
    table(t(`${texts}.components`), conceptContents(records).assets, [
      column('ref', 0),
      column('name', 4),
      column('description', 'beneath'),
      column('type', 1),
      column('ownerId', 0),
      [t('risks.many'), 1, (asset) => refsOf(openRisksOf(asset, records))],
    ]),
  ];
}

function threats(source: ReportSource): Block[] {
  const { t } = source.wording;
  const { column } = fieldsFor('risks', source);
  const { ref, title, measures, rating, residual } = riskColumns(source);
  const risks = conceptContents(source.isms.records).risks.filter((risk) => !isClosed(risk));
  return [
    heading(t(`${texts}.threats`)),
    remark(t(`${texts}.threatsLegend`)),
    table(t('risks.many'), risks, [
      ref,
      title,
      column('threatId', 'labelled'),
      column('assetId', 'labelled'),
      column('furtherAssetIds', 'labelled'),
      measures,
      column('tkgConcerns', 1),
      rating,
      residual,
    ]),
  ];
}

function requirements(source: ReportSource): Block[] {
  const { records } = source.isms;
  const { t } = source.wording;
  const { column } = fieldsFor('controls', source);
  function standing({ applicable, implStatus }: Control) {
    if (applicable) return statusTag('controls.statuses', implStatus, source.wording);
    return t(applicable === null ? 'answers.undecided' : 'controls.standings.excluded');
  }
  return [
    heading(t(`${texts}.requirements`)),
    remark(scopeOf(records).tkgCatalogue || t('frameworks.tkg.noCatalogue')),
    table(t('controls.many'), conceptContents(records).controls, [
      column('ref', 0),
      column('title', 5),
      column('justification', 'beneath'),
      [t('fields.status'), 0, standing],
      [t('measures.many'), 1, ({ id }) => refsOf(records.where('measures', 'controlIds', id))],
    ]),
  ];
}

function measures(source: ReportSource): Block[] {
  const { t } = source.wording;
  const { column } = fieldsFor('measures', source);
  return [
    heading(t(`${texts}.measures`)),
    table(t('measures.many'), conceptContents(source.isms.records).measures, [
      column('ref', 0),
      column('title', 5),
      column('description', 'beneath'),
      ...progressColumns(source),
    ]),
  ];
}

export const securityConcept: ReportDefinition = {
  title: `${texts}.title`,
  purpose: `${texts}.purpose`,
  form: 'text',
  clauses: ['4.2'],
  body: (source) => [operator, networks, threats, requirements, measures].flatMap((part) => part(source)),
};
