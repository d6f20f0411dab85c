import { getRandomValues, randomUUID } from "expo-crypto";
import { pbkdf2 } from "react-native-quick-crypto";
import { toTimeOrderedUuid } from "../lib/toTimeOrderedUuid";
import type { CryptoAdapter } from "../types/adapters";

const KEY_BYTE_COUNT = 32;

export const cryptoAdapter: CryptoAdapter = {
  hashIterationCount: 600_000,
  createId: () => toTimeOrderedUuid(randomUUID(), Date.now()),
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  deriveKey: (secret, salt, iterationCount) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterationCount, KEY_BYTE_COUNT, "sha256", (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
};
