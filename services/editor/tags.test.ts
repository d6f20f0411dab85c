import { addTask, createTestAccount, dumpAccount } from "../../tests/support/services";
import { undoAction } from "../database/undo";
import { getTask, getTaskInput } from "../tasks/getTask";
import { deleteTasks } from "../tasks/recycleBin";
import { deleteTag, listTagSummaries, renameTag } from "./tags";

async function createTaggedTask(fields) {
  const { context } = await createTestAccount();
  return { context, taskId: await addTask(context, "A", fields) };
}

test("normalizes the paths of the tag field", async () => {
  const { context, taskId } = await createTaggedTask({ tags: [" ＃Work ／ reports/"] });

  expect((await getTask(context, taskId)).tags).toEqual(["Work/reports"]);
});

test("lists a parent with the active tasks of the tags below it", async () => {
  const { context } = await createTaggedTask({ tags: ["work/a", "work/b", "work-out"] });
  await deleteTasks(context, [await addTask(context, "Deleted", { tags: ["work/a"] })]);

  expect(await listTagSummaries(context, { searchText: "", rowLimit: 10 })).toEqual(
    ["work", "work/a", "work/b", "work-out"].map((path) => ({ path, taskCount: 1 })),
  );
});

test("renames a subtree in notes and in the tag field", async () => {
  const { context, taskId } = await createTaggedTask({
    body: "#Work/reports #workout `#work`",
    tags: ["work"],
  });

  await renameTag(context, "work", "job");

  expect(await getTask(context, taskId)).toMatchObject({
    body: "#job/reports #workout `#work`",
    tags: ["job", "job/reports", "workout"],
  });
});

test.each([
  [["a", "a/b"], "a", "a/b", ["a/b", "a/b/b"]],
  [
    ["a/b", "a/b/a", "a/b/b/a", "a/b/b/c", "a/b/c"],
    "a/b",
    "a",
    ["a", "a/a", "a/b/a", "a/b/c", "a/c"],
  ],
])("keeps the tags %j distinct when %s moves to %s", async (tags, path, newPath, expectedTags) => {
  const { context, taskId } = await createTaggedTask({ tags });

  await renameTag(context, path, newPath);

  expect((await getTask(context, taskId)).tags).toEqual(expectedTags);
});

test("leaves one tag on a task that had both merged tags", async () => {
  const { context, taskId } = await createTaggedTask({ tags: ["job", "work"] });

  await renameTag(context, "job", "work");

  expect((await getTaskInput(context, taskId)).tags).toEqual(["work"]);
});

test("undoes a merge", async () => {
  const { context } = await createTaggedTask({ body: "#job/x #work", tags: ["job"] });
  const expectedRows = await dumpAccount(context);
  const { undoStepId } = await renameTag(context, "job", "work");

  await undoAction(context, undoStepId);

  expect(await dumpAccount(context)).toEqual(expectedRows);
});

test("refuses a name that would break the tag's tokens", async () => {
  const { context } = await createTaggedTask({ body: "#work" });

  await expect(renameTag(context, "work", "day job")).rejects.toMatchObject({
    messageKey: "tags.errors.notWritable",
  });
});

test("deletes a subtree and keeps its tokens as plain text", async () => {
  const { context, taskId } = await createTaggedTask({
    body: "#work/reports #home",
    tags: ["work"],
  });

  await deleteTag(context, "work");

  expect(await getTask(context, taskId)).toMatchObject({
    body: "work/reports #home",
    tags: ["home"],
  });
});
