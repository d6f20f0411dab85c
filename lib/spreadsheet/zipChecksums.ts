import { unzipSync } from "fflate";

// Neither fflate nor SheetJS verifies or exposes an archive's CRC-32 checksums.

const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46, checksumOffset: 16 };

function countEntries(archive: Uint8Array): number {
  let entryCount = 0;
  unzipSync(archive, {
    filter() {
      entryCount++;
      return false;
    },
  });
  return entryCount;
}

/** Reads the directory at the end of `archive`, which has one header for each entry. */
function listChecksums(archive: Uint8Array): number[] {
  const { signature, byteCount, checksumOffset } = DIRECTORY_HEADER;
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const entryCount = countEntries(archive);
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
