import { type Field, line, number, preset, rows } from './fields';
import { satisfying } from './quickCheck';

/** Bytes that a record names. They are stored apart from it, under their SHA-256. */
export interface StoredFile {
  readonly name: string;
  readonly mime: string;
  readonly size: number;
  readonly hash: string;
}

export const maxFileBytes = 25 * 1024 * 1024;

export const isHash = (value: unknown): value is string =>
  typeof value === 'string' && /^[0-9a-f]{64}$/.test(value);

export const eachFileOnce = (all: readonly StoredFile[]): StoredFile[] => [
  ...new Map(all.map((file) => [file.hash, file])).values(),
];

export function files(most?: number): Field<readonly StoredFile[]> {
  const hash = { ...line(), schema: line().schema.test(satisfying('invalid', isHash)) };
  const size = preset(number({ min: 0, max: maxFileBytes, whole: true }), 0);
  return { type: 'files', schema: rows({ name: line(), mime: line(), size, hash }, most).schema, blank: [] };
}
