import {
  addAccount,
  addTask,
  createDependentTasks,
  createTestAccount,
  dumpAccount,
} from "../../tests/support/services";
import { startApp } from "../startApp";
import { getTask } from "./getTask";
import {
  countDeletedTasks,
  deleteTaskPermanently,
  deleteTasks,
  emptyRecycleBin,
  listDeletedTasks,
  restoreTask,
} from "./recycleBin";

async function createParentAndChild() {
  const { context } = await createTestAccount();
  const parentId = await addTask(context, "Parent");
  return { context, parentId, childId: await addTask(context, "Child", { parentId }) };
}

test("restores a subtree without the children that were deleted earlier", async () => {
  const { context, parentId } = await createParentAndChild();
  await deleteTasks(context, [await addTask(context, "Deleted earlier", { parentId })]);
  await deleteTasks(context, [parentId]);

  await restoreTask(context, parentId);

  expect(await listDeletedTasks(context)).toMatchObject([{ title: "Deleted earlier" }]);
});

test("detaches a child that is restored without its parent", async () => {
  const { context, parentId, childId } = await createParentAndChild();
  await deleteTasks(context, [parentId]);

  await restoreTask(context, childId);

  expect(await getTask(context, childId)).toMatchObject({ parentId: null });
});

test("returns a restored child to a parent that was never deleted", async () => {
  const { context, parentId, childId } = await createParentAndChild();
  await deleteTasks(context, [childId]);

  await restoreTask(context, childId);

  expect(await getTask(context, childId)).toMatchObject({ parentId });
});

test("purging a parent leaves a child that was deleted separately in the bin", async () => {
  const { context, parentId, childId } = await createParentAndChild();
  await deleteTasks(context, [childId]);
  await deleteTasks(context, [parentId]);

  await deleteTaskPermanently(context, parentId);

  expect(await listDeletedTasks(context)).toMatchObject([{ title: "Child" }]);
});

test("never purges a task that is not in the bin", async () => {
  const { context, parentId } = await createParentAndChild();

  await deleteTaskPermanently(context, parentId);

  expect((await dumpAccount(context)).tasks).toHaveLength(2);
});

test("emptying the bin removes the tasks with their relations", async () => {
  const { context, predecessorId } = await createDependentTasks();
  await deleteTasks(context, [predecessorId]);

  await emptyRecycleBin(context);

  expect(await dumpAccount(context)).toMatchObject({ tasks: [{ title: "B" }], relations: [] });
});

test("emptying the bin leaves another account's bin alone", async () => {
  const { context, deviceContext } = await createTestAccount();
  await deleteTasks(context, [await addTask(context, "A")]);

  await emptyRecycleBin((await addAccount(deviceContext, "Jun")).context);

  expect(await countDeletedTasks(context)).toBe(1);
});

test.each([
  ["2027-02-11T08:59", 1],
  ["2027-02-11T09:01", 0],
])(
  "starting on %s keeps %i of the tasks deleted on January 12 at 09:00",
  async (now, expectedCount) => {
    const { context, standIns } = await createTestAccount({ isFileBacked: true });
    await deleteTasks(context, [await addTask(context, "A")]);
    standIns.clock.setNow(now);

    await startApp(context.adapters);

    expect(await countDeletedTasks(context)).toBe(expectedCount);
  },
);
