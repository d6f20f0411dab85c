import type { z } from "zod";
import type { DeviceContext, ServiceContext } from "../context";

/** `schema` ends in `.catch(defaultValue)`, which also serves when nothing is stored. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

function parseSetting<Value>(setting: Setting<Value>, row: { value: string } | undefined): Value {
  return setting.schema.parse(row && JSON.parse(row.value));
}

export async function getDeviceSetting<Value>(
  { database }: DeviceContext,
  setting: Setting<Value>,
): Promise<Value> {
  const query = database.selectFrom("deviceSettings").select("value").where("id", "=", setting.key);
  return parseSetting(setting, await query.executeTakeFirst());
}

export async function setDeviceSetting<Value>(
  { database }: DeviceContext,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await database
    .replaceInto("deviceSettings")
    .values({ id: setting.key, value: JSON.stringify(value) })
    .execute();
}

export async function getAccountSetting<Value>(
  { database, accountId }: ServiceContext,
  setting: Setting<Value>,
): Promise<Value> {
  const query = database
    .selectFrom("accountSettings")
    .select("value")
    .where("accountId", "=", accountId)
    .where("id", "=", setting.key);
  return parseSetting(setting, await query.executeTakeFirst());
}

export async function setAccountSetting<Value>(
  { database, accountId }: ServiceContext,
  setting: Setting<Value>,
  value: Value,
): Promise<void> {
  await database
    .replaceInto("accountSettings")
    .values({ accountId, id: setting.key, value: JSON.stringify(value) })
    .execute();
}
