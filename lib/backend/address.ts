import { Failure } from '@/domain/failure';

import type { Network } from './Backend';

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(host);

function parse(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** A typed address in the one spelling under which the device knows that server. */
export function serverAddress(typed: string, { allowsPlainHttp }: Pick<Network, 'allowsPlainHttp'>): string {
  const text = typed.trim();
  const scheme = isLoopback(parse(`http://${text}`)?.hostname ?? '') ? 'http' : 'https';
  const url = parse(text.includes('://') ? text : `${scheme}://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || /\s/.test(text))
    throw new Failure('signIn.notAnAddress');
  if (url.protocol === 'http:' && !allowsPlainHttp(url.hostname)) throw new Failure('signIn.plainHttp');
  return url.origin + url.pathname.replace(/\/+$/, '');
}
