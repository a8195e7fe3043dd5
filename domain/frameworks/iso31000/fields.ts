import { line, link, number, preset } from '@/domain/records/fields';

const amount = () => number({ min: 0 });

export const iso31000Fields = {
  criteria: {
    lossUpTo1: amount(),
    lossUpTo2: amount(),
    lossUpTo3: amount(),
    lossUpTo4: amount(),
    currency: preset(line(), 'EUR'),
  },
  risks: { objectiveId: link('objectives') },
};
