import type { LicenceStatus } from '@/domain/licence/standing';

export interface LicenceService {
  /** What the device knows, without asking anyone. The first call starts the trial. */
  status(): Promise<LicenceStatus>;
  /** Throws a `Failure` that says why a key is refused, and keeps the earlier one. */
  activate(key: string): Promise<LicenceStatus>;
  /** Checks the key anew. */
  check(): Promise<LicenceStatus>;
}
