import { DOCUMENT_END, type BackupHeader } from "../../lib/backup/backupFormat";
import type { FileSystemAdapter } from "../../types/adapters/files";

export type BackupWriter = Awaited<ReturnType<typeof createBackupWriter>>;

/** Writes one JSON document, with a line for its header and a line for each record. */
export async function createBackupWriter(
  fileSystem: FileSystemAdapter,
  uri: string,
  header: BackupHeader,
) {
  const emptyDocument = JSON.stringify({ ...header, records: [] });
  await fileSystem.writeFile(uri, emptyDocument.slice(0, -DOCUMENT_END.length));
  let separator = "\n";
  return {
    async appendRecord(json: string) {
      await fileSystem.appendFile(uri, separator + json);
      separator = ",\n";
    },
    finishFile: () => fileSystem.appendFile(uri, `\n${DOCUMENT_END}\n`),
  };
}
