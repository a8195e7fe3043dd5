import type { Bytes } from '@/lib/blobs/BlobStore';

export interface PickedFile {
  name: string;
  size: number;
  /** All of the file, or a range of it, so that a large one is never held whole. */
  read(range?: { start: number; length: number }): Promise<Bytes>;
}

export interface OutgoingFile {
  name: string;
  mime: string;
  parts: Iterable<Bytes> | AsyncIterable<Bytes>;
}

export interface Files {
  /** Empty if the user cancels. */
  pick(options?: { types?: string[]; multiple?: boolean }): Promise<PickedFile[]>;
  /** Hands a file to the user: the share sheet on a device, a download in a browser. */
  save(file: OutgoingFile): Promise<void>;
}
