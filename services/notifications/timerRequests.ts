import { advanceTimer, predictSessions } from "../../lib/focus/timer";
import { i18n } from "../../locales/i18n";
import type { NotificationRequest } from "../../types/adapters/notifications";
import type { FocusSession } from "../../types/focus";
import type { ServiceContext } from "../context";
import { loadStoredTimer } from "../focus/timer";
import { selectActiveTasks } from "../tasks/taskRows";

function buildRequest(
  { accountId }: ServiceContext,
  session: FocusSession,
  text: { title: string; body: string },
): NotificationRequest {
  return {
    id: `timer.${accountId}.${session.kind}`,
    content: { kind: "timer", ...text, target: { type: "timer", accountId } },
    trigger: { type: "date", at: session.endedAt },
  };
}

async function getFocusEndTitle(context: ServiceContext, taskId: string | null) {
  const task =
    taskId &&
    (await selectActiveTasks(context).select("title").where("id", "=", taskId).executeTakeFirst());
  if (!task) return i18n.t("notifications.focusEnd.title");
  return i18n.t("notifications.focusEnd.titleWithTask", { title: task.title });
}

/** Returns a request for the end of the running phase and, after a focus, for the end of its break. */
export async function listTimerRequests(
  context: ServiceContext,
  shouldShowTaskText: boolean,
): Promise<NotificationRequest[]> {
  const { timer, environment } = await loadStoredTimer(context);
  const sessions = predictSessions(
    advanceTimer(timer, environment).timer,
    environment.phaseMinutes,
  );
  const focusSession = sessions.find((session) => session.kind === "focus");
  const breakSession = sessions.find((session) => session.kind !== "focus");
  if (!breakSession) return [];

  const breakRequest = buildRequest(context, breakSession, {
    title: i18n.t("notifications.breakEnd.title"),
    body: i18n.t("notifications.breakEnd.body"),
  });
  if (!focusSession) return [breakRequest];

  const focusRequest = buildRequest(context, focusSession, {
    title: await getFocusEndTitle(context, shouldShowTaskText ? focusSession.taskId : null),
    body: i18n.t("notifications.focusEnd.body", { minutes: breakSession.durationSeconds / 60 }),
  });
  return [focusRequest, breakRequest];
}
