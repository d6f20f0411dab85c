import type { Messages, Translation } from "../types";

export const calendar: Translation<Messages["calendar"]> = {};
