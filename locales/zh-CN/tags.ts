import type { Messages, Translation } from "../types";

export const tags: Translation<Messages["tags"]> = {};
