import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';

import type { RegisterKind } from '../workbench/register';

/** Such as "25 risks". Only registers are imported, exported or linked by name. */
export const recordCount = (kind: Kind, count: number, { t }: Wording): string =>
  t(`${kind as RegisterKind}.count`, { count });
