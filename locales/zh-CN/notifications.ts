import { SNOOZE_MINUTES } from "../../constants/notifications";
import type { Messages, Translation } from "../types";

export const notifications: Translation<Messages["notifications"]> = {
  title: "通知",
  readyToStart: "可以开始了：{{title}}",
  readyToStartMany: "可以开始了：{{title}}，以及另外 {{otherCount}} 项任务",
  reminder: {
    dueToday: "今天 {{time}} 到期",
    dueTomorrow: "明天 {{time}} 到期",
    dueOnDate: "{{date}} {{time}} 到期",
    privateTitle: "{{username}} 有一条提醒",
    privateBody: "登录后查看任务。",
  },
  overflow: { title: "还有更多提醒", body: "打开 Daylace 查看到期任务，并继续接收提醒。" },
  focusEnd: {
    title: "专注完成",
    titleWithTask: "专注完成：{{title}}",
    body: "{{minutes}} 分钟的休息已经开始。",
  },
  breakEnd: { title: "休息结束", body: "准备好了就开始下一次专注吧。" },
  actions: { complete: "完成", snooze: `${SNOOZE_MINUTES} 分钟后提醒` },
  responses: {
    snoozed: `将在 ${SNOOZE_MINUTES} 分钟后再次提醒`,
    signIn: "请登录 {{username}} 后继续",
    outdated: "提醒发出后，该任务已被完成、修改或删除",
  },
  kindsTitle: "通知类型",
  kinds: {
    reminder: { title: "任务提醒", summary: "设有到期时间的任务" },
    timer: { title: "专注计时", summary: "专注或休息结束时" },
    ready: { title: "可以开始的任务", summary: "前置任务全部完成时" },
  },
  permission: {
    granted: {
      title: "通知已开启",
      message: "声音和横幅可在系统设置中调整。",
      action: "打开系统设置",
    },
    requestable: {
      title: "尚未开启通知",
      message: "开启后可以收到任务提醒和计时结束的通知。",
      action: "允许通知",
    },
    blocked: {
      title: "通知已关闭",
      message: "其他功能不受影响，但在开启之前收不到任务提醒和计时通知。",
      action: "打开系统设置",
    },
    failed: {
      title: "无法安排通知",
      message: "任务已保存，但部分提醒可能不会送达。如果问题持续，请重启手机。",
      action: "重试",
    },
  },
  settingsUnavailable: "无法打开设置，请在手机的“设置”中找到 Daylace。",
  privacyNote: "退出登录或其他人登录后，你的提醒仍会送达，但不会显示任务标题。",
};
