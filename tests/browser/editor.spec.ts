import { getControl, tapButton, tapRow } from "./support/actions";
import { expect, test } from "./support/test";

test("inserts a picked link at a cursor inside the text, and typing continues after it", async ({
  page,
  openApp,
}) => {
  await openApp("/task/edit");
  const notes = getControl(page, "textbox", "Notes");
  await notes.fill(" first");
  await notes.press("Home");

  await page.keyboard.type("See [[dent");
  await tapRow(page, "Dentist");
  await expect(notes).toBeFocused();
  await page.keyboard.type(" now");

  await expect(notes).toHaveValue("See [[Dentist]] now first");
});

test("continues a list on Return, and ends it after an empty item", async ({ page, openApp }) => {
  await openApp("/task/edit");
  const notes = getControl(page, "textbox", "Notes");

  await notes.pressSequentially("1. Tent\nStove\n\nDone");

  await expect(notes).toHaveValue("1. Tent\n2. Stove\n\nDone");
});

test("keeps a composition going while the picker updates", async ({ page, openApp }) => {
  await openApp("/task/edit");
  const session = await page.context().newCDPSession(page);
  await tapButton(page, "Link a task");

  for (const text of ["z", "zhou", "zhou bao"]) {
    await session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await page.getByText(`New task “${text}”`).waitFor();
  }
  await session.send("Input.insertText", { text: "周报" });

  await expect(getControl(page, "textbox", "Notes")).toHaveValue("[[周报");
});
