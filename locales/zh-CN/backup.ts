import type { Messages, Translation } from "../types";

export const backup: Translation<Messages["backup"]> = {};
