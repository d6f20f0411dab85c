import type { Messages, Translation } from "../types";

export const assistant: Translation<Messages["assistant"]> = {};
