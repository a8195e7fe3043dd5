import { type ErrorCode, type ErrorReply, errorStatuses } from '@/domain/api/errors';

/** Ends a call with a code from `domain/api/errors.ts`, and undoes its transaction. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, more?: Omit<ErrorReply, 'error'>) {
    super(code);
    this.name = 'ApiError';
    this.statusCode = errorStatuses[code];
    this.reply = { error: code, ...more };
  }
}
