import { sql } from "kysely";
import type { QuestionScope } from "../../../lib/assistant/parseQuestion";
import { toSqlList } from "../../database/statements";
import { buildFilterSql, buildIsBlockedSql, buildSortOrderSql } from "../../tasks/taskSql";
import type { CountConditions } from "./counts";
import { MAX_LIST_LENGTH } from "./taskLists";
import type { SummaryContext } from "./taskSets";

const SCORES = { keywordInTitle: 6, keywordElsewhere: 3, attributes: 2, fragment: 1 };

export interface TaskMatches {
  /** The best match first, at most `MAX_LIST_LENGTH`. */
  taskIds: string[];
  totalCount: number;
  /** Each tests the `rowid`, so that a count reads an index and no text. */
  keywordConditions: CountConditions;
}

interface SearchResult extends Omit<TaskMatches, "keywordConditions"> {
  /** For each keyword, the `rowid` of every task that has it. */
  keywordRowIds: number[][];
}

function buildKeywordScoreSql({ accountId, time }: SummaryContext, keyword: string) {
  return sql`case when ${buildFilterSql(accountId, { searchText: keyword }, time)}
    then iif(instr(searchText, ${keyword}) between 1 and length(title),
      ${SCORES.keywordInTitle}, ${SCORES.keywordElsewhere})
    else 0 end`;
}

function buildOtherScoresSql({ accountId, time }: SummaryContext, scope: QuestionScope) {
  const { fragments, category, priority, isAboutBlockedTasks } = scope;
  const scores = fragments.map(
    (fragment) => sql`iif(instr(searchText, ${fragment}), ${SCORES.fragment}, 0)`,
  );
  if (category || priority || isAboutBlockedTasks) {
    scores.push(sql`case when status = 'open'
      and ${buildFilterSql(accountId, { category, priority }, time)}
      and ${isAboutBlockedTasks ? buildIsBlockedSql(time) : sql`true`}
      then ${SCORES.attributes} else 0 end`);
  }
  return scores;
}

/**
 * Finds the tasks that have a word of the question, or all the attributes that it names. It is the
 * only query of a summary that searches the text of every task.
 */
export async function findMatchingTasks(
  context: SummaryContext,
  scope: QuestionScope,
): Promise<TaskMatches> {
  const { keywords } = scope;
  const scores = [
    ...keywords.map((keyword) => buildKeywordScoreSql(context, keyword)),
    ...buildOtherScoresSql(context, scope),
  ];
  if (scores.length === 0) return { taskIds: [], totalCount: 0, keywordConditions: {} };

  const getScoreColumn = (index: number) => sql.id(`score${index}`);
  const scoreColumns = scores.map((score, index) => sql`${score} as ${getScoreColumn(index)}`);
  const totalScore = sql.join(
    scores.map((_score, index) => getScoreColumn(index)),
    sql` + `,
  );
  const rowIdArrays = keywords.map(
    (_keyword, index) => sql`json_group_array(taskRowId) filter (where ${getScoreColumn(index)})`,
  );
  const query = sql<string>`(
    with scores as materialized (
      select rowid as taskRowId, ${sql.join(scoreColumns)} from tasks
      where accountId = ${context.accountId} and deletedAt is null),
    bestMatches as (
      select id from scores cross join tasks on tasks.rowid = taskRowId where ${totalScore} > 0
      order by ${totalScore} desc, status = 'done', completedAt desc,
        ${buildSortOrderSql(context.time)}
      limit ${MAX_LIST_LENGTH})
    select json_object(
      'taskIds', json((select json_group_array(id) from bestMatches)),
      'totalCount', count(*),
      'keywordRowIds', json_array(${sql.join(rowIdArrays)}))
    from scores where ${totalScore} > 0)`;

  const { json } = await context.database.selectNoFrom(query.as("json")).executeTakeFirstOrThrow();
  const { taskIds, totalCount, keywordRowIds } = JSON.parse(json) as SearchResult;
  const keywordConditions = keywords.map((keyword, index) => {
    const isMatch = sql`tasks.rowid in ${toSqlList(keywordRowIds[index] ?? [])}`;
    return [`containing '${keyword}'`, isMatch] as const;
  });
  return { taskIds, totalCount, keywordConditions: Object.fromEntries(keywordConditions) };
}
