// Crockford's base 32 leaves out the letters that are mistaken for digits.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** Each character carries 5 bits, so a code carries 100. */
export const RECOVERY_CODE_LENGTH = 20;

/** Returns one character per byte of `randomBytes`, in groups of four. */
export function formatRecoveryCode(randomBytes: Uint8Array): string {
  const characters = Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join("");
  return characters.replace(/(.{4})(?!$)/g, "$1-");
}

/** Accepts a code in any letter case, with any separators, and with O for 0 and I or L for 1. */
export function normalizeRecoveryCode(typedCode: string): string {
  return typedCode
    .normalize("NFKC")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/[^0-9A-Z]/g, "");
}
