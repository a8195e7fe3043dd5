import { organisationalMeasures } from './organisationalMeasures';
import { physicalMeasures } from './physicalMeasures';
import { technicalMeasures } from './technicalMeasures';

export const measures = { ...organisationalMeasures, ...physicalMeasures, ...technicalMeasures };

export type MeasureKey = keyof typeof measures;
