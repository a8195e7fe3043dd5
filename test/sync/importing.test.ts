import { expect, test } from 'vitest';

import { previewImport, proposeImport } from '@/domain/import/preview';
import type { Kind } from '@/domain/records/types';
import { atOnce } from '@/domain/steps';
import { wordingFor } from '@/domain/wording/wording';
import { readText } from '@/lib/spreadsheet/readText';

import type { Device } from '../support/Device';
import { team } from './team';

function importOn({ workspace: { writer }, records }: Device, kind: Kind, text: string) {
  const request = proposeImport(kind, readText('file', text), records);
  return writer.write(atOnce(previewImport(request, writer.context(), wordingFor('en'))).plan);
}

const risks = Array.from(
  { length: 1_200 },
  (_, index) => `RK-${index};Outage ${index};AST-1;Tom Lee;2;3;TP-1`,
);

const files: [Kind, string][] = [
  ['risks', ['ID;Risk;Asset;Owner;Likelihood;Impact;Measures', ...risks].join('\n')],
  ['measures', 'ID;Title;Status;Controls\nTP-1;Second line;Done;A.8.14'],
  ['assets', 'ID;Name;Primary assets\nAST-1;Server;AST-2\nAST-2;Orders;'],
  ['actions', 'ID;Action;Finding ID\nCAPA-1;Start a log;NC-1'],
  ['findings', 'ID;Audit;Finding\nNC-1;IA-1;No visitor log'],
  ['audits', 'ID;Title;Date;Status\nIA-1;Spring audit;2.3.2026;Done'],
  ['users', 'Name;Function\nTom Lee;Head of IT'],
];

test.each([
  ['after each file', true],
  ['at the end', false],
])(
  'imports reach another device with their links, synced %s',
  async (_, isOnline) => {
    const { tablet, laptop } = await team();
    for (const [kind, text] of files) {
      await importOn(tablet, kind, text);
      if (isOnline) await tablet.sync();
    }
    await tablet.sync();
    await laptop.sync();

    const only = <K extends Kind>(kind: K) => laptop.records.all(kind)[0]!;
    const [tom] = laptop.records.where('users', 'function', 'Head of IT');
    const [server] = laptop.records.where('assets', 'name', 'Server');
    expect(laptop.records.where('risks', 'ownerId', tom!.id)).toHaveLength(risks.length);
    expect(laptop.records.where('risks', 'ref', 'RK-7')).toMatchObject([
      { assetId: server!.id, measureIds: [only('measures').id] },
    ]);
    expect(server!.primaryIds).toHaveLength(1);
    expect(only('measures')).toMatchObject({ title: 'Second line', status: 'done' });
    expect(only('actions').sourceId).toBe(only('findings').id);
    expect(only('audits')).toMatchObject({ id: only('findings').auditId, date: '2026-03-02' });
  },
  60_000,
);
