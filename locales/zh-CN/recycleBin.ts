import { RECYCLE_BIN_RETENTION_DAYS } from "../../constants/limits";
import type { Messages, Translation } from "../types";

export const recycleBin: Translation<Messages["recycleBin"]> = {
  title: "回收站",
  retention: `删除的任务会在这里保留 ${RECYCLE_BIN_RETENTION_DAYS} 天。`,
  retentionShort: `保留 ${RECYCLE_BIN_RETENTION_DAYS} 天`,
  emptyTitle: "回收站是空的",
  deletedOn: "删除于 {{date}}",
  restore: "恢复“{{title}}”",
  restored: "任务已恢复",
  purge: {
    action: "永久删除“{{title}}”",
    title: "永久删除？",
    message: "“{{title}}”及随它一起删除的子任务将无法找回。",
    done: "已永久删除",
  },
  emptyBin: {
    action: "清空",
    title: "清空回收站？",
    message_other: "{{count, number}} 项任务将无法找回。",
    confirm: "清空回收站",
    done: "回收站已清空",
  },
};
