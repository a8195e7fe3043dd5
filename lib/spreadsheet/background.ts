import type * as reading from './readBytes';
import type * as writing from './writeXlsx';

// Hermes has no workers. A device draws and scrolls on a thread of its own meanwhile.

export const readBytes: typeof reading.readBytes = async (...input) =>
  (await import('./readBytes')).readBytes(...input);

export const writeXlsx: typeof writing.writeXlsx = async (...input) =>
  (await import('./writeXlsx')).writeXlsx(...input);
