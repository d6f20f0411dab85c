import { createHash } from "node:crypto";
import { getAttachmentUri } from "../../services/attachments/accountDirectory";

/** Hashes every row of every account. `connection` is a `SqlConnection`. */
export async function hashAccountRows(connection) {
  const hash = createHash("sha256");
  const tables = await connection.executeQuery(
    "select name from sqlite_master where type = 'table' and sql like '%accountId%' order by name",
    [],
  );
  for (const { name } of tables) {
    const rows = await connection.executeQuery(`select * from ${name}`, []);
    hash.update(
      rows
        .map((row) => JSON.stringify(row))
        .sort()
        .join(),
    );
  }
  const accounts = await connection.executeQuery(
    "select id, passwordHash, recoveryHash from accounts order by id",
    [],
  );
  return hash.update(JSON.stringify(accounts)).digest("hex");
}

/** Returns the corruption, broken foreign keys and missing attachment files that it finds. */
export async function findIntegrityFaults(connection, adapters) {
  const faults = [
    ...(await connection.executeQuery(
      "select * from pragma_integrity_check where integrity_check <> 'ok'",
      [],
    )),
    ...(await connection.executeQuery("pragma foreign_key_check", [])),
  ];
  for (const attachment of await connection.executeQuery("select * from attachments", [])) {
    const uri = getAttachmentUri({ adapters, accountId: attachment.accountId }, attachment);
    if ((await adapters.fileSystem.getFileSize(uri)) !== attachment.sizeBytes)
      faults.push(attachment);
  }
  return faults;
}
