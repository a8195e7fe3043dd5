import { type ErrorCode, isErrorCode } from '@/domain/api/errors';
import { passwordLength } from '@/domain/api/schemas';
import { causeOf } from '@/domain/failure';

import { ApiError } from '../ApiError';

const explanations: Partial<Record<ErrorCode, string>> = {
  invalidUsername: 'A user name has 2 to 100 letters, digits or . _ @ + -',
  usernameTaken: 'That user name is taken.',
  passwordTooShort: `A password needs at least ${passwordLength.min} characters.`,
  passwordTooLong: `A password has at most ${passwordLength.max} characters.`,
  passwordTooCommon: 'That password is too easy to guess. Several unrelated words make a good one.',
};

/** Ends a command with the cause in plain words. */
export function fail(error: unknown): void {
  const cause = (error instanceof ApiError && error.reply.detail) || causeOf(error);
  console.error((isErrorCode(cause) && explanations[cause]) || cause);
  process.exitCode = 1;
}
