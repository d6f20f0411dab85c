import { writeSync } from "node:fs";
import { createRandom } from "../../dev/demo/random";
import { createNodeDevice } from "../../dev/node/createNodeDevice";
import { startApp } from "../../services/startApp";
import { hashAccountRows } from "./databaseState";
import { interceptOperations } from "./interceptOperations";
import { pickTargets, WRITE_ACTIONS } from "./writeActions";

// Repeats one action until it is killed. It prints "committing <hash>" before each commit,
// "acknowledged <hash>" after each action, and "kill" at its seeded operation of the action's write.

const MAX_ACTION_COUNT = 200;

async function writeUntilKilled([rootDirectory, accountId, actionName, seed]) {
  const random = createRandom(Number(seed) * 7919);
  const action = WRITE_ACTIONS[actionName];
  let remainingCount = random.getInteger(0, 120);
  let isWriting = false;

  const device = createNodeDevice(rootDirectory);
  const adapters = interceptOperations(device.adapters, async (description, connection) => {
    if (description === "commit") writeSync(1, `committing ${await hashAccountRows(connection)}\n`);
    if (isWriting && remainingCount-- === 0) writeSync(1, "kill\n");
  });
  const context = { ...(await startApp(adapters)).deviceContext, accountId };
  const observer = await device.adapters.sqlite.openConnection();

  for (let actionIndex = 0; actionIndex < MAX_ACTION_COUNT; actionIndex++) {
    const targets = await pickTargets(context, random);
    const prepared = await action.prepare?.(targets);
    isWriting = true;
    await action.write(targets, prepared);
    isWriting = false;
    writeSync(1, `acknowledged ${await hashAccountRows(observer)}\n`);
  }
}

void writeUntilKilled(process.argv.slice(2));
