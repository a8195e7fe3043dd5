import { expect } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { soaSubject } from '@/domain/approvals/approval';
import { writeSnapshot } from '@/domain/approvals/snapshot';
import { maxFileBytes } from '@/domain/records/files';
import { sha256 } from '@/server/auth/secrets';

import { onBothStores } from './support/contract';

const pdf = Buffer.from('%PDF-1.7 <html><script>alert(1)</script>');

const upload = (client, bytes, hash = sha256(bytes)) =>
  client.call('PUT /attachments/:hash', bytes, { hash });

onBothStores((test) => {
  test('a file reaches colleagues and nobody else', async ({ officer, owner, stranger }) => {
    const [hash, other] = [sha256(pdf), sha256('other')];
    await upload(owner, pdf);
    await upload(owner, pdf);

    expect(sha256(await officer.call('GET /attachments/:hash', undefined, { hash }))).toBe(hash);
    expect(await officer.call('POST /attachments/missing', { hashes: [hash, other] })).toEqual({
      hashes: [other],
    });
    expect(await stranger.call('POST /attachments/missing', { hashes: [hash] })).toEqual({ hashes: [hash] });
    await expect(stranger.call('GET /attachments/:hash', undefined, { hash })).rejects.toThrow('notFound');
    await expect(officer.call('GET /attachments/:hash', undefined, { hash: 'a\0' })).rejects.toThrow(
      'notFound',
    );
  });

  test('a file of exactly 25 MB comes back whole', async ({ officer }) => {
    const bytes = Buffer.alloc(maxFileBytes, pdf);
    const hash = sha256(bytes);
    await upload(officer, bytes);
    expect(sha256(await officer.call('GET /attachments/:hash', undefined, { hash }))).toBe(hash);
  });

  test('a file is judged by its content', async ({ officer }) => {
    await upload(officer, writeSnapshot(soaSubject, new Scenario().records));
    await expect(upload(officer, pdf, sha256('other'))).rejects.toThrow('hashMismatch');
    for (const text of [
      '<html><script>alert(1)</script>',
      '<svg onload="alert(1)"/>',
      'MZ',
      '{"version":1}<html>',
      '{}',
    ]) {
      await expect(upload(officer, Buffer.from(text))).rejects.toThrow('unsupportedFile');
    }
  });

  test('a file is served so that no browser runs it', async ({ organisation, officer }) => {
    await upload(officer, pdf);
    const { headers } = await fetch(`${organisation.origin}/attachments/${sha256(pdf)}`, {
      headers: { authorization: `Bearer ${officer.token}` },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none';frame-ancestors 'none';sandbox",
    });
  });
});
