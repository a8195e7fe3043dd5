import { palettes } from '@/constants/colors';
import { clauseNumbers } from '@/domain/audits/clauses';
import { groupBy, present, unique } from '@/domain/collections';
import { controlList } from '@/domain/controls/list';
import type { Document } from '@/domain/documents/document';
import { chosenFrameworks } from '@/domain/frameworks/frameworks';
import { inNumberOrder } from '@/domain/lists/sorting';
import { organisationName } from '@/domain/organisation/organisation';
import { outsideAnswerTo } from '@/domain/readiness/outsideAnswer';
import { evidenceOfControl } from '@/domain/reports/definitions/soa';
import { listed } from '@/domain/reports/fromRecords';
import { type Markup, markup, trusted } from '@/domain/reports/markup';
import { answerOf } from '@/domain/wording/values';

import { clausesShownBy } from './clauses';
import type { PackItem, PackPart, PackSource } from './plan';

const colors = palettes.light;

const styles = trusted(`
body { font: 15px/1.5 system-ui, sans-serif; color: ${colors.ink}; max-width: 1100px; margin: 48px auto; padding: 0 24px }
h1 { margin: 0; font-size: 32px }
h2 { margin: 40px 0 8px }
a, header strong { color: ${colors.accent} }
nav { display: flex; flex-wrap: wrap; gap: 4px 20px }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 8px 16px 8px 0; border-top: 1px solid ${colors.line}; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { width: 42%; font-weight: 500 }
small { display: block; color: ${colors.faint} }
mark { color: ${colors.danger}; background: ${colors['danger-tint']}; padding: 1px 6px; border-radius: 6px }`);

/** A page without scripts that leads from each clause and control to the files beside it. */
export function indexPage(
  items: readonly PackItem[],
  missing: ReadonlySet<string>,
  source: Pick<PackSource, 'isms' | 'wording'>,
): string {
  const { records, today } = source.isms;
  const { t, label, option, date, language } = source.wording;
  const partOf = (part: PackPart) => items.filter((item) => item.part === part);
  const filesByDocument = groupBy(partOf('evidence'), (item) => item.type === 'file' && item.documentId);
  const documents = inNumberOrder('documents', records);

  function link({ path }: PackItem): Markup {
    const names = path.split('/');
    const name = names.at(-1) ?? '';
    return missing.has(path)
      ? markup`<div>${name} <mark>${t('auditPack.missing')}</mark></div>`
      : markup`<div><a href="${names.map(encodeURIComponent).join('/')}">${name}</a></div>`;
  }
  const filesOf = ({ id, address }: Document) => [
    ...(filesByDocument.get(id) ?? []).map(link),
    ...(address ? [markup`<div>${address}</div>`] : []),
  ];
  const cited = (document: Document) =>
    markup`<small>${label('documents', document, records)}</small>${filesOf(document)}`;
  const row = (title: string, note: string, leads: Markup[]) =>
    markup`<tr><th scope="row">${title}<small>${note}</small></th><td>${leads.length > 0 ? leads : '–'}</td></tr>\n`;
  const tableOf = (rows: Markup[]) => (rows.length > 0 ? [markup`<table>${rows}</table>`] : []);

  const reports = partOf('reports');
  const printed = reports.filter((item) => item.type === 'report').filter(({ format }) => format === 'pdf');
  const shown = documents.map((document) => ({ document, clauses: clausesShownBy(document, records) }));
  const clauseRows = clauseNumbers.map((clause) =>
    row(option('clauses', clause), '', [
      ...printed.filter(({ definition }) => definition.clauses.includes(clause)).map(link),
      ...shown.filter(({ clauses }) => clauses.includes(clause)).map(({ document }) => cited(document)),
    ]),
  );
  const outsideRows = chosenFrameworks(records)
    .flatMap(({ checks }) => checks)
    .flatMap(({ id, clause, text }) => {
      const answer = outsideAnswerTo(id, records);
      return answer ? [row(t(clause), t(text), [markup`${answer.reference}`])] : [];
    });
  const controlRows = listed(controlList, source).map((control) => {
    const applicable = `${t('controls.fields.applicable')}: ${t(`answers.${answerOf(control.applicable)}`)}`;
    const note = present([control.catalogue, applicable]).join(' · ');
    return row(
      label('controls', control, records),
      note,
      unique(evidenceOfControl(control, records)).map(cited),
    );
  });
  const documentRows = documents.map((each) =>
    row(label('documents', each, records), each.folder, filesOf(each)),
  );

  const sections = [
    { title: t('auditPack.missingFiles'), content: [...missing].map((path) => markup`<div>${path}</div>`) },
    { title: t('fields.clauses'), content: tableOf(clauseRows) },
    { title: t('auditPack.keptElsewhere'), content: tableOf(outsideRows) },
    { title: t('controls.many'), content: tableOf(controlRows) },
    { title: t('auditPack.parts.reports'), content: reports.map(link) },
    { title: t('auditPack.parts.approved'), content: partOf('approved').map(link) },
    { title: t('documents.many'), content: tableOf(documentRows) },
  ].filter(({ content }) => content.length > 0);

  return markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${t('auditPack.title')}</title>
<style>${styles}</style>
<header>
<strong>${organisationName(records)}</strong>
<h1>${t('auditPack.title')}</h1>
<p>${t('reports.asOf')} ${date(today)}. ${t('auditPack.guide')}</p>
<p>${t('auditPack.editions')}</p>
<nav>${sections.map(({ title }, index) => markup`<a href="#part-${index}">${title}</a>`)}</nav>
</header>
${sections.map(({ title, content }, index) => markup`<h2 id="part-${index}">${title}</h2>\n${content}`)}
</html>`.source;
}
