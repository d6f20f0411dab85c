import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { createServer, request as sendRequest } from "node:http";
import { connect } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";
import { DEMO_PASSWORD, DEMO_USERNAMES } from "../demo/logins";
import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from "../scripts/expoCli";

// Starts Metro for a development build, and serves the browser preview from the same Metro.
// Requests are forwarded because SQLite's worker must come from the page's own origin.

const { values: options } = parseArgs({
  options: { production: { type: "boolean", default: false } },
});
const previewPort = Number(process.env.PREVIEW_PORT ?? 8080);
const metro = { host: "localhost", port: previewPort + 1 };

const bundleQuery = options.production ? "dev=false&minify=false" : "dev=true";
const page = readFileSync(path.join(__dirname, "index.html"), "utf8").replace(
  "BUNDLE_URL",
  `/dev/index.bundle?platform=web&lazy=true&${bundleQuery}`,
);

const server = createServer((request, response) => {
  const { method, url, headers } = request;
  if (headers.accept?.includes("text/html")) {
    response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(page);
    return;
  }
  const metroRequest = sendRequest({ ...metro, method, path: url, headers }, (metroResponse) => {
    metroResponse.pipe(response.writeHead(metroResponse.statusCode ?? 502, metroResponse.headers));
  });
  metroRequest.on("error", () => response.destroy());
  request.pipe(metroRequest);
});

// Fast Refresh uses a WebSocket.
server.on("upgrade", (request, socket) => {
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  const metroSocket = connect(metro).on("error", () => socket.destroy());
  metroSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
  socket.on("error", () => metroSocket.destroy());
  socket.pipe(metroSocket).pipe(socket);
});

server.listen(previewPort, "127.0.0.1", () => {
  console.log(`
  Browser preview:  http://localhost:${previewPort}
  English demo:     ${DEMO_USERNAMES.en} / ${DEMO_PASSWORD}
  Chinese demo:     ${DEMO_USERNAMES["zh-CN"]} / ${DEMO_PASSWORD}
`);
  const metroProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", "--dev-client", "--port", String(metro.port)],
    { env: OFFLINE_ENVIRONMENT, stdio: "inherit" },
  );
  metroProcess.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("SIGTERM", () => metroProcess.kill());
});
