import { fillField, tapButton } from "./support/actions";
import { expect, test } from "./support/test";

test("previewing a note with a web image requests no image", async ({ page, openApp, baseURL }) => {
  const imageUrl = `${baseURL}/chart.png`;
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await openApp("/task/edit");

  await fillField(page, "Notes", `![Sales chart](${imageUrl})`);
  await tapButton(page, "Show preview");

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveCount(0);
  await expect(page.getByText("Sales chart")).toBeVisible();
  expect(requestedUrls).not.toContain(imageUrl);
});
