import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { createKeyPair } from '@/domain/licence/key';

// Made once for each machine: no private key is committed, and a steady public key keeps Metro's cache warm.
const file = join(tmpdir(), `bergfried-test-keys-${userInfo().username}.json`);
if (!existsSync(file)) writeFileSync(file, JSON.stringify(createKeyPair()));

/** The pair whose public key the build under test holds. */
export const makerKeys: ReturnType<typeof createKeyPair> = JSON.parse(readFileSync(file, 'utf8'));
