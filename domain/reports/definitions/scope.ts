import { frameworkFacts } from '@/domain/frameworks/printed';
import { isFilled } from '@/domain/records/values';
import { scopeOf } from '@/domain/scope/scope';

import { heading, table } from '../blocks';
import { fieldsFor } from '../fromRecords';
import type { ReportDefinition } from '../report';

export const scopeReport: ReportDefinition = {
  title: 'reports.scope.title',
  purpose: 'reports.scope.purpose',
  form: 'text',
  approves: 'scope',
  clauses: ['4.1', '4.2', '4.3', '4.4'],
  body(source) {
    const scope = scopeOf(source.isms.records);
    const { label, section } = fieldsFor('scope', source);
    return [
      ...section(scope, 'statement'),
      ...section(scope, 'interfaces'),
      ...section(scope, 'exclusions'),
      ...(isFilled(scope.exclusions + scope.exclusionReason) ? section(scope, 'exclusionReason') : []),
      ...section(scope, 'issuesInt'),
      ...section(scope, 'issuesExt'),
      ...section(scope, 'climateRelevant'),
      heading(label('parties')),
      table(label('parties'), scope.parties, [
        [source.wording.field('scope', 'parties.name'), 1, (party) => party.name],
        [source.wording.field('scope', 'parties.requirement'), 4, (party) => party.requirement],
      ]),
      ...section(scope, 'frameworks'),
      ...frameworkFacts('scope', scope, source),
    ];
  },
};
