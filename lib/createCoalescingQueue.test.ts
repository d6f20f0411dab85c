import { setImmediate } from "node:timers/promises";
import { createCoalescingQueue } from "./createCoalescingQueue";

test("runs only the last of the jobs that arrive during a run, after that run", async () => {
  const enqueueJob = createCoalescingQueue();
  const events = [];

  for (const name of ["first", "second", "third"]) {
    enqueueJob(async () => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    });
  }
  await setImmediate();

  expect(events).toEqual(["start first", "end first", "start third", "end third"]);
});
