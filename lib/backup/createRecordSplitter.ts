import { createInvalidBackupError } from "./backupFormat";

/** Only a record has `type` as its first key. Inside a string, the quotation marks are escaped. */
const RECORD_START_PATTERN = /\{\s*"type"/y;
/** Above the length of that pattern's match in an indented file. */
const MAX_RECORD_START_LENGTH = 100;
/** Above the length of a record whose rows all have the longest body. */
const MAX_RECORD_LENGTH = 48 * 1024 * 1024;

/** Cuts `text` before each record. `indexOf` is many times faster than searching with the pattern. */
function splitAtRecordStarts(text: string): string[] {
  const parts: string[] = [];
  let partStart = 0;
  for (let index = text.indexOf("{"); index >= 0; index = text.indexOf("{", index + 1)) {
    RECORD_START_PATTERN.lastIndex = index;
    if (!RECORD_START_PATTERN.test(text)) continue;
    parts.push(text.slice(partStart, index));
    partStart = index;
  }
  return [...parts, text.slice(partStart)];
}

/** Finds the records in a backup's text, which arrives in chunks from the first record on. */
export function createRecordSplitter() {
  let currentRecord = "";
  /** The end of the last chunk, if a record may start there. */
  let undecidedText = "";

  return {
    /** Returns the JSON of each record that is now known to be complete. */
    addChunk(chunk: string): string[] {
      const text = undecidedText + chunk;
      const braceIndex = text.indexOf("{", text.length - MAX_RECORD_START_LENGTH);
      const decidedLength = braceIndex < 0 ? text.length : braceIndex;
      undecidedText = text.slice(decidedLength);

      const [continuation, ...nextRecords] = splitAtRecordStarts(text.slice(0, decidedLength));
      const records = [currentRecord + continuation, ...nextRecords].filter(Boolean);
      currentRecord = records.pop() ?? "";
      if (currentRecord.length > MAX_RECORD_LENGTH) {
        throw createInvalidBackupError(`a record exceeds ${MAX_RECORD_LENGTH} characters`);
      }
      return records.map((record) => record.trimEnd().slice(0, -",".length));
    },

    /** Returns the text that starts at the first record that `addChunk` has not returned. */
    getRemainingText: () => currentRecord + undecidedText,
  };
}
