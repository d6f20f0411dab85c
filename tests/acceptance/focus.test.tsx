import { screen } from "@testing-library/react-native";
import { advanceTimers, createSignedInDevice, pressButton, renderApp } from "../support/screens";

test("acceptance check 7: after 25 minutes a 5-minute break starts and today's total grows", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, "/focus");
  expect(await screen.findByLabelText("Today, 0m")).toBeOnTheScreen();

  await pressButton("Start focus");
  device.standIns.clock.advanceMinutes(25);
  await advanceTimers(2000);

  expect(screen.getByRole("timer")).toHaveTextContent("Short break05:00");
  expect(screen.getByLabelText("Today, 25m")).toBeOnTheScreen();
  expect(device.standIns.notifications.delivered).toMatchObject([{ title: "Focus complete" }]);
});
