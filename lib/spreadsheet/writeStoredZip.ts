import { strToU8, type Unzipped } from "fflate";

// Writes the three ZIP structures. Every field that is not set here is 0, which for the
// compression method means "stored".

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const DIRECTORY_END = { signature: 0x06054b50, byteCount: 22 };

/** Each field is a little-endian integer of `byteCount` bytes at `offset`. */
type Field = readonly [offset: number, byteCount: 2 | 4, value: number];

function buildStructure(layout: typeof LOCAL_HEADER, fields: readonly Field[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(layout.byteCount));
  view.setUint32(0, layout.signature, true);
  for (const [offset, byteCount, value] of fields) {
    if (byteCount === 2) view.setUint16(offset, value, true);
    else view.setUint32(offset, value, true);
  }
  return new Uint8Array(view.buffer);
}

/** Both headers have the compressed size, the size and the length of the name in a row. */
function listSizeFields(offset: number, name: Uint8Array, content: Uint8Array): Field[] {
  return [
    [offset, 4, content.length],
    [offset + 4, 4, content.length],
    [offset + 8, 2, name.length],
  ];
}

function countBytes(parts: readonly Uint8Array[]): number {
  return parts.reduce((byteCount, part) => byteCount + part.length, 0);
}

function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(parts));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/**
 * Returns a ZIP archive with no compression and no checksums, for SheetJS, which verifies none.
 * fflate's `zipSync` always computes them, which takes half as long as decompressing.
 */
export function writeStoredZip(contentByPath: Unzipped): Uint8Array {
  const entries = Object.entries(contentByPath);
  const fileParts: Uint8Array[] = [];
  const directoryParts: Uint8Array[] = [];
  let fileOffset = 0;
  for (const [path, content] of entries) {
    const name = strToU8(path);
    const parts = [buildStructure(LOCAL_HEADER, listSizeFields(18, name, content)), name, content];
    const directoryFields: Field[] = [...listSizeFields(20, name, content), [42, 4, fileOffset]];
    fileParts.push(...parts);
    directoryParts.push(buildStructure(DIRECTORY_HEADER, directoryFields), name);
    fileOffset += countBytes(parts);
  }
  const directoryEnd = buildStructure(DIRECTORY_END, [
    [8, 2, entries.length],
    [10, 2, entries.length],
    [12, 4, countBytes(directoryParts)],
    [16, 4, fileOffset],
  ]);
  return concatenateBytes([...fileParts, ...directoryParts, directoryEnd]);
}
