import { Failure } from '@/domain/failure';

/** The name of one of a backup's lists or objects, and a position or a name in it. */
export interface Place {
  section: string;
  key: string | number;
}

export interface Item extends Place {
  value: unknown;
}

export const damagedAt = ({ section, key }: Place) =>
  new Failure('backup.errors.damaged', { place: `${section}, ${typeof key === 'number' ? key + 1 : key}` });
