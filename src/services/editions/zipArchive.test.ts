import JSZip from 'jszip';

import { indexArchive, readArchiveText } from './zipArchive';

const FILES = { 'first.txt': 'In the beginning', 'books/second.txt': 'Jesus wept. '.repeat(100) };

function createArchiveBytes(files, options = {}, fileOptions = {}) {
  const archive = new JSZip();
  for (const [path, content] of Object.entries<string>(files)) archive.file(path, content, fileOptions);
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

const readFiles = (bytes) =>
  Promise.all(Object.keys(FILES).map((path) => readArchiveText(indexArchive(bytes), path)));

it.each([
  ['deflated members', {}, {}],
  ['stored members', { compression: 'STORE' }, {}],
  ['data descriptors', { streamFiles: true }, {}],
  ['an archive comment', { comment: 'A comment' }, {}],
  ['member comments with extra fields', {}, { comment: 'Été' }],
])('reads each member of an archive with %s', async (_case, options, fileOptions) => {
  const bytes = await createArchiveBytes(FILES, options, fileOptions);

  expect(await readFiles(bytes)).toEqual(Object.values(FILES));
});

it('reads an archive that starts inside its buffer', async () => {
  const bytes = new Uint8Array([0, 0, 0, ...(await createArchiveBytes(FILES))]).subarray(3);

  expect(await readFiles(bytes)).toEqual(Object.values(FILES));
});

it('decodes UTF-8 sequences of every length, and leaves percent signs unchanged', async () => {
  const text = '100% %41 %u0041 é سلام — 🙏'.repeat(5000);
  const archive = indexArchive(await createArchiveBytes({ 'text.txt': text }));

  expect(await readArchiveText(archive, 'text.txt')).toBe(text);
});

it('rejects a member that is not UTF-8', async () => {
  const archive = indexArchive(await createArchiveBytes({ 'text.txt': new Uint8Array([0x61, 0xff]) }));

  await expect(readArchiveText(archive, 'text.txt')).rejects.toThrow('URI malformed');
});

it('rejects a path that the archive lacks', async () => {
  const archive = indexArchive(await createArchiveBytes(FILES));

  await expect(readArchiveText(archive, 'third.txt')).rejects.toThrow('no file third.txt');
});

it('throws for an empty input', () => {
  expect(() => indexArchive(new Uint8Array())).toThrow('no end of central directory');
});
