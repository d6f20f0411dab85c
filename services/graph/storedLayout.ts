import { sql } from "kysely";
import { z } from "zod";
import { MAX_SCALE } from "../../constants/graph";
import { DATE_NODE_PREFIX } from "../../lib/graph/nodes";
import type { Camera, Positions } from "../../types/graph";
import type { ServiceContext } from "../context";
import { toSqlList } from "../database/statements";
import { runTransaction } from "../database/transaction";
import { getAccountSetting, setAccountSetting, type Setting } from "../settings/settings";

// None of these writes is an undo step, and none discards the latest one.

const CAMERA_SETTING: Setting<Camera | null> = {
  key: "graphCamera",
  schema: z
    .object({ x: z.number(), y: z.number(), scale: z.number().positive().max(MAX_SCALE) })
    .nullable()
    .catch(null),
};

export function loadCamera(context: ServiceContext): Promise<Camera | null> {
  return getAccountSetting(context, CAMERA_SETTING);
}

export function saveCamera(context: ServiceContext, camera: Camera | null): Promise<void> {
  return setAccountSetting(context, CAMERA_SETTING, camera);
}

export async function loadPositions(
  { database, accountId }: ServiceContext,
  nodeIds: readonly string[],
): Promise<Positions> {
  const rows = await database
    .selectFrom("graphPositions")
    .select(["id", "x", "y"])
    .where("accountId", "=", accountId)
    .where("id", "in", toSqlList(nodeIds))
    .execute();
  return Object.fromEntries(rows.map(({ id, x, y }) => [id, { x, y }]));
}

/** Also deletes the positions of dates that no task mentions. Triggers do that for tasks and tags. */
export function savePositions(context: ServiceContext, positions: Positions): Promise<void> {
  return runTransaction(context, async ({ database, accountId }) => {
    await sql`replace into graphPositions (accountId, id, x, y)
      select ${accountId}, key, value ->> 'x', value ->> 'y' from json_each(${JSON.stringify(positions)})
    `.execute(database);
    await sql`delete from graphPositions
      where accountId = ${accountId} and id glob ${sql.lit(`${DATE_NODE_PREFIX}*`)}
        and not exists (select 1 from relations where accountId = ${accountId}
          and toDate = substr(graphPositions.id, ${sql.lit(DATE_NODE_PREFIX.length + 1)}))
    `.execute(database);
  });
}

/** Forgets all positions and the camera, so that the next load lays the graph out again. */
export function resetLayout(context: ServiceContext): Promise<void> {
  return runTransaction(context, async (context) => {
    await context.database
      .deleteFrom("graphPositions")
      .where("accountId", "=", context.accountId)
      .execute();
    await saveCamera(context, null);
  });
}
