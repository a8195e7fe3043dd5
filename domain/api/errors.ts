import type { KeyRefusal } from '@/domain/licence/licence';
import type { RecordProblem } from '@/domain/writing/edit';

/** Every way in which a call can fail as a whole, with its HTTP status. */
export const errorStatuses = {
  badRequest: 400,
  unsupportedProtocol: 400,
  invalidUsername: 400,
  nameRequired: 400,
  passwordTooShort: 400,
  passwordTooLong: 400,
  passwordTooCommon: 400,
  passwordUnchanged: 400,
  hashMismatch: 400,
  keyRefused: 400,
  moveIncomplete: 400,
  moveInvalid: 400,

  /** The only 401 outside sign-in. */
  signedOut: 401,
  wrongCredentials: 401,
  otpRequired: 401,
  wrongOtp: 401,
  firstPasswordExpired: 401,

  /** A password or code that a signed-in user was asked for. They stay signed in. */
  wrongPassword: 403,
  wrongCode: 403,
  passwordChangeRequired: 403,
  secondFactorRequired: 403,
  secondFactorMustStay: 403,
  secondFactorUnavailable: 403,
  officerOnly: 403,
  ownAccount: 403,
  readOnly: 403,

  notFound: 404,
  unknownAnchor: 410,
  tooLarge: 413,
  unsupportedFile: 415,

  // Not 409, which is kept for a push that met a conflict.
  usernameTaken: 422,
  hasAccount: 422,
  organisationNotEmpty: 422,

  tooManyAttempts: 429,
  tooManyRequests: 429,
  internal: 500,
  secondFactorKeyMissing: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorReply {
  error: ErrorCode;
  /** For people who use the API by hand, in English. */
  detail?: string;
  /** Seconds to wait, with a 429. */
  retryAfter?: number;
  /** The record at fault, with `moveInvalid`. */
  problem?: RecordProblem;
  /** Why, with `keyRefused`. */
  refusal?: KeyRefusal;
}

export const isErrorCode = (value: unknown): value is ErrorCode =>
  typeof value === 'string' && Object.hasOwn(errorStatuses, value);

export const isErrorReply = (body: unknown): body is ErrorReply =>
  typeof body === 'object' && body !== null && 'error' in body && isErrorCode(body.error);
