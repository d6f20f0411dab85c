import type { Messages } from "../../locales/types";
import { AppError } from "../AppError";
import { normalizeText } from "../text";
import { findWord } from "./vocabulary";

type ValueCause = keyof Messages["spreadsheet"]["invalidValues"];

/** What people type into a cell that has no value. */
const PLACEHOLDER_PATTERN = /^(?:[-–—/?]+|n\/a|nan|none|null|tbd|no date|无|待定)$/i;

/** Throws the `AppError` that skips the row. */
export function rejectValue(cause: ValueCause, text: string): never {
  const value = text.length > 40 ? `${text.slice(0, 40)}…` : text;
  throw new AppError(`spreadsheet.invalidValues.${cause}`, `Invalid ${cause}: ${value}`, {
    values: { value },
  });
}

/** Returns null for a blank cell, and rejects the row if `parseText` cannot read the cell. */
export function readCell<Value>(
  text: string | undefined,
  cause: ValueCause,
  parseText: (text: string) => Value | null | undefined,
): Value | null {
  if (!text || PLACEHOLDER_PATTERN.test(text)) return null;
  return parseText(text) ?? rejectValue(cause, text);
}

export function readWord<Value>(
  text: string | undefined,
  cause: ValueCause,
  words: Map<string, Value>,
) {
  // `findWord` ignores punctuation, and so would read -1 or 1% as 1.
  return readCell(text, cause, (word) =>
    /^[+-]?\d/.test(word) ? words.get(String(parseInteger(word))) : findWord(words, word),
  );
}

/** Also reads full-width digits and a zero fraction, as in `2.0`. */
export function parseInteger(text: string): number | null {
  const value = Number(normalizeText(text).replace(/,00?$/, ""));
  return Number.isSafeInteger(value) ? value : null;
}

/** Reads a number that stands for a value in another app's export. */
export function readCode<Value>(
  text: string | undefined,
  cause: ValueCause,
  valueByCode: Record<number, Value>,
) {
  return readCell(text, cause, (code) => valueByCode[parseInteger(code) ?? NaN]);
}
