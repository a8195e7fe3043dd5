/** Lets one copy of the app at a time work on the device's storage. */
export interface WriterLock {
  /** False if another copy holds it and `takeOver` is not set. `onLost` is called when another takes over. */
  acquire(options: { takeOver: boolean; onLost: () => void }): Promise<boolean>;
}
