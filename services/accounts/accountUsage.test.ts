import { createSeededAccount } from "../../tests/support/backup";
import { addAccount } from "../../tests/support/services";
import { getAccountUsage } from "./accountUsage";

test("does not count the tasks in the recycle bin", async () => {
  const { context } = await createSeededAccount();

  expect((await getAccountUsage(context)).taskCount).toBe(4);
});

test("includes the attachments in the size", async () => {
  const { context } = await createSeededAccount();
  await context.database.updateTable("attachments").set({ sizeBytes: 9_000_000 }).execute();

  expect((await getAccountUsage(context)).sizeBytes).toBeGreaterThan(9_000_000);
});

test("counts nothing of another account", async () => {
  const { deviceContext } = await createSeededAccount();
  const { context } = await addAccount(deviceContext, "Jun");

  expect(await getAccountUsage(context)).toEqual({ taskCount: 0, sizeBytes: 0 });
});
