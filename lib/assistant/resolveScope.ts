import type { ChatRequest } from "../../types/assistant";
import type { CalendarDate } from "../../types/dates";
import { MAX_PERIOD_COUNT, parseQuestion, type QuestionScope } from "./parseQuestion";
import { getReportPeriod, getUnitPeriod } from "./periods";

type ScopedRequest = Pick<ChatRequest, "kind" | "text">;

function parseRequest({ kind, text }: ScopedRequest, today: CalendarDate): QuestionScope {
  if (kind === "question") return parseQuestion(text, today);
  const periods = kind === "split" ? [] : [getReportPeriod(kind, today)];
  return { periods, keywords: [], fragments: [] };
}

/**
 * A question that names no period covers today, and either this week or, as in "And for work?",
 * the periods of the first of `earlierRequests` that has any.
 */
export function resolveScope(
  request: ScopedRequest,
  earlierRequests: ScopedRequest[],
  today: CalendarDate,
): QuestionScope {
  const scope = parseRequest(request, today);
  if (scope.periods.length > 0) return scope;

  const earlierPeriods = earlierRequests
    .map((earlierRequest) => parseRequest(earlierRequest, today).periods)
    .find((periods) => periods.length > 0);
  const otherPeriods = (earlierPeriods ?? [getUnitPeriod(today, "week")]).filter(
    ({ fromDate, toDate }) => fromDate !== today || toDate !== today,
  );
  const periods = [...otherPeriods, getUnitPeriod(today, "day")].slice(0, MAX_PERIOD_COUNT);
  return { ...scope, periods };
}
