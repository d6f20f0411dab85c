import { MAX_CAPTURE_LINE_COUNT } from "../../constants/capture";
import type { Messages, Translation } from "../types";

export const capture: Translation<Messages["capture"]> = {
  fieldLabel: "快速添加任务",
  placeholder: "添加任务…",
  submit: "添加这项任务",
  expand: "在编辑器中打开",
  dismissChip: "{{label}}。改为保留在标题中",
  added: "已添加任务 · {{schedule}}",
  lines: {
    title_other: "共 {{count, number}} 行",
    pastedTitle: "每行添加一项任务？",
    hint: "勾选要保留的行，点按文字可以修改。",
    lineLabel: "第 {{number}} 行",
    keepLine: "保留第 {{number}} 行",
    fillTask: "填入一项任务",
    createTasks_other: "添加 {{count, number}} 项任务",
    created_other: "已添加 {{count, number}} 项任务",
    tooMany: `一次最多添加 ${MAX_CAPTURE_LINE_COUNT} 行`,
  },
  voice: {
    title: "语音输入",
    languages: { en: "English", "zh-CN": "中文" },
    privacy: "你的声音不会离开这部手机。",
    example: { en: "试着说“Pay rent Friday 9am”", "zh-CN": "试着说“周五下午3点提交周报”" },
    starting: "正在准备…",
    listening: "正在聆听…",
    ended: "已暂停，点按麦克风继续。",
    noSpeech: "没有听到声音，点按麦克风再试一次。",
    interrupted: "录音被打断了，点按麦克风继续。",
    pause: "暂停聆听",
    resume: "开始聆听",
    confirm: "使用这段文字",
    denied: {
      title: "麦克风权限已关闭",
      message: "请在系统设置中允许 Daylace 使用麦克风，然后重试。",
    },
    unavailable: {
      title: "语音识别不可用",
      ios: "这部手机还没有该语言的离线模型。请在“设置 › 通用 › 键盘”中启用听写并添加该语言的键盘，再连接无线局域网等待下载完成。",
      android:
        "语音输入需要 Android 13 或更高版本，以及该语言的离线模型。请在系统设置中搜索“设备端语音识别”并添加该语言。",
    },
  },
  camera: {
    title: "拍照识字",
    privacy: "文字只在这部手机上识别。",
    hint: "让文字充满取景框，并拿稳手机。",
    takePhoto: "拍照",
    pickPhoto: "从相册选择",
    torchOn: "打开补光灯",
    torchOff: "关闭补光灯",
    retake: "重拍",
    recognizing: "正在识别文字…",
    attachPhoto: "把照片添加为附件",
    denied: {
      title: "相机权限已关闭",
      message: "请在系统设置中允许 Daylace 使用相机，或从相册选择照片。",
    },
    unavailable: {
      title: "相机无法启动",
      message: "可能有其他应用正在使用相机。请重试，或从相册选择照片。",
    },
    noText: { title: "未找到文字", message: "靠近一些，保持光线充足、纸面平整。支持中文和英文。" },
    failed: { title: "无法识别这张照片", message: "请重拍，或换一张照片。" },
  },
};
