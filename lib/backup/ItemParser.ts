import { JSONParser } from '@streamparser/json';

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';
import type { Bytes } from '@/lib/blobs/BlobStore';

/** One member of one of the file's lists or objects. */
export interface Item {
  section: string;
  key: string | number;
  value: unknown;
}

/** Far above any record's. They keep a file that is no backup from filling the memory. */
const itemLimits = { bytes: 64 * partBytes, tokens: 200_000 };

export const damagedAt = ({ section, key }: Pick<Item, 'section' | 'key'>) =>
  new Failure('backup.errors.damaged', { place: `${section}, ${typeof key === 'number' ? key + 1 : key}` });

/** Cuts the bytes of a backup into items, once its format and version have been found good. */
export class ItemParser {
  private readonly parser = new JSONParser({ paths: ['$.format', '$.version', '$.*.*'], keepStack: false });
  private readonly head: { format?: unknown; version?: unknown } = {};
  private items: Item[] = [];
  private last: Pick<Item, 'section' | 'key'> = { section: 'workspace', key: 0 };
  private open = { bytes: 0, tokens: 0 };

  constructor() {
    this.parser.onToken = () => {
      if ((this.open.tokens += 1) > itemLimits.tokens) throw this.refusal();
    };
    this.parser.onValue = ({ key = '', value, stack }) => {
      if (stack.length === 1) return void Object.assign(this.head, { [key]: value });
      if (this.head.format !== backupFormat || this.head.version !== backupVersion) throw this.refusal();
      this.last = { section: String(stack[1]?.key), key };
      this.items.push({ ...this.last, value });
      this.open = { bytes: 0, tokens: 0 };
    };
  }

  /** Answers with the items that these bytes complete. */
  write(bytes: Bytes): Item[] {
    this.items = [];
    this.open.bytes += bytes.length;
    try {
      this.parser.write(bytes);
    } catch {
      throw this.refusal();
    }
    if (this.open.bytes >= (this.head.format ? itemLimits.bytes : partBytes)) throw this.refusal();
    return this.items;
  }

  end(): void {
    if (this.head.format === backupFormat && !this.parser.isEnded)
      throw new Failure('backup.errors.truncated');
    if (this.head.format !== backupFormat || this.head.version !== backupVersion) throw this.refusal();
  }

  private refusal(): Failure {
    const { format, version } = this.head;
    if (format !== backupFormat) return new Failure('backup.errors.notABackup');
    return typeof version === 'number' && version > backupVersion
      ? new Failure('backup.errors.newer')
      : damagedAt(this.last);
  }
}
