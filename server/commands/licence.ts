import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { isDay } from '@/domain/calendar';
import { createKeyPair, issueKey } from '@/domain/licence/key';

import { revokeLicence } from '../licence';
import { withDatabase } from '../settings';
import { fail } from './fail';

const usage = `Usage:
  npm run licence -- keygen --out FILE
  npm run licence -- issue --private-key FILE --licensee NAME --until YYYY-MM-DD
  npm run licence -- revoke --id LICENCE    (in the database of DATABASE_URL)`;

const text = { type: 'string' } as const;

async function keygen(file: string) {
  const { privateKey, publicKey } = createKeyPair();
  await writeFile(file, `${privateKey}\n`, { mode: 0o600, flag: 'wx' });
  return `The private key is in ${file}. Keep it secret, and out of the repository. The public key is:\n${publicKey}`;
}

async function issue(file: string, licensee: string, validUntil: string) {
  if (!isDay(validUntil)) throw new Error('--until takes a date such as 2028-12-31.');
  const id = randomUUID();
  const key = issueKey({ id, licensee, validUntil }, (await readFile(file, 'utf8')).trim());
  return `Licence ${id} for ${licensee}, until ${validUntil}:\n${key}`;
}

async function revoke(id: string) {
  if (!/^[0-9a-f-]{36}$/.test(id)) throw new Error('--id takes the id that `issue` printed.');
  await withDatabase((context) => revokeLicence(context, id));
  return `Licence ${id} is revoked.`;
}

async function run() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { out: text, 'private-key': text, licensee: text, until: text, id: text },
  });
  const { out, 'private-key': file, licensee, until, id } = values;
  if (positionals[0] === 'keygen' && out) return keygen(out);
  if (positionals[0] === 'issue' && file && licensee && until) return issue(file, licensee, until);
  if (positionals[0] === 'revoke' && id) return revoke(id);
  throw new Error(usage);
}

run().then(console.log, fail);
