import { buf as computeChecksum } from "crc-32";
import { unzipSync, type UnzipFileInfo } from "fflate";

// fflate and SheetJS verify no CRC-32 checksum, and PizZip's `checkCRC32` is several times slower.

const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46, checksumOffset: 16 };

/** Reads only the directory, and decompresses nothing. */
export function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Reads the directory at the end of `archive`, which has one header for each entry. */
function listChecksums(archive: Uint8Array): number[] {
  const { signature, byteCount, checksumOffset } = DIRECTORY_HEADER;
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const entryCount = listEntries(archive).length;
  const checksums: number[] = [];
  for (let offset = archive.length - byteCount; checksums.length < entryCount; offset--) {
    if (view.getUint32(offset, true) !== signature) continue;
    checksums.push(view.getInt32(offset + checksumOffset, true));
  }
  return checksums;
}

/** Throws if the content of an entry has a checksum that the directory does not declare. */
export function assertValidChecksums(archive: Uint8Array): void {
  const declaredChecksums = new Set(listChecksums(archive));
  for (const [name, content] of Object.entries(unzipSync(archive))) {
    const checksum = computeChecksum(content);
    if (declaredChecksums.has(checksum)) continue;
    throw new Error(`Entry ${name} has the undeclared checksum ${checksum}`);
  }
}
