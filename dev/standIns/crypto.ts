import { toTimeOrderedUuid } from "../../lib/toTimeOrderedUuid";
import type { CryptoAdapter } from "../../types/adapters";

/** Real PBKDF2 through Web Crypto, with few iterations to keep tests quick. */
export const webCrypto: CryptoAdapter = {
  hashIterationCount: 1000,
  createId: () => toTimeOrderedUuid(crypto.randomUUID(), Date.now()),
  createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  async deriveKey(secret, salt, iterations) {
    const encoder = new TextEncoder();
    const key = await crypto.subtle.importKey("raw", encoder.encode(secret), "PBKDF2", false, [
      "deriveBits",
    ]);
    const algorithm = { name: "PBKDF2", hash: "SHA-256", salt: encoder.encode(salt), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256));
  },
};
