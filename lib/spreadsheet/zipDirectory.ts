import { unzipSync, type UnzipFileInfo } from "fflate";

// Neither fflate nor SheetJS verifies or exposes an archive's CRC-32 checksums.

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
    checksums.push(view.getUint32(offset + checksumOffset, true));
  }
  return checksums;
}

/** Throws if an entry of `repackedArchive`, whose checksums are computed, differs from `archive`. */
export function assertEqualChecksums(archive: Uint8Array, repackedArchive: Uint8Array): void {
  const declaredChecksums = new Set(listChecksums(archive));
  for (const checksum of listChecksums(repackedArchive)) {
    if (!declaredChecksums.has(checksum)) throw new Error(`No entry declares checksum ${checksum}`);
  }
}
