import type { Messages, Translation } from "../types";

export const bulk: Translation<Messages["bulk"]> = {};
