import JSZip from 'jszip';

// Sizes and field offsets of the ZIP format's three structures. Integers are little-endian.
const LOCAL_HEADER = { size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_ENTRY = {
  size: 46,
  compressedSize: 20,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = { size: 22, diskEntryCount: 8, entryCount: 10, directorySize: 12, directoryOffset: 16 };
const END_SIGNATURE = 0x06054b50;
const MAX_COMMENT_LENGTH = 0xffff;

interface Member {
  /** The local header and the compressed data. */
  body: Uint8Array;
  directoryEntry: Uint8Array;
}

export type ZipArchive = ReadonlyMap<string, Member>;

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.size;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset -= 1) {
    if (view.getUint32(offset, true) === END_SIGNATURE) return offset;
  }
  throw new Error(`The archive of ${view.byteLength} bytes has no end of central directory record`);
}

/**
 * Locates the members, by ASCII path, so that JSZip can load them one at a time. `JSZip.loadAsync` visits
 * every byte that it is given in one step, which for a whole pack blocks longer than any book does.
 */
export function indexArchive(bytes: Uint8Array): ZipArchive {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const endOffset = findEndRecord(view);
  const members = new Map<string, Member>();
  let entryStart = readUint32(endOffset + END_RECORD.directoryOffset);
  for (let count = readUint16(endOffset + END_RECORD.entryCount); count > 0; count -= 1) {
    const nameStart = entryStart + DIRECTORY_ENTRY.size;
    const nameEnd = nameStart + readUint16(entryStart + DIRECTORY_ENTRY.nameLength);
    const entryEnd =
      nameEnd +
      readUint16(entryStart + DIRECTORY_ENTRY.extraLength) +
      readUint16(entryStart + DIRECTORY_ENTRY.commentLength);
    const bodyStart = readUint32(entryStart + DIRECTORY_ENTRY.localHeaderOffset);
    const bodyLength =
      LOCAL_HEADER.size +
      readUint16(bodyStart + LOCAL_HEADER.nameLength) +
      readUint16(bodyStart + LOCAL_HEADER.extraLength) +
      readUint32(entryStart + DIRECTORY_ENTRY.compressedSize);
    members.set(String.fromCharCode(...bytes.subarray(nameStart, nameEnd)), {
      body: bytes.subarray(bodyStart, bodyStart + bodyLength),
      directoryEntry: bytes.subarray(entryStart, entryEnd),
    });
    entryStart = entryEnd;
  }
  return members;
}

function createSingleMemberArchive({ body, directoryEntry }: Member): Uint8Array {
  const endOffset = body.length + directoryEntry.length;
  const bytes = new Uint8Array(endOffset + END_RECORD.size);
  bytes.set(body);
  bytes.set(directoryEntry, body.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(body.length + DIRECTORY_ENTRY.localHeaderOffset, 0, true);
  view.setUint32(endOffset, END_SIGNATURE, true);
  view.setUint16(endOffset + END_RECORD.diskEntryCount, 1, true);
  view.setUint16(endOffset + END_RECORD.entryCount, 1, true);
  view.setUint32(endOffset + END_RECORD.directorySize, directoryEntry.length, true);
  view.setUint32(endOffset + END_RECORD.directoryOffset, body.length, true);
  return bytes;
}

/** Rejects when the member is absent, cannot be inflated or is not UTF-8. */
export async function readArchiveText(archive: ZipArchive, path: string): Promise<string> {
  const member = archive.get(path);
  const file = member && (await JSZip.loadAsync(createSingleMemberArchive(member))).file(path);
  if (!file) throw new Error(`The archive has no file ${path}`);
  // These two built-ins decode UTF-8 natively. On a phone, JSZip's decoder and TextDecoder are JavaScript.
  return decodeURIComponent(escape(await file.async('binarystring')));
}
