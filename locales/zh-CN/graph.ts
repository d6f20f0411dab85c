import type { Messages, Translation } from "../types";

export const graph: Translation<Messages["graph"]> = {};
