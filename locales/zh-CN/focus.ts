import type { Messages, Translation } from "../types";

export const focus: Translation<Messages["focus"]> = {};
