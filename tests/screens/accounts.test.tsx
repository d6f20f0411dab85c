import { screen } from "@testing-library/react-native";
import { verifyPassword, verifyRecoveryCode } from "../../services/accounts/verifySecret";
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from "../support/screens";
import { addTask, createTestAccount, createTestDevice, TEST_PASSWORD } from "../support/services";

const RECOVERY_CODE_PATTERN = /^(\w{4}-){4}\w{4}$/;
const HASH_DURATION_MS = 2000;

async function typeNewPassword(label, password) {
  await typeText(label, password);
  await typeText("Confirm password", password);
}

async function submitNewAccount() {
  await pressButton("Create account");
  await typeText("Username", "Mei");
  await typeNewPassword("Password", TEST_PASSWORD);
  await pressButton("Create account");
}

/** Makes each password hash take `HASH_DURATION_MS`, as on a slow phone. */
function delayHashing({ deviceContext }) {
  const { crypto } = deviceContext.adapters;
  deviceContext.adapters.crypto = {
    ...crypto,
    async deriveKey(...parameters) {
      await new Promise((resolve) => setTimeout(resolve, HASH_DURATION_MS));
      return crypto.deriveKey(...parameters);
    },
  };
}

test("creating an account shows its recovery code and then the empty task list", async () => {
  await renderApp(await createTestDevice({ isFileBacked: true }));

  await submitNewAccount();
  await screen.findByText(RECOVERY_CODE_PATTERN);
  await pressButton("I’ve saved it");

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
});

test("Back while an account is being created does not skip its recovery code", async () => {
  const device = await createTestDevice({ isFileBacked: true });
  delayHashing(device);
  await renderApp(device);
  await submitNewAccount();

  await pressButton("Back");

  expect(await screen.findByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();
});

test("Back while the recovery code is being replaced does not skip the new one", async () => {
  const device = await createSignedInDevice();
  delayHashing(device);
  await renderApp(device, "/settings/recovery-code");
  await typeText("Password", TEST_PASSWORD);
  await pressButton("Replace recovery code");

  await pressButton("Back");

  expect(await screen.findByText(RECOVERY_CODE_PATTERN)).toBeOnTheScreen();
});

test("a wrong password gets a message", async () => {
  await renderApp(await createTestAccount({ isFileBacked: true }));

  await typeText("Password", "incorrect");
  await pressButton("Sign in");

  expect(await screen.findByRole("alert")).toHaveTextContent("Wrong password");
});

test("Stay signed in skips the account picker after a restart", async () => {
  const device = await createTestAccount({ isFileBacked: true });
  await renderApp(device);
  await typeText("Password", TEST_PASSWORD);
  await pressControl("switch", "Stay signed in");
  await pressButton("Sign in");
  await screen.findByText("No tasks yet");

  await restartApp(device);

  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
});

test("a link to a task shows the account picker while nobody is signed in", async () => {
  const device = await createTestAccount({ isFileBacked: true });
  const taskId = await addTask(device.context, "Private");

  await renderApp(device, `/task/${taskId}`);

  expect(screen.getByText("Choose your account")).toBeOnTheScreen();
  expect(screen.queryByText("Private", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("signing out unmounts the account's screens", async () => {
  const device = await createSignedInDevice();
  await addTask(device.context, "Private");
  await renderApp(device);

  await pressButton("Settings");
  await pressButton("Sign out");

  expect(screen.getByText("Choose your account")).toBeOnTheScreen();
  expect(screen.queryByText("Private", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("the recovery code opens an account whose password is forgotten", async () => {
  const device = await createTestAccount({ isFileBacked: true });
  await renderApp(device);

  await pressButton("Forgot your password?");
  await typeText("Recovery code", device.recoveryCode);
  await typeNewPassword("New password", "new secret");
  await pressButton("Reset password");

  expect(await screen.findByText("No tasks yet")).toBeOnTheScreen();
});

test("Settings changes the password", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, "/settings/password");

  await typeText("Current password", TEST_PASSWORD);
  await typeNewPassword("New password", "new secret");
  await pressButton("Change password");
  await screen.findByText("Password changed");

  await expect(verifyPassword(device.context, "new secret")).resolves.toBeUndefined();
});

test("Settings shows a working replacement for the recovery code", async () => {
  const device = await createSignedInDevice();
  await renderApp(device, "/settings/recovery-code");

  await typeText("Password", TEST_PASSWORD);
  await pressButton("Replace recovery code");
  const shownCode = (await screen.findByText(RECOVERY_CODE_PATTERN)).props.children;

  await expect(verifyRecoveryCode(device.context, shownCode)).resolves.toBeUndefined();
});
