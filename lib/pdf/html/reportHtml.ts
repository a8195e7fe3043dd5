import { toBase64 } from '@exodus/bytes/base64.js';

import { type Markup, markup, trusted } from '@/domain/reports/markup';
import type { Block, Fact, Matrix, Report, Table } from '@/domain/reports/model';
import { printedTable, type Run } from '@/domain/reports/printed';
import { type Wording, wordingFor } from '@/domain/wording/wording';

import type { Logo } from '../Pdf';
import type { StyleName } from '../theme';
import { styleSheet } from './styleSheet';

const styled = (text: string, style: StyleName, tone = '') => markup`<p class="${style} ${tone}">${text}</p>`;

const factRow = ([label, value]: Fact) =>
  markup`<tr><td>${styled(label, 'label')}</td><td>${styled(value, 'paragraph')}</td></tr>`;

const factsHtml = (facts: readonly Fact[]) => markup`<table class="facts">${facts.map(factRow)}</table>`;

const figureHtml = ([label, value]: Fact) =>
  markup`<div>${styled(value, 'figure')}${styled(label, 'remark')}</div>`;

function tableHtml(table: Table, wording: Wording): Markup {
  if (table.rows.length === 0) return styled(wording.t('reports.noEntries'), 'label');
  const { columns, cellsOf } = printedTable(table, wording);
  const shares = columns.reduce((sum, { share }) => sum + share, 0) || 1;
  const header = columns.map(
    ({ label, share }) => markup`<th class="header" style="width: ${(100 * share) / shares}%">${label}</th>`,
  );
  const cellHtml = (runs: Run[], index: number) => {
    const content = runs.map(({ text, style, tone }) => styled(text, style, tone));
    return markup`<td class="${columns[index]?.share ? '' : 'fitted'}">${content}</td>`;
  };
  const rows = table.rows.map((row) => markup`<tr>${cellsOf(row).map(cellHtml)}</tr>`);
  return markup`<table class="grid"><thead><tr>${header}</tr></thead><tbody>${rows}</tbody></table>`;
}

function matrixHtml({ title, note, up, across, rows }: Matrix): Markup {
  const step = (value: number) => markup`<td class="remark">${value}</td>`;
  const axis = markup`<td rowspan="${rows.length}"><p class="remark upright">${up}</p></td>`;
  const grid = rows.map((cells, row) => {
    const counts = cells.map(
      ({ text, level, caption }) =>
        markup`<td class="count ${level}">${text}${styled(caption, 'level')}</td>`,
    );
    return markup`<tr>${row === 0 ? axis : ''}${step(rows.length - row)}${counts}</tr>`;
  });
  const foot = [
    rows.map((_, index) => step(index + 1)),
    markup`<td class="remark" colspan="${rows.length}">${across}</td>`,
  ].map((cells) => markup`<tr><td colspan="2"></td>${cells}</tr>`);
  return markup`<figure>${styled(title, 'subheading')}<table>${grid}${foot}</table>${styled(note, 'remark')}</figure>`;
}

function blockHtml(block: Block, wording: Wording): Markup {
  switch (block.type) {
    case 'heading':
      return markup`<h2 class="heading">${block.text}</h2>`;
    case 'subheading':
      return markup`<h3 class="subheading">${block.text}</h3>`;
    case 'paragraph':
    case 'remark':
      return styled(block.text, block.type);
    case 'facts':
      return factsHtml(block.facts);
    case 'figures':
      return markup`<div class="figures">${block.figures.map(figureHtml)}</div>`;
    case 'matrices':
      return markup`<div class="matrices">${block.matrices.map(matrixHtml)}</div>`;
    case 'table':
      return tableHtml(block, wording);
  }
}

/** The page that a device's web view prints. It needs nothing from outside itself. */
export function reportHtml(report: Report, logo?: Logo): string {
  const wording = wordingFor(report.language);
  const image = logo ? markup`<img alt="" src="data:${logo.mime};base64,${toBase64(logo.bytes)}" />` : '';
  return markup`<!doctype html>
    <html lang="${report.language}">
      <head>
        <meta charset="utf-8" />
        <title>${report.title}</title>
        <style>${trusted(styleSheet(report))}</style>
      </head>
      <body>
        <header>
          <div class="logo">${image}</div>
          ${styled(report.organisation, 'organisation')}
          <h1 class="title">${report.title}</h1>
          ${styled(report.subject, 'heading')}${styled(report.purpose, 'lead')}${factsHtml(report.about)}
        </header>
        <main>${report.blocks.map((block) => blockHtml(block, wording))}</main>
      </body>
    </html>`.source;
}
