import { dragFinger, getControl, tapButton, tapRow } from "./support/actions";
import { askQuestion, configureModel, saveModel, waitForReply } from "./support/assistant";
import { expect, test } from "./support/test";

function buildLongReply(label, paragraphCount) {
  return Array.from({ length: paragraphCount }, (_, index) => `${label} ${index + 1}`).join("\n\n");
}

const getParagraph = (page, text) => page.getByText(text, { exact: true });

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp("/assistant");
  await saveModel(page, t);
});

test("the chat scrolls to the end of a long reply", async ({ page, t }) => {
  await configureModel(page, { replyText: buildLongReply("Line", 50) });

  await askQuestion(page, t, "Tell me everything");

  await expect(getControl(page, "button", "Save as task")).toBeInViewport();
});

test("scrolling up disables auto-scroll", async ({ page, t }) => {
  await configureModel(page, { behavior: "stall", replyText: buildLongReply("Line", 100) });
  await askQuestion(page, t, "Tell me everything");
  await expect(getParagraph(page, "Line 50")).toBeInViewport();

  await dragFinger(page, { x: 250, y: 200 }, { x: 250, y: 600 });
  await expect(getParagraph(page, "Line 50")).not.toBeInViewport();
  await getControl(page, "button", "Stop").click();
  await waitForReply(page, t);

  await expect(getParagraph(page, "You stopped this reply")).not.toBeInViewport();
});

test("a conversation from the history opens at its last reply", async ({ page, t }) => {
  for (const label of ["One", "Two", "Three", "Four", "Five", "Six"]) {
    await configureModel(page, { replyText: buildLongReply(label, 20) });
    await askQuestion(page, t, `Question ${label}`);
    await waitForReply(page, t);
  }
  await tapButton(page, "New chat");

  await tapButton(page, "Chat history");
  await tapRow(page, "Question One");

  await expect(getParagraph(page, "Six 20")).toBeInViewport();
});
