import { sql } from "kysely";
import { createRandom } from "../../dev/demo/random";
import { createNodeDevice } from "../../dev/node/createNodeDevice";
import { openDatabase } from "../../services/database/openDatabase";
import {
  addTask,
  createTemporaryDirectory,
  createTestAccount,
  dumpAccount,
} from "../support/services";
import { findIntegrityFaults, hashAccountRows } from "./databaseState";
import { interceptOperations } from "./interceptOperations";
import { createSeededAccount, pickTargets, WRITE_ACTIONS } from "./writeActions";

/** Returns a function that runs `action` on a new device, failing its operation at `failingIndex`. */
async function prepareAction(action) {
  let remainingCount = -1;
  const device = createNodeDevice(createTemporaryDirectory());
  const adapters = interceptOperations(device.adapters, () => {
    if (remainingCount-- === 0) throw new Error("Injected failure");
  });
  const context = await createSeededAccount(
    { adapters, database: await openDatabase(adapters.sqlite) },
    "Mei",
  );
  const targets = await pickTargets(context, createRandom(1));
  const prepared = await action.prepare?.(targets);
  const observer = await device.adapters.sqlite.openConnection();
  const initialHash = await hashAccountRows(observer);

  return async function runWithFailure(failingIndex) {
    remainingCount = failingIndex;
    const isRejected = await action.write(targets, prepared).then(
      () => false,
      () => true,
    );
    return {
      isRejected,
      isFailureReached: remainingCount < 0,
      isChanged: (await hashAccountRows(observer)) !== initialHash,
      faults: await findIntegrityFaults(observer, device.adapters),
    };
  };
}

test.each(Object.entries(WRITE_ACTIONS))(
  "%s either commits or reports an error and changes nothing, whichever operation fails",
  async (_name, action) => {
    // Cleanup that fails after the commit logs a warning.
    jest.spyOn(console, "warn").mockImplementation();
    let runWithFailure = await prepareAction(action);

    for (let failingIndex = 0; ; failingIndex++) {
      const { isRejected, isFailureReached, isChanged, faults } =
        await runWithFailure(failingIndex);
      expect({ failingIndex, isChanged, faults }).toEqual({
        failingIndex,
        isChanged: !isRejected,
        faults: [],
      });
      if (!isFailureReached) return expect(isRejected).toBe(false);
      if (isChanged) runWithFailure = await prepareAction(action);
    }
  },
);

test("a write works again after the disk was full", async () => {
  const { context } = await createTestAccount({ isFileBacked: true });
  await sql`pragma max_page_count = 1`.execute(context.database);
  await expect(addTask(context, "Lost", { body: "x".repeat(30_000) })).rejects.toBeDefined();

  await sql`pragma max_page_count = 100000`.execute(context.database);
  await addTask(context, "Stored");

  expect((await dumpAccount(context)).tasks).toMatchObject([{ title: "Stored" }]);
});
