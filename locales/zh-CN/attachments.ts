import type { Messages, Translation } from "../types";

export const attachments: Translation<Messages["attachments"]> = {};
