import { accounts } from "./accounts";
import { common, dates } from "./common";
import { detail } from "./detail";
import { editor } from "./editor";
import { notifications } from "./notifications";
import { recycleBin } from "./recycleBin";
import { settings } from "./settings";
import { tasks } from "./tasks";

export const en = {
  accounts,
  common,
  dates,
  detail,
  editor,
  notifications,
  recycleBin,
  settings,
  tasks,
};
