import { concatBytes } from '@noble/hashes/utils.js';
import { JSONParser } from '@streamparser/json';

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';

import { damagedAt, type Item, type Place } from './item';

/** Far above any record's. They keep a file that is no backup from filling the memory. */
const limits = { lineBytes: 4 * partBytes, itemBytes: 64 * partBytes, itemTokens: 200_000 };

const [newline, openingBrace, closingBrace] = [0x0a, 0x7b, 0x7d];
const emptyObject = Uint8Array.of(openingBrace, closingBrace);
const decoder = new TextDecoder('utf-8', { fatal: true });

/** The object that fills a line, and what follows it there. */
function objectIn(line: Uint8Array): { value: unknown; ending: Uint8Array } | undefined {
  if (line[0] !== openingBrace) return undefined;
  try {
    const end = line.lastIndexOf(closingBrace) + 1;
    return { value: JSON.parse(decoder.decode(line.subarray(0, end))), ending: line.subarray(end) };
  } catch {
    return undefined;
  }
}

/** Cuts the bytes of a backup into items, once its format and version have been found good. */
export class ItemParser {
  private readonly parser = new JSONParser({ paths: ['$.format', '$.version', '$.*.*'], keepStack: false });
  private readonly head: { format?: unknown; version?: unknown } = {};
  private readonly sinceLast = { bytes: 0, tokens: 0 };
  private readonly items: Item[] = [];
  private last: Place = { section: 'workspace', key: 'id' };
  private openLine = new Uint8Array();
  private isInsideLine = false;

  constructor() {
    this.parser.onToken = () => {
      if ((this.sinceLast.tokens += 1) > limits.itemTokens) throw this.refusal();
    };
    this.parser.onValue = ({ key = '', value, stack }) => {
      if (stack.length === 1) return void Object.assign(this.head, { [key]: value });
      if (!this.isSupported) throw this.refusal();
      const item = { section: String(stack[1]?.key), key, value };
      this.items.push((this.last = item));
      this.sinceLast.bytes = this.sinceLast.tokens = 0;
    };
  }

  /** Answers with the items that have become complete. */
  write(bytes: Uint8Array, isLast = false): Item[] {
    let rest = concatBytes(this.openLine, bytes);
    this.sinceLast.bytes += bytes.length;
    try {
      for (let end; (end = rest.indexOf(newline) + 1) > 0; rest = rest.subarray(end))
        this.writeLine(rest.subarray(0, end));
      const mayWait = !isLast && this.isSupported && rest.length < limits.lineBytes;
      if (!mayWait) this.parser.write(rest);
      this.isInsideLine ||= !mayWait;
      this.openLine = mayWait ? rest : new Uint8Array();
    } catch {
      throw this.refusal();
    }
    if (this.sinceLast.bytes >= (this.isSupported ? limits.itemBytes : partBytes)) throw this.refusal();
    return this.items.splice(0);
  }

  end(): Item[] {
    const items = this.write(new Uint8Array(), true);
    if (this.head.format === backupFormat && !this.parser.isEnded)
      throw new Failure('backup.errors.truncated');
    if (!this.isSupported) throw this.refusal();
    return items;
  }

  /** An item usually fills a line. `JSON.parse` is several times quicker, so the stream only finds its place. */
  private writeLine(line: Uint8Array): void {
    const whole = this.isSupported && !this.isInsideLine && objectIn(line);
    this.isInsideLine = false;
    if (!whole) return this.parser.write(line);
    const position = this.items.length;
    this.parser.write(emptyObject);
    const item = this.items[position];
    if (!item) throw this.refusal();
    item.value = whole.value;
    this.parser.write(whole.ending);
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
