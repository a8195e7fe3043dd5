import type { Anchor, Row } from '@/domain/api/sync';
import type { Instant } from '@/domain/calendar';

/** How far a device has followed the server's log. */
export interface Cursor {
  /** Where the next pull goes on. */
  since?: Instant;
  /** The newest version in any reply. A server that lacks it was restored from a backup. */
  anchor?: Anchor;
  /** The last revs that newer ones replaced. After a restore they show how much of the log is shared. */
  formerRevs?: readonly string[];
  /** The first sync has come to its end. */
  complete?: boolean;
}

export const anchorAfter = (anchor: Cursor['anchor'], rows: readonly Row[]): Cursor['anchor'] =>
  rows.reduce(
    (newest, { rev, data }) => (newest && newest.at >= data.updatedAt ? newest : { rev, at: data.updatedAt }),
    anchor,
  );
