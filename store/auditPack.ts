import { strToU8 } from 'fflate';
import pLimit from 'p-limit';

import { indexPage } from '@/domain/auditPack/indexPage';
import { type PackItem, type PackSource, planPack } from '@/domain/auditPack/plan';
import { Failure } from '@/domain/failure';
import type { Records } from '@/domain/records/Records';
import { composeReport } from '@/domain/reports/report';
import { currentSince } from '@/domain/risks/criteria';
import type { Wording } from '@/domain/wording/wording';
import { sha256 } from '@/lib/blobs/sha256';
import { type ZipEntry, zipParts } from '@/lib/files/zipParts';
import { pause } from '@/lib/pause';

import { readChanges, readFrozen, renderReport, type ReportMeans } from './reportFiles';

export interface PackProgress {
  /** From 0 to 1. */
  share: number;
  path: string;
}

interface Options {
  wording: Wording;
  signal: AbortSignal;
  onProgress: (progress: PackProgress) => void;
}

async function readSource({ workspace }: ReportMeans, wording: Wording): Promise<PackSource> {
  const isms = workspace.isms.getState();
  const frozen = new Map<string, Records | undefined>();
  for (const approval of isms.records.all('approvals'))
    if (approval.subjectKind !== 'documents') frozen.set(approval.id, await readFrozen(approval, workspace));
  const changes = await readChanges(currentSince(isms), workspace).catch(() => undefined);
  return { isms, wording, frozen, changes };
}

async function contentOf(item: PackItem, means: ReportMeans) {
  if (item.type === 'unreadable') return undefined;
  const bytes = await (item.type === 'report'
    ? renderReport(composeReport(item.definition, item.source), item.format, means)
    : means.workspace.blobs.get(item.file.hash).catch(() => undefined));
  if (!bytes) return undefined;
  const hash = await sha256(bytes);
  // A file that is no longer the one that was attached is no evidence.
  return item.type === 'file' && hash !== item.file.hash ? undefined : { bytes, hash };
}

/** A browser writes workbooks in workers, so they can be made while the page draws the PDFs. */
function startWorkbooks(items: readonly PackItem[], means: ReportMeans, signal: AbortSignal) {
  const twoAtATime = pLimit(2);
  const workbooks = items.filter((item) => item.type === 'report' && item.format === 'xlsx');
  const started = new Map(
    workbooks.map((item) => [item, twoAtATime(() => (signal.aborted ? undefined : contentOf(item, means)))]),
  );
  // A failure is reported when the pack reaches that workbook, and not before.
  void Promise.allSettled(started.values());
  return started;
}

/** Hands the audit pack to the user, and answers with the paths of what is missing from it. */
export async function saveAuditPack(
  means: ReportMeans,
  { wording, signal, onProgress }: Options,
): Promise<string[]> {
  const source = await readSource(means, wording);
  const items = planPack(source);
  const workbooks = startWorkbooks(items, means, signal);
  const missing = new Set<string>();

  async function* entries(): AsyncGenerator<ZipEntry> {
    const sums: string[] = [];
    for (const [done, item] of items.entries()) {
      const { path } = item;
      onProgress({ share: done / items.length, path });
      // Lets the screen show the progress before a report keeps the thread busy.
      if (item.type === 'report') await pause();
      const content = await (workbooks.get(item) ?? contentOf(item, means));
      if (signal.aborted) throw new Failure('auditPack.cancelled');
      if (content) {
        sums.push(`${content.hash}  ${path}\n`);
        yield { path, bytes: content.bytes };
      } else {
        missing.add(path);
      }
    }
    const index = { path: 'index.html', bytes: strToU8(indexPage(items, missing, source)) };
    sums.push(`${await sha256(index.bytes)}  ${index.path}\n`);
    yield index;
    yield { path: 'SHA256SUMS.txt', bytes: strToU8(sums.join('')) };
  }

  const name = `${wording.t('auditPack.title')} ${source.isms.today}.zip`;
  await means.services.files.save({ name, mime: 'application/zip', parts: zipParts(entries()) });
  return [...missing];
}
