import { createNotificationFixture } from "../../tests/support/notifications";
import { setKindEnabled } from "./notificationSettings";
import { notifyReadyTasks } from "./notifyReadyTasks";

const createTasks = (titles) => [...titles].map((title) => ({ id: title, title }));

test("sends one notification for each of a few tasks", async () => {
  const { context, notifications } = await createNotificationFixture();
  await notifyReadyTasks(context, createTasks("AB"));
  expect(notifications.delivered).toMatchObject([
    { title: "Ready to start: A" },
    { title: "Ready to start: B" },
  ]);
});

test("sends one summary for many tasks", async () => {
  const { context, notifications } = await createNotificationFixture();
  await notifyReadyTasks(context, createTasks("ABCDEFG"));
  expect(notifications.delivered).toMatchObject([{ title: "Ready to start: A, B, C and 4 more" }]);
});

test("sends nothing while the switch is off", async () => {
  const { context, notifications } = await createNotificationFixture();
  await setKindEnabled(context, "ready", false);
  await notifyReadyTasks(context, createTasks("A"));
  expect(notifications.delivered).toEqual([]);
});
