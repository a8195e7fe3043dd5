import { addressOf, type InputOf, type ReplyOf, type Route } from '@/domain/api/routes';
import { identify } from '@/server/access';
import { ApiError } from '@/server/ApiError';
import type { Context } from '@/server/context';
import { Serialised } from '@/server/endpoint';
import { endpoints } from '@/server/endpoints';

export interface Request {
  token?: string;
  input?: unknown;
  params?: Record<string, string>;
}

export type Transport = (route: Route, request: Request) => Promise<{ status: number; body }>;

export const overHttp =
  (origin: string, headers = {}): Transport =>
  async (route, { token, input, params }) => {
    const { method, url } = addressOf(route, params);
    const isFile = input instanceof Uint8Array;
    const query = Object.entries((method === 'GET' && input) || {}).filter(([, value]) => value != null);
    const hasBody = method !== 'GET' && input !== undefined;
    const response = await fetch(`${origin}${url}?${new URLSearchParams(query)}`, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(hasBody && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
      },
      body: hasBody ? (isFile ? input : JSON.stringify(input)) : undefined,
    });
    const { status } = response;
    if (response.headers.get('content-type')?.includes('json'))
      return { status, body: await response.json() };
    return { status, body: status === 204 ? undefined : new Uint8Array(await response.arrayBuffer()) };
  };

/** Neither side ever holds the other's objects. */
function throughWire(value: unknown) {
  if (value === undefined || value instanceof Uint8Array) return value;
  return JSON.parse(value instanceof Serialised ? value.json : JSON.stringify(value));
}

/** Calls the real endpoints with no HTTP in between. */
export const withoutHttp =
  (context: Context): Transport =>
  async (route, { token, input, params = {} }) => {
    try {
      const visit = await identify(context, '127.0.0.1', token);
      const { status, reply } = await endpoints[route].answer(visit, throughWire(input), params);
      return { status, body: throughWire(reply) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.statusCode, body: error.reply };
    }
  };

export function apiClient(transport: Transport, token?: string) {
  /** The status and the body, whatever they are. */
  const send = (route: Route, input?: unknown, params?: Request['params']) =>
    transport(route, { token, input, params });

  /** The body, or an error whose message is the server's code. */
  async function call<R extends Route>(
    route: R,
    input?: InputOf<R>,
    params?: Request['params'],
  ): Promise<ReplyOf<R>> {
    const { body } = await send(route, input, params);
    if (body?.error) throw new Error(body.error, { cause: body });
    return body;
  }
  return { send, call };
}

/** A signed-in client, together with its profile and token. */
export async function signIn(transport: Transport, { username, password, otp }: InputOf<'POST /auth/login'>) {
  const reply = await apiClient(transport).call('POST /auth/login', { username, password, otp });
  return { ...reply, ...apiClient(transport, reply.token) };
}
