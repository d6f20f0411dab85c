import { buildSync } from "esbuild";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import path from "node:path";
import { createNodeDevice } from "../../dev/node/createNodeDevice";
import { startApp } from "../../services/startApp";
import { createTemporaryDirectory, createTestDevice } from "../support/services";
import { findIntegrityFaults, hashAccountRows } from "./databaseState";
import { createSeededAccount } from "./writeActions";

const KILLS_PER_ACTION = 10;
const ACTION_NAMES = [
  "createTask",
  "completeTasks",
  "undoAction",
  "attachFile",
  "deleteTaskPermanently",
  "renameTag",
  "rescheduleWithSuccessors",
  "finishFocus",
  "importSpreadsheet",
  "restoreBackup",
];

function bundleWriter() {
  const outfile = path.join(createTemporaryDirectory(), "writer.cjs");
  const entryPoints = [path.join(__dirname, "writerProcess.ts")];
  buildSync({ entryPoints, outfile, bundle: true, platform: "node", external: ["libsql"] });
  return outfile;
}

/** A copy has no open connection, so whoever opens it recovers the WAL as a restarted app does. */
function copyDevice(rootDirectory) {
  const copyDirectory = createTemporaryDirectory();
  cpSync(rootDirectory, copyDirectory, { recursive: true });
  return copyDirectory;
}

/** Returns the states that may survive: the last acknowledged one, and each commit after it. */
async function killWriter(writerPath, parameters) {
  const env = { ...process.env, NODE_PATH: path.resolve("node_modules") };
  const writer = spawn(process.execPath, [writerPath, ...parameters], {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  writer.stdout.on("data", (chunk) => {
    output += chunk;
    if (output.includes("kill")) writer.kill("SIGKILL");
  });
  const [, signal] = await once(writer, "close");
  expect(signal).toBe("SIGKILL");
  return output.slice(Math.max(0, output.lastIndexOf("acknowledged"))).match(/[\da-f]{64}/g);
}

test.each(ACTION_NAMES)(
  "every acknowledged write survives a kill during %s",
  async (actionName) => {
    const writerPath = bundleWriter();
    const template = await createTestDevice({ isFileBacked: true });
    const { accountId } = await createSeededAccount(template.deviceContext, "Mei");

    for (let seed = 1; seed <= KILLS_PER_ACTION; seed++) {
      const rootDirectory = copyDevice(template.rootDirectory);
      const expectedHashes = await killWriter(writerPath, [
        rootDirectory,
        accountId,
        actionName,
        seed,
      ]);

      const { adapters } = createNodeDevice(rootDirectory);
      await startApp(adapters);
      const connection = await adapters.sqlite.openConnection();
      expect(expectedHashes).toContain(await hashAccountRows(connection));
      expect(await findIntegrityFaults(connection, adapters)).toEqual([]);
    }
  },
);
