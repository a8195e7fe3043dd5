import { JSONParser } from '@streamparser/json';

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';
import type { Bytes } from '@/lib/blobs/BlobStore';

/** The name of one of the file's lists or objects, and a position or a name in it. */
interface Place {
  section: string;
  key: string | number;
}

export interface Item extends Place {
  value: unknown;
}

/** Far above any record's. They keep a file that is no backup from filling the memory. */
const itemLimits = { bytes: 64 * partBytes, tokens: 200_000 };

const [newline, comma] = [0x0a, 0x2c];
const decoder = new TextDecoder('utf-8', { fatal: true });

const endsWithComma = (line: Bytes) => line[line.length - 1] === newline && line[line.length - 2] === comma;

export const damagedAt = ({ section, key }: Place) =>
  new Failure('backup.errors.damaged', { place: `${section}, ${typeof key === 'number' ? key + 1 : key}` });

/** Cuts the bytes of a backup into items, once its format and version have been found good. */
export class ItemParser {
  private readonly parser = new JSONParser({ paths: ['$.format', '$.version', '$.*.*'], keepStack: false });
  private readonly head: { format?: unknown; version?: unknown } = {};
  private readonly sinceLast = { bytes: 0, tokens: 0 };
  private items: Item[] = [];
  private last: Place = { section: 'workspace', key: 'id' };
  private isBetweenItems = false;

  constructor() {
    this.parser.onToken = () => {
      if ((this.sinceLast.tokens += 1) > itemLimits.tokens) throw this.refusal();
    };
    this.parser.onValue = ({ key = '', value, stack }) => {
      if (stack.length === 1) Object.assign(this.head, { [key]: value });
      else if (this.isSupported) this.add({ section: String(stack[1]?.key), key }, value);
      else throw this.refusal();
    };
  }

  /** Answers with the items that these bytes complete. */
  write(bytes: Bytes): Item[] {
    this.items = [];
    this.sinceLast.bytes += bytes.length;
    try {
      for (let start = 0, end = 0; start < bytes.length; start = end) {
        end = bytes.indexOf(newline, start) + 1 || bytes.length;
        this.writeLine(bytes.subarray(start, end));
      }
    } catch {
      throw this.refusal();
    }
    if (this.sinceLast.bytes >= (this.isSupported ? itemLimits.bytes : partBytes)) throw this.refusal();
    return this.items;
  }

  end(): void {
    if (this.head.format === backupFormat && !this.parser.isEnded)
      throw new Failure('backup.errors.truncated');
    if (!this.isSupported) throw this.refusal();
  }

  private writeLine(line: Bytes): void {
    if (this.isBetweenItems && endsWithComma(line) && this.addWhole(line.subarray(0, -2))) return;
    this.parser.write(line);
    this.isBetweenItems =
      typeof this.last.key === 'number' && this.sinceLast.tokens === 1 && endsWithComma(line);
  }

  /** Most items fill one line, and the engine's own parser reads those several times quicker. */
  private addWhole(json: Bytes): boolean {
    try {
      this.add(this.last, JSON.parse(decoder.decode(json)));
      return true;
    } catch {
      return false;
    }
  }

  private add({ section, key }: Place, value: unknown): void {
    const previous = section === this.last.section && this.last.key;
    const item = {
      section,
      key: typeof key === 'number' && typeof previous === 'number' ? previous + 1 : key,
      value,
    };
    this.items.push((this.last = item));
    this.sinceLast.bytes = this.sinceLast.tokens = 0;
  }

  private get isSupported(): boolean {
    return this.head.format === backupFormat && this.head.version === backupVersion;
  }

  private refusal(): Failure {
    const { format, version } = this.head;
    if (format !== backupFormat) return new Failure('backup.errors.notABackup');
    return typeof version === 'number' && version > backupVersion
      ? new Failure('backup.errors.newer')
      : damagedAt(this.last);
  }
}
