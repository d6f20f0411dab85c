import { randomFillSync } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { MAX_ATTACHMENT_MEGABYTES } from "../../constants/noteLimits";
import { importPickedFile } from "../../services/attachments/attachmentFiles";
import { createBackup } from "../../services/backup/createBackup";
import { prepareRestore } from "../../services/backup/prepareRestore";
import { restoreBackup } from "../../services/backup/restoreBackup";
import type { ServiceContext } from "../../services/context";
import { openDatabase } from "../../services/database/openDatabase";
import { createTask } from "../../services/tasks/saveTask";
import { createDemoAccount } from "../demo/seedDemoData";
import { createNodeDevice } from "../node/createNodeDevice";

// Prints the growth of the peak resident set while 500 MB of attachments are backed up and restored.

const MEGABYTE = 1024 * 1024;
const ATTACHMENT_COUNT = 500 / MAX_ATTACHMENT_MEGABYTES;

async function seedAttachments(context: ServiceContext) {
  const { fileSystem } = context.adapters;
  const bytes = new Uint8Array(MEGABYTE);
  const file = {
    uri: `${fileSystem.cacheDirectoryUri}/video`,
    fileName: "video.mp4",
    mime: "video/mp4",
  };
  for (let index = 0; index < ATTACHMENT_COUNT; index++) {
    await fileSystem.writeFile(file.uri, "");
    for (let megabyteCount = 0; megabyteCount < MAX_ATTACHMENT_MEGABYTES; megabyteCount++) {
      await fileSystem.appendFile(file.uri, randomFillSync(bytes));
    }
    const attachments = [await importPickedFile(context, file)];
    await createTask(context, { title: `Video ${index}`, attachments });
  }
}

async function measureBackupMemory(rootDirectory: string) {
  const { adapters } = createNodeDevice(rootDirectory);
  const deviceContext = { adapters, database: await openDatabase(adapters.sqlite) };
  const source = await createDemoAccount(deviceContext, "Source");
  const target = await createDemoAccount(deviceContext, "Target");
  await seedAttachments(source);
  const baselineBytes = process.memoryUsage.rss();

  async function measureStep<Result>(name: string, runStep: () => Promise<Result>) {
    const startMs = performance.now();
    const result = await runStep();
    const extraBytes = process.resourceUsage().maxRSS * 1024 - baselineBytes;
    const durationMs = Math.round(performance.now() - startMs);
    console.log(`${name}: ${durationMs} ms, peak ${Math.round(extraBytes / MEGABYTE)} MB extra`);
    return result;
  }

  const { uri } = await measureStep("createBackup", () => createBackup(source));
  await measureStep("restoreBackup", async () =>
    restoreBackup(target, await prepareRestore(target, uri)),
  );
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), "daylace-memory-"));
void measureBackupMemory(rootDirectory).finally(() => rmSync(rootDirectory, { recursive: true }));
