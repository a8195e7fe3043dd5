import type { WriterLock } from './WriterLock';

/** A phone or tablet runs one copy of an app. */
export const deviceWriterLock: WriterLock = { acquire: () => Promise.resolve(true) };
