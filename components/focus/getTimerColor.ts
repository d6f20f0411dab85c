import type { ColorName } from "../../constants/design/tokens";
import type { FocusTimer } from "../../types/focus";

export function getTimerColor({ status, phase }: FocusTimer): ColorName {
  if (status === "paused") return "hint";
  return phase === "focus" ? "accent" : "done";
}
