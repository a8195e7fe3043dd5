import { expect, test, vi } from 'vitest';

import { hashOf, memoryBlobStore } from '@/dev/memoryStorage';
import { maxFileBytes } from '@/domain/records/files';
import { pdfOf, pickedFile } from '@/test/support/files';

import { readAttachment, storeAttachment } from './attachments';

const page = new TextEncoder().encode('<html><p>A page</p></html>');

test('a PDF of exactly 25 MB is stored under its hash', async () => {
  const blobs = memoryBlobStore();
  const bytes = pdfOf(maxFileBytes);
  const stored = await storeAttachment(pickedFile('Report.pdf', bytes), blobs);

  expect(stored).toEqual({
    name: 'Report.pdf',
    mime: 'application/pdf',
    size: maxFileBytes,
    hash: hashOf(bytes),
  });
  expect((await readAttachment(stored, blobs)).bytes).toBe(bytes);
});

test('one byte more is refused without being read', async () => {
  const read = vi.fn();
  const storing = storeAttachment({ name: 'Large.pdf', size: maxFileBytes + 1, read }, memoryBlobStore());

  await expect(storing).rejects.toMatchObject({ key: 'files.tooLarge', values: { name: 'Large.pdf' } });
  expect(read).not.toHaveBeenCalled();
});

test('a page that is named like a PDF is neither stored nor opened', async () => {
  const blobs = memoryBlobStore();
  await expect(storeAttachment(pickedFile('Page.pdf', page), blobs)).rejects.toThrow('files.wrongType');
  expect(await blobs.has(hashOf(page))).toBe(false);

  const named = { name: 'Page.pdf', mime: 'application/pdf', size: page.length, hash: await blobs.put(page) };
  await expect(readAttachment(named, blobs)).rejects.toThrow('files.wrongType');
});

test('full storage and missing bytes each name the file', async () => {
  const full = { ...memoryBlobStore(), put: () => Promise.reject(new Error('Quota exceeded')) };
  await expect(storeAttachment(pickedFile('A.pdf', pdfOf(20)), full)).rejects.toMatchObject({
    key: 'files.notStored',
    values: { name: 'A.pdf', cause: 'Quota exceeded' },
  });

  const lost = { name: 'Lost.pdf', mime: 'application/pdf', size: 20, hash: hashOf(pdfOf(20)) };
  await expect(readAttachment(lost, full)).rejects.toMatchObject({
    key: 'files.missing',
    values: { name: 'Lost.pdf' },
  });
});
