import type { Messages, Translation } from "../types";

export const capture: Translation<Messages["capture"]> = {};
