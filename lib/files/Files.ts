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
  /** Empty if the user cancels. */
  takePhoto(): Promise<PickedFile[]>;
  /** Hands a file to the user: the share sheet on a device, a download in a browser. */
  save(file: OutgoingFile): Promise<void>;
  /** Shows a file: in the system's viewer on a device, in a new tab in a browser. */
  view(file: OutgoingFile): Promise<void>;
  /** A device copies each file that comes in or goes out. This removes the copies, which ends reading them. */
  removeCopies(): void;
}
