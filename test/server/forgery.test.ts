import { expect } from 'vitest';

import { accept } from '@/domain/risks/signing';
import { stateOf } from '@/domain/risks/state';

import { onBothStores, start } from './support/contract';
import { adding, changing, syncing } from './support/syncing';

const rated = { likelihood: 4, impact: 4, resLikelihood: 3, resImpact: 4, assessmentId: 'first' };

const acceptance = async (signer, risk, forged = {}) =>
  adding('acceptances', { ...accept(risk.data, 'Bearable', await signer.writeContext()).values, ...forged });

onBothStores((test) => {
  test('above the threshold only the owner or management accepts', async ({
    organisation,
    officer,
    owner,
  }) => {
    const [auditor, management] = await Promise.all(
      ['auditor', 'management'].map((role) => organisation.signInAs(role).then(syncing)),
    );
    const risk = await officer.save(adding('risks', { ...rated, ownerId: owner.userId }));
    const verdicts = [];
    for (const signer of [officer, auditor, owner, management])
      verdicts.push(...(await signer.verdicts(await acceptance(signer, risk))));
    expect(verdicts).toEqual(['aboveThreshold', 'forbidden', 'applied', 'applied']);
  });

  test('a false score, threshold or snapshot does not get a risk accepted', async ({ officer }) => {
    const risk = await officer.save(adding('risks', rated));
    const understated = await acceptance(officer, { data: { ...risk.data, resImpact: 1 } });
    const misstated = await acceptance(officer, risk, { residualScore: 1, threshold: 25 });

    expect(await officer.verdicts(misstated, understated)).toEqual(['aboveThreshold', 'applied']);
    expect(stateOf(risk.data, (await officer.writeContext()).records)).toBe('assessed');
  });

  test("an owner neither accepts nor takes over another's risk", async ({ officer, owner }) => {
    const risk = await officer.save(adding('risks', { ...rated, ownerId: officer.userId }));
    const claimed = { ownerId: owner.userId };
    const signed = await acceptance(owner, { data: { ...risk.data, ...claimed } });
    expect(await owner.verdicts(changing(risk, claimed), signed)).toEqual(['forbidden', 'notYourRisk']);
  });

  test('a signature is only ever added, in the name and role of its sender', async ({ officer, owner }) => {
    const risk = await officer.save(adding('risks', rated));
    const forgeries = [
      { acceptedBy: officer.userId },
      { signerName: officer.displayName },
      { signerRole: 'management' },
      { recordedBeforeMove: true },
    ];
    for (const forged of forgeries)
      expect(await owner.verdicts(await acceptance(owner, risk, forged))).toEqual(['notYourSignature']);

    const signed = await owner.save(await acceptance(owner, risk));
    const edits = [changing(signed, { justification: 'Other' }), changing(signed, { deleted: true })];
    expect(await owner.verdicts(...edits)).toEqual(['frozen', 'frozen']);
  });

  test('an acceptance signed offline while another re-rated is kept as history', async ({
    officer,
    owner,
  }) => {
    const risk = await officer.save(adding('risks', rated));
    const signed = await acceptance(owner, risk);
    const rerated = await officer.save(changing(risk, { resImpact: 5, assessmentId: 'second' }));
    await owner.save(signed);

    expect(stateOf(rerated.data, (await owner.writeContext()).records)).toBe('assessed');
    expect(await officer.verdicts(changing(rerated, rated))).toEqual(['staleAssessment']);
  });

  test('an acceptance cannot outlast the review interval', async ({ officer, owner, clock }) => {
    const risk = await officer.save(adding('risks', rated));
    const [honest, tooLong] = [
      await acceptance(owner, risk),
      await acceptance(owner, risk, { validUntil: '2028-02-01' }),
    ];
    expect(await owner.verdicts(tooLong)).toEqual(['invalid']);

    clock.pass({ minutes: 1 });
    await officer.save(adding('criteria', { reviewMonths: 6 }, 'criteria'));
    const forEver = await acceptance(owner, risk, { validUntil: '2099-12-31' });
    expect(await owner.verdicts(honest, forEver)).toEqual(['applied', 'invalid']);
  });

  test('no version uses up the numbers', async ({ officer }) => {
    const { data } = await officer.save(adding('scopeVersions', { version: 1e15, savedAt: start }));
    expect(data.version).toBe(1);
  });

  test('a fourth link and a raised threshold are refused', async ({ officer }) => {
    const primaries = await officer.push(...['A', 'B', 'C', 'D'].map((name) => adding('assets', { name })));
    const primaryIds = primaries.map(({ row }) => row.id);
    expect(
      await officer.verdicts(
        adding('assets', { name: 'Server', kind: 'secondary', primaryIds }),
        adding('criteria', { acceptThreshold: 25 }, 'criteria'),
      ),
    ).toEqual(['tooManyPrimaries', 'managementOnly']);
  });

  test('an id belongs to one kind, and none may take that of a single record', async ({ officer, owner }) => {
    const measure = await officer.save(adding('measures', { title: 'Patch' }));
    const taken = [measure.id, officer.userId, 'scope', 'criteria', '__proto__'].map((id) =>
      adding('risks', {}, id),
    );
    const disguised = { ...changing(measure, { ownerId: owner.userId }), collection: 'risks' };
    const smuggled = adding('risks', { id: measure.id });
    expect(await owner.verdicts(...taken, disguised, smuggled)).toEqual(Array(7).fill('invalid'));
  });

  test("a role belongs to the account, and the account's person cannot be deleted", async ({ officer }) => {
    const self = (await officer.all('users')).find(({ id }) => id === officer.userId);
    const promoted = await officer.save(changing(self, { role: 'management' }));
    expect(
      await officer.verdicts(
        adding('criteria', { acceptThreshold: 25 }, 'criteria'),
        changing(promoted, { deleted: true }),
      ),
    ).toEqual(['managementOnly', 'permanent']);
  });

  test("another organisation's change id reveals nothing", async ({ officer, stranger }) => {
    const change = adding('risks', { title: 'Secret' });
    await officer.save(change);
    expect((await stranger.save({ ...change, data: { title: 'Guess' } })).data.title).toBe('Guess');
  });
});
