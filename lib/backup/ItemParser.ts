import { concatBytes } from '@noble/hashes/utils.js';
import { JSONParser } from '@streamparser/json';

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';

import { damagedAt, type Item, type Place } from './item';

/** Far above any record's. They keep a file that is no backup from filling the memory. */
const limits = { lineBytes: 4 * partBytes, itemBytes: 64 * partBytes, itemTokens: 200_000 };

const [newline, openingBrace, closingBrace] = [0x0a, 0x7b, 0x7d];
const runBytes = 32 * 1024;
const decoder = new TextDecoder('utf-8', { fatal: true });

/** The end of the first line, or of a run of lines that each begin with an object. Zero if no line is complete. */
function endOfRun(bytes: Uint8Array): number {
  let end = bytes.indexOf(newline) + 1;
  while (bytes[0] === openingBrace && bytes[end] === openingBrace && end < runBytes) {
    const next = bytes.indexOf(newline, end) + 1;
    if (next === 0) break;
    end = next;
  }
  return end;
}

/** The objects that fill some lines, and what follows the last. */
function objectsIn(lines: Uint8Array): { values: unknown[]; ending: Uint8Array } | undefined {
  if (lines[0] !== openingBrace) return undefined;
  try {
    const end = lines.lastIndexOf(closingBrace) + 1;
    const values = JSON.parse(`[${decoder.decode(lines.subarray(0, end))}]`) as unknown[];
    return { values, ending: lines.subarray(end) };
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
      for (let end; (end = endOfRun(rest)) > 0; rest = rest.subarray(end))
        this.writeLines(rest.subarray(0, end));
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
  private writeLines(lines: Uint8Array): void {
    const whole = this.isSupported && !this.isInsideLine && objectsIn(lines);
    this.isInsideLine = false;
    if (!whole) return this.parser.write(lines);
    const position = this.items.length;
    this.parser.write(whole.values.map(() => '{}').join());
    whole.values.forEach((value, index) => {
      const item = this.items[position + index];
      if (!item) throw this.refusal();
      item.value = value;
    });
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
