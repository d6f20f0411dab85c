import {
  formatRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from "../../lib/accounts/recoveryCode";
import type { CryptoAdapter } from "../../types/adapters";

const SALT_BYTE_COUNT = 16;

function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Returns `pbkdf2-sha256:<iterationCount>:<hex key>`. */
async function computeHash(
  crypto: CryptoAdapter,
  secret: string,
  salt: string,
  iterationCount: number,
): Promise<string> {
  const key = await crypto.deriveKey(secret.normalize("NFKC"), salt, iterationCount);
  return `pbkdf2-sha256:${iterationCount}:${toHex(key)}`;
}

async function hashSecret(crypto: CryptoAdapter, secret: string) {
  const salt = toHex(crypto.createRandomBytes(SALT_BYTE_COUNT));
  return { salt, hash: await computeHash(crypto, secret, salt, crypto.hashIterationCount) };
}

export async function isMatchingSecret(
  crypto: CryptoAdapter,
  secret: string,
  stored: { hash: string; salt: string },
): Promise<boolean> {
  const iterationCount = Number(stored.hash.split(":")[1]);
  return (await computeHash(crypto, secret, stored.salt, iterationCount)) === stored.hash;
}

export async function createPasswordColumns(crypto: CryptoAdapter, password: string) {
  const { hash, salt } = await hashSecret(crypto, password);
  return { passwordHash: hash, salt };
}

export async function createRecoveryCode(crypto: CryptoAdapter) {
  const recoveryCode = formatRecoveryCode(crypto.createRandomBytes(RECOVERY_CODE_LENGTH));
  const { hash, salt } = await hashSecret(crypto, normalizeRecoveryCode(recoveryCode));
  return { recoveryCode, recoveryColumns: { recoveryHash: hash, recoverySalt: salt } };
}
