import { choice, flag, line } from '@/domain/records/fields';

export const iso27019Fields = {
  assets: {
    technology: choice('frameworks.iso27019.technologies', ['it', 'ot']),
    division: line(),
    zone: line(),
    neededForOperation: flag(),
    remoteMaintenance: flag(),
  },
};
