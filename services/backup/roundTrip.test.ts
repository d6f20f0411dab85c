import fc from "fast-check";
import { MAX_WHOLE_PARSE_BYTES } from "../../constants/backup";
import { MAX_ATTACHMENT_BYTES } from "../../constants/noteLimits";
import { seedDemoData } from "../../dev/demo/seedDemoData";
import { seedGeneratedTasks } from "../../dev/demo/seedGeneratedTasks";
import {
  createBackupText,
  createSeededAccount,
  dumpContent,
  restoreContent,
} from "../../tests/support/backup";
import { addAccount, addTask, createTestAccount, dumpAccount } from "../../tests/support/services";
import { importPickedFile } from "../attachments/attachmentFiles";
import { storeDraft } from "../editor/drafts";
import {
  BACKUP_TABLE_NAMES,
  RESTORE_COPY_TABLE_NAMES,
  TRANSIENT_TABLE_NAMES,
} from "./backupTables";

async function restoreOnNewPhone(backupText) {
  const { context } = await createTestAccount();
  await restoreContent(context, backupText);
  return dumpContent(context);
}

function reformatInEditor(backupText) {
  const indentedText = JSON.stringify(JSON.parse(backupText), null, 2);
  return `\uFEFF${indentedText.replaceAll("\n", "\r\n")}`;
}

async function addTaskWithFile(context, content) {
  const { fileExchange } = context.adapters;
  fileExchange.filesToPick.push({ fileName: "photo.jpg", mime: "image/jpeg", content });
  await addTask(context, "Photo", {
    attachments: [await importPickedFile(context, await fileExchange.pickFile())],
  });
}

test("every account table is either backed up or explicitly excluded", async () => {
  const { context } = await createTestAccount();

  expect(Object.keys(await dumpAccount(context)).sort()).toEqual(
    [...BACKUP_TABLE_NAMES, ...TRANSIENT_TABLE_NAMES, ...RESTORE_COPY_TABLE_NAMES].sort(),
  );
});

test("seedEveryTable leaves no account table empty", async () => {
  const rowsByTable = await dumpAccount((await createSeededAccount()).context);

  expect(Object.keys(rowsByTable).filter((name) => rowsByTable[name].length === 0)).toEqual([]);
});

test("a generated account survives in every table, with its row order and file bytes", async () => {
  const texts = fc.array(fc.string({ unit: "grapheme", maxLength: 40 }), { maxLength: 5 });
  const property = fc.asyncProperty(
    fc.nat(1000),
    fc.nat(500),
    texts,
    async (seed, taskCount, texts) => {
      const { context } = await createSeededAccount();
      await seedGeneratedTasks(context, taskCount, seed);
      for (const text of texts)
        await addTask(context, `Task ${text}`, { body: `${text}\n]}\u2028\t` });

      expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
        await dumpContent(context),
      );
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 4 });
});

test("a backup restores into a second account of the same phone", async () => {
  const { context, deviceContext } = await createTestAccount();
  await seedDemoData(context, "zh-CN");
  const target = await addAccount(deviceContext, "Jun");

  await restoreContent(target.context, await createBackupText(context));

  expect(await dumpContent(target.context)).toEqual(await dumpContent(context));
});

test("a subtask survives when its parent is in a later record", async () => {
  const { context } = await createTestAccount();
  const subtaskId = await addTask(context, "Subtask");
  await seedGeneratedTasks(context, 300);
  await addTask(context, "Parent", { subtaskIds: [subtaskId] });

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
    await dumpContent(context),
  );
});

test("an empty account survives", async () => {
  const { context } = await createTestAccount();

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
    await dumpContent(context),
  );
});

test.each([
  ["control characters", "a\u0000b\u0001\u007f"],
  ["half of a surrogate pair", "a\ud83db"],
  ["JSON", '{"a":[1]}'],
  ["a number", "007"],
])("a body with %s survives", async (_description, body) => {
  const { context } = await createTestAccount();
  await addTask(context, "Task", { body });

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
    await dumpContent(context),
  );
});

test("an empty attachment survives", async () => {
  const { context } = await createTestAccount();
  await addTaskWithFile(context, "");

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
    await dumpContent(context),
  );
});

test("a draft whose title is too long to save survives", async () => {
  const { context } = await createTestAccount();
  await storeDraft(context, { id: "draft", taskId: null, changes: { title: " x".repeat(300) } });

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(
    await dumpContent(context),
  );
});

test.each([
  ["as it was written", (backupText) => backupText],
  ["with indentation, a BOM and CRLF", reformatInEditor],
  ["on one line", (backupText) => backupText.replaceAll("\n", "")],
])("a backup that is too large to parse whole survives %s", async (_description, formatText) => {
  const { context } = await createSeededAccount();
  // Their three-byte characters span the boundaries between reads.
  for (let index = 0; index < 20; index++)
    await addTask(context, "长", { body: "汉".repeat(32_000) });
  await addTask(context, "Like a record {", { body: '},\n{"type":"chunk"} {' });
  await addTaskWithFile(context, Buffer.alloc(MAX_ATTACHMENT_BYTES, "fbff00107e", "hex"));

  const backupText = formatText(await createBackupText(context));

  expect(backupText.length).toBeGreaterThan(MAX_WHOLE_PARSE_BYTES);
  expect(await restoreOnNewPhone(backupText)).toEqual(await dumpContent(context));
});

test("a backup that an editor indented and saved with a BOM and CRLF restores the same", async () => {
  const { context } = await createSeededAccount();

  expect(await restoreOnNewPhone(reformatInEditor(await createBackupText(context)))).toEqual(
    await dumpContent(context),
  );
});
