import { isLoopback } from '@/lib/backend/address';

const privateAddress = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;

/** A development build on a tablet reaches the stand-in on the developer's machine without TLS. */
export const isOnLocalNetwork = (host: string): boolean =>
  isLoopback(host) || privateAddress.test(host) || host.endsWith('.local');
