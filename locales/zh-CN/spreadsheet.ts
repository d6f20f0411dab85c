import type { Messages, Translation } from "../types";

export const spreadsheet: Translation<Messages["spreadsheet"]> = {};
