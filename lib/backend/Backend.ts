import type { RequiredStep } from '@/domain/api/auth';
import type { ErrorCode, ErrorReply } from '@/domain/api/errors';
import type { InputOf, ParamsOf, ReplyOf, Route } from '@/domain/api/routes';
import { passwordLength } from '@/domain/api/schemas';
import { Failure } from '@/domain/failure';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { OnProgress } from '@/lib/pause';

/** One server, as one user reaches it. Every failure is a `ServerFailure`. */
export interface Backend {
  call<R extends Route>(route: R, input?: InputOf<R>, params?: ParamsOf<R>): Promise<ReplyOf<R>>;
  upload(hash: string, bytes: Bytes, onProgress?: OnProgress): Promise<void>;
  download(hash: string, onProgress?: OnProgress): Promise<Bytes>;
}

export interface Connection {
  address: string;
  token?: string;
  /** Ends every call that is under way. */
  signal?: AbortSignal;
  /** The server no longer takes the token, or wants a step done first. */
  onTurnedAway?: (reason: 'signedOut' | RequiredStep) => void;
}

export interface Network {
  connect(connection: Connection): Backend;
  /** Whether a host may be spoken to without TLS. */
  allowsPlainHttp(host: string): boolean;
  /** Stands in the address field until the user types another. */
  suggestedAddress: string;
  isOnline(): Promise<boolean>;
  /** Calls back on reconnect, on return to the foreground and at intervals. */
  onSyncDue(listener: () => void): () => void;
}

type NoAnswer = 'unreachable' | 'timeout';

export class ServerFailure extends Failure {
  constructor(
    readonly code: ErrorCode | NoAnswer | 'notBergfried',
    readonly reply?: ErrorReply,
  ) {
    super(`serverErrors.${code}`, { ...passwordLength, minutes: Math.ceil((reply?.retryAfter ?? 1) / 60) });
  }
}

export const failedWith = (error: unknown, ...codes: ServerFailure['code'][]): error is ServerFailure =>
  error instanceof ServerFailure && codes.includes(error.code);

export const isOutOfReach = (error: unknown): boolean =>
  failedWith(error, 'unreachable', 'timeout', 'unavailable');
