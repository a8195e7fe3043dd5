import type {
  AccountChangeRequest,
  AccountInfo,
  AccountLogQuery,
  AccountLogReply,
  AccountPolicy,
  AccountResetRequest,
  AccountsReply,
  NewAccountRequest,
} from './accounts';
import type { HashList } from './attachments';
import type {
  CodeRequest,
  LoginReply,
  LoginRequest,
  PasswordChangeRequest,
  Profile,
  ProofRequest,
  SecondFactorOffer,
  SecondFactorReply,
} from './auth';
import type { LicenceKeyRequest, LicenceReply } from './licence';
import type { MoveFinishRequest, MovePart, MoveStartReply } from './move';
import type { HistoryQuery, HistoryReply, PullQuery, PullReply, PushReply, PushRequest } from './sync';

/** `input` is the query of a GET and the body otherwise. Without a `reply` the status is 204. */
interface Call<Input, Reply> {
  input: Input;
  reply: Reply;
}

/** Travels as `application/octet-stream`. */
type FileBytes = Uint8Array<ArrayBuffer>;

/** Every route. All but the first two need `Authorization: Bearer <token>`. A failure is an `ErrorReply`. */
interface Routes {
  /** Tells a Bergfried server from any other address. */
  'GET /health': Call<void, { product: 'bergfried'; protocol: number }>;
  'POST /auth/login': Call<LoginRequest, LoginReply>;

  'GET /auth/profile': Call<void, Profile>;
  'POST /auth/logout': Call<void, void>;
  'POST /auth/logout-everywhere': Call<void, void>;
  /** Signs the account's other devices out. */
  'POST /auth/password': Call<PasswordChangeRequest, Profile>;
  /** Changes nothing until it is confirmed. */
  'POST /auth/second-factor': Call<ProofRequest, SecondFactorOffer>;
  'POST /auth/second-factor/confirm': Call<CodeRequest, SecondFactorReply>;
  'POST /auth/second-factor/remove': Call<ProofRequest, Profile>;

  /** Open to every role. The other calls on accounts are the officer's. */
  'GET /accounts': Call<void, AccountsReply>;
  'POST /accounts': Call<NewAccountRequest, AccountInfo>;
  'PATCH /accounts/:userId': Call<AccountChangeRequest, AccountInfo>;
  'POST /accounts/:userId/reset': Call<AccountResetRequest, AccountInfo>;
  'PUT /accounts/policy': Call<AccountPolicy, void>;
  'GET /accounts/log': Call<AccountLogQuery, AccountLogReply>;

  'POST /sync/push': Call<PushRequest, PushReply>;
  'GET /sync/pull': Call<PullQuery, PullReply>;
  'GET /sync/history': Call<HistoryQuery, HistoryReply>;

  'POST /licence/check': Call<void, LicenceReply>;
  /** The officer enters the organisation's key. */
  'POST /licence/activate': Call<LicenceKeyRequest, LicenceReply>;

  /** Answers with those of the hashes that the server lacks. */
  'POST /attachments/missing': Call<HashList, HashList>;
  'PUT /attachments/:hash': Call<FileBytes, void>;
  'GET /attachments/:hash': Call<void, FileBytes>;

  /** The officer's. Drops the parts of any move that was begun before. Files go through `/attachments`. */
  'POST /moves': Call<void, MoveStartReply>;
  'PUT /moves/:moveId/parts/:index': Call<MovePart, void>;
  /** Makes all parts visible at once, and can be repeated. The token stays good, but `userId` may be new. */
  'POST /moves/:moveId/finish': Call<MoveFinishRequest, Profile>;
}

export type Route = keyof Routes;
export type InputOf<R extends Route> = Routes[R]['input'];
export type ReplyOf<R extends Route> = Routes[R]['reply'];

type NamesIn<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | NamesIn<Tail>
    : Rest
  : never;

export type ParamsOf<R extends Route> = Record<NamesIn<R>, string>;

/** The method, and the path with the given parameters filled in. */
export function addressOf(route: Route, params: Readonly<Record<string, string>> = {}) {
  const [method, pattern] = route.split(' ') as ['GET' | 'POST' | 'PUT' | 'PATCH', string];
  const fill = (placeholder: string, name: string) =>
    params[name] === undefined ? placeholder : encodeURIComponent(params[name]);
  return { method, url: pattern.replace(/:(\w+)/g, fill) };
}
