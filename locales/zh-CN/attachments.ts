import { MAX_ATTACHMENT_MEGABYTES } from "../../constants/noteLimits";
import type { Messages, Translation } from "../types";

export const attachments: Translation<Messages["attachments"]> = {
  attach: "添加附件",
  limit: `每个不超过 ${MAX_ATTACHMENT_MEGABYTES} MB，副本保存在本机。`,
  photo: "图片",
  file: "文件",
  share: "打开或分享",
  removed: "附件已移除",
  remoteImage: "不加载网络图片",
  missingImage: "附件中没有这张图片",
  errors: {
    tooLarge: "文件过大",
    missing: "本机上已找不到“{{fileName}}”，请移除后重新添加。",
    pickFailed: "无法读取该文件，请检查手机存储空间后重试。",
    shareFailed: "无法打开文件，请检查手机存储空间后重试。",
  },
};
