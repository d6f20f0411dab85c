import type { Messages, Translation } from "../types";
import { accounts } from "./accounts";
import { assistant } from "./assistant";
import { attachments } from "./attachments";
import { backup } from "./backup";
import { bulk } from "./bulk";
import { calendar } from "./calendar";
import { capture } from "./capture";
import { common, dates } from "./common";
import { detail } from "./detail";
import { editor } from "./editor";
import { focus } from "./focus";
import { graph } from "./graph";
import { notifications } from "./notifications";
import { recycleBin } from "./recycleBin";
import { settings } from "./settings";
import { spreadsheet } from "./spreadsheet";
import { tags } from "./tags";
import { tasks } from "./tasks";

export const zhCN: Translation<Messages> = {
  accounts,
  assistant,
  attachments,
  backup,
  bulk,
  calendar,
  capture,
  common,
  dates,
  detail,
  editor,
  focus,
  graph,
  notifications,
  recycleBin,
  settings,
  spreadsheet,
  tags,
  tasks,
};
