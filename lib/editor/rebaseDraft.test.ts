import { DEFAULT_TASK_INPUT } from "../tasks/taskInput";
import { rebaseDraft } from "./rebaseDraft";

test.each([
  ["keeps an item that was added elsewhere", "a", "ab", "ac", "acb"],
  ["drops an item that was removed elsewhere", "ac", "acb", "a", "ab"],
  ["removes an item that the draft removed", "ab", "a", "abc", "ac"],
  ["lists an item that both added once", "a", "ab", "ab", "ab"],
])("%s", (_description, baseTags, draftTags, storedTags, expectedTags) => {
  const storedInput = { ...DEFAULT_TASK_INPUT, tags: [...storedTags] };

  expect(rebaseDraft({ tags: [...draftTags] }, { tags: [...baseTags] }, storedInput)).toEqual({
    tags: [...expectedTags],
  });
});

test("a draft with no base lists is unchanged", () => {
  const storedInput = { ...DEFAULT_TASK_INPUT, tags: ["a"] };

  expect(rebaseDraft({ tags: ["b"] }, {}, storedInput)).toEqual({ tags: ["b"] });
});
