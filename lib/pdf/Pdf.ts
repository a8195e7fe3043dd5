import type { Report } from '@/domain/reports/model';
import type { Bytes } from '@/lib/blobs/BlobStore';

export interface Logo {
  /** `image/png` or `image/jpeg`. */
  mime: string;
  bytes: Bytes;
  hash: string;
}

export interface Pdf {
  render(report: Report, logo?: Logo): Promise<Bytes>;
  /** Fails on an image that no report could show. */
  checkLogo(logo: Omit<Logo, 'hash'>): Promise<void>;
}
