import {
  addAccount,
  createTestAccount,
  createTestDevice,
  TEST_PASSWORD,
} from "../../tests/support/services";
import { startApp } from "../startApp";
import { createAccount } from "./createAccount";
import { changePassword, replaceRecoveryCode, resetPassword } from "./credentials";
import { resumeSession, signIn, signOut } from "./session";
import { verifyPassword, verifyRecoveryCode } from "./verifySecret";

const NEW_PASSWORD_FIELDS = { password: "new secret", passwordConfirmation: "new secret" };

async function enterWrongPassword(context, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await expect(verifyPassword(context, "wrong")).rejects.toMatchObject({
      messageKey: "accounts.errors.wrongPassword",
    });
  }
}

describe("createAccount", () => {
  test.each([
    ["a blank username", { username: "  " }, "usernameRequired"],
    ["a username of 33 characters", { username: "名".repeat(33) }, "usernameTooLong"],
    ["a username that differs only in case and spaces", { username: " MEI " }, "usernameTaken"],
    ["a password of 5 characters", { password: "😀".repeat(5) }, "passwordTooShort"],
    ["a different confirmation", { passwordConfirmation: "other" }, "passwordMismatch"],
  ])("refuses %s", async (_description, fields, errorName) => {
    const { deviceContext } = await createTestAccount();
    const input = { username: "Jun", ...NEW_PASSWORD_FIELDS, ...fields };

    await expect(createAccount(deviceContext, input)).rejects.toMatchObject({
      messageKey: `accounts.errors.${errorName}`,
    });
  });

  test("stores neither the password nor the recovery code", async () => {
    const { context, recoveryCode } = await createTestAccount();

    const storedText = JSON.stringify(
      await context.database.selectFrom("accounts").selectAll().execute(),
    );

    expect(storedText).not.toMatch(
      new RegExp(`${TEST_PASSWORD}|${recoveryCode.replaceAll("-", "-?")}`),
    );
  });

  test("gives equal passwords different hashes", async () => {
    const { deviceContext } = await createTestDevice();
    await addAccount(deviceContext, "P");
    await addAccount(deviceContext, "Q");

    const [first, second] = await deviceContext.database
      .selectFrom("accounts")
      .select("passwordHash")
      .execute();

    expect(first).not.toEqual(second);
  });
});

describe("verifyPassword", () => {
  test("uses the iteration count that is stored with the hash", async () => {
    const { context } = await createTestAccount();
    const crypto = { ...context.adapters.crypto, hashIterationCount: 2000 };
    const upgradedContext = { ...context, adapters: { ...context.adapters, crypto } };

    await expect(verifyPassword(upgradedContext, TEST_PASSWORD)).resolves.toBeUndefined();
  });

  test("refuses even the right password during the delay, also after a restart", async () => {
    const { context } = await createTestAccount({ isFileBacked: true });
    await enterWrongPassword(context, 5);

    const { deviceContext } = await startApp(context.adapters);

    await expect(
      verifyPassword({ ...context, ...deviceContext }, TEST_PASSWORD),
    ).rejects.toMatchObject({
      messageKey: "accounts.errors.retryInSeconds",
      values: { count: 30 },
    });
  });

  test("doubles the delay with each further failure", async () => {
    const { context, standIns } = await createTestAccount();
    await enterWrongPassword(context, 5);
    standIns.clock.advanceMinutes(1);

    await enterWrongPassword(context, 1);

    await expect(verifyPassword(context, TEST_PASSWORD)).rejects.toThrow("allowed in 60 s");
  });

  test("resets the failure count after a success", async () => {
    const { context } = await createTestAccount();
    await enterWrongPassword(context, 4);
    await verifyPassword(context, TEST_PASSWORD);

    await enterWrongPassword(context, 4);

    await expect(verifyPassword(context, TEST_PASSWORD)).resolves.toBeUndefined();
  });
});

describe("resumeSession", () => {
  test.each([
    [true, "Mei"],
    [false, undefined],
  ])("with shouldStaySignedIn %s resumes %s", async (shouldStaySignedIn, expectedUsername) => {
    const { context, deviceContext } = await createTestAccount();

    await signIn(context, { currentPassword: TEST_PASSWORD, shouldStaySignedIn });

    expect((await resumeSession(deviceContext))?.username).toBe(expectedUsername);
  });

  test("resumes nothing after signing out", async () => {
    const { context, deviceContext } = await createTestAccount();
    await signIn(context, { currentPassword: TEST_PASSWORD, shouldStaySignedIn: true });

    await signOut(context);

    expect(await resumeSession(deviceContext)).toBeNull();
  });
});

describe("credentials", () => {
  test("changing the password invalidates the old one", async () => {
    const { context } = await createTestAccount();

    await changePassword(context, { currentPassword: TEST_PASSWORD, ...NEW_PASSWORD_FIELDS });

    await expect(verifyPassword(context, TEST_PASSWORD)).rejects.toThrow("does not match");
  });

  test("changing the password needs the current one", async () => {
    const { context } = await createTestAccount();

    await expect(
      changePassword(context, { currentPassword: "wrong", ...NEW_PASSWORD_FIELDS }),
    ).rejects.toMatchObject({ field: "currentPassword" });
  });

  test("a recovery code typed in lower case with spaces resets the password", async () => {
    const { context, recoveryCode } = await createTestAccount();
    const typedCode = recoveryCode.toLowerCase().replaceAll("-", " ").replaceAll("0", "o");

    await resetPassword(context, { recoveryCode: typedCode, ...NEW_PASSWORD_FIELDS });

    await expect(verifyPassword(context, NEW_PASSWORD_FIELDS.password)).resolves.toBeUndefined();
  });

  test("replacing the recovery code invalidates the old one", async () => {
    const { context, recoveryCode } = await createTestAccount();

    await replaceRecoveryCode(context, TEST_PASSWORD);

    await expect(verifyRecoveryCode(context, recoveryCode)).rejects.toMatchObject({
      field: "recoveryCode",
    });
  });
});
