import { addTask, createTestAccount } from "../../tests/support/services";
import { loadEditorState, storeDraft } from "./drafts";

test("a draft with no base is restored unchanged", async () => {
  const { context } = await createTestAccount();
  const taskId = await addTask(context, "Pack", { body: "Stored", tags: ["stored"] });
  const changes = { body: "Draft", tags: ["draft"] };
  await storeDraft(context, { id: "draft", taskId, changes });

  expect((await loadEditorState(context, taskId)).draft.changes).toEqual(changes);
});
