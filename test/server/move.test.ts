import { expect } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { accept } from '@/domain/risks/signing';
import { stateOf } from '@/domain/risks/state';

import { onBothStores } from './support/contract';
import { adding } from './support/syncing';

function standalone() {
  const scenario = new Scenario({ today: '2026-03-02', organisation: 'Moved Ltd' });
  const me = scenario.add('users', { displayName: 'Mona Mover', role: 'officer' });
  const { id } = scenario
    .as({ id: me.id })
    .add('risks', { likelihood: 2, impact: 3, resLikelihood: 1, resImpact: 3 });
  const risk = scenario.set('risks', id, { title: 'Flood' });
  scenario.write((context) => [accept(risk, 'Bearable', context)]);
  const parts = [
    { records: scenario.entries.slice(3), history: [] },
    { records: scenario.entries.slice(0, 3), history: scenario.history },
  ];
  return { scenario, me, risk, parts };
}

async function beginMove(officer, parts) {
  const { moveId } = await officer.call('POST /moves');
  const put = (part, index, client = officer) =>
    client.call('PUT /moves/:moveId/parts/:index', part, { moveId, index: String(index) });
  await Promise.all(parts.map((part, index) => put(part, index)));
  return {
    put,
    finish: (request, client = officer) => client.call('POST /moves/:moveId/finish', request, { moveId }),
  };
}

onBothStores((test) => {
  test('a workspace appears all at once, with its history and its signatures marked', async ({
    officer,
    owner,
  }) => {
    const { scenario, risk, parts } = standalone();
    const before = await owner.pull();
    const move = await beginMove(officer, parts);
    await move.put(parts[0], 0);
    expect(await owner.pull()).toEqual(before);
    expect(await move.finish({ parts: 2 })).toMatchObject({
      organisationName: 'Moved Ltd',
      userId: officer.userId,
    });

    const { records } = await owner.writeContext();
    expect(records.all('risks')).toEqual([{ ...risk, updatedAt: expect.stringMatching(/^2027/) }]);
    expect(stateOf(risk, records)).toBe('accepted');
    expect(records.all('acceptances')).toMatchObject([
      { signerName: 'Mona Mover', recordedBeforeMove: true },
    ]);
    const { entries } = await owner.call('GET /sync/history', { id: risk.id });
    expect(entries).toEqual(scenario.history.filter(({ id }) => id === risk.id));
  });

  test('the officer becomes the person they were, and finishing can be repeated', async ({ officer }) => {
    const { me, parts } = standalone();
    const move = await beginMove(officer, parts);
    const profile = await move.finish({ parts: 2, userId: me.id });
    const log = await officer.pull({ history: 'true' });

    expect(profile).toMatchObject({ userId: me.id, displayName: 'Mona Mover', role: 'officer' });
    expect(log.at(-1).data).toMatchObject({ id: officer.userId, deleted: true });
    expect(await move.finish({ parts: 2, userId: me.id })).toEqual(profile);
    expect(await officer.pull({ history: 'true' })).toEqual(log);
    expect((await officer.save(adding('risks', {}))).data.updatedBy).toBe(me.id);
  });

  test('any text arrives unchanged, in the record and in its history', async ({ officer }) => {
    const { scenario, risk } = standalone();
    const description = 'Größe\t„🔥“\n\u2028\ud800 \\u00e4 "updatedAt":"then"';
    const changed = scenario.set('risks', risk.id, { description });
    const move = await beginMove(officer, [
      { records: [], history: [] },
      { records: scenario.entries, history: scenario.history },
    ]);
    await move.finish({ parts: 2 });

    const [row] = await officer.all('risks');
    expect(row.data).toEqual({ ...changed, description, updatedAt: expect.stringMatching(/^2027/) });
    const { entries } = await officer.call('GET /sync/history', { id: risk.id });
    expect(entries.at(-1).fields.description).toEqual(['', description]);
  });

  test('the officer cannot become a colleague', async ({ officer, owner }) => {
    const move = await beginMove(officer, standalone().parts);
    expect(await move.finish({ parts: 2, userId: owner.userId })).toMatchObject({ userId: officer.userId });
  });

  test("it never overwrites a colleague's work, however late that came", async ({ officer, owner }) => {
    const move = await beginMove(officer, standalone().parts);
    const theirs = await owner.save(adding('risks', {}));
    await expect(move.finish({ parts: 2 })).rejects.toThrow('organisationNotEmpty');
    await expect(officer.call('POST /moves')).rejects.toThrow('organisationNotEmpty');
    expect(await officer.all('risks')).toEqual([theirs]);
  });

  test('it needs every part, its own organisation and a licence', async ({ officer, stranger, clock }) => {
    const { parts } = standalone();
    const move = await beginMove(officer, parts.slice(0, 1));
    await move.put(parts[1], 2);
    for (const count of [1, 2, 3])
      await expect(move.finish({ parts: count })).rejects.toThrow('moveIncomplete');
    await expect(move.put(parts[1], 1, stranger)).rejects.toThrow('notFound');
    await expect(move.finish({ parts: 2 }, stranger)).rejects.toThrow('notFound');
    clock.pass({ days: 8 });
    await expect(officer.call('POST /moves')).rejects.toThrow('readOnly');
  });

  test('a bad record at the end takes back the thousand that were stored before it', async ({ officer }) => {
    const { risk } = standalone();
    const before = await officer.pull();
    const records = [...Array(1_200).keys(), 'scope'].map((id) => ({
      kind: 'threats',
      record: { ...risk, id: String(id) },
    }));
    const move = await beginMove(officer, [{ records, history: [] }]);
    await expect(move.finish({ parts: 1 })).rejects.toMatchObject({ cause: { problem: { id: 'scope' } } });
    expect(await officer.pull()).toEqual(before);

    await move.put({ records: records.slice(0, -1), history: [] }, 0);
    await move.finish({ parts: 1 });
    expect(await officer.all('threats')).toHaveLength(1_200);
  });

  test('a bad record is named, and nothing moves in', async ({ officer }) => {
    const { risk, parts } = standalone();
    const before = await officer.pull();
    const moveWith = (extra) =>
      beginMove(officer, [...parts, { records: [], history: [], ...extra }])
        .then((move) => move.finish({ parts: 3 }))
        .catch((error) => error.cause);
    const bad = [
      ['risks', { id: 'one', impact: 9 }, 'tooLarge'],
      [
        'assets',
        { id: 'one', name: 'Server', kind: 'secondary', primaryIds: [...'abcd'] },
        'tooManyPrimaries',
      ],
      ['measures', { id: risk.id }, 'invalid'],
      ['risks', { id: risk.id }, 'invalid'],
      ['risks', { id: 'scope' }, 'invalid'],
      ['scope', { id: 'second' }, 'invalid'],
    ];
    for (const [kind, values, code] of bad) {
      const records = [{ kind, record: { ...risk, ...values } }];
      expect(await moveWith({ records })).toMatchObject({
        error: 'moveInvalid',
        problem: { id: values.id, code },
      });
    }
    for (const extra of [{ records: [null] }, { history: [{ id: risk.id }] }])
      expect(await moveWith(extra)).toMatchObject({ error: 'moveInvalid' });
    expect(await officer.pull()).toEqual(before);
  });
});
