import { screen } from "@testing-library/react-native";
import { getAssistantConfig } from "../../services/assistant/config";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "../support/screens";

async function fillSettings(endpoint) {
  const device = await createSignedInDevice();
  await renderApp(device, "/assistant");
  await pressButton("Open Settings");
  await pressControl("radio", "Ollama");
  await typeText("Endpoint URL", endpoint);
  await typeText("Model name", "small");
  return device;
}

test("saves a model from the endpoint's list", async () => {
  await fillSettings("studio.local");

  await pressButton("Choose");
  await pressControl("radio", "qwen3");
  await pressButton("Save");

  expect(await screen.findByText("Ollama · qwen3")).toBeOnTheScreen();
});

test("saves the base URL of a pasted address", async () => {
  const { context } = await fillSettings("Studio.local:11434/api/chat");

  await pressButton("Save");

  expect(await getAssistantConfig(context)).toMatchObject({
    endpoint: "http://studio.local:11434",
  });
});

test.each(["Test", "Choose", "Save"])("%s refuses plain HTTP to a public host", async (label) => {
  const { standIns } = await fillSettings("http://models.example");

  await pressButton(label);

  expect(screen.getByRole("alert")).toHaveTextContent(/unencrypted/);
  expect(standIns.model.requests).toEqual([]);
});

test("a key for another provider is not sent to the previous provider's endpoint", async () => {
  const { standIns } = await fillSettings("https://models.example");

  await pressControl("radio", "Gemini");
  await typeText("Model name", "flash");
  await typeText("API key", "gemini-key");
  await pressButton("Test");

  expect(standIns.model.requests).toEqual([]);
});

test("returning to a provider restores what was typed for it", async () => {
  await fillSettings("studio.local");

  await pressControl("radio", "Gemini");
  await pressControl("radio", "Ollama");

  expect(screen.getByLabelText("Endpoint URL")).toHaveDisplayValue("studio.local");
});

test("Test reports a rejected key", async () => {
  const { standIns } = await fillSettings("studio.local");
  standIns.model.behavior = "keyRejected";

  await pressButton("Test");

  expect(await screen.findByText("Key rejected")).toBeOnTheScreen();
});

test("a passed test no longer shows once a field changes", async () => {
  await fillSettings("studio.local");
  await pressButton("Test");
  await screen.findByText("Connected. The model replied.");

  await typeText("Model name", "large");

  expect(screen.queryByText("Connected. The model replied.")).toBeNull();
});

test("leaving with unsaved changes asks first", async () => {
  await fillSettings("studio.local");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Endpoint URL")).toHaveDisplayValue("studio.local");
});
