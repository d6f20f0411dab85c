import { getKeyRef } from "../../lib/assistant/getKeyRef";
import { createConfiguredAccount, sendMessage, TEST_CONFIG } from "../../tests/support/assistant";
import { addAccount, dumpAccount } from "../../tests/support/services";
import { deleteAssistantConfig, getAssistantConfig, saveAssistantConfig } from "./config";
import { listModels, testConnection } from "./endpointChecks";

const OTHER_ORIGINS = ["https://other.example", "https://models.example:8443"];

function restoreConfigRow({ database }, endpoint) {
  return database.updateTable("assistantConfigs").set({ endpoint, keyRef: null }).execute();
}

test("the key never reaches SQLite", async () => {
  const { context } = await createConfiguredAccount();

  await sendMessage(context, "Hello");

  expect(JSON.stringify(await dumpAccount(context))).not.toContain(TEST_CONFIG.apiKey);
});

test("saving with an empty key field keeps the key of the same origin", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await saveAssistantConfig(context, { ...TEST_CONFIG, model: "large", apiKey: "" });
  await sendMessage(context, "Hello");

  expect(standIns.model.requests).toMatchObject([{ apiKey: TEST_CONFIG.apiKey }]);
});

test.each(OTHER_ORIGINS)("no request to %s carries the saved key", async (endpoint) => {
  const { context, standIns } = await createConfiguredAccount();
  const input = { ...TEST_CONFIG, endpoint, apiKey: "" };

  await listModels(context, input);
  await testConnection(context, input);
  await saveAssistantConfig(context, input);
  await sendMessage(context, "Hello");

  expect(standIns.model.requests.map((request) => request.apiKey)).toEqual([null, null, null]);
});

test.each([...OTHER_ORIGINS, "http://models.example", "not a url"])(
  "the restored endpoint %s gets no request",
  async (endpoint) => {
    const { context, standIns } = await createConfiguredAccount();

    await restoreConfigRow(context, endpoint);

    await expect(sendMessage(context, "Hello")).rejects.toMatchObject({ kind: "notConfigured" });
    expect(standIns.model.requests).toEqual([]);
  },
);

test("a restored endpoint with the saved origin keeps its key", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await restoreConfigRow(context, TEST_CONFIG.endpoint);
  await sendMessage(context, "Hello");

  expect(standIns.model.requests).toMatchObject([{ apiKey: TEST_CONFIG.apiKey }]);
});

test("a row that names another account's keyRef does not get its key", async () => {
  const { context, deviceContext } = await createConfiguredAccount();
  const { context: otherContext } = await addAccount(deviceContext, "Lin");
  const [row] = (await dumpAccount(context)).assistantConfigs;

  await context.database
    .insertInto("assistantConfigs")
    .values({ ...row, accountId: otherContext.accountId })
    .execute();

  expect(await getAssistantConfig(otherContext)).toMatchObject({
    hasKey: false,
    confirmedOrigin: null,
  });
});

test("a failure of the secure store leaves the settings unchanged", async () => {
  const { context, standIns } = await createConfiguredAccount();
  standIns.failures.setFailingNames(["secureStore.setSecret"]);

  await expect(saveAssistantConfig(context, { ...TEST_CONFIG, model: "large" })).rejects.toThrow();

  expect(await getAssistantConfig(context)).toMatchObject({ model: "small", hasKey: true });
});

test("turning the assistant off deletes the key", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await deleteAssistantConfig(context);

  expect(await standIns.secureStore.getSecret(getKeyRef(context.accountId))).toBeNull();
});

test("a key is read without a pasted Bearer prefix and line break", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await testConnection(context, { ...TEST_CONFIG, apiKey: " Bearer sk-1\n" });

  expect(standIns.model.requests).toMatchObject([{ apiKey: "sk-1" }]);
});

test.each(["sk-1\nsk-2", "密钥sk-1"])(
  "refuses the key %j, which no header can hold",
  async (apiKey) => {
    const { context } = await createConfiguredAccount();

    await expect(saveAssistantConfig(context, { ...TEST_CONFIG, apiKey })).rejects.toMatchObject({
      field: "apiKey",
    });
  },
);

test("the connection test sends one word and no task", async () => {
  const { context, standIns } = await createConfiguredAccount();

  await testConnection(context, TEST_CONFIG);

  expect(JSON.parse(standIns.model.requests[0].body).messages).toEqual([
    { role: "user", content: "Hi" },
  ]);
});
