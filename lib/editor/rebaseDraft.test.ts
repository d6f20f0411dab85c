import { DEFAULT_TASK_INPUT } from "../tasks/taskInput";
import { rebaseDraft } from "./rebaseDraft";

const buildInput = (fields) => ({ ...DEFAULT_TASK_INPUT, ...fields });

test.each([
  ["keeps an item that was added elsewhere", "a", "ab", "ac", "acb"],
  ["drops an item that was removed elsewhere", "ac", "acb", "a", "ab"],
  ["removes an item that the draft removed", "ab", "a", "abc", "ac"],
  ["lists an item that both added once", "a", "ab", "ab", "ab"],
])("%s", (_description, baseTags, draftTags, storedTags, expectedTags) => {
  const base = buildInput({ tags: [...baseTags] });
  const storedInput = buildInput({ tags: [...storedTags] });

  expect(rebaseDraft({ tags: [...draftTags] }, base, storedInput)).toEqual({
    tags: [...expectedTags],
  });
});

test("keeps a link that was bound elsewhere", () => {
  const body = "[[Budget]]";
  const links = [{ title: "Budget", taskId: "budget" }];
  const changes = { body: `See ${body}`, links: [] };

  expect(rebaseDraft(changes, buildInput({ body }), buildInput({ body, links })).links).toEqual(
    links,
  );
});

test("drops an attachment that was removed elsewhere", () => {
  const base = buildInput({ attachments: [{ id: "removed" }] });
  const changes = { attachments: [{ id: "removed" }, { id: "added" }] };

  expect(rebaseDraft(changes, base, DEFAULT_TASK_INPUT).attachments).toEqual([{ id: "added" }]);
});
