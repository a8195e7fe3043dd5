import { createHash, randomBytes } from 'node:crypto';

export const sha256 = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('hex');

export const newToken = (): string => randomBytes(32).toString('base64url');
