import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { ed25519 } from '@noble/curves/ed25519.js';

import type { Day } from '@/domain/calendar';

import { type KeyVerdict, type Licence, tidyKey, verdictOn } from './licence';

/** A key is this, the licence as JSON, and its Ed25519 signature, joined by dots. */
const format = 'BF1';

export function createKeyPair() {
  const { secretKey, publicKey } = ed25519.keygen();
  return { privateKey: toBase64url(secretKey), publicKey: toBase64url(publicKey) };
}

export function issueKey({ id, licensee, validUntil }: Licence, privateKey: string): string {
  const signed = `${format}.${toBase64url(utf8fromString(JSON.stringify({ id, licensee, validUntil })))}`;
  return `${signed}.${toBase64url(ed25519.sign(utf8fromString(signed), fromBase64url(privateKey)))}`;
}

/** The licence in a key, if the maker signed exactly this. */
function readKey(key: string, publicKey: string): Licence | undefined {
  const [prefix, content = '', signature = '', ...rest] = tidyKey(key).split('.');
  if (prefix !== format || rest.length > 0) return undefined;
  try {
    const isSigned = ed25519.verify(
      fromBase64url(signature),
      utf8fromString(`${prefix}.${content}`),
      fromBase64url(publicKey),
    );
    return isSigned ? (JSON.parse(utf8toString(fromBase64url(content))) as Licence) : undefined;
  } catch {
    return undefined;
  }
}

export const judgeKey = (key: string, publicKey: string | undefined, today: Day): KeyVerdict =>
  publicKey ? verdictOn(readKey(key, publicKey), today) : { refusal: 'noPublicKey' };
