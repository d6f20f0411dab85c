import { webCrypto } from "../dev/standIns/crypto";
import { cryptoAdapter } from "./crypto";

// The library implements Node's `pbkdf2` API.
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));

describe.each([
  ["native adapter", cryptoAdapter],
  ["stand-in", webCrypto],
])("%s", (_name, adapter) => {
  test("derives the PBKDF2-SHA256 test vector of RFC 7914", async () => {
    const key = await adapter.deriveKey("passwd", "salt", 1);

    expect(Buffer.from(key).toString("hex")).toBe(
      "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc",
    );
  });

  test("rejects an iteration count of zero", async () => {
    await expect(adapter.deriveKey("passwd", "salt", 0)).rejects.toMatchObject({
      message: expect.stringMatching(/iterations/),
    });
  });
});

test("new hashes on a phone use 600,000 iterations", () => {
  expect(cryptoAdapter.hashIterationCount).toBe(600_000);
});
