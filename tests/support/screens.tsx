import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { readdirSync } from "node:fs";
import path from "node:path";
import { AppState } from "react-native";
import { PlatformContext } from "../../contexts/PlatformContext";
import { STAND_IN_VIEWS } from "../../dev/standIns/views";
import { signIn } from "../../services/accounts/session";
import { createTestAccount, TEST_PASSWORD } from "./services";

const APP_DIRECTORY = path.join(__dirname, "../../app");

configure({ asyncUtilTimeout: 10_000 });

/** What Metro's `require.context` returns for the app directory. */
const routes = Object.assign((key) => jest.requireActual(path.join(APP_DIRECTORY, key)), {
  keys: () =>
    readdirSync(APP_DIRECTORY, { recursive: true })
      .filter((fileName) => fileName.endsWith(".tsx"))
      .map((fileName) => `./${fileName}`),
});

/** A file-backed device on which "Mei" stays signed in. Add data through `context`, then render. */
export async function createSignedInDevice() {
  const device = await createTestAccount({ isFileBacked: true });
  await signIn(device.context, { currentPassword: TEST_PASSWORD, shouldStaySignedIn: true });
  return device;
}

/** Lets pending writes, queries and animations finish. */
export async function advanceTimers(durationMs = 500) {
  for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 5));
  }
}

/** Starts the app through its real routes, with fake timers. */
export async function renderApp({ deviceContext }, initialUrl = "/") {
  jest.useFakeTimers();
  render(
    <PlatformContext value={{ adapters: deviceContext.adapters, views: STAND_IN_VIEWS }}>
      <ExpoRoot context={routes} location={initialUrl} />
    </PlatformContext>,
  );
  await advanceTimers();
}

export async function restartApp(device, initialUrl) {
  screen.unmount();
  await renderApp(device, initialUrl);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function changeAppState(status) {
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTimers();
}
