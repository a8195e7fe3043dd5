import { line, rows, text } from '@/domain/records/fields';

export const grundschutzFields = {
  assets: {
    /** By name, so that a requirement which a new edition adds to a module applies at once. */
    modules: rows({ section: line(), catalogue: line() }),
    cRationale: text(),
    iRationale: text(),
    aRationale: text(),
  },
};
