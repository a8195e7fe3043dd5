export type Bytes = Uint8Array<ArrayBuffer>;

/** The bytes of one workspace's attachments and snapshots, by their SHA-256. */
export interface BlobStore {
  /** Answers with the hash. */
  put(bytes: Bytes): Promise<string>;
  get(hash: string): Promise<Bytes | undefined>;
  has(hash: string): Promise<boolean>;
  /** Of all that the device holds. */
  hashes(): Promise<string[]>;
  remove(hashes: string[]): Promise<void>;
  clear(): Promise<void>;
}

export type OpenBlobStore = (name: string) => BlobStore;
