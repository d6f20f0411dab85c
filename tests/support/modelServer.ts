import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** Starts a loopback server that records each request and answers it with `writeResponse`. */
export async function startServer(writeResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const closePromise = once(response, "close");
    requests.push({ method, url, headers, body: await text(request), closePromise });
    await writeResponse(response);
  });
  servers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

export function respondWithJson(status, value) {
  return (response) =>
    response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(value));
}

/** Ends a write after the first byte of every multi-byte character. */
export async function writeSplitCharacters(response, bodyText) {
  const bytes = Buffer.from(bodyText);
  let offset = 0;
  for (const [index, byte] of bytes.entries()) {
    if (byte < 0xc0) continue;
    response.write(bytes.subarray(offset, index + 1));
    offset = index + 1;
    await sleep(5);
  }
  response.end(bytes.subarray(offset));
}
