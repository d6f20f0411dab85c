import { screen } from "@testing-library/react-native";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";
import { addTask } from "../support/services";

test("acceptance check 5: picking Y after [[ in X's body lists X under Y's incoming relations", async () => {
  const device = await createSignedInDevice();
  const sourceId = await addTask(device.context, "X");
  await addTask(device.context, "Y");
  await renderApp(device, `/task/${sourceId}`);

  await pressButton("Edit");
  await typeText("Notes", "[[Y");
  await pressButton("Y");
  await pressButton("Save");
  await pressControl("link", "Y");

  expect(screen.getByRole("heading", { name: "Incoming" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "X" })).toHaveTextContent(/Links here/);
});
