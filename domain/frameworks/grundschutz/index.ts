import { goals } from '@/domain/assets/asset';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import { keyAssets } from '@/domain/readiness/rules/risks';
import { entryOf } from '@/domain/records/types';

import { checksOf, type Framework } from '../framework';
import { checkResults } from './documents/checkResults';
import { implementationPlan } from './documents/implementationPlan';
import { modelling } from './documents/modelling';
import { protectionNeeds } from './documents/protectionNeeds';
import { riskAnalysis } from './documents/riskAnalysis';
import { structureAnalysis } from './documents/structureAnalysis';
import { isGone, modulesNamed } from './modules';
import { isAnalysed, lacksRationale } from './needs';
import { answeredRequirements, isFullyAnswered, lackOf } from './requirements';

const modelled = among('assets', ({ modules }) => modules.length > 0);

const noAnswerLacks = (lack: ReturnType<typeof lackOf>) =>
  rule('requirementChecks', ({ records }) => {
    const answered = answeredRequirements(records);
    const failing = answered.flatMap((each) =>
      each.check && lackOf(each, records) === lack ? entryOf('requirementChecks', each.check) : [],
    );
    return { state: stateFor(answered.length > 0, failing.length === 0), failing };
  });

export const grundschutz: Framework = {
  checks: checksOf('grundschutz', {
    rationales: among('assets').none((asset, { records }) =>
      goals.some((goal) => lacksRationale(asset, goal, records)),
    ),
    modelled: among('assets', ({ kind }) => kind === 'secondary').every(({ modules }) => modules.length > 0),
    modulesExist: modelled.none(({ modules }, { records }) => modulesNamed(modules, records).some(isGone)),
    answered: {
      ...modelled.every((asset, { records }) => isFullyAnswered(asset, records)),
      kind: 'requirementChecks',
    },
    dispensable: noAnswerLacks('reason'),
    planned: noAnswerLacks('measure'),
    analysed: keyAssets.every((asset, { records }) => isAnalysed(asset, records)),
  }),
  reports: [structureAnalysis, protectionNeeds, modelling, checkResults, riskAnalysis, implementationPlan],
  offers: ['catalogueImport', 'requirementChecks'],
};
