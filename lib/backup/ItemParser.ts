import { concatBytes } from '@noble/hashes/utils.js';
import { JSONParser, TokenType } from '@streamparser/json';

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import { Failure } from '@/domain/failure';

import { damagedAt, type Item, type Place } from './item';

/** Far above any record's. They keep a file that is no backup from filling the memory. */
const limits = { lineBytes: 4 * partBytes, itemBytes: 64 * partBytes, itemTokens: 200_000 };

const [newline, openingBrace, closingBrace] = [0x0a, 0x7b, 0x7d];
const runBytes = 32 * 1024;
const decoder = new TextDecoder('utf-8', { fatal: true });

/** Cuts whole lines into runs that are longer than `least`, except for the last. */
function* runsOf(lines: Uint8Array, least: number) {
  for (let start = 0, end; start < lines.length; start = end) {
    end = lines.indexOf(newline, start + least) + 1 || lines.length;
    yield lines.subarray(start, end);
  }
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
  private depth = 0;

  constructor() {
    this.parser.onToken = ({ token }) => {
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
      if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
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
    const joined = concatBytes(this.openLine, bytes);
    const end = joined.lastIndexOf(newline) + 1;
    const rest = joined.subarray(end);
    this.sinceLast.bytes += bytes.length;
    try {
      for (const run of runsOf(joined.subarray(0, end), runBytes)) this.writeLines(run);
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

  private writeLines(lines: Uint8Array): void {
    if (this.takeWhole(lines)) return;
    for (const line of runsOf(lines, 0)) {
      if (!this.takeWhole(line)) this.parser.write(line);
      this.isInsideLine = false;
    }
  }

  /** An item usually fills a line. `JSON.parse` is several times quicker, so the stream only finds its place. */
  private takeWhole(lines: Uint8Array): boolean {
    const isBetweenItems = this.depth === 2 && !this.isInsideLine;
    const whole = this.isSupported && isBetweenItems && objectsIn(lines);
    if (!whole) return false;
    const position = this.items.length;
    this.parser.write(whole.values.map(() => '{}').join());
    whole.values.forEach((value, index) => {
      const item = this.items[position + index];
      if (!item) throw this.refusal();
      item.value = value;
    });
    this.parser.write(whole.ending);
    return true;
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
