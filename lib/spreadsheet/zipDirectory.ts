// Field offsets follow sections 4.3 and 4.5.3 of the ZIP specification. fflate hides an entry's
// checksum, and PizZip refuses some valid ZIP64 archives.

const END_RECORD = { signature: 0x06054b50, byteCount: 22, entryCount: 10, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { entryCount: 32, directoryOffset: 48 };
const LOCAL_HEADER = { byteCount: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  byteCount: 46,
  method: 10,
  checksum: 16,
  dataSize: 20,
  contentSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_FIELD_ID = 1;
/** Stands for a value that is in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;

export interface ZipEntry {
  name: string;
  /** The declared CRC-32 of the content. */
  checksum: number;
  contentSize: number;
  isCompressed: boolean;
  data: Uint8Array;
}

/** Decompresses nothing. Throws if the directory is missing or points outside `archive`. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  // This also reads a 64-bit field, whose upper half is zero below 4 GB.
  const readUint32 = (offset: number) => view.getUint32(offset, true);

  function findEndRecordOffset(): number {
    const maxOffset = archive.length - END_RECORD.byteCount;
    for (let offset = maxOffset; offset >= maxOffset - MAX_COMMENT_LENGTH; offset--) {
      if (readUint32(offset) === END_RECORD.signature) return offset;
    }
    throw new Error("archive has no end of central directory record");
  }

  function locateDirectory() {
    const endOffset = findEndRecordOffset();
    const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
    const isZip64 = readUint32(locatorOffset) === ZIP64_LOCATOR.signature;
    const offset = isZip64 ? readUint32(locatorOffset + ZIP64_LOCATOR.endRecordOffset) : endOffset;
    const record = isZip64 ? ZIP64_END_RECORD : END_RECORD;
    return {
      entryCount: readUint16(offset + record.entryCount),
      directoryOffset: readUint32(offset + record.directoryOffset),
    };
  }

  /** Replaces each placeholder in `values` with the next value of the ZIP64 extra field. */
  function resolveZip64Values(values: number[], extraOffset: number): number[] {
    if (!values.includes(ZIP64_PLACEHOLDER)) return values;
    // An extra field is a 2-byte id, a 2-byte length and its data.
    let offset = extraOffset;
    while (readUint16(offset) !== ZIP64_FIELD_ID) offset += 4 + readUint16(offset + 2);
    let valueIndex = 0;
    return values.map((value) =>
      value === ZIP64_PLACEHOLDER ? readUint32(offset + 4 + 8 * valueIndex++) : value,
    );
  }

  function getEntryData(localHeaderOffset: number, dataSize: number): Uint8Array {
    const nameLength = readUint16(localHeaderOffset + LOCAL_HEADER.nameLength);
    const extraLength = readUint16(localHeaderOffset + LOCAL_HEADER.extraLength);
    const dataOffset = localHeaderOffset + LOCAL_HEADER.byteCount + nameLength + extraLength;
    return archive.subarray(dataOffset, dataOffset + dataSize);
  }

  const { entryCount, directoryOffset } = locateDirectory();
  const entries: ZipEntry[] = [];
  let offset = directoryOffset;
  while (entries.length < entryCount) {
    const nameOffset = offset + DIRECTORY_HEADER.byteCount;
    const extraOffset = nameOffset + readUint16(offset + DIRECTORY_HEADER.nameLength);
    const commentOffset = extraOffset + readUint16(offset + DIRECTORY_HEADER.extraLength);
    const [contentSize = 0, dataSize = 0, localHeaderOffset = 0] = resolveZip64Values(
      [
        readUint32(offset + DIRECTORY_HEADER.contentSize),
        readUint32(offset + DIRECTORY_HEADER.dataSize),
        readUint32(offset + DIRECTORY_HEADER.localHeaderOffset),
      ],
      extraOffset,
    );
    entries.push({
      name: new TextDecoder().decode(archive.subarray(nameOffset, extraOffset)),
      checksum: readUint32(offset + DIRECTORY_HEADER.checksum),
      contentSize,
      isCompressed: readUint16(offset + DIRECTORY_HEADER.method) !== 0,
      data: getEntryData(localHeaderOffset, dataSize),
    });
    offset = commentOffset + readUint16(offset + DIRECTORY_HEADER.commentLength);
  }
  return entries;
}
