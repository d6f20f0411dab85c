import { fillField, getControl, tapButton } from "./support/actions";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 320, height: 400 } });

for (const endpoint of ["", "not an address"]) {
  test(`Save scrolls back to the refused endpoint "${endpoint}"`, async ({ page, openApp }) => {
    await openApp("/settings/assistant");
    await fillField(page, "Endpoint URL", endpoint);
    await fillField(page, "Model name", "small");
    await getControl(page, "button", "Save").evaluate((button) => button.scrollIntoView());
    await expect(getControl(page, "textbox", "Endpoint URL")).not.toBeInViewport();

    await tapButton(page, "Save");

    await expect(getControl(page, "textbox", "Endpoint URL")).toBeInViewport();
  });
}
