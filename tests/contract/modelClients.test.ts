import { setTimeout as sleep } from "node:timers/promises";
import { createModelClients } from "../../adapters/assistant/createModelClients";
import { normalizeEndpoint } from "../../lib/assistant/endpoint";
import { generateReply } from "../../services/assistant/modelRequests";
import { respondWithJson, startServer, writeSplitCharacters } from "../support/modelServer";
import { BLOCKED_STREAMS, PROMPT, PROVIDER_FORMATS } from "../support/providerFormats";

async function connectClient(providerType, writeResponse, apiKey = "test-key") {
  const { origin, requests } = await startServer((response) => {
    response.setHeader("Content-Type", PROVIDER_FORMATS[providerType].contentType);
    return writeResponse(response);
  });
  const client = createModelClients(fetch)[providerType];
  const connection = { baseUrl: normalizeEndpoint(providerType, origin), model: "small", apiKey };
  const requestReply = (options) => generateReply(client, connection, PROMPT, options);
  return { origin, requests, client, connection, requestReply };
}

describe.each(Object.entries(PROVIDER_FORMATS))("%s", (providerType, format) => {
  const { formatText, formatReasoning, ending } = format;
  const serveResponse = (writeResponse, apiKey) =>
    connectClient(providerType, writeResponse, apiKey);
  const serveStream = (...parts) => serveResponse((response) => response.end(parts.join("")));

  test("posts the provider's path, key header and body", async () => {
    const { requestReply, requests } = await serveStream(formatText("Done"), ending);

    await requestReply();

    expect(requests).toMatchObject([
      { method: "POST", url: format.chatPath, headers: format.keyHeader },
    ]);
    expect(JSON.parse(requests[0].body)).toEqual(format.expectedBody);
  });

  test("buildRequest returns exactly what the server receives", async () => {
    const { requestReply, requests, origin, client, connection } = await serveStream(
      formatText("Done"),
      ending,
    );

    await requestReply();

    const [{ url, body }] = requests;
    expect(client.buildRequest(connection, PROMPT)).toEqual({ url: origin + url, body });
  });

  test("sends no key header without a key", async () => {
    const writeResponse = (response) => response.end(formatText("Done") + ending);
    const { requestReply, requests } = await serveResponse(writeResponse, null);

    await requestReply();

    expect(requests[0].headers).not.toHaveProperty(Object.keys(format.keyHeader));
  });

  test("joins Chinese characters that are split across chunks", async () => {
    const bodyText = formatText("本周完成") + formatText("三项𠮷🎉") + ending;
    const { requestReply } = await serveResponse((response) =>
      writeSplitCharacters(response, bodyText),
    );

    expect(await requestReply()).toEqual({ replyText: "本周完成三项𠮷🎉", isStopped: false });
  });

  test("reports the reply as it grows, without reasoning", async () => {
    const { requestReply } = await serveStream(
      formatReasoning("Hmm"),
      formatText("One"),
      formatText(" two"),
      ending,
    );
    const onProgress = jest.fn();

    await requestReply({ onProgress });

    expect(onProgress.mock.calls).toEqual([["One"], ["One two"]]);
  });

  test("never shows inline reasoning whose tags are split across chunks", async () => {
    const parts = ["<thi", "nk>Hmm</th", "ink>\n\nDone"].map(formatText);
    const { requestReply } = await serveStream(...parts, ending);
    const onProgress = jest.fn();

    await requestReply({ onProgress });

    expect(onProgress.mock.calls).toEqual([["Done"]]);
  });

  test("accepts a last payload with no line break", async () => {
    const { requestReply } = await serveStream(formatText("Done"), ending.trimEnd());

    expect(await requestReply()).toMatchObject({ replyText: "Done" });
  });

  async function stopAfterFirstChunk() {
    const { requestReply, requests } = await serveResponse((response) =>
      response.write(formatText("Half")),
    );
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    return { reply: await requestReply(options), requests };
  }

  test("stopping keeps the partial reply", async () => {
    const { reply } = await stopAfterFirstChunk();

    expect(reply).toEqual({ replyText: "Half", isStopped: true });
  });

  test("stopping closes the connection", async () => {
    const { requests } = await stopAfterFirstChunk();

    await expect(requests[0].closePromise).resolves.toEqual([]);
  });

  test("times out when the server sends no headers", async () => {
    const { requestReply } = await serveResponse(() => undefined);

    await expect(requestReply({ timeoutMs: 100 })).rejects.toMatchObject({ kind: "timeout" });
  });

  test("times out although keep-alive lines arrive", async () => {
    const { requestReply } = await serveResponse(async (response) => {
      while (!response.destroyed) {
        response.write(format.keepAlive);
        await sleep(10);
      }
    });

    await expect(requestReply({ timeoutMs: 200 })).rejects.toMatchObject({ kind: "timeout" });
  });

  test("counts reasoning as model output", async () => {
    const { client, connection } = await serveStream(formatReasoning("Hmm"), ending);
    const onOutput = jest.fn();

    await client.streamReply(connection, PROMPT, {
      signal: new AbortController().signal,
      onOutput,
    });

    expect(onOutput.mock.calls).toEqual([[""]]);
  });

  test.each(format.errors)("reports %s for HTTP %i", async (kind, status, body) => {
    const { requestReply } = await serveResponse(respondWithJson(status, body));

    await expect(requestReply()).rejects.toMatchObject({ kind });
  });

  test.each([401, 429, 503])("does not retry after HTTP %i", async (status) => {
    const { requestReply, requests } = await serveResponse(respondWithJson(status, {}));

    await expect(requestReply()).rejects.toThrow();

    expect(requests).toHaveLength(1);
  });

  test.each([
    ["serverError", "an error inside the stream", formatText("Half") + format.streamError],
    ["cutOff", "the token limit", formatText("Half") + format.lengthEnding],
    ["cutOff", "a stream with no final chunk", formatText("Half")],
    ["cutOff", "a stream that ends inside a payload", formatText("Half") + ending.slice(0, 20)],
    ["empty", "a reply with reasoning only", formatReasoning("Hmm") + ending],
  ])("reports %s for %s", async (kind, _cause, bodyText) => {
    const { requestReply } = await serveStream(bodyText);

    await expect(requestReply()).rejects.toMatchObject({ kind });
  });

  test("reports a connection that drops during the reply as cut off", async () => {
    let openResponse;
    const { requestReply } = await serveResponse((response) => {
      openResponse = response;
      response.write(formatText("Half"));
    });

    const replyPromise = requestReply({ onProgress: () => openResponse.destroy() });

    await expect(replyPromise).rejects.toMatchObject({ kind: "cutOff" });
  });

  test("reports a connection that drops before the response as unreachable", async () => {
    const { requestReply } = await serveResponse((response) => response.destroy());

    await expect(requestReply()).rejects.toMatchObject({ kind: "unreachable" });
  });

  test.each([200, 404])("reports a web page with HTTP %i as the wrong endpoint", async (status) => {
    const { requestReply } = await serveResponse((response) =>
      response.writeHead(status, { "Content-Type": "text/html" }).end("<html>Router</html>"),
    );

    await expect(requestReply()).rejects.toMatchObject({ kind: "wrongEndpoint" });
  });

  test.each([
    ["text/plain", "OK"],
    ["application/json", '{"status":"ok"}'],
  ])("reports another service's %s response as the wrong endpoint", async (type, bodyText) => {
    const { requestReply } = await serveResponse((response) =>
      response.writeHead(200, { "Content-Type": type }).end(bodyText),
    );

    await expect(requestReply()).rejects.toMatchObject({ kind: "wrongEndpoint" });
  });

  test("reports a model list whose connection drops as unreachable", async () => {
    const { client, connection } = await serveResponse((response) =>
      response.write("{", () => response.socket.end()),
    );

    await expect(client.listModels(connection, new AbortController().signal)).rejects.toMatchObject(
      { kind: "unreachable" },
    );
  });

  test("does not follow a redirect", async () => {
    const target = await startServer((response) => response.end());
    const { requestReply } = await serveResponse((response) =>
      response.writeHead(307, { Location: target.origin }).end(),
    );

    await expect(requestReply()).rejects.toMatchObject({ kind: "redirected" });
    expect(target.requests).toEqual([]);
  });

  test("masks the key in the provider's message", async () => {
    const { requestReply } = await serveResponse(
      respondWithJson(401, { error: { message: "Bad key test-key" } }),
    );

    await expect(requestReply()).rejects.toMatchObject({ providerMessage: "Bad key •••" });
  });

  test("lists the models that can chat", async () => {
    const { client, connection, requests } = await serveResponse(
      respondWithJson(200, format.modelList),
    );

    const models = await client.listModels(connection, new AbortController().signal);

    expect(models).toEqual(["large", "small"]);
    expect(requests).toMatchObject([
      { method: "GET", url: format.modelListPath, headers: format.keyHeader },
    ]);
  });
});

test.each(BLOCKED_STREAMS)(
  "%s reports a reply that %s blocks",
  async (providerType, _field, bodyText) => {
    const { requestReply } = await connectClient(providerType, (response) =>
      response.end(bodyText),
    );

    await expect(requestReply()).rejects.toMatchObject({ kind: "blocked" });
  },
);

test("openaiCompatible reads the reply of a server that ignores stream", async () => {
  const completion = { choices: [{ message: { content: "Done" }, finish_reason: "stop" }] };
  const { requestReply } = await connectClient(
    "openaiCompatible",
    respondWithJson(200, completion),
  );

  expect(await requestReply()).toMatchObject({ replyText: "Done" });
});
