import { causeOf, Failure } from '@/domain/failure';
import { importLimits, type Source } from '@/domain/import/table';
import type { PickedFile } from '@/lib/files/Files';

import { readBytes } from './background';

export async function readSource(file: PickedFile): Promise<Source> {
  const limit = importLimits.megabytes;
  if (file.size > limit * 2 ** 20) throw new Failure('importing.errors.tooLarge', { limit });
  try {
    return await readBytes(file.name.replace(/\.\w+$/, ''), await file.read());
  } catch (cause) {
    throw cause instanceof Failure
      ? cause
      : new Failure('importing.errors.damaged', { cause: causeOf(cause) }, { cause });
  }
}
