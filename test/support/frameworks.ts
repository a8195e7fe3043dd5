import { Scenario } from '@/dev/Scenario';
import { frameworkIds } from '@/domain/frameworks/fields';
import { readinessOf } from '@/domain/readiness/results';
import { composeReport, type ReportDefinition, type ReportSource } from '@/domain/reports/report';
import { sheetsOf } from '@/domain/reports/sheets';
import { wordingFor } from '@/domain/wording/wording';

const wording = wordingFor('en');

export function withAllFrameworks(scenario = new Scenario()): Scenario {
  scenario.set('scope', 'scope', { frameworks: frameworkIds });
  return scenario;
}

/** A check's state, followed by the titles of the records that fail it. */
export function verdictOn(checkId: string, { isms }: Scenario) {
  const { state, failing } = readinessOf(isms).find(({ check }) => check.id === checkId)!;
  return [state, ...failing.map(({ kind, record }) => wording.title(kind, record, isms.records))];
}

/** The rows of each of a report's tables, by their headers. */
export const tablesOf = (report: ReportDefinition, { isms }: Scenario, own: Partial<ReportSource> = {}) =>
  sheetsOf(composeReport(report, { isms, wording, ...own })).map(({ header, rows }) =>
    rows.map((row) => Object.fromEntries(header.map((label, index) => [label, row[index]]))),
  );

/** A server, and a catalogue with two modules. */
export function grundschutzScenario() {
  const scenario = new Scenario();
  scenario.set('scope', 'scope', { frameworks: ['iso27001'] });
  const server = scenario.add('assets', { name: 'Server', kind: 'secondary' });
  const sections = {
    'NET.1 Networks': ['Zones', 'Firewall'],
    'SYS.1 Servers': ['Access', 'Updates', 'Logging'],
  };
  for (const [section, titles] of Object.entries(sections))
    titles.forEach((title, index) =>
      scenario.add('controls', {
        ref: `${section.slice(0, 5)}.${index + 1}`,
        title,
        section,
        catalogue: 'Basic',
      }),
    );
  return { scenario, serverId: server.id };
}
