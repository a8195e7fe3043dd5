import type { TextKey, TextValues } from '@/locales';

/** An error whose cause can be told to the user in their language. */
export class Failure extends Error {
  constructor(
    readonly key: TextKey,
    readonly values?: TextValues,
    options?: ErrorOptions,
  ) {
    super(key, options);
    this.name = 'Failure';
  }
}

export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message || error.name : String(error);
