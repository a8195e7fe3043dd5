import type { LoginRequest, Profile } from '@/domain/api/auth';
import { protocol } from '@/domain/api/sync';
import { Failure } from '@/domain/failure';

import { serverAddress } from './address';
import { failedWith, type Network, ServerFailure } from './Backend';

export type Credentials = LoginRequest & { address: string };

export interface SignIn {
  address: string;
  profile: Profile;
  /** Absent once the user is signed out. */
  token?: string;
}

/** The password goes only to an address that has answered as a Bergfried server. */
export async function signIn({ address: typed, ...login }: Credentials, network: Network): Promise<SignIn> {
  const address = serverAddress(typed, network);
  const backend = network.connect({ address });
  const health = await backend.call('GET /health').catch(async (error: unknown) => {
    if (failedWith(error, 'unreachable'))
      throw new Failure((await network.isOnline()) ? 'signIn.noAnswer' : 'signIn.noConnection');
    throw failedWith(error, 'notFound') ? new ServerFailure('notBergfried') : error;
  });
  if (health?.product !== 'bergfried') throw new ServerFailure('notBergfried');
  if (health.protocol !== protocol) throw new ServerFailure('unsupportedProtocol');

  const { token, ...profile } = await backend.call('POST /auth/login', login);
  return { address, profile, token };
}
