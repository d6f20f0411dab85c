import { screen } from "@testing-library/react-native";
import { getAttachmentUri } from "../../services/attachments/accountDirectory";
import { createSignedInDevice, pressButton, pressControl, renderApp } from "../support/screens";
import { dumpAccount } from "../support/services";

async function scanLines(lines, initialUrl) {
  const device = await createSignedInDevice();
  device.standIns.textRecognition.lines = lines;
  await renderApp(device, initialUrl);
  await pressButton("Scan text");
  await pressButton("Take photo");
  return device.context;
}

async function listAttachmentFileSizes(context) {
  const { attachments } = await dumpAccount(context);
  return Promise.all(
    attachments.map((row) =>
      context.adapters.fileSystem.getFileSize(getAttachmentUri(context, row)),
    ),
  );
}

test("gives each created task its own copy of the photo", async () => {
  const context = await scanLines(["Buy milk", "Buy eggs"]);

  await pressControl("switch", "Attach the photo");
  await pressButton("Add 2 tasks");

  expect(await listAttachmentFileSizes(context)).toEqual([expect.any(Number), expect.any(Number)]);
});

test("attaches no photo by default", async () => {
  const context = await scanLines(["Buy milk"]);

  await pressButton("Add 1 task");

  expect(screen.getByText("1 task added")).toBeOnTheScreen();
  expect(await listAttachmentFileSizes(context)).toEqual([]);
});

test.each([
  ["the one-line entry", "/"],
  ["the editor", "/task/edit"],
])("a scan from %s fills one task and attaches the photo", async (_description, initialUrl) => {
  const context = await scanLines(["Shopping", "Milk"], initialUrl);

  await pressControl("switch", "Attach the photo");
  await pressButton("Fill one task");
  await pressButton("Save");

  expect((await dumpAccount(context)).tasks).toMatchObject([
    { title: "Shopping", body: expect.stringMatching(/^Milk/) },
  ]);
  expect(await listAttachmentFileSizes(context)).toEqual([expect.any(Number)]);
});
