import type { Messages, Translation } from "../types";

export const notifications: Translation<Messages["notifications"]> = {
  readyToStart: "可以开始了：{{title}}",
  channels: { ready: "可以开始的任务" },
};
