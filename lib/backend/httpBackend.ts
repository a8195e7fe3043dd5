import { AxiosError, type AxiosRequestConfig, create, type CreateAxiosDefaults, isAxiosError } from 'axios';

import { isErrorReply } from '@/domain/api/errors';
import { bodyOf } from '@/domain/api/json';
import { addressOf } from '@/domain/api/routes';
import type { OnProgress } from '@/lib/pause';

import { type Backend, type Connection, ServerFailure } from './Backend';

const timeoutMs = 15_000;

/** Enough for the largest file on a poor mobile link. Without any limit, a dead one would stall sync for good. */
const fileTimeoutMs = 30 * 60_000;

function replyIn(data: unknown): unknown {
  try {
    return isErrorReply(data) ? data : JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function failureOf({ code, response }: AxiosError): ServerFailure {
  if (!response?.status) return new ServerFailure(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
  const reply = replyIn(response.data);
  if (isErrorReply(reply)) return new ServerFailure(reply.error, reply);
  // These come from a proxy in front of the server.
  if (response.status === 413) return new ServerFailure('tooLarge');
  return new ServerFailure(response.status >= 500 ? 'unavailable' : 'notBergfried');
}

/** The app's one axios instance. Answers with the way to connect it to a server. */
export function createHttp(defaults?: CreateAxiosDefaults) {
  const http = create({
    timeout: timeoutMs,
    responseType: 'json',
    // Bodies come ready to send. axios would parse a JSON text once more, only to check it.
    transformRequest: [],
    // The server sets no cookie, and looking for one would hold each call back until the page is idle.
    withXSRFToken: false,
    // A push that met a conflict still carries its results.
    validateStatus: (status) => (status >= 200 && status < 300) || status === 409,
    // A hotel's sign-in page must fail as such, and not pass for a reply.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
    ...defaults,
  });

  return ({ address, token, signal, onTurnedAway }: Connection): Backend => {
    async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
      const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      try {
        return (await http.request({ ...config, baseURL: address, headers, signal })).data as Reply;
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        const failure = failureOf(error);
        if (error.response?.status === 401) onTurnedAway?.('signedOut');
        if (failure.code === 'passwordChangeRequired' || failure.code === 'secondFactorRequired')
          onTurnedAway?.(failure.code);
        throw failure;
      }
    }
    const reportTo = (onProgress?: OnProgress) => (event: { progress?: number }) =>
      onProgress?.(event.progress ?? 0);

    return {
      call(route, input, params) {
        const { method, url } = addressOf(route, params);
        if (method === 'GET') return request({ method, url, params: input });
        return request({
          method,
          url,
          data: bodyOf(input ?? {}),
          headers: { 'Content-Type': 'application/json' },
        });
      },
      upload: (hash, bytes, onProgress) =>
        request({
          ...addressOf('PUT /attachments/:hash', { hash }),
          // axios sends the whole buffer behind a view.
          data: new Uint8Array(bytes).buffer,
          headers: { 'Content-Type': 'application/octet-stream' },
          timeout: fileTimeoutMs,
          onUploadProgress: reportTo(onProgress),
        }),
      download: async (hash, onProgress) =>
        new Uint8Array(
          await request<ArrayBuffer>({
            ...addressOf('GET /attachments/:hash', { hash }),
            responseType: 'arraybuffer',
            timeout: fileTimeoutMs,
            onDownloadProgress: reportTo(onProgress),
          }),
        ),
    };
  };
}
