import { expect } from 'vitest';

import { resultOf } from '@/domain/api/sync';

import { onBothStores, start } from './support/contract';
import { adding, changing, verdictOf } from './support/syncing';

onBothStores((test) => {
  test('the server stamps a change, and a colleague pulls it once', async ({ officer, owner, clock }) => {
    const { next } = await owner.call('GET /sync/pull', {});
    clock.pass({ minutes: 1 });
    const claimed = { updatedAt: '1999-01-01T00:00:00.000Z', updatedBy: owner.userId, syncState: 'synced' };
    const row = await officer.save(adding('risks', { title: 'Flood', ...claimed }));

    expect(row.data).toMatchObject({ updatedAt: '2027-01-08T09:01:00.000Z', updatedBy: officer.userId });
    expect(row.data).not.toHaveProperty('syncState');
    const page = { next: row.data.updatedAt, more: false };
    expect(await owner.call('GET /sync/pull', { since: next })).toEqual({ rows: [row], ...page });
    expect(await owner.call('GET /sync/pull', { since: page.next, anchor: row.rev })).toEqual({
      rows: [],
      ...page,
    });
  });

  test('stamps keep rising when the clock is put back', async ({ officer, clock }) => {
    clock.pass({ minutes: 1 });
    await officer.save(adding('risks', {}));
    clock.moveTo(start);
    expect((await officer.save(adding('risks', {}))).data.updatedAt).toBe('2027-01-08T09:01:00.001Z');
  });

  test('a stale base is a 409 with the current row, and holds up no other change', async ({ officer }) => {
    const base = await officer.save(adding('risks', { title: 'Flood' }));
    const theirs = await officer.save(changing(base, { deleted: true }));
    const changes = [
      changing(base, { title: 'Mine' }),
      adding('risks', {}, base.id),
      adding('measures', { title: ' ' }),
      { ...adding('risks', {}), baseRev: base.rev },
      adding('risks', { title: 'Fire' }),
    ];
    const { status, body } = await officer.send('POST /sync/push', { protocol: 1, changes });

    expect(status).toBe(409);
    expect(body.results.map(verdictOf)).toEqual([
      'conflict',
      'conflict',
      'required',
      'unknownRecord',
      'applied',
    ]);
    expect(body.results[0].row).toEqual(theirs);
    expect(await officer.all('risks')).toEqual([theirs, body.results[4].row]);
  });

  test('a known change gets its first answer again, whatever happened since', async ({ officer }) => {
    const base = await officer.save(adding('risks', {}));
    const control = await officer.save(adding('controls', { ref: 'A.5.1' }));
    const changes = [
      changing(base, { title: 'One' }),
      changing(base, {}),
      adding('controls', { ref: 'A.5.1' }),
    ];
    const first = await officer.push(...changes);
    await officer.push(changing(first[0].row, { title: 'Two' }), changing(control, { deleted: true }));
    const log = await officer.pull({ history: 'true' });

    expect(first.map(verdictOf)).toEqual(['applied', 'conflict', 'identifierTaken']);
    expect(await officer.push(...changes)).toEqual(first);
    expect(await officer.pull({ history: 'true' })).toEqual(log);
  });

  test('a change that arrives several times at once is applied once', async ({ officer }) => {
    const change = adding('risks', {});
    const results = await Promise.all([
      officer.push(change, change),
      officer.push(change),
      officer.push(change),
    ]);
    const [row] = await officer.all('risks');
    expect(results.flat()).toEqual(Array(4).fill({ changeId: change.changeId, outcome: 'applied', row }));
  });

  test('of several edits on one base, exactly one wins', async ({ officer }) => {
    const base = await officer.save(adding('risks', {}));
    const verdicts = await Promise.all(
      ['A', 'B', 'C'].map((title) => officer.verdicts(changing(base, { title }))),
    );
    expect(verdicts.flat().sort()).toEqual(['applied', 'conflict', 'conflict']);
  });

  test('pushes that arrive together keep their senders, and none fails for another', async ({
    officer,
    owner,
  }) => {
    const sending = (client, anchor?) =>
      client.send('POST /sync/push', {
        protocol: 1,
        anchor,
        changes: [adding('risks', {}), adding('users', { displayName: 'Nina New' })],
      });
    for (const strayAnchor of [undefined, 'lost']) {
      const senders = [officer, owner, officer, owner, officer, owner];
      const replies = senders.map((client) => sending(client));
      expect((await sending(owner, strayAnchor)).status).toBe(strayAnchor ? 410 : 200);

      for (const [index, { body }] of (await Promise.all(replies)).entries()) {
        expect(body.results[0].row.data.updatedBy).toBe(senders[index].userId);
        expect(verdictOf(body.results[1])).toBe(senders[index] === officer ? 'applied' : 'forbidden');
      }
    }
    expect(await officer.all('risks')).toHaveLength(13);
  });

  test('a receipt stands for a row only if that was stored as it was sent', async ({ officer, owner }) => {
    const { data } = await owner.save(adding('risks', { title: 'Flood' }));
    const changes = [
      { ref: 'R-002' },
      { ref: 'R-002' },
      { ref: 'R-009', title: undefined },
      { ref: 'R-010', stray: 1 },
    ].map((values, index) => adding('risks', { ...data, ...values, id: `copy-${index}` }, `copy-${index}`));
    const push = () => officer.call('POST /sync/push', { protocol: 1, receipts: true, changes });
    const [first, repeated] = [await push(), await push()];

    expect(first.results.map((result) => 'row' in result)).toEqual([false, true, true, true]);
    for (const { results } of [first, repeated])
      expect(results.map((result, index) => resultOf(changes[index], result).row)).toEqual(
        (await owner.all('risks')).slice(1),
      );
  });

  test('an unknown anchor is a 410, and nothing is applied', async ({ officer, stranger }) => {
    const { rev: anchor } = await stranger.save(adding('risks', {}));
    const gone = { status: 410, body: { error: 'unknownAnchor' } };
    expect(await officer.send('GET /sync/pull', { anchor })).toEqual(gone);
    expect(await officer.send('GET /sync/history', { anchor })).toEqual(gone);
    expect(
      await officer.send('POST /sync/push', { protocol: 1, anchor, changes: [adding('risks', {})] }),
    ).toEqual(gone);
    expect(await officer.all('risks')).toEqual([]);
  });

  test('the history says who changed what, and in which role', async ({ officer, owner }) => {
    const first = await owner.save(adding('risks', { title: 'Flood' }));
    const second = await officer.save(changing(first, { title: 'Fire' }));
    const { entries } = await owner.call('GET /sync/history', { id: first.id });

    expect(entries).toMatchObject([
      { event: 'created', at: first.data.updatedAt, by: owner.userId, role: 'riskOwner' },
      { event: 'changed', by: officer.userId, role: 'officer', fields: { title: ['Flood', 'Fire'] } },
    ]);
    expect((await owner.call('GET /sync/history', {})).entries.slice(-2)).toEqual(entries);
    expect((await owner.call('GET /sync/history', { since: entries[0].at })).entries).toEqual([entries[1]]);
    expect((await owner.pull({ history: 'true' })).slice(-2)).toEqual([first, second]);
  });

  test('a taken number is replaced, and stays so through later edits', async ({ officer, owner }) => {
    await officer.save(adding('risks', { ref: 'R-012', deleted: true }));
    const [mine, next] = await owner.push(
      adding('risks', { ref: 'R-012', ownerId: owner.userId }),
      adding('risks', { ref: 'R-013' }),
    );
    expect([mine.row.data.ref, next.row.data.ref]).toEqual(['R-013', 'R-014']);
    expect((await owner.save(changing(mine.row, { ref: 'R-012', title: 'Flood' }))).data.ref).toBe('R-013');

    const version = () => adding('scopeVersions', { version: 1, savedAt: start });
    expect((await officer.push(version(), version())).map(({ row }) => row.data.version)).toEqual([1, 2]);
  });

  test('a refused change leaves no trace for the next to trip over', async ({ officer, owner }) => {
    const control = adding('controls', { ref: 'A.5.1' });
    await officer.save(adding('controls', { ref: 'A.5.2' }));
    expect(await owner.verdicts(control)).toEqual(['forbidden']);
    expect(await officer.verdicts(adding('controls', control.data), adding('risks', {}, control.id))).toEqual(
      ['applied', 'applied'],
    );
  });

  test('a change may rest on a later one in the same push', async ({ officer }) => {
    const old = await officer.save(adding('controls', { ref: 'A.5.1' }));
    const changes = [adding('controls', { ref: 'A.5.1' }), changing(old, { ref: 'A.5.2' })];
    expect(await officer.verdicts(...changes)).toEqual(['applied', 'applied']);
  });

  test('any text comes back as it was sent', async ({ officer }) => {
    const title = `a\0b\ud800 \\u0000 "); drop table versions; --\n{,}\u2028😀`;
    await officer.save(changing(await officer.save(adding('risks', {})), { title }));
    const [{ id, data }] = await officer.all('risks');
    expect(data.title).toBe(title);
    expect((await officer.call('GET /sync/history', { id })).entries[1].fields.title).toEqual(['', title]);
  });

  test.for([
    ['many rows', 6, 1_000, ''],
    ['large rows', 3, 20, 'ü'.repeat(50_000)],
  ])('%s come in pages', async ([, pushes, length, description], { officer }) => {
    const ids = [];
    for (let count = 0; count < pushes; count += 1) {
      const changes = Array.from({ length }, () => adding('threats', { title: 'Flood', description }));
      ids.push(...(await officer.push(...changes)).map(({ row }) => row.id));
    }
    expect((await officer.call('GET /sync/pull', {})).more).toBe(true);
    expect((await officer.all('threats')).map(({ id }) => id)).toEqual(ids);
  });

  test('a push in another protocol or past the limits is refused whole', async ({ officer }) => {
    await expect(officer.call('POST /sync/push', { protocol: 2, changes: [] })).rejects.toThrow(
      'unsupportedProtocol',
    );
    await expect(officer.push(...Array(1_001).fill(adding('risks', {})))).rejects.toThrow('tooLarge');
    await expect(officer.push(adding('risks', {}), {})).rejects.toThrow('badRequest');
    await expect(officer.pull({ since: 'yesterday' })).rejects.toThrow('badRequest');
    expect(await officer.all('risks')).toEqual([]);
  });
});
